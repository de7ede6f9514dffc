import type { Column } from '../../ports/records/sheet';
import { mayHaveStrays, straySql } from '../sheets/cellSql';
import { writeGroups } from '../sheets/grouped';
import { writePercentiles } from '../sheets/percentiles';
import type { Workspace } from '../sheets/Workspace';
import { valueOf } from '../storage/rowColumns';
import type { Measure } from './PivotPlan';

/** A sheet's rows, each with its row keys and its `slot`. */
interface SlottedRows {
  sql: string;
  rowCount: number;
  rowKeys: string[];
  hasSlots: boolean;
}

const FRACTIONS = { median: 0.5, p95: 0.95 };

/**
 * SELECTs of a figure that needs every value: one for the cells, and one for each
 * kind of total. A total across the columns has no slot. Other figures give none.
 */
export async function figuresFromRows(
  work: Workspace,
  rows: SlottedRows,
  { column, agg }: Measure,
  name: string,
): Promise<string[]> {
  if (!column || (agg !== 'distinct' && agg !== 'median' && agg !== 'p95')) {
    return [];
  }

  const cells = `SELECT *, ${valueOf(column.index)} AS value, ${straySql(column)} AS stray
    FROM (${rows.sql})`;

  const selects: string[] = [];
  for (const { keys, isTotal } of levelsOf(rows)) {
    const figures = await (agg === 'distinct'
      ? countDistinct(work, { ...rows, sql: cells }, keys, column)
      : writePercentiles(work, cells, keys, FRACTIONS[agg]));

    const selected = [...keys, `${isTotal} AS is_total`, `figure AS ${name}`];
    selects.push(`SELECT ${selected.join(', ')} FROM ${figures.sql}`);
  }

  return selects;
}

/** What the cells are grouped by, then each kind of total. */
function levelsOf({ rowKeys, hasSlots }: SlottedRows) {
  const down = rowKeys.length > 0 ? [rowKeys, []] : [[]];
  const across = hasSlots ? [['slot'], []] : [[]];

  return down.flatMap((keys, at) =>
    across.map(slot => ({ keys: [...keys, ...slot], isTotal: at > 0 })),
  );
}

async function countDistinct(
  work: Workspace,
  { sql, rowCount }: SlottedRows,
  keys: string[],
  column: Column,
) {
  const values = mayHaveStrays(column) ? ['value', 'stray'] : ['value'];
  const both = [...keys, ...values];

  const distinct = await writeGroups(work, {
    input: `SELECT ${both.join(', ')} FROM (${sql})`,
    rowCount,
    keys: both,
    aggregates: [],
  });

  const counts = values.map(value => `count(${value})`);
  return writeGroups(work, {
    input: `FROM ${distinct.sql}`,
    rowCount: distinct.rowCount,
    keys,
    aggregates: [`${counts.join(' + ')} AS figure`],
  });
}
