import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  ProgressBar,
  Stack,
  Text,
  type IconName,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { RescanState } from '../../../core/logs/Logs';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Sheet } from '../../../ports/records/sheet';
import type { Tone } from '../../../theme';
import { SkippedFiles } from '../../importing/SkippedFiles';
import { describeRescan } from './describeRescan';
import { useRescan } from './useRescan';

const LOOKS: Record<RescanState['status'], { icon: IconName; tone: Tone }> = {
  running: { icon: 'folder-sync-outline', tone: 'primary' },
  done: { icon: 'folder-check-outline', tone: 'success' },
  cancelled: { icon: 'folder-sync-outline', tone: 'neutral' },
  overPlan: { icon: 'folder-lock-outline', tone: 'warning' },
  failed: { icon: 'folder-alert-outline', tone: 'danger' },
};

/** On the Folder screen. It rescans as it appears, and says what that added. */
export function RescanCard({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { logs } = useServices();
  const { state, rescan, cancel } = useRescan(sheet);

  useEffect(() => {
    void logs.rescan(sheet.id);
  }, [logs, sheet.id]);

  const status = state?.status ?? 'running';
  const isOverPlan = status === 'overPlan';
  const progress = state?.status === 'running' ? state.progress : null;
  const skipped = state?.status === 'done' ? state.passedOver : [];

  return (
    <Card>
      <Stack row gap="gap">
        <IconTile {...LOOKS[status]} />
        <Stack grow role="status" aria-live="polite">
          <Text variant="strong" numberOfLines={2}>
            {t(`logs.rescan.titles.${status}`, { name: sheet.name })}
          </Text>
          <Text variant="caption" tone="secondary">
            {describeRescan(state)}
          </Text>
        </Stack>
      </Stack>

      {progress !== null && (
        <ProgressBar label={t('logs.rescan.action')} value={progress} />
      )}
      {skipped.length > 0 && (
        <SkippedFiles job={{ name: sheet.name, skipped }} />
      )}

      <Stack row gap="sm">
        <Button
          compact
          flex={1}
          variant="outline"
          icon="chart-box-outline"
          label={t('logs.overview.title')}
          onPress={() =>
            navigation.push('LogOverview', { sheetId: sheet.id, filters: [] })
          }
        />
        <Button
          compact
          flex={1}
          variant="soft"
          {...(progress === null
            ? {
                icon: isOverPlan ? 'crown-outline' : 'refresh',
                label: t(
                  isOverPlan ? 'logs.rescan.seePlans' : 'logs.rescan.action',
                ),
                onPress: rescan,
                loading: status === 'running',
              }
            : { icon: 'close', label: t('common.cancel'), onPress: cancel })}
        />
      </Stack>
    </Card>
  );
}
