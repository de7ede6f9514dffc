import { useCallback } from 'react';
import { totalsOtherRows } from '../../core/editing/totalsOtherRows';
import type { CellEdit } from '../../ports/records/edit';
import { useOpenSheet } from '../sheet/SheetContext';

/** Tells a total that is not of the rows on screen. Filters that hide nothing do not count. */
export function useTotalsOtherRows(): (edit: CellEdit) => boolean {
  const { sheet, table, rowCount } = useOpenSheet();
  const hidesRows = rowCount < sheet.rowCount;

  return useCallback(
    edit => totalsOtherRows(edit, hidesRows ? table.view.filters : []),
    [hidesRows, table],
  );
}
