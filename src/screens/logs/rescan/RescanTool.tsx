import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import type { Sheet } from '../../../ports/records/sheet';
import { LogTool } from '../LogTool';
import { describeRescan, isOutOfDate } from './describeRescan';
import { useRescan } from './useRescan';
import { useRescanOnOpen } from './useRescanOnOpen';

/** On the Sheet screen. It shows a warning while the sheet is behind its folder. */
export function RescanTool({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { state, rescan } = useRescan(sheet);

  useRescanOnOpen(sheet.id);

  async function rescanAndReport() {
    const outcome = await rescan();
    const isDone = outcome.status === 'done';
    const [skipped, ...more] = isDone ? outcome.passedOver : [];

    const note =
      skipped &&
      t('logs.rescan.passedOver', { name: skipped.name, count: more.length });
    toast.show([describeRescan(outcome), note].join(' ').trim(), {
      tone: isDone ? 'success' : 'warning',
    });
  }

  return (
    <LogTool
      icon={isOutOfDate(state) ? 'sync-alert' : 'refresh'}
      tone={isOutOfDate(state) ? 'warning' : 'primary'}
      label={t('logs.rescan.action')}
      isBusy={state?.status === 'running'}
      onPress={rescanAndReport}
    />
  );
}
