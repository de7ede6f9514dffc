import { onAbort } from '../common/cancellation';
import { Cancelled } from '../common/errors';

/**
 * Work that is done once for all callers. A caller's signal ends only its own
 * wait. Work that failed starts again at the next call.
 */
export function sharedWork<T>(
  work: () => Promise<T>,
): (signal?: AbortSignal) => Promise<T> {
  let result: Promise<T> | null = null;

  return signal =>
    new Promise((resolve, reject) => {
      result ??= work().catch(error => {
        result = null;
        throw error;
      });

      const unlink = onAbort(signal, () => reject(new Cancelled()));
      result.then(resolve, reject).finally(unlink);
    });
}
