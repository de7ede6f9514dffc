import { onAbort, throwIfCancelled } from './cancellation';
import { Cancelled, UserError } from './errors';

interface TimeoutOptions {
  ms: number;
  message: string;
  signal?: AbortSignal;
}

/** Rejects after `ms` or when `signal` aborts, even if `work` ignores its signal. */
export async function runWithTimeout<T>(
  { ms, message, signal }: TimeoutOptions,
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
