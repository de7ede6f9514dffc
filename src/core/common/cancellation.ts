import { Cancelled } from './errors';

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** Calls back on abort, at once if that has happened. Returns the undo. */
export function onAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): () => void {
  if (signal?.aborted) {
    listener();
  }

  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}
