import type { CellRange } from '../../../core/sheets/Table';
import { sequence } from '../layout/numbers';

const PAGE_ROWS = 64;
const PAGE_COLUMNS = 24;
const PAGES_ACROSS = 2 ** 16;

/** A block of rows and columns, numbered across and then down. */
export type PageId = number;

export function pageAt(row: number, column: number): PageId {
  return (
    Math.floor(row / PAGE_ROWS) * PAGES_ACROSS +
    Math.floor(column / PAGE_COLUMNS)
  );
}

export function rangeOf(id: PageId, columnCount: number): CellRange {
  const start = Math.floor(id / PAGES_ACROSS) * PAGE_ROWS;
  const first = (id % PAGES_ACROSS) * PAGE_COLUMNS;

  return {
    start,
    end: start + PAGE_ROWS,
    columns: sequence(first, Math.min(first + PAGE_COLUMNS, columnCount)),
  };
}

export function pagesIn({ start, end, columns }: CellRange): PageId[] {
  const ids = new Set<PageId>();

  for (let row = start; row < end; row += PAGE_ROWS - (row % PAGE_ROWS)) {
    columns.forEach(column => ids.add(pageAt(row, column)));
  }
  return [...ids];
}

/** The pages that scrolling from here would reach first. */
export function pagesAround(
  { start, end, columns }: CellRange,
  rowCount: number,
  columnCount: number,
): PageId[] {
  const beside = columns
    .flatMap(column => [column + PAGE_COLUMNS, column - PAGE_COLUMNS])
    .map(column => Math.max(0, Math.min(column, columnCount - 1)));

  return [
    { start: end, end: Math.min(end + PAGE_ROWS, rowCount), columns },
    { start: Math.max(0, start - PAGE_ROWS), end: start, columns },
    { start, end, columns: beside },
  ].flatMap(pagesIn);
}
