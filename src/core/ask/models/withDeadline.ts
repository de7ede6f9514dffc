import { onAbort, throwIfCancelled } from '../../common/cancellation';
import { Cancelled, UserError } from '../../common/errors';

interface Deadline {
  ms: number;
  message: string;
  signal?: AbortSignal;
}

/** Gives up on time or on abort, even if the work ignores its signal. */
export async function withDeadline<T>(
  { ms, message, signal }: Deadline,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  throwIfCancelled(signal);

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ms);
  const unlink = onAbort(signal, () => controller.abort());

  try {
    return await new Promise<T>((resolve, reject) => {
      onAbort(controller.signal, () =>
        reject(signal?.aborted ? new Cancelled() : new UserError(message)),
      );
      work(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    unlink();
  }
}
