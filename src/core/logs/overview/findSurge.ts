import { UTCDate } from '@date-fns/utc';
import { median } from 'd3-array';
import { format } from 'date-fns/format';
import type { Filter } from '../../../ports/records/view';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { filteredSql } from '../../sheets/viewSql';
import type { Workspace } from '../../sheets/Workspace';
import { valueOf } from '../../storage/rowColumns';
import { logRoles } from '../logRoles';
import { condition } from '../logViews';
import { lengthOf } from './periods';
import { getMainErrorClass, type Traffic } from './traffic';

/** The interval around the peak in which errors are far above their usual rate. */
export interface Surge {
  /** Epoch milliseconds of its first and last error, rounded down to the second. */
  start: number;
  end: number;
  errorCount: number;
  /** Select exactly those errors. */
  filters: Filter[];
}

const MIN_PEAK_TO_MEDIAN_RATIO = 10;

/** Null when no bar of `traffic` stands out. `filters` are those it was measured with. */
export async function findSurge(
  work: Workspace,
  snapshot: SheetSnapshot,
  filters: Filter[],
  traffic: Traffic,
): Promise<Surge | null> {
  const { time } = logRoles(snapshot.columns);
  const errors = getMainErrorClass(traffic);
  const bounds = errors && findSearchBounds(traffic, errors.counts);
  if (!time || !errors?.filter || !bounds) {
    return null;
  }

  const rowsSql = filteredSql(
    snapshot,
    [...filters, errors.filter],
    [time.index],
  );

  // CUSUM: the running count minus the threshold's trend is lowest where the
  // surge starts and highest where it ends.
  const [[start, end, errorCount]] = await work.rows<[number, number, number]>(
    `WITH seconds AS MATERIALIZED (
      SELECT epoch_ms(date_trunc('second', ${valueOf(time.index)}::TIMESTAMP)) AS time_ms,
        count(*) AS error_count
      FROM (${rowsSql}) WHERE time_ms >= ${bounds.from} AND time_ms < ${bounds.to} GROUP BY 1
    ), sums AS (
      SELECT *, sum(error_count) OVER (ORDER BY time_ms)
        - (time_ms - ${bounds.from}) * ${bounds.thresholdPerMs}::DOUBLE AS excess
      FROM seconds
    ), surge AS (
      SELECT arg_min(time_ms, excess - error_count) AS start_ms,
        arg_max(time_ms, excess) AS end_ms
      FROM sums
    )
    SELECT start_ms, end_ms,
      (SELECT sum(error_count)::BIGINT FROM seconds WHERE time_ms BETWEEN start_ms AND end_ms)
    FROM surge`,
  );

  const operands = [start, end].map(timeMs =>
    format(new UTCDate(timeMs), 'yyyy-MM-dd HH:mm:ss'),
  );
  return {
    start,
    end,
    errorCount,
    filters: [errors.filter, condition(time, 'between', ...operands)],
  };
}

/** The bars above the threshold that adjoin the peak, and one more on each side. */
function findSearchBounds({ starts, period }: Traffic, counts: number[]) {
  const peakCount = Math.max(0, ...counts);
  const usualCount = Math.max(1, median(counts) ?? 0);
  if (peakCount < usualCount * MIN_PEAK_TO_MEDIAN_RATIO) {
    return null;
  }

  const threshold = Math.sqrt(peakCount * usualCount);
  let firstIndex = counts.indexOf(peakCount);
  let lastIndex = firstIndex;

  while (firstIndex > 0 && counts[firstIndex] >= threshold) {
    firstIndex--;
  }
  while (lastIndex < counts.length - 1 && counts[lastIndex] >= threshold) {
    lastIndex++;
  }

  return {
    from: starts[firstIndex],
    to: starts[lastIndex] + lengthOf(period),
    thresholdPerMs: threshold / lengthOf(period),
  };
}
