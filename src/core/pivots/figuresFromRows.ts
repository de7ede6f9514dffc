import type { Column } from '../../ports/records/sheet';
import { mayHaveStrays, straySql } from '../sheets/cellSql';
import { writeGroups } from '../sheets/grouped';
import { writePercentiles } from '../sheets/percentiles';
import type { ScratchFile, Workspace } from '../sheets/Workspace';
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

  const values =
    agg === 'distinct' && mayHaveStrays(column)
      ? ['value', 'stray']
      : ['value'];
  const levels = levelsOf(rows);
  const counts = await countValues(work, rows, column, [
    ...levels[0].keys,
    ...values,
  ]);

  const selects: string[] = [];
  for (const { keys, isTotal } of levels) {
    const figures = await (agg === 'distinct'
      ? countDistinct(work, counts, keys, values, keys === levels[0].keys)
      : writePercentiles(work, `FROM ${counts.sql}`, keys, FRACTIONS[agg]));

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

function countValues(
  work: Workspace,
  { sql, rowCount }: SlottedRows,
  column: Column,
  keys: string[],
) {
  const named = `SELECT *, ${valueOf(column.index)} AS value, ${straySql(column)} AS stray FROM (${sql})`;

  return writeGroups(work, {
    input: `SELECT ${keys.join(', ')} FROM (${named})`,
    rowCount,
    keys,
    aggregates: ['count(*) AS amount'],
  });
}

async function countDistinct(
  work: Workspace,
  counts: ScratchFile,
  keys: string[],
  values: string[],
  hasEachOnce: boolean,
) {
  const regroup = (file: ScratchFile, by: string[], aggregates: string[]) =>
    writeGroups(work, {
      input: `FROM ${file.sql}`,
      rowCount: file.rowCount,
      keys: by,
      aggregates,
    });

  const distinct = hasEachOnce
    ? counts
    : await regroup(counts, [...keys, ...values], []);
  const figure = values.map(value => `count(${value})`).join(' + ');

  return regroup(distinct, keys, [`${figure} AS figure`]);
}
