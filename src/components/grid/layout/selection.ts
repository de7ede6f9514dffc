import type { CellRange } from '../../../core/sheets/Table';
import type { Column } from '../../../ports/records/sheet';
import type { CellPosition, Selection } from '../types';
import { sequence } from './numbers';

/** A selection by rows and places, with all four sides included. */
export interface Bounds {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export function singleCell(cell: CellPosition): Selection {
  return { anchor: cell, focus: cell };
}

export function isSameCell(a: CellPosition, b: CellPosition): boolean {
  return a.row === b.row && a.column === b.column;
}

/** -1 for a column that is not shown. */
export function placeOf(shown: Column[], column: number): number {
  return shown.findIndex(({ index }) => index === column);
}

/** Null once a corner's column is no longer shown. */
export function boundsOf(
  { anchor, focus }: Selection,
  shown: Column[],
): Bounds | null {
  const places = [anchor, focus].map(cell => placeOf(shown, cell.column));
  if (places.includes(-1)) {
    return null;
  }

  return {
    top: Math.min(anchor.row, focus.row),
    bottom: Math.max(anchor.row, focus.row),
    left: Math.min(...places),
    right: Math.max(...places),
  };
}

/** The part of a selection that lies in the table, and not in its margins. */
export function selectedRange(
  { anchor, focus }: Selection,
  shown: Column[],
  rowCount: number,
): CellRange {
  const places = [anchor, focus]
    .map(cell => placeOf(shown, cell.column))
    .map(place => (place < 0 ? shown.length : place));

  return {
    start: Math.min(anchor.row, focus.row, rowCount),
    end: Math.min(Math.max(anchor.row, focus.row) + 1, rowCount),
    columns: shown
      .slice(Math.min(...places), Math.max(...places) + 1)
      .map(column => column.index),
  };
}

/** All of a selection, with its cells in the margins, which start at that column. */
export function wholeRange(
  selection: Selection,
  shown: Column[],
  firstMargin: number,
): CellRange {
  const range = selectedRange(selection, shown, Infinity);
  const corners = [selection.anchor.column, selection.focus.column];
  const beside = sequence(
    Math.max(Math.min(...corners), firstMargin),
    Math.max(...corners) + 1,
  );

  return { ...range, columns: [...range.columns, ...beside] };
}
