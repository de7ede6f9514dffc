import { t } from '../../i18n';
import type { Aggregation } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import { computePivot, isTotalColumn } from '../pivots/computePivot';
import {
  columnsRead,
  measuredColumn,
  type PivotInput,
} from '../pivots/PivotPlan';
import { groupValueSql, straySql } from '../sheets/cellSql';
import { describeResult } from '../sheets/resultRows';
import type { Workspace } from '../sheets/Workspace';
import { spellingOf, valueOf } from '../storage/rowColumns';
import { seriesColumns } from './canChart';
import type { ResultSource } from './ChartSource';

/** The table behind a chart, with a row for each point before any bucketing. */
export interface ChartTable {
  x: Column;
  series: { column: Column; agg: Aggregation | null }[];
  stacked: boolean;
  /** A SELECT of its `rowColumns`. */
  sql: string;
  rowCount: number;
  /** The series that `regroup` can only average, having no rows to go back to. */
  averaged: string[];
  /** How it differs from the table that the user saw. */
  notes: string[];
  /** A SELECT of `bucket` and each series' value, given a row's BIGINT bucket. */
  regroup(bucketSql: string): Promise<string>;
}

const MERGES: Partial<Record<Aggregation, string>> = {
  count: 'sum',
  sum: 'sum',
  min: 'min',
  max: 'max',
};

export async function resultChartTable(
  work: Workspace,
  { parquetPath, aggregations }: ResultSource,
): Promise<ChartTable> {
  const rows = await describeResult(work, parquetPath);

  const series = seriesColumns(rows.columns).map(column => {
    const agg = aggregations[column.index] ?? null;
    return { column, agg, merge: agg && MERGES[agg] };
  });
  const merged = series.map(({ column, merge }) => {
    const value = valueOf(column.index);
    return `${merge ?? 'avg'}(${value}) AS ${value}`;
  });

  return {
    x: rows.columns[0],
    series,
    stacked: false,
    sql: rows.sql(),
    rowCount: rows.rowCount,
    averaged: series.filter(one => !one.merge).map(one => one.column.name),
    notes: [],
    regroup: async bucketSql =>
      `SELECT ${bucketSql} AS bucket, ${merged.join(', ')} FROM (${rows.sql()}) GROUP BY 1`,
  };
}

/** The X axis is the first Rows field, so the pivot is made by that one alone. */
export async function pivotChartTable(
  work: Workspace,
  prepared: PivotInput,
): Promise<ChartTable> {
  const plan = { ...prepared.plan, rows: prepared.plan.rows.slice(0, 1) };
  const pivot = await computePivot(work, { ...prepared, plan });
  const { columns } = pivot.rows;

  const sql = pivot.rows.sql({ rows: { start: 0, end: pivot.groupCount } });
  const series = pivot.figures
    .filter(figure => !isTotalColumn(plan, figure))
    .map(({ index, measure }) => ({
      column: {
        ...columns[index],
        isPercent: measuredColumn(measure)?.isPercent,
      },
      agg: measure.agg,
    }))
    .filter(({ column }) => column.type === 'number');

  /** Pivots the rows again by bucket, so that averages and medians stay exact. */
  async function regroup(bucketSql: string): Promise<string> {
    const [field] = plan.rows;
    const index = Math.max(...columnsRead(plan)) + 1;
    const bucket: Column = {
      ...field,
      index,
      type: 'number',
      sqlType: 'BIGINT',
    };

    const buckets = `SELECT ${valueOf(0)} AS point, ${straySql(columns[0])} AS stray,
      ${bucketSql} AS ${valueOf(index)}, NULL::VARCHAR AS ${spellingOf(index)} FROM (${sql})`;
    const bucketed = `FROM (${prepared.rowsSql}) JOIN (${buckets})
      ON ${groupValueSql(field, plan.dateBucket)} IS NOT DISTINCT FROM point
      AND ${straySql(field)} IS NOT DISTINCT FROM stray`;

    const { rows } = await computePivot(work, {
      ...prepared,
      plan: { ...plan, rows: [bucket] },
      rowsSql: bucketed,
    });
    return `SELECT ${valueOf(0)} AS bucket, * FROM (${rows.sql()})`;
  }

  const [{ agg }, ...otherMeasures] = plan.measures;
  const [first, ...merged] = prepared.plan.rows.map(({ name }) => name);
  const note = t('chart.notes.firstField', {
    first,
    merged: merged.join(', '),
  });

  return {
    x: { ...columns[0], isUtc: plan.rows[0]?.isUtc },
    series,
    stacked: otherMeasures.length === 0 && MERGES[agg] === 'sum',
    sql,
    rowCount: pivot.groupCount,
    averaged: [],
    notes: merged.length > 0 ? [note] : [],
    regroup,
  };
}
