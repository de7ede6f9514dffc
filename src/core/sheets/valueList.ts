import type { Filter } from '../../ports/records/view';
import { spellingOf, valueOf } from '../storage/rowColumns';
import { setAllTicked } from './filters/editFilters';
import { grouped } from './grouped';
import type { Rows, SheetSnapshot } from './SheetSnapshot';
import { filteredSql } from './viewSql';
import type { Workspace } from './Workspace';

const MAX_LISTED_VALUES = 1000;

export interface ValueListRequest {
  column: number;
  /** The view's filters. The column's own ticks do not narrow its list. */
  filters: Filter[];
  /** Looked for among all of the values, listed or not. */
  search?: string;
}

export interface ValueList {
  /** As shown, the commonest first. Null stands for blank cells. */
  values: { value: string | null; count: number }[];
  hasMore: boolean;
}

export async function listValues(
  work: Workspace,
  snapshot: SheetSnapshot,
  request: ValueListRequest,
): Promise<ValueList> {
  const found: ValueList['values'] = [];

  for (const input of cellGroupsSql(snapshot, request)) {
    const grouping = {
      input,
      rowCount: snapshot.sheet.rowCount,
      keys: ['cell'],
      aggregates: ['count(*) AS amount'],
    };

    const counted = await grouped(work, grouping, groups =>
      work.rows<[string | null, number]>(commonestSql(groups)),
    );
    found.push(...counted.map(([value, count]) => ({ value, count })));
  }

  // Blanks keep their place in the list, since no search can reach them.
  const blanks = found.filter(({ value }) => value === null);
  const filled = found.filter(({ value }) => value !== null).sort(byCount);

  return {
    values: [...blanks, ...filled].slice(0, MAX_LISTED_VALUES).sort(byCount),
    hasMore: found.length > MAX_LISTED_VALUES,
  };
}

/**
 * SELECTs of `cell` that share no text. Numbers and dates are counted as values
 * and printed afterwards, which is several times faster, unless spelled otherwise.
 */
function cellGroupsSql(rows: Rows, request: ValueListRequest): string[] {
  const { column, filters, search } = request;
  const [value, spelling] = [valueOf(column), spellingOf(column)];

  const wanted: Filter[] = search
    ? [
        {
          kind: 'condition',
          column,
          test: 'contains',
          negated: false,
          operands: [search],
        },
      ]
    : [];
  const kept = filteredSql(
    rows,
    [...setAllTicked(filters, column, true), ...wanted],
    [column],
  );

  if (rows.columns[column].type === 'text') {
    return [`SELECT ${value} AS cell FROM (${kept})`];
  }

  const isSpelled = `CASE WHEN ${spelling} IS NULL THEN false
    ELSE ${spelling} IS DISTINCT FROM ${value}::VARCHAR END`;

  return [
    `SELECT ${value} AS cell FROM (${kept}) WHERE NOT ${isSpelled}`,
    `SELECT ${spelling} AS cell FROM (${kept}) WHERE ${spelling} IS NOT NULL AND ${isSpelled}`,
  ];
}

function commonestSql(groups: string): string {
  return `SELECT cell::VARCHAR, amount FROM (FROM (${groups})
    ORDER BY cell IS NOT NULL, amount DESC, cell LIMIT ${MAX_LISTED_VALUES + 1})`;
}

function byCount(a: { count: number }, b: { count: number }): number {
  return b.count - a.count;
}
