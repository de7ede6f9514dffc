import type { SavedView } from '../../ports/records/view';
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
  const isViewUnchanged =
    JSON.stringify(shifted.view) === JSON.stringify(saved.view);
  return isViewUnchanged ? { ...shifted, view: saved.view } : shifted;
}
