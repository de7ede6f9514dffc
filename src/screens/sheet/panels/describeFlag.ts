import type { PageRow } from '../../../core/sheets/Table';
import { t } from '../../../i18n';

/** Where a flagged row is in its file, and what is wrong with it. */
export function describeFlag({ flag, sourceRow }: PageRow) {
  return {
    title: flag?.line
      ? t('sheet.flagged.line', { line: flag.line })
      : t('sheet.row.title', { row: sourceRow + 1 }),
    message: flag?.reason ?? '',
  };
}
