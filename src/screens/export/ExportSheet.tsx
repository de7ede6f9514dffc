import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Button,
  useConfirm,
  useToast,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { userMessage } from '../../core/common/errors';
import type { ExportFormat } from '../../core/exporting/Exporter';
import type { View } from '../../ports/records/view';
import { ExportChoices, type ExportScope } from './ExportChoices';
import { ExportProgressCard } from './ExportProgressCard';
import { useExport, type ExportAction } from './useExport';

const ICONS = {
  save: 'tray-arrow-down',
  share: 'share-variant-outline',
} as const;

interface ExportSheetProps {
  sheetId: string;
  view: View;
  /** The indexes of the columns on screen, in order. */
  shownColumns: readonly number[];
  action: ExportAction;
  onClose(): void;
}

export function ExportSheet({
  sheetId,
  view,
  shownColumns,
  action,
  onClose,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const { library } = useServices();
  const confirm = useConfirm();
  const toast = useToast();

  // The view as it was on opening: a new request would cancel the export.
  const [shown] = useState({ view, columns: shownColumns });
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [scope, setScope] = useState<ExportScope>('currentView');

  const request = useMemo(
    () => ({ sheetId, format, ...(scope === 'currentView' && shown) }),
    [sheetId, format, scope, shown],
  );

  const { status, error, start, cancel } = useExport(
    request,
    action,
    ({ name }) => {
      if (action === 'save') {
        toast.show(t('export.saved', { name }), { tone: 'success' });
      }
      onClose();
    },
  );

  async function close(): Promise<void> {
    const question = {
      title: t('export.stop.title'),
      message: t('export.stop.message'),
      confirmLabel: t('export.stop.confirm'),
      cancelLabel: t('export.stop.decline'),
      tone: 'danger',
      icon: 'stop-circle-outline',
    } as const;

    if (!status || (await confirm(question))) {
      onClose();
    }
  }

  const footer = status ? (
    <Button
      variant="soft"
      label={t('common.cancel')}
      disabled={status.stage === 'handingOver'}
      onPress={cancel}
    />
  ) : (
    <>
      {error !== null && (
        <Banner
          tone="danger"
          title={t('export.failed')}
          message={userMessage(error)}
        />
      )}
      <Button
        icon={ICONS[action]}
        label={t(`export.start.${action}`)}
        onPress={start}
      />
    </>
  );

  return (
    <BottomSheet
      title={t(`export.title.${action}`)}
      subtitle={library.findSheet(sheetId)?.name}
      footer={footer}
      onClose={close}
    >
      {status ? (
        <ExportProgressCard {...status} />
      ) : (
        <ExportChoices
          request={request}
          scope={scope}
          onScope={setScope}
          onFormat={setFormat}
        />
      )}
    </BottomSheet>
  );
}
