import { t } from '../../i18n';
import { formatCount } from '../common/format';
import { sqlText } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { ROW, textOf } from '../storage/rowColumns';
import type { ChartTable } from './chartTables';
import {
  averagedNotes,
  MAX_POINTS,
  valuesSql,
  type Point,
  type Points,
} from './points';

/** The rows in their order. Past the limit, neighbours share a point. */
export async function categoryPoints(
  work: Workspace,
  table: ChartTable,
): Promise<Points> {
  const size = Math.ceil(table.rowCount / MAX_POINTS);

  if (size <= 1) {
    const points = await work.rows<Point>(
      `SELECT ${textOf(0)}, NULL::DOUBLE, ${valuesSql(table)} FROM (${table.sql})`,
    );
    return { points, notes: [] };
  }

  const bucket = `${ROW} // ${size}`;
  const label = `coalesce(${textOf(0)}, ${sqlText(t('query.blank'))})`;
  const labels = `SELECT ${bucket} AS bucket,
      arg_min(${label}, ${ROW}) || ' – ' || arg_max(${label}, ${ROW}) AS span
    FROM (${table.sql}) GROUP BY 1`;

  const points = await work.rows<Point>(
    `SELECT span, NULL::DOUBLE, ${valuesSql(table)}
    FROM (${await table.regroup(bucket)}) JOIN (${labels}) USING (bucket) ORDER BY bucket`,
  );

  const note = t('chart.notes.neighbours', {
    points: formatCount(table.rowCount),
    size: formatCount(size),
  });
  return { points, notes: [note, ...averagedNotes(table)] };
}
