import type { SavedView, View } from '../../ports/records/view';
import { movedView } from '../sheets/viewSql';

/** `move` returns a column's new index, or null for a column that was removed. */
export function moveViewColumns(
  saved: SavedView,
  move: (column: number) => number | null,
): SavedView {
  const widths = Object.entries(saved.widths)
    .map(([column, width]) => [move(Number(column)), width])
    .filter(([column]) => column !== null);

  return {
    ...saved,
    view: movedView(saved.view, move),
    widths: Object.fromEntries(widths),
    hiddenColumns: saved.hiddenColumns.flatMap(column => move(column) ?? []),
    frozenColumns: saved.frozenColumns.flatMap(column => move(column) ?? []),
  };
}

/**
 * Formula columns follow the imported ones, so their indexes shift when the
 * imported column count changes from `oldCount` to `newCount`.
 */
export function shiftView(
  saved: SavedView,
  oldCount: number,
  newCount: number,
): SavedView {
  const shifted = moveViewColumns(saved, column =>
    column < oldCount ? column : column + newCount - oldCount,
  );

  // A new `view` object would reopen the grid at its first row.
  return readsFormulaColumn(saved.view, oldCount)
    ? shifted
    : { ...shifted, view: saved.view };
}

export function readsFormulaColumn(
  view: View,
  importedColumnCount: number,
): boolean {
  const { sort, filters } = movedView(view, column =>
    column < importedColumnCount ? column : null,
  );
  return sort.length < view.sort.length || filters.length < view.filters.length;
}
