import type { Watchable } from '../../src/core/common/Watched';
import type { Network } from '../../src/ports/Network';

/** The network as the Offline switch leaves it: cut, even mid-request. */
export function switchedNetwork(
  network: Network,
  offline: Watchable<boolean>,
): Network {
  async function whileOnline<T>(
    signal: AbortSignal,
    send: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    if (offline.get()) {
      throw new Error('The Offline switch is on');
    }

    const line = new AbortController();
    const unsubscribe = offline.subscribe(() => line.abort());
    return send(AbortSignal.any([signal, line.signal])).finally(unsubscribe);
  }

  return {
    isOnline: async () => !offline.get(),
    request: (request, signal) =>
      whileOnline(signal, cut => network.request(request, cut)),
    download: (request, signal) =>
      whileOnline(signal, cut => network.download(request, cut)),
  };
}
