import { useTranslation } from 'react-i18next';
import { ProgressBar, Stack, Text } from '../../components';
import type { ImportJob } from '../../core/importing/Importer';

/** Before this share is read, the time left is too wild a guess to show. */
const ESTIMATE_FROM = 0.03;

export function ImportProgress({
  job: { name, progress, secondsLeft },
}: {
  job: ImportJob;
}) {
  const { t } = useTranslation();

  function timeLeft(seconds: number): string {
    return seconds < 90
      ? t('library.activity.secondsLeft', {
          count: Math.max(1, Math.round(seconds)),
        })
      : t('library.activity.minutesLeft', { count: Math.round(seconds / 60) });
  }

  return (
    <Stack gap="xs">
      <ProgressBar
        label={t('library.activity.progress', { name })}
        value={progress}
      />
      <Stack row>
        <Stack grow>
          <Text variant="captionStrong" tone="primary">
            {t('library.activity.percent', {
              percent: Math.floor(progress * 100),
            })}
          </Text>
        </Stack>
        <Text variant="caption" tone="secondary">
          {secondsLeft === null || progress < ESTIMATE_FROM
            ? t('library.status.importing')
            : timeLeft(secondsLeft)}
        </Text>
      </Stack>
    </Stack>
  );
}
