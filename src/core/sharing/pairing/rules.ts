import { z } from 'zod';
import { t } from '../../../i18n';
import type { ShareSession } from '../../../ports/records/share';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60 * 1000;
export const MAX_WRONG_ATTEMPTS = 5;
export const MAX_PEER_NAME_LENGTH = 40;

/** Line breaks, and marks that reorder the text around a name. */
const NOT_IN_A_NAME =
  /[^ -~\u00a0-\uffff]|[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export const codeSchema = z
  .string(t('sharing.code.invalid'))
  .transform(typed => typed.replace(/[\s-]/g, ''))
  .refine(
    code => code.length === CODE_LENGTH && /^\d+$/.test(code),
    t('sharing.code.invalid'),
  );

export const pairingSchema = z.object(
  {
    code: codeSchema,
    name: z.string().catch('').transform(tidyName),
  },
  t('sharing.refusal.malformed'),
);

export function msLeft({ codeExpiresAt }: ShareSession, now: number): number {
  return codeExpiresAt ? Math.max(Date.parse(codeExpiresAt) - now, 0) : 0;
}

export function codeStatus(
  session: ShareSession,
  now: number,
): 'live' | 'expired' | 'locked' {
  if (session.wrongAttempts >= MAX_WRONG_ATTEMPTS) {
    return 'locked';
  }
  return msLeft(session, now) > 0 ? 'live' : 'expired';
}

function tidyName(typed: string): string {
  const letters = [...typed.replace(NOT_IN_A_NAME, ' ').trim()];

  return (
    letters.slice(0, MAX_PEER_NAME_LENGTH).join('') ||
    t('sharing.peers.unnamed')
  );
}
