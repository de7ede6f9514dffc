import { sqlName } from '../engine/sql';
import { uniqueName } from '../library/names';
import type { Workspace } from '../sheets/Workspace';
import { textOf, valueOf } from '../storage/rowColumns';
import type { Pivot } from './computePivot';

/**
 * A pivot as a plain table. The row of totals is left out, since a sheet would
 * sort, chart and add it up with the rest.
 */
export async function savedRowsSql(
  work: Workspace,
  { rows, groupCount, plan }: Pivot,
): Promise<string> {
  const groups = rows.sql({ rows: { start: 0, end: groupCount } });

  // A field with a label such as N/A among its numbers is kept whole, as text.
  const strays = plan.rows.map(
    (_, index) => `count(${textOf(index)}) > count(${valueOf(index)})`,
  );
  const [hasStrays] = await work.rows<boolean[]>(
    `SELECT ${[...strays, 'count(*) < 0'].join(', ')} FROM (${groups})`,
  );

  const names: string[] = [];
  const cells = rows.columns.map(({ index, name }) => {
    names.push(uniqueName(name, names));

    const cell = hasStrays[index] ? textOf(index) : valueOf(index);
    return `cells.${cell} AS ${sqlName(names[index])}`;
  });

  return `SELECT ${cells.join(', ')} FROM (${groups}) AS cells`;
}
