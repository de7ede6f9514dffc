import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useRouteParams } from '../../../navigation/hooks';
import type { Sheet } from '../../../ports/records/sheet';
import { LogTool } from '../LogTool';
import { describeRescan, hasChanges } from './describeRescan';
import { useRescan } from './useRescan';

/** On the Sheet screen. It rescans as the sheet opens, quietly if nothing is new. */
export function RescanTool({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { logs } = useServices();
  const { state, rescan } = useRescan(sheet);

  // The rows behind a figure that was tapped must still add up to it.
  const isDrillDown = useRouteParams<'Sheet'>().filters !== undefined;

  useEffect(() => {
    if (!isDrillDown) {
      void logs
        .rescan(sheet.id)
        .then(
          outcome => hasChanges(outcome) && toast.show(describeRescan(outcome)),
        );
    }
  }, [logs, sheet.id, isDrillDown, toast]);

  async function rescanAndTell() {
    const outcome = await rescan();
    const isDone = outcome.status === 'done';
    const [skipped, ...more] = isDone ? outcome.passedOver : [];

    const note =
      skipped &&
      t('logs.rescan.passedOver', { name: skipped.name, count: more.length });
    toast.show([describeRescan(outcome), note].join(' ').trim(), {
      tone: isDone ? 'success' : 'danger',
    });
  }

  return (
    <LogTool
      icon="refresh"
      label={t('logs.rescan.action')}
      isBusy={state?.status === 'running'}
      onPress={rescanAndTell}
    />
  );
}
