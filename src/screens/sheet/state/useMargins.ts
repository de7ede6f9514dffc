import { useEffect } from 'react';
import type { Margins } from '../../../components/grid/types';
import { useSnapshot } from '../../editing/useSnapshot';
import { useOpenSheet } from '../SheetContext';

const SPARE_ROWS = 3;
const SPARE_COLUMNS = 1;
const NONE: never[] = [];

/** The room for totals past the last row and column. It grows as it is used. */
export function useMargins(): Margins | undefined {
  const { sheet, table, feed, rowCount, isPartial } = useOpenSheet();
  const used = useSnapshot()?.margin ?? NONE;

  // A total is often longer than the numbers above it.
  useEffect(() => {
    used.forEach(({ col, text }) =>
      feed.lengths.measure([col], [{ cells: [text] }]),
    );
  }, [feed, used]);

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
