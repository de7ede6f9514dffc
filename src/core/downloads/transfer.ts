import { t } from '../../i18n';
import type { Ports } from '../../ports';
import type { HttpHead, HttpHeaders, HttpTarget } from '../../ports/Network';
import { OfflineError, UserError } from '../common/errors';
import { readText } from '../common/readText';
import type { DownloadTask } from './Download';
import type { PartialFile } from './PartialFile';
import { receive, type ReplyChecks } from './receive';
import {
  attachmentName,
  bodyFacts,
  explainStatus,
  redirectTarget,
  type BodyFacts,
} from './replies';
import { nameInAddress } from '../common/webAddress';

const MAX_REDIRECTS = 10;
const ERROR_BODY_BYTES = 16_384;

export interface Transfer {
  ports: Pick<Ports, 'files' | 'network'>;
  task: DownloadTask;
  file: PartialFile;
  signal: AbortSignal;
  /** Both may throw to stop the transfer. What has arrived is kept. */
  onSize(size: number, keptBytes: number): Promise<void>;
  onProgress(receivedBytes: number): void;
}

/** The bytes kept cannot be continued. */
class CannotResume extends UserError {
  constructor() {
    super(t('downloads.badReply'));
  }
}

/** Brings the whole object into `file.kept`, resuming where it is unchanged. */
export async function transfer(
  job: Transfer,
): Promise<{ name: string; size: number }> {
  try {
    return await attempt(job);
  } catch (error) {
    if (!(error instanceof CannotResume)) {
      throw error;
    }
    await job.file.discard();
    return attempt(job);
  }
}

async function attempt(job: Transfer): Promise<{ name: string; size: number }> {
  const { ports, task, file, signal } = job;
  const resume = await file.resumePoint();
  const range: HttpHeaders = resume
    ? { range: `bytes=${resume.bytes}-`, 'if-range': resume.validator }
    : {};

  const checks = replyChecks(
    job,
    ({ start, validator }) =>
      start === resume?.bytes && validator === resume.validator,
  );
  const { head, url } = await followRedirects(
    await task.target(range),
    target => {
      const headers = {
        'accept-encoding': 'identity',
        ...range,
        ...target.headers,
      };
      return receive(
        ports.network,
        { ...target, headers },
        file,
        checks,
        signal,
      );
    },
  );

  if (head.status === 416) {
    throw new CannotResume();
  }

  const facts = bodyFacts(head);
  if (!facts) {
    const body = await readText(ports.files, file.incoming, ERROR_BODY_BYTES);
    throw task.explain?.({ ...head, body }) ?? explainStatus(head);
  }

  const size = await file.settle();
  if (facts.size !== null && size !== facts.size) {
    throw size < facts.size ? new OfflineError() : new CannotResume();
  }

  const name = task.nameFromReply ? replyName(head, url, task.name) : task.name;
  return { name, size };
}

function replyChecks(
  { file, onSize, onProgress }: Transfer,
  continuesKept: (facts: BodyFacts) => boolean,
): ReplyChecks {
  let accepted: BodyFacts | null = null;

  return {
    async head(head) {
      const facts = bodyFacts(head);
      if (!facts) {
        return;
      }
      if (facts.start > 0 && !continuesKept(facts)) {
        throw new CannotResume();
      }

      await file.accept(facts.start, facts.validator);
      accepted = facts;

      if (facts.size !== null) {
        await onSize(facts.size, facts.start);
      }
    },

    progress(incomingBytes) {
      if (accepted) {
        onProgress(accepted.start + incomingBytes);
      }
    },
  };
}

async function followRedirects(
  first: HttpTarget,
  send: (target: HttpTarget) => Promise<HttpHead>,
) {
  let target = first;

  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const head = await send(target);
    const next = redirectTarget(target, head);
    if (!next) {
      return { head, url: target.url };
    }
    target = next;
  }

  throw new UserError(t('downloads.badRedirect'));
}

function replyName(head: HttpHead, url: string, askedName: string): string {
  // A redirect often ends at an opaque id, which is no name for a sheet.
  const inAddress = nameInAddress(url);
  return (
    attachmentName(head) ?? (inAddress.includes('.') ? inAddress : askedName)
  );
}
