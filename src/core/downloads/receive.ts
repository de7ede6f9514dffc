import type { HttpHead, HttpTarget, Network } from '../../ports/Network';
import { onAbort, throwIfCancelled } from '../common/cancellation';
import { OfflineError } from '../common/errors';
import type { PartialFile } from './PartialFile';

const POLL_EVERY_MS = 200;

// Counted in polls, not by the clock, so that time spent suspended is no stall.
const STALLED_AFTER_POLLS = 30_000 / POLL_EVERY_MS;

/** Either may throw, which stops the request with that error. */
export interface ReplyChecks {
  head(head: HttpHead): Promise<void>;
  progress(incomingBytes: number): void;
}

/**
 * One request into the incoming file. Progress is read from the file's size,
 * since phones report none for a reply of unknown length.
 */
export async function receive(
  network: Network,
  target: HttpTarget,
  file: PartialFile,
  checks: ReplyChecks,
  signal: AbortSignal,
): Promise<HttpHead> {
  const request = new AbortController();
  let objection: unknown;
  let checking = Promise.resolve();

  function check(work: () => Promise<void>): void {
    checking = checking.then(work).catch(error => {
      objection ??= error;
      request.abort();
    });
  }

  let lastSize = 0;
  let quietPolls = 0;
  async function poll(): Promise<void> {
    const size = await file.incomingSize();
    quietPolls = size === lastSize ? quietPolls + 1 : 0;
    lastSize = size;

    if (quietPolls >= STALLED_AFTER_POLLS) {
      throw new OfflineError();
    }
    checks.progress(size);
  }

  const unlink = onAbort(signal, () => request.abort());
  const polling = setInterval(() => check(poll), POLL_EVERY_MS);
  const onHead = (early: HttpHead) => check(() => checks.head(early));

  const head = await network
    .download({ ...target, path: file.incoming, onHead }, request.signal)
    .catch(() => null);

  clearInterval(polling);
  unlink();
  await checking;

  throwIfCancelled(signal);
  if (objection || !head) {
    throw objection ?? new OfflineError();
  }
  return head;
}
