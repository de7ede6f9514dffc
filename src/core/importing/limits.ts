import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { formatCount } from '../common/format';

export const MAX_COLUMNS = 5000;

/** The most that one row, and so one cell, may hold. */
export const MAX_RECORD_BYTES = 16_000_000;

/** An import stops rather than leave the device with less than this. */
export const SPARE_DISK_BYTES = 100_000_000;

export function checkColumnCount(count: number): void {
  if (count > MAX_COLUMNS) {
    throw new UserError(
      t('importing.tooManyColumns', { limit: formatCount(MAX_COLUMNS) }),
    );
  }
}
