import { useTranslation } from 'react-i18next';
import type { Action, IconName } from '../../components';
import { logPivots, type LogPivot } from '../../core/logs/logPivots';
import { useAppNavigation } from '../../navigation/hooks';
import type { Column } from '../../ports/records/sheet';
import type { Filter } from '../../ports/records/view';

const ICONS: Record<LogPivot['by'], IconName> = {
  status: 'list-status',
  level: 'list-status',
  hour: 'clock-outline',
  ip: 'ip-network-outline',
  agent: 'devices',
  url: 'link-variant',
  program: 'application-cog-outline',
};

/** The one-tap pivots of a log sheet, over the rows that pass `filters`. */
export function usePivotActions(
  sheetId: string,
  columns: Column[],
  filters: Filter[],
): Action[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return logPivots(columns).map(({ by, layout }) => ({
    icon: ICONS[by],
    label: t(`logs.pivots.${by}`),
    onPress: () => navigation.push('Pivot', { sheetId, filters, layout }),
  }));
}
