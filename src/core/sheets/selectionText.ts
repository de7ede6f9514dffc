import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { formatCount } from '../common/format';
import type { CellRange, Table } from './Table';

const MAX_COPIED_CELLS = 100_000;

/** A range as tab-separated text, the form that spreadsheets paste. */
export async function selectionText(
  table: Pick<Table, 'page'>,
  range: CellRange,
  signal?: AbortSignal,
): Promise<string> {
  const cellCount = (range.end - range.start) * range.columns.length;
  if (cellCount > MAX_COPIED_CELLS) {
    const limit = formatCount(MAX_COPIED_CELLS);
    throw new UserError(t('query.tooManyToCopy', { limit }));
  }

  const rows = await table.page(range, signal);
  if (cellCount === 1) {
    return rows[0]?.cells[0] ?? '';
  }

  return rows.map(({ cells }) => cells.map(quoted).join('\t')).join('\n');
}

function quoted(cell: string | null): string {
  const text = cell ?? '';
  return /^"|[\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
