import { spellingOf } from '../storage/rowColumns';
import { mayHaveStrays, straySql, type CheckedColumn } from './cellSql';
import type { Rows } from './SheetSnapshot';
import type { Workspace } from './Workspace';

const checked = new WeakMap<Rows, Map<number, CheckedColumn>>();

/**
 * The same rows, knowing which of these columns hold only their own type. Those
 * sort and group twice as fast, with no second key for cells such as `N/A`.
 */
export async function checkStrays(
  work: Workspace,
  rows: Rows,
  indexes: readonly number[],
): Promise<Rows> {
  const known = checked.get(rows) ?? new Map<number, CheckedColumn>();
  checked.set(rows, known);

  for (const index of indexes) {
    const column = rows.columns[index];

    const hasAny = async (cell: string) => {
      const [[count]] = await work.rows<[number]>(
        `SELECT count(${cell}) FROM (${rows.sql({ columns: [index] })})`,
      );
      return count > 0;
    };

    if (column && mayHaveStrays(column) && !known.has(index)) {
      // Most columns have no spellings at all, which is much quicker to see.
      const hasStrays =
        (await hasAny(spellingOf(index))) && (await hasAny(straySql(column)));
      known.set(index, { ...column, hasStrays });
    }
  }

  return {
    columns: rows.columns.map(column => known.get(column.index) ?? column),
    sql: part => rows.sql(part),
  };
}
