import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Button, Row, RowGroup, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { Peer } from '../../../ports/records/share';
import { useShareSession } from '../useShareSession';

export function PairedDevices() {
  const { t } = useTranslation();
  const { session } = useServices().sharing;
  const toast = useToast();
  const { peers } = useShareSession();

  async function revoke(peer: Peer): Promise<void> {
    await session.revoke(peer);
    toast.show(t('sharing.peers.revoked', { name: peer.name }));
  }

  return (
    <RowGroup title={t('sharing.peers.title')}>
      {peers.map(peer => (
        <Row
          key={peer.id}
          icon="devices"
          label={peer.name}
          description={t('sharing.peers.details', {
            address: peer.address,
            time: format(peer.pairedAt, 'MMM d'),
          })}
          trailing={
            <Button
              compact
              variant="text"
              tone="danger"
              label={t('sharing.peers.revoke')}
              aria-label={t('sharing.peers.revokeNamed', { name: peer.name })}
              onPress={() => revoke(peer).catch(toast.error)}
            />
          }
        />
      ))}

      {peers.length === 0 && (
        <Row
          icon="devices"
          tone="neutral"
          label={t('sharing.peers.none')}
          description={t('sharing.peers.noneHint')}
        />
      )}
    </RowGroup>
  );
}
