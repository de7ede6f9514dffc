import { z } from 'zod';
import { t } from '../../i18n';
import type { HttpHead, HttpReply } from '../../ports/Network';
import { UserError } from '../common/errors';
import { parseXml } from './xml';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

type Reason =
  'clock' | 'unknownKey' | 'signature' | 'expired' | 'listBuckets' | 'denied';

const REASONS = new Map<string | undefined, Reason>([
  ['RequestTimeTooSkewed', 'clock'],
  ['InvalidAccessKeyId', 'unknownKey'],
  ['InvalidSecurity', 'unknownKey'],
  ['SignatureDoesNotMatch', 'signature'],
  ['ExpiredToken', 'expired'],
  ['InvalidToken', 'expired'],
]);

const errorShape = z.object({
  Error: z.object({ Code: z.string(), Region: z.string().optional() }),
});

/** The provider turned the credentials down, so the user goes back to the form. */
export class Refusal extends UserError {
  override name = 'Refusal';
}

export function providerError(reply: HttpReply) {
  return parseXml(reply.body, errorShape)?.Error;
}

/** Worded from the error's code alone: a provider's own text can quote a key. */
export function explainFailure(
  reply: HttpReply,
  otherwise: Reason = 'denied',
): UserError {
  const { status } = reply;
  const code = providerError(reply)?.Code;
  const reason = REASONS.get(code);

  if (code === 'InvalidObjectState' || code === 'BlobArchived') {
    return new UserError(t('cloud.archived'));
  }
  if (reason || status === 401 || status === 403) {
    return refusal(reply, reason ?? otherwise);
  }
  if (status === 404) {
    const isObject = code === 'NoSuchKey' || code === 'BlobNotFound';
    return new UserError(t(isObject ? 'cloud.noObject' : 'cloud.noBucket'));
  }
  return new UserError(t('cloud.failed', { status }));
}

/** A wrong clock spoils every signature, whatever the provider blames. */
export function refusal({ headers }: HttpHead, reason: Reason): Refusal {
  const skew = Math.abs(Date.parse(headers.date) - Date.now());
  return new Refusal(
    t(`cloud.refusals.${skew > MAX_CLOCK_SKEW_MS ? 'clock' : reason}`),
  );
}
