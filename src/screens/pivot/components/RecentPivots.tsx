import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Button,
  IconButton,
  MenuRow,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { userMessage } from '../../../core/common/errors';
import { newId } from '../../../core/common/ids';
import { EMPTY_LAYOUT } from '../../../core/pivots/layout';
import { pivotTitle } from '../../../core/pivots/names';
import { useQuery } from '../../../hooks/useQuery';
import type { OpenPivot } from '../hooks/usePivotLayout';

interface RecentPivotsProps {
  sheetId: string;
  currentId: string;
  onOpen(pivot: OpenPivot): void;
  onClose(): void;
}

export function RecentPivots({
  sheetId,
  currentId,
  onOpen,
  onClose,
}: RecentPivotsProps) {
  const { t } = useTranslation();
  const { pivots } = useServices();
  const toast = useToast();

  const {
    data: specs,
    error,
    retry,
  } = useQuery(
    useCallback(() => pivots.remembered(sheetId), [pivots, sheetId]),
  );

  function open(pivot: OpenPivot) {
    onOpen(pivot);
    onClose();
  }

  const forget = (id: string) =>
    pivots.remember(sheetId, id, EMPTY_LAYOUT).then(retry, toast.error);

  return (
    <BottomSheet
      title={t('pivot.recent')}
      onClose={onClose}
      footer={
        <Button
          icon="plus"
          label={t('pivot.new')}
          onPress={() => open({ id: newId(), layout: EMPTY_LAYOUT })}
        />
      }
    >
      {!!error && <Banner tone="danger" message={userMessage(error)} />}
      {specs?.length === 0 && (
        <Text tone="secondary">{t('pivot.noneRemembered')}</Text>
      )}

      <Stack>
        {specs?.map(spec => (
          <Stack key={spec.id} row>
            <Stack grow>
              <MenuRow
                icon="table-pivot"
                label={pivotTitle(spec)}
                selected={spec.id === currentId}
                onPress={() => open({ id: spec.id, layout: spec })}
              />
            </Stack>
            {spec.id !== currentId && (
              <IconButton
                icon="trash-can-outline"
                label={t('pivot.forget', { name: pivotTitle(spec) })}
                onPress={() => forget(spec.id)}
              />
            )}
          </Stack>
        ))}
      </Stack>
    </BottomSheet>
  );
}
