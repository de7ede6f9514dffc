import { useTranslation } from 'react-i18next';
import { Mark, Row, RowGroup, useConfirm, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useShareSession } from '../useShareSession';

export function SharingSwitch() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { enabled, peers } = useShareSession();
  const confirm = useConfirm();
  const toast = useToast();

  async function turnOff(): Promise<void> {
    const isSure =
      peers.length === 0 ||
      (await confirm({
        icon: 'access-point-network-off',
        tone: 'danger',
        title: t('sharing.turnOff.title'),
        message: t('sharing.turnOff.message', { count: peers.length }),
        confirmLabel: t('sharing.turnOff.confirm'),
      }));

    if (isSure) {
      await sharing.turnOff();
    }
  }

  return (
    <RowGroup>
      <Row
        role="switch"
        aria-checked={enabled}
        icon="access-point-network"
        tone={enabled ? 'violet' : 'neutral'}
        label={t('sharing.switch')}
        description={t(enabled ? 'sharing.onHint' : 'sharing.offHint')}
        trailing={<Mark kind="switch" checked={enabled} />}
        onPress={() =>
          (enabled ? turnOff() : sharing.turnOn()).catch(toast.error)
        }
      />
    </RowGroup>
  );
}
