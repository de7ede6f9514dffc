import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { QueryDetails, type QueryDetailsProps } from './QueryDetails';

interface QueryApprovalProps extends QueryDetailsProps {
  tone?: Tone;
  running?: boolean;
  onRun(): void;
  /** Also what Stop does. */
  onCancel(): void;
  onEdit?(): void;
}

/** The body of a card or sheet that asks whether a query may run. */
export function QueryApproval({
  tone,
  running,
  onRun,
  onCancel,
  onEdit,
  ...query
}: QueryApprovalProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="gap">
      <QueryDetails {...query} />

      {running ? (
        <Stack row gap="md">
          <Stack grow gap="sm">
            <Text variant="caption" tone="secondary">
              {t('ask.approval.running')}
            </Text>
            <ProgressBar
              label={t('ask.state.running')}
              value={null}
              tone={tone}
            />
          </Stack>
          <Button
            variant="outline"
            tone="danger"
            icon="stop"
            label={t('ask.approval.stop')}
            onPress={onCancel}
          />
        </Stack>
      ) : (
        <Stack row gap="sm">
          <Button
            variant="outline"
            tone="neutral"
            label={t('common.cancel')}
            onPress={onCancel}
          />
          {onEdit && (
            <Button
              variant="outline"
              tone="neutral"
              label={t('ask.approval.edit')}
              onPress={onEdit}
            />
          )}
          <Button
            flex={1}
            tone={tone}
            icon="play"
            label={t('ask.approval.run')}
            onPress={onRun}
          />
        </Stack>
      )}
    </Stack>
  );
}
