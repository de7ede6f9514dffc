import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useWatched } from '../../hooks/useWatched';

/** Tells the owner how each request that they approved ended. */
export function useOutcomeNotice(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const outcome = useWatched(useServices().sharing.approvals.latestOutcome);

  useEffect(() => {
    if (!outcome) {
      return;
    }

    const { kind, peerName: name, errorMessage: reason } = outcome;
    if (reason === null) {
      toast.show(t(`sharing.approval.${kind}.done`, { name }));
    } else {
      toast.show(t('sharing.approval.failed', { name, reason }), {
        tone: 'danger',
      });
    }
  }, [outcome, t, toast]);
}
