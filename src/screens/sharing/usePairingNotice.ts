import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';

/** Tells the owner whenever a device pairs, whichever screen is open. */
export function usePairingNotice(): void {
  const { t } = useTranslation();
  const { state } = useServices().sharing.session;
  const toast = useToast();

  useEffect(() => {
    let known = state.get().peers;

    return state.subscribe(() => {
      const { peers } = state.get();
      const newcomer = peers.find(peer => !known.includes(peer));
      known = peers;

      if (newcomer) {
        toast.show(t('sharing.peers.joined', { name: newcomer.name }));
      }
    });
  }, [state, t, toast]);
}
