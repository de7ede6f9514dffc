import { t } from '../../i18n';
import type { Aggregation } from '../../ports/records/pivot';
import { UserError } from '../common/errors';
import type { Foundation } from '../Foundation';
import type { Pivots } from '../pivots/Pivots';
import { Workspace } from '../sheets/Workspace';
import { categoryPoints } from './categoryPoints';
import type { ChartData } from './ChartData';
import type { ChartSource } from './ChartSource';
import {
  pivotChartTable,
  resultChartTable,
  type ChartTable,
} from './chartTables';
import type { Point } from './points';
import { timePoints } from './timePoints';

export interface LoadedChart {
  data: ChartData;
  /** What was bucketed or left out. */
  notes: string[];
}

const ZERO_WITHOUT_ROWS: (Aggregation | null)[] = ['count', 'sum', 'distinct'];

export function loadChart(
  services: Foundation & { pivots: Pivots },
  source: ChartSource,
  signal?: AbortSignal,
): Promise<LoadedChart> {
  return Workspace.during(services, signal, async work => {
    const table =
      source.kind === 'result'
        ? await resultChartTable(work, source)
        : await pivotChartTable(
            work,
            await services.pivots.prepare(work, source),
          );

    if (table.series.length === 0) {
      throw new UserError(t('chart.noNumbers'));
    }

    const timed = await timePoints(work, table);
    const { points, notes } = timed ?? (await categoryPoints(work, table));

    return {
      data: toChartData(table, points, timed !== null),
      notes: [...table.notes, ...notes],
    };
  });
}

function toChartData(
  { x, series, stacked }: ChartTable,
  points: Point[],
  isTimed: boolean,
): ChartData {
  const valuesByPoint = points.map(([, , ...values]) => values);

  return {
    xName: x.isUtc ? t('chart.inUtc', { name: x.name }) : x.name,
    labels: points.map(([label]) => label ?? t('query.blank')),
    times: isTimed ? points.map(([, time]) => Number(time)) : null,
    series: series.map(({ column, agg }, at) => ({
      name: column.name,
      values: valuesByPoint.map(values => values[at]),
      additive: ZERO_WITHOUT_ROWS.includes(agg),
      isPercent: column.isPercent,
    })),
    stacked,
  };
}
