import { useEffect, useMemo } from 'react';
import type { Margins } from '../../../components/grid/types';
import { useServices } from '../../../context/ServicesContext';
import { placeKey } from '../../../core/editing/SheetEdits';
import { shownText } from '../../../core/editing/shownText';
import { withMargins } from '../../../core/sheets/withMargins';
import { useSnapshot } from '../../editing/useSnapshot';
import { useOpenSheet } from '../SheetContext';

const SPARE_ROWS = 3;
const SPARE_COLUMNS = 1;

/** The room for totals past the last row and column. It grows as it is used. */
export function useMargins(): Margins | undefined {
  const { sheet, table, feed, rowCount, isPartial } = useOpenSheet();
  const snapshot = useSnapshot();

  // A total is often longer than the numbers above it.
  useEffect(() => {
    snapshot?.margin.forEach(cell => {
      const { edits, layout, columns } = snapshot;
      const edit = edits.cells.get(placeKey(layout.placeOf(cell)));
      const text = edit ? shownText(edit, columns[cell.col]) : cell.text;

      feed.lengths.measure([cell.col], [{ cells: [text] }]);
    });
  }, [feed, snapshot]);

  if (isPartial || rowCount === 0) {
    return undefined;
  }

  const used = snapshot?.margin ?? [];
  const rows = used.map(({ row }) => row + 1 - sheet.rowCount);
  const columns = used.map(({ col }) => col + 1 - table.columns.length);
  return {
    rows: Math.max(0, ...rows) + SPARE_ROWS,
    columns: Math.max(0, ...columns) + SPARE_COLUMNS,
  };
}

/** The open table with its margins, for reading a selection. */
export function useTableWithMargins() {
  const { sheets } = useServices();
  const { sheet, table } = useOpenSheet();

  return useMemo(
    () => withMargins(table, () => sheets.snapshot(sheet.id)),
    [table, sheets, sheet.id],
  );
}
