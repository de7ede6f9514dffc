import { z } from 'zod';
import { t } from '../../i18n';

const MAX_NAME_LENGTH = 200;

/** The rules for a sheet's or folder's name that the user types. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, t('errors.nameEmpty'))
  .max(MAX_NAME_LENGTH, t('errors.nameTooLong', { limit: MAX_NAME_LENGTH }));
