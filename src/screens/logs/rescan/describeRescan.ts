import { formatSize } from '../../../core/common/format';
import type { RescanReport, RescanState } from '../../../core/logs/Logs';
import { t } from '../../../i18n';

export function describeRescan(state: RescanState | undefined): string {
  switch (state?.status) {
    case 'done':
      return describeChanges(state) || t('logs.rescan.upToDate');
    case 'overPlan':
      return t('logs.rescan.overPlan', { size: formatSize(state.bytes) });
    case 'failed':
      return state.message;
    case 'cancelled':
      return t('logs.rescan.cancelled');
    default:
      return t(
        state?.progress ? 'logs.rescan.reading' : 'logs.rescan.checking',
      );
  }
}

export function hasChanges(state: RescanState | undefined): boolean {
  return state?.status === 'done' && state.addedRows + state.completedRows > 0;
}

export function isOutOfDate(state: RescanState | undefined): boolean {
  return state?.status === 'failed' || state?.status === 'overPlan';
}

function describeChanges(report: RescanReport): string {
  const { addedRows, completedRows } = report;

  return [
    addedRows > 0 &&
      t('logs.rescan.added', {
        count: addedRows,
        files: describeFiles(report),
      }),
    completedRows > 0 && t('logs.rescan.completed', { count: completedRows }),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeFiles({ newFiles, grownFiles }: RescanReport): string {
  const names = [...newFiles, ...grownFiles];
  const counts = [
    newFiles.length > 0 &&
      t('logs.rescan.newFiles', { count: newFiles.length }),
    grownFiles.length > 0 &&
      t('logs.rescan.grownFiles', { count: grownFiles.length }),
  ].filter(Boolean);

  const [first, second] = names.length <= 2 ? names : counts;
  return second ? t('logs.rescan.twoFiles', { first, second }) : String(first);
}
