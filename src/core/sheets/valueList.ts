import type { Filter } from '../../ports/records/view';
import { sqlText } from '../engine/sql';
import { textOf } from '../storage/rowColumns';
import { setAllTicked } from './filters/editFilters';
import { foldCase } from './search/foldCase';
import type { Rows } from './SheetSnapshot';
import { filteredSql } from './viewSql';
import type { Workspace } from './Workspace';

export const MAX_LISTED_VALUES = 1000;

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
  rows: Rows,
  request: ValueListRequest,
): Promise<ValueList> {
  const isWanted = request.search
    ? `contains(lower(shown), ${sqlText(foldCase(request.search))})`
    : 'true';

  // Blanks keep their place among the listed, since no search can reach them.
  const found = await work.rows<[string | null, number]>(`
    SELECT shown, amount FROM (${countsSql(rows, request)})
    WHERE ${isWanted}
    ORDER BY if(shown IS NULL, ${Number.MAX_SAFE_INTEGER}, amount) DESC, shown
    LIMIT ${MAX_LISTED_VALUES + 1}`);

  return {
    values: found
      .slice(0, MAX_LISTED_VALUES)
      .map(([value, count]) => ({ value, count }))
      .sort((a, b) => b.count - a.count),
    hasMore: found.length > MAX_LISTED_VALUES,
  };
}

function countsSql(rows: Rows, { column, filters }: ValueListRequest): string {
  const others = setAllTicked(filters, column, true);
  const cells = filteredSql(rows, others, [column]);

  return `SELECT ${textOf(column)} AS shown, count(*) AS amount
    FROM (${cells}) GROUP BY ALL`;
}
