import { onAbort, throwIfCancelled } from '../../common/cancellation';
import { Cancelled } from '../../common/errors';

export type Stop = (reason: Error) => void;

/** Once stopped, the work fails with that reason, even if it goes on to finish. */
export async function stoppable<T>(
  outer: AbortSignal,
  work: (signal: AbortSignal, stop: Stop) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let firstReason: Error | undefined;

  const stop: Stop = reason => {
    firstReason ??= reason;
    controller.abort();
  };
  const unlink = onAbort(outer, () => stop(new Cancelled()));

  try {
    const result = await work(controller.signal, stop);
    throwIfCancelled(controller.signal);
    return result;
  } catch (error) {
    throw firstReason ?? error;
  } finally {
    unlink();
  }
}
