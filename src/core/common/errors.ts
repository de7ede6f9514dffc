import { t } from '../../i18n';

/** A failure whose message is written for the user. */
export class UserError extends Error {
  override name = 'UserError';
}

/** The other end could not be reached. Screens offer Retry. */
export class OfflineError extends UserError {
  override name = 'OfflineError';

  constructor() {
    super(t('errors.offline'));
  }
}

/** Work stopped because nobody is waiting for it any more. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

const DISK_FULL = /No space left|ENOSPC|disk is full|max_temp_directory_size/i;
const DAMAGE =
  /No files found that match|Cannot open file .*\.parquet|No magic bytes|to be a Parquet file|TProtocolException|decompression fail/i;

const KNOWN_FAULTS = [
  [DISK_FULL, 'errors.diskFull'],
  [/Out of Memory Error/, 'errors.outOfMemory'],
  [DAMAGE, 'errors.damagedData'],
] as const;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(rawMessage(error));
}

export function looksDamaged(error: unknown): boolean {
  return DAMAGE.test(rawMessage(error)) && !isDiskFull(error);
}

/** What a screen may say about any failure. Never the engine's own words. */
export function userMessage(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  if (error instanceof Cancelled) {
    return t('errors.cancelled');
  }

  const fault = KNOWN_FAULTS.find(([pattern]) =>
    pattern.test(rawMessage(error)),
  );
  return t(fault?.[1] ?? 'errors.unexpected');
}

/** The failure's own words, for telling causes apart. */
export function rawMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error && 'message' in error;
  return String(hasMessage ? error.message : error);
}
