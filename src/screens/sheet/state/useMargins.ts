import type { Margins } from '../../../components/grid/types';
import { useSnapshot } from '../../editing/useSnapshot';
import { useOpenSheet } from '../SheetContext';

const SPARE_ROWS = 3;
const SPARE_COLUMNS = 1;

/** The room for totals past the last row and column. It grows as it is used. */
export function useMargins(): Margins | undefined {
  const { sheet, table, rowCount, isPartial } = useOpenSheet();
  const used = useSnapshot()?.margin ?? [];

  if (isPartial || rowCount === 0) {
    return undefined;
  }

  const rows = used.map(({ row }) => row + 1 - sheet.rowCount);
  const columns = used.map(({ col }) => col + 1 - table.columns.length);
  return {
    rows: Math.max(0, ...rows) + SPARE_ROWS,
    columns: Math.max(0, ...columns) + SPARE_COLUMNS,
  };
}
