import type { Column } from '../../ports/records/sheet';
import type { Filter, SortKey, View } from '../../ports/records/view';
import { sqlName } from '../engine/sql';
import {
  FLAG,
  LINE,
  ROW,
  spellingOf,
  textOf,
  valueOf,
} from '../storage/rowColumns';
import type { SheetPart } from '../storage/storedRowsSql';
import { mayHaveStrays, straySql } from './cellSql';
import { filtersSql } from './filters/filterSql';
import type { Rows } from './SheetSnapshot';

export const PLAIN_VIEW: View = { sort: [], filters: [] };

/** The rows that a view shows, in its order, with the `rowColumns`. */
export function viewSql(
  rows: Rows,
  view: View,
  columns: readonly number[] = rows.columns.map(({ index }) => index),
): string {
  const { sort, filters } = usableView(view, rows.columns);

  const used = [...sort, ...filters].flatMap(columnsOf);
  const cells = [...new Set(columns)].flatMap(column => [
    valueOf(column),
    textOf(column),
    spellingOf(column),
  ]);

  return `
    SELECT ${[ROW, FLAG, LINE, ...cells].join(', ')}
    FROM (${rows.sql({ columns: [...new Set([...columns, ...used])] })})
    WHERE ${filtersSql(filters, rows.columns)}
    ${orderSql(sort, rows.columns, ROW)}`;
}

/** Just the ROW of `viewSql`, as a narrow number, which sorts faster. */
export function viewOrderSql(rows: Rows, view: View): string {
  const { sort, filters } = usableView(view, rows.columns);

  return `SELECT ${ROW}::UINTEGER AS ${ROW}
    FROM (${filteredSql(rows, filters, sort.flatMap(columnsOf))})
    ${orderSql(sort, rows.columns, '1')}`;
}

/** The rows that pass the filters, in file order. */
export function filteredSql(
  rows: Rows,
  filters: Filter[],
  columns?: readonly number[],
): string {
  return viewSql(rows, { sort: [], filters }, columns);
}

/** A sheet as a table of typed values under its columns' own names. */
export function namedSql(sheet: Rows, rows?: SheetPart['rows']): string {
  const named = sheet.columns.map(
    ({ index, name }) => `cells.${valueOf(index)} AS ${sqlName(name)}`,
  );

  return `SELECT ${named.join(', ')} FROM (${sheet.sql({ rows })}) AS cells`;
}

/** Leaves out what a view says of columns that the sheet no longer has. */
export function usableView(view: View, columns: Column[]): View {
  const exists = (part: SortKey | Filter) =>
    columnsOf(part).every(column => column < columns.length);

  return {
    sort: view.sort.filter(exists),
    filters: view.filters.filter(exists),
  };
}

function columnsOf(part: SortKey | Filter): number[] {
  if ('columns' in part) {
    return part.columns;
  }
  return 'column' in part ? [part.column] : [];
}

/** Values first, then cells of another type, then blanks. Ties keep file order. */
function orderSql(sort: SortKey[], columns: Column[], row: string): string {
  const keys = sort.flatMap(({ column, descending }) =>
    sortValues(columns[column]).map(
      value => `${value} ${descending ? 'DESC' : 'ASC'} NULLS LAST`,
    ),
  );

  return keys.length > 0 ? `ORDER BY ${keys.join(', ')}, ${row}` : '';
}

function sortValues(column: Column): string[] {
  const value = valueOf(column.index);
  if (column.type === 'text') {
    return [`lower(${value})`];
  }

  return mayHaveStrays(column)
    ? [value, `lower(${straySql(column)})`]
    : [value];
}
