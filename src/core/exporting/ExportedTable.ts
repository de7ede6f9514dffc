import type { Column } from '../../ports/records/sheet';
import type { View } from '../../ports/records/view';
import type { MarginCell } from '../editing/Overlay';
import type { SheetSnapshot } from '../sheets/SheetSnapshot';
import { filteredSql } from '../sheets/viewSql';
import type { Workspace } from '../sheets/Workspace';

/** What goes into a file. Its queries have the `rowColumns` of `columns`. */
export interface ExportedTable {
  snapshot: SheetSnapshot;
  view: View;
  columns: Column[];
  /** With `col` counted among the file's columns. */
  margin: MarginCell[];
  /** Without the header and the margin. */
  rowCount: number;
  /** Whether every row stands at its own number. */
  isFileOrder: boolean;
  isSorted: boolean;
  /** A few rows from all over the sheet. */
  sampleSql: string;
  sampleCount: number;
}

const SAMPLE_PLACES = 4;
const ROWS_PER_PLACE = 32;

export async function exportedTable(
  work: Workspace,
  snapshot: SheetSnapshot,
  view: View,
  indexes: readonly number[] = [...snapshot.columns.keys()],
): Promise<ExportedTable> {
  const { filters, sort } = view;
  const [[rowCount]] =
    filters.length > 0
      ? await work.rows<[number]>(
          `SELECT count(*) FROM (${filteredSql(snapshot, filters, [])})`,
        )
      : [[snapshot.sheet.rowCount]];
  const sample = sampleRows(snapshot.sheet.rowCount);

  return {
    snapshot,
    view,
    columns: indexes.map(index => snapshot.columns[index]),
    margin: marginBeside(snapshot, indexes),
    rowCount,
    isFileOrder: filters.length === 0 && sort.length === 0,
    isSorted: sort.length > 0,
    sampleCount: sample.length,
    sampleSql: snapshot.sql({
      columns: indexes,
      rows: sample,
    }),
  };
}

/** A total goes with its column, and is left out when the column is. */
function marginBeside(
  { margin, columns }: SheetSnapshot,
  indexes: readonly number[],
): MarginCell[] {
  const placeOf = (col: number) =>
    col < columns.length
      ? indexes.indexOf(col)
      : indexes.length + col - columns.length;

  return margin
    .map(cell => ({ ...cell, col: placeOf(cell.col) }))
    .filter(({ col }) => col >= 0);
}

function sampleRows(rowCount: number): number[] {
  const rows = Array.from(
    { length: SAMPLE_PLACES * ROWS_PER_PLACE },
    (_, at) =>
      Math.floor((rowCount * (at % SAMPLE_PLACES)) / SAMPLE_PLACES) +
      Math.floor(at / SAMPLE_PLACES),
  );
  return [...new Set(rows)].filter(row => row < rowCount);
}
