import { useTranslation } from 'react-i18next';
import { ListCard, ProgressBar, Text } from '../../components';
import type { ExportStatus } from './useExport';

export function ExportProgressCard({ stage, fraction }: ExportStatus) {
  const { t } = useTranslation();

  const percent = fraction !== null && (
    <Text variant="strong" tone="primary">
      {t('export.percent', { percent: Math.floor(fraction * 100) })}
    </Text>
  );

  return (
    <ListCard
      icon="file-export-outline"
      title={t(`export.stages.${stage}`)}
      subtitle={t('export.keepOpen')}
      trailing={percent}
    >
      <ProgressBar label={t('export.progress')} value={fraction} />
    </ListCard>
  );
}
