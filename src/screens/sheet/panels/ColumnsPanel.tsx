import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Checkbox,
  IconButton,
  Stack,
} from '../../../components';
import type { Column } from '../../../ports/records/sheet';
import { useOpenSheet } from '../SheetContext';
import { ColumnList } from './ColumnList';

export function ColumnsPanel() {
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.columns' });
  const { table, columns, arrangement, select, scrollTo, closePanel } =
    useOpenSheet();
  const total = table.columns.length;

  function renderColumn({ index, name }: Column) {
    const isShown = columns.some(column => column.index === index);
    const isFrozen = arrangement.frozenColumns.includes(index);

    return (
      <Stack row>
        <Stack grow>
          <Checkbox
            label={name}
            checked={isShown}
            disabled={isShown && columns.length === 1}
            onChange={show => {
              select(null);
              arrangement.setHidden(index, !show);
            }}
          />
        </Stack>
        <IconButton
          icon={isFrozen ? 'pin' : 'pin-outline'}
          variant={isFrozen ? 'soft' : 'plain'}
          tone={isFrozen ? 'primary' : 'neutral'}
          label={t(isFrozen ? 'unfreeze' : 'freeze', { name })}
          disabled={!isShown}
          onPress={() => arrangement.setFrozen(index, !isFrozen)}
        />
        <IconButton
          icon="arrow-right"
          label={t('goTo', { name })}
          disabled={!isShown}
          onPress={() => {
            scrollTo({ column: index });
            closePanel();
          }}
        />
      </Stack>
    );
  }

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('title')}
      subtitle={t('shown', { shown: columns.length, total })}
      actions={
        columns.length < total && (
          <Button
            compact
            variant="text"
            label={t('showAll')}
            onPress={arrangement.showAll}
          />
        )
      }
      onClose={closePanel}
    >
      <ColumnList columns={table.columns} renderColumn={renderColumn} />
    </BottomSheet>
  );
}
