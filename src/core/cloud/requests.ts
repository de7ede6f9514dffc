import type { z } from 'zod';
import { t } from '../../i18n';
import type { HttpReply, HttpRequest, Network } from '../../ports/Network';
import { throwIfCancelled } from '../common/cancellation';
import { OfflineError, UserError } from '../common/errors';
import { runWithTimeout } from '../common/runWithTimeout';
import { explainFailure } from './failures';
import { parseXml } from './xml';

const SLOW_AFTER_MS = 20_000;

export type Query = Record<string, string>;

/** A slow provider counts as an unreachable one. */
export async function send(
  network: Network,
  request: HttpRequest,
  signal?: AbortSignal,
): Promise<HttpReply> {
  const deadline = { ms: SLOW_AFTER_MS, message: t('errors.offline'), signal };

  try {
    return await runWithTimeout(deadline, inTime =>
      network.request(request, inTime),
    );
  } catch {
    throwIfCancelled(signal);
    throw new OfflineError();
  }
}

export function readListing<T>(
  reply: HttpReply,
  shape: z.ZodType<T>,
  refusedAs?: 'listBuckets',
): T {
  if (reply.status !== 200) {
    throw explainFailure(reply, refusedAs);
  }

  const listing = parseXml(reply.body, shape);
  if (!listing) {
    throw new UserError(t('cloud.notAStore'));
  }
  return listing;
}

/** RFC 3986, which signatures need and `encodeURIComponent` falls short of. */
export function encodeStrictly(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** HTTP clients resolve `.` and `..` segments, so such a key hides its slashes. */
export function encodeKey(key: string): string {
  const segments = key.split('/');
  const hasDotSegment = segments.some(segment => /^\.\.?$/.test(segment));

  return segments.map(encodeStrictly).join(hasDotSegment ? '%2F' : '/');
}

export function encodeQuery(query: Query): string {
  return Object.entries(query)
    .map(pair => pair.map(encodeStrictly).join('='))
    .join('&');
}

export function withQuery(url: string, ...queries: string[]): string {
  const query = queries.filter(Boolean).join('&');
  return query ? `${url}?${query}` : url;
}
