import {
  FLAG,
  LINE,
  ROW,
  spellingOf,
  textOf,
  valueOf,
} from '../storage/rowColumns';
import { sumSql } from './cellSql';
import type { RowOrder } from './order/RowOrder';
import type { Rows } from './SheetSnapshot';
import type { CellRange, PageRow, RangeSummary } from './Table';
import type { Workspace } from './Workspace';

/** Cells, and the order that their rows are shown in. */
export interface OrderedRows {
  rows: Rows;
  order: RowOrder;
}

type FetchedRow = [number, string | null, number | null, ...(string | null)[]];

// Larger reads, such as a copy, stay out of the lane that scrolling uses.
const MAX_SCREEN_ROWS = 1000;

export async function readPage(
  work: Workspace,
  { rows, order }: OrderedRows,
  range: CellRange,
  signal?: AbortSignal,
): Promise<PageRow[]> {
  const sourceRows = await order.sourceRows(range, signal);
  if (sourceRows.length === 0) {
    return [];
  }

  const columns = existingColumns(rows, range);
  const isScreenful = sourceRows.length <= MAX_SCREEN_ROWS;
  const select =
    isScreenful && !order.isFileOrder
      ? rows.sql({ columns, rows: sourceRows })
      : await order.rangeSql(rows, { ...range, columns }, signal);

  const texts = range.columns.map(column =>
    column < rows.columns.length ? textOf(column) : 'NULL',
  );
  const fetched = await work.rows<FetchedRow>(
    `SELECT ${[ROW, FLAG, LINE, ...texts].join(', ')} FROM (${select})`,
    { lane: isScreenful ? 'page' : 'query', signal },
  );

  const bySourceRow = new Map(fetched.map(row => [row[0], toPageRow(row)]));
  return sourceRows.flatMap(row => bySourceRow.get(row) ?? []);
}

export async function summarizeRange(
  work: Workspace,
  { rows, order }: OrderedRows,
  range: CellRange,
  signal?: AbortSignal,
): Promise<RangeSummary> {
  const columns = existingColumns(rows, range);
  const numbers = columns
    .filter(column => rows.columns[column].type === 'number')
    .map(valueOf);

  const filled = columns.map(
    column =>
      `count_if(${valueOf(column)} IS NOT NULL OR ${spellingOf(column)} IS NOT NULL)`,
  );

  const [[, count, numberCount, sum]] = await work.rows<number[]>(
    `SELECT count(*), coalesce(${sumSql(filled)}, 0),
      ${sumSql(numbers.map(value => `count(${value})`))},
      ${sumSql(numbers.map(value => `coalesce(sum(${value}), 0)`))}
    FROM (${await order.rangeSql(rows, { ...range, columns }, signal)})`,
    { signal },
  );

  return { count, numbers: numberCount, sum };
}

/** A grid may still ask for a column in the moment after it was removed. */
function existingColumns(rows: Rows, range: CellRange): number[] {
  return [...new Set(range.columns)].filter(
    column => column < rows.columns.length,
  );
}

function toPageRow([sourceRow, reason, line, ...cells]: FetchedRow): PageRow {
  return reason === null
    ? { sourceRow, cells }
    : { sourceRow, cells, flag: { reason, line } };
}
