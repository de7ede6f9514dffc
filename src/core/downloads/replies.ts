import { parse as parseDisposition } from 'content-disposition';
import { t } from '../../i18n';
import type { HttpHead, HttpTarget } from '../../ports/Network';
import { UserError } from '../common/errors';
import { parseWebAddress } from '../common/webAddress';

const REDIRECTS = [301, 302, 303, 307, 308];

/** What a reply's head says about the file in its body. */
export interface BodyFacts {
  start: number;
  /** Of the whole object. */
  size: number | null;
  validator: string | null;
}

/** Null when the body is not the file. */
export function bodyFacts({ status, headers }: HttpHead): BodyFacts | null {
  // Some systems unpack an encoded body, so its length and offsets mean nothing.
  if (
    status === 200 &&
    (headers['content-encoding'] ?? 'identity') !== 'identity'
  ) {
    return { start: 0, size: null, validator: null };
  }

  const strongTag = headers.etag?.startsWith('W/') ? null : headers.etag;
  const validator = strongTag ?? headers['last-modified'] ?? null;

  if (status === 200) {
    const length = headers['content-length'];
    return { start: 0, size: length ? Number(length) : null, validator };
  }

  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers['content-range'] ?? '');
  return status === 206 && range
    ? { start: Number(range[1]), size: Number(range[2]), validator }
    : null;
}

/** Where a redirect leads. Credentials never follow it to another origin. */
export function redirectTarget(
  from: HttpTarget,
  { status, headers }: HttpHead,
): HttpTarget | null {
  if (!REDIRECTS.includes(status) || !headers.location) {
    return null;
  }

  const url = parseWebAddress(headers.location, from.url);
  if (!url) {
    throw new UserError(t('downloads.badRedirect'));
  }

  const isSameOrigin = url.origin === new URL(from.url).origin;
  return { url: url.href, headers: isSameOrigin ? from.headers : {} };
}

export function attachmentName({ headers }: HttpHead): string | undefined {
  const { filename } = parseDisposition(
    headers['content-disposition'] ?? '',
  ).parameters;

  return filename?.split(/[/\\]/).at(-1) || undefined;
}

export function explainStatus({ status }: HttpHead): UserError {
  if (status === 404 || status === 410) {
    return new UserError(t('downloads.notFound'));
  }
  if (status === 401 || status === 403) {
    return new UserError(t('downloads.signIn'));
  }

  const isPassing = status === 429 || status >= 500;
  return new UserError(
    t(isPassing ? 'downloads.busy' : 'downloads.refused', { status }),
  );
}
