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
import { buildCollationKeySql, mayHaveStrays, straySql } from './cellSql';
import { filtersSql, keepFileOrder } from './filters/filterSql';
import type { Rows } from './SheetSnapshot';

export const PLAIN_VIEW: View = { sort: [], filters: [] };

/** The rows of a view that meet `condition`, in its order, with the `rowColumns`. */
export function viewSql(
  rows: Rows,
  view: View,
  columns: readonly number[] = [...rows.columns.keys()],
  condition = 'true',
): string {
  const usable = usableView(view, rows.columns);

  return `SELECT ${rowColumnsSql(columns)} ${fromSql(rows, usable, columns)}
    AND ${condition} ${orderSql(usable, rows.columns, ROW)}`;
}

/** Just the ROW of `viewSql`, as a narrow number, which sorts faster. */
export function viewOrderSql(rows: Rows, view: View): string {
  const usable = usableView(view, rows.columns);

  return `SELECT ${ROW}::UINTEGER AS ${ROW} ${fromSql(rows, usable, [])}
    ${orderSql(usable, rows.columns, '1')}`;
}

/** A BLOB that is unique to each row, and ascends in the view's order. */
export function buildSortKeySql(view: View, columns: Column[]): string {
  const terms = listSortTerms(usableView(view, columns).sort, columns, ROW).map(
    ({ value, modifiers }) => `${value}, '${modifiers}'`,
  );
  return `create_sort_key(${terms.join(', ')})`;
}

/** The rows that pass the filters, in no given order. */
export function filteredSql(
  rows: Rows,
  filters: Filter[],
  columns: readonly number[] = [...rows.columns.keys()],
): string {
  const usable = usableView({ sort: [], filters }, rows.columns);
  return `SELECT ${rowColumnsSql(columns)} ${fromSql(rows, usable, columns)}`;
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

/** The same view once its columns have moved. `move` gives null for one that is gone. */
export function movedView(
  view: View,
  move: (column: number) => number | null,
): View {
  function moved<Part extends SortKey | Filter>(part: Part): Part[] {
    const columns = columnsOf(part).map(move);

    if (columns.includes(null)) {
      return [];
    }
    if ('columns' in part) {
      return [{ ...part, columns }];
    }
    return ['column' in part ? { ...part, column: columns[0] } : part];
  }

  return {
    sort: view.sort.flatMap(moved),
    filters: view.filters.flatMap(moved),
  };
}

function columnsOf(part: SortKey | Filter): number[] {
  if ('columns' in part) {
    return part.columns;
  }
  return 'column' in part ? [part.column] : [];
}

function rowColumnsSql(columns: readonly number[]): string {
  const cells = [...new Set(columns)].flatMap(column => [
    valueOf(column),
    textOf(column),
    spellingOf(column),
  ]);

  return [ROW, FLAG, LINE, ...cells].join(', ');
}

function fromSql(
  rows: Rows,
  { sort, filters }: View,
  shown: readonly number[],
) {
  const used = [...sort, ...filters].flatMap(columnsOf);
  const columns = [...new Set([...shown, ...used])];

  return `FROM (${rows.sql({ columns })}) WHERE ${filtersSql(filters, rows.columns)}`;
}

function orderSql(
  { sort, filters }: View,
  columns: Column[],
  row: string,
): string {
  if (sort.length === 0 && keepFileOrder(filters)) {
    return '';
  }

  const terms = listSortTerms(sort, columns, row).map(
    ({ value, modifiers }) => `${value} ${modifiers}`,
  );
  return `ORDER BY ${terms.join(', ')}`;
}

/** Values first, then cells of another type, then blanks. Ties keep file order. */
function listSortTerms(sort: SortKey[], columns: Column[], row: string) {
  const terms = sort.flatMap(({ column, descending }) =>
    sortValues(columns[column]).map(value => ({
      value,
      modifiers: `${descending ? 'DESC' : 'ASC'} NULLS LAST`,
    })),
  );
  return [...terms, { value: row, modifiers: 'ASC NULLS LAST' }];
}

function sortValues(column: Column): string[] {
  const value = valueOf(column.index);
  if (column.type === 'text') {
    return [buildCollationKeySql(value)];
  }

  return mayHaveStrays(column)
    ? [value, buildCollationKeySql(straySql(column))]
    : [value];
}
