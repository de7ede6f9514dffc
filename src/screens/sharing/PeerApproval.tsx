import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  ProgressBar,
  Stack,
  Text,
} from '../../components';
import { QueryDetails } from '../../components/query/QueryDetails';
import { useServices } from '../../context/ServicesContext';
import type { PeerRequest } from '../../core/sharing/access/Approvals';
import { useWatched } from '../../hooks/useWatched';
import { SheetSummary } from './components/SheetSummary';
import { useOutcomeNotice } from './useOutcomeNotice';
import { usePairingNotice } from './usePairingNotice';

// A request appears unasked, so a tap meant for what was there must not approve it.
const ARMED_AFTER_MS = 700;

/** Mounted once above every screen: asks the owner to approve a peer's request. */
export function PeerApproval() {
  const { t } = useTranslation();
  const { approvals } = useServices().sharing;
  const [request, ...later] = useWatched(approvals.state);

  usePairingNotice();
  useOutcomeNotice();

  if (!request) {
    return null;
  }

  const decline = () => approvals.decline(request.id);

  return (
    <BottomSheet
      key={request.id}
      title={t(`sharing.approval.${request.kind}.title`)}
      subtitle={t('sharing.approval.from', {
        name: request.peer.name,
        count: later.length,
      })}
      footer={
        request.isApproved ? (
          <Working request={request} onDecline={decline} />
        ) : (
          <Decision request={request} onDecline={decline} />
        )
      }
      onClose={decline}
    >
      {request.kind === 'query' ? (
        <QueryDetails sql={request.sql} outline={request.outline} />
      ) : (
        <SheetSummary sheet={request.sheet} />
      )}
    </BottomSheet>
  );
}

interface FooterProps {
  request: PeerRequest;
  onDecline(): void;
}

function Decision({ request: { id, kind }, onDecline }: FooterProps) {
  const { t } = useTranslation();
  const { approvals } = useServices().sharing;
  const [isArmed, setArmed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t(`sharing.approval.${kind}.note`)}
      </Text>
      <Stack row gap="sm">
        <Button
          flex={1}
          variant="outline"
          tone="neutral"
          label={t('sharing.approval.decline')}
          onPress={onDecline}
        />
        <Button
          flex={2}
          icon={kind === 'query' ? 'play' : 'send'}
          label={t(`sharing.approval.${kind}.approve`)}
          disabled={!isArmed}
          onPress={() => approvals.approve(id)}
        />
      </Stack>
    </>
  );
}

function Working({ request, onDecline }: FooterProps) {
  const { t } = useTranslation();
  const label = t(`sharing.approval.${request.kind}.working`);

  // Stop takes Decline's place, so that a second tap on Run does not land on it.
  return (
    <Stack row gap="md">
      <Button
        variant="outline"
        tone="danger"
        icon="stop"
        label={t('sharing.approval.stop')}
        onPress={onDecline}
      />
      <Stack grow gap="sm">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <ProgressBar label={label} value={null} />
      </Stack>
    </Stack>
  );
}
