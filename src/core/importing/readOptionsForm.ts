import { z } from 'zod';
import type { ReadOptions } from '../../ports/records/sheet';
import { t } from '../../i18n';

export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'utf-16le',
  'utf-16be',
] as const;

export const QUOTINGS = ['doubled', 'backslash', 'none'] as const;

const LAST_HEADER_ROW = 100;

/** The rules for the options that a user types. */
export const readOptionsSchema = z
  .object({
    separator: z.string().optional(),
    quoting: z.enum(QUOTINGS).optional(),
    encoding: z.enum(ENCODINGS).optional(),
    hasHeader: z.boolean(),
    headerRow: z.string().trim(),
  })
  .refine(({ hasHeader, headerRow }) => !hasHeader || isHeaderRow(headerRow), {
    path: ['headerRow'],
    error: t('importSettings.headerRowError', { last: LAST_HEADER_ROW }),
  });

export type ReadOptionsForm = z.infer<typeof readOptionsSchema>;

export function toForm({
  separator,
  quoting,
  encoding,
  headerRow,
}: ReadOptions): ReadOptionsForm {
  return {
    separator,
    quoting,
    encoding: encoding === 'utf-8-repaired' ? 'utf-8' : encoding,
    hasHeader: headerRow !== 0,
    headerRow: String(headerRow || 1),
  };
}

/** Only what was changed is overruled, so that the rest is found again to suit it. */
export function changedOptions(
  form: ReadOptionsForm,
  before: ReadOptions,
): ReadOptions {
  const { separator, quoting, encoding } = form;
  const headerRow = form.hasHeader ? Number(form.headerRow) : 0;

  return {
    ...(separator !== before.separator && { separator }),
    ...(quoting !== before.quoting && { quoting }),
    ...(encoding !== toForm(before).encoding && { encoding }),
    ...(headerRow !== (before.headerRow ?? 1) && { headerRow }),
  };
}

function isHeaderRow(text: string): boolean {
  return /^[1-9]\d*$/.test(text) && Number(text) <= LAST_HEADER_ROW;
}
