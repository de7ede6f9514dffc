import { useEffect, useState } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { Cancelled } from '../../core/common/errors';
import type { SharedSheet } from '../../core/sharing/copies/wire';
import { useAppNavigation } from '../../navigation/hooks';
import { openImported, whenOpenable } from '../importing/openImported';

/** Asks for another device's sheet, imports it, and opens it if the user is still here. */
export function useSheetCopy(sheet: SharedSheet, onError: () => void) {
  const services = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [request, setRequest] = useState<AbortController | null>(null);

  // Leaving withdraws the request, but a download carries on in the queue.
  useEffect(() => () => request?.abort(), [request]);

  async function copy(): Promise<void> {
    const { otherDevice } = services.sharing;
    const controller = new AbortController();

    setRequest(controller);
    const offer = await otherDevice
      .askFor(sheet, controller.signal)
      .finally(() => setRequest(null));

    const started = await otherDevice.import(offer);
    const imported = started && (await whenOpenable(services, started));

    if (imported && navigation.isFocused()) {
      openImported(navigation, imported);
    }
    await started?.finished;
  }

  function reportError(error: unknown) {
    if (!(error instanceof Cancelled)) {
      toast.error(error);
      onError();
    }
  }

  return {
    isWaiting: request !== null,
    cancel: () => request?.abort(),
    start: () => copy().catch(reportError),
  };
}
