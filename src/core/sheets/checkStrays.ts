import { spellingOf, valueOf } from '../storage/rowColumns';
import { mayHaveStrays, type CheckedColumn } from './cellSql';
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

    if (column && mayHaveStrays(column) && !known.has(index)) {
      // The optimizer removes the scan of files that store no spellings.
      const [[strayCount]] = await work.rows<[number]>(
        `SELECT count(*) FROM (${rows.sql({ columns: [index] })})
        WHERE ${spellingOf(index)} IS NOT NULL AND ${valueOf(index)} IS NULL`,
      );
      known.set(index, { ...column, hasStrays: strayCount > 0 });
    }
  }

  return {
    columns: rows.columns.map(column => known.get(column.index) ?? column),
    sql: part => rows.sql(part),
  };
}
