import { milliseconds } from 'date-fns/milliseconds';
import { t } from '../../i18n';
import { formatCount } from '../common/format';
import { sqlTextList } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { textOf, valueOf } from '../storage/rowColumns';
import type { ChartTable } from './chartTables';
import {
  averagedNotes,
  MAX_POINTS,
  valuesSql,
  type Point,
  type Points,
} from './points';

const MIN_PERCENT_DATES = 90;

const UNITS = {
  seconds: { sizes: [1, 2, 5, 10, 15, 30], label: '%Y-%m-%d %H:%M:%S' },
  minutes: { sizes: [1, 2, 5, 10, 15, 30], label: '%Y-%m-%d %H:%M' },
  hours: { sizes: [1, 2, 3, 6, 12], label: '%Y-%m-%d %H:%M' },
  days: { sizes: [1], label: '%Y-%m-%d' },
  weeks: { sizes: [1], label: '%Y-%m-%d' },
  months: { sizes: [1], label: '%Y-%m' },
  years: { sizes: [1, 10, 1000], label: '%Y' },
};

type Unit = keyof typeof UNITS;

const WIDTHS = (Object.keys(UNITS) as Unit[]).flatMap(unit =>
  UNITS[unit].sizes.map(count => ({ unit, count })),
);

const SPELLINGS = [
  '%Y-%m',
  '%Y-%m-%d %H',
  '%b %Y',
  '%B %Y',
  '%d %b %Y',
  '%d %B %Y',
  '%b %d, %Y',
  '%B %d, %Y',
  '%d.%m.%Y',
];

/** The rows on a time axis, or null when the first column is not dates. */
export async function timePoints(
  work: Workspace,
  table: ChartTable,
): Promise<Points | null> {
  const time = timeSql(table);

  const [[filled, dated, distinct, span]] = await work.rows<number[]>(
    `SELECT count(label), count(moment), count(DISTINCT moment), max(moment) - min(moment)
    FROM (SELECT ${textOf(0)} AS label, epoch_ms(${time}) AS moment FROM (${table.sql}))`,
  );
  if (dated === 0 || dated * 100 < filled * MIN_PERCENT_DATES) {
    return null;
  }

  const { points, notes } =
    dated <= MAX_POINTS && distinct === dated
      ? await eachRow(work, table)
      : await inBuckets(work, table, distinct, span);

  const undated = dated < table.rowCount ? [t('chart.notes.undated')] : [];
  return { points, notes: [...notes, ...undated] };
}

/** A row's TIMESTAMP, or NULL. */
function timeSql({ x }: ChartTable): string {
  const text = textOf(0);
  const time =
    x.type === 'date'
      ? `${valueOf(0)}::TIMESTAMP`
      : `coalesce(TRY_CAST(${text} AS TIMESTAMP), try_strptime(${text}, ${sqlTextList(SPELLINGS)}))`;

  // The engine would also read codes such as 10-12 and 1.2.3 as early years.
  return `CASE WHEN isfinite(${time}) AND year(${time}) >= 1000 THEN ${time} END`;
}

async function eachRow(work: Workspace, table: ChartTable): Promise<Points> {
  const points = await work.rows<Point>(
    `SELECT ${textOf(0)}, epoch_ms(${timeSql(table)}) AS moment, ${valuesSql(table)}
    FROM (${table.sql}) WHERE moment IS NOT NULL ORDER BY moment`,
  );
  return { points, notes: [] };
}

/** Within the limit, only rows with the very same time share a bucket. */
async function inBuckets(
  work: Workspace,
  table: ChartTable,
  distinct: number,
  span: number,
): Promise<Points> {
  const width = distinct > MAX_POINTS ? narrowestWidth(span) : undefined;
  const time = timeSql(table);

  const bucket = width
    ? `time_bucket(INTERVAL '${width.count} ${width.unit}', ${time})`
    : time;
  const label =
    UNITS[width?.unit ?? (table.x.sqlType === 'DATE' ? 'days' : 'seconds')]
      .label;

  const points = await work.rows<Point>(
    `SELECT strftime(epoch_ms(bucket), '${label}'), bucket, ${valuesSql(table)}
    FROM (${await table.regroup(`epoch_ms(${bucket})`)})
    WHERE bucket IS NOT NULL ORDER BY bucket`,
  );

  const note = width
    ? t('chart.notes.periods', {
        points: formatCount(distinct),
        period: t(`chart.periods.${width.unit}`, { count: width.count }),
      })
    : t('chart.notes.sameTime');
  return { points, notes: [note, ...averagedNotes(table)] };
}

/** The first and last buckets may each be partly outside the span. */
function narrowestWidth(span: number) {
  return WIDTHS.find(
    ({ unit, count }) =>
      span / milliseconds({ [unit]: count }) <= MAX_POINTS - 2,
  );
}
