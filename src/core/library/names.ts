import { z } from 'zod';
import { t } from '../../i18n';

const MAX_NAME_LENGTH = 200;

/** The rules for a sheet's or folder's name that the user types. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, t('errors.nameEmpty'))
  .max(MAX_NAME_LENGTH, t('errors.nameTooLong', { limit: MAX_NAME_LENGTH }));

/** `name`, or `name 2`, `name 3`… when it is taken in any letter case. */
export function uniqueName(name: string, taken: Iterable<string>): string {
  const used = new Set(Array.from(taken, other => other.toLowerCase()));

  let candidate = name;
  for (let copy = 2; used.has(candidate.toLowerCase()); copy++) {
    candidate = `${name} ${copy}`;
  }

  return candidate;
}
