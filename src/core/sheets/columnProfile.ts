import { scaleLinear, scaleUtc } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import type { Column } from '../../ports/records/sheet';
import type { Filter } from '../../ports/records/view';
import { valueOf } from '../storage/rowColumns';
import { buildCollationKeySql, mayHaveStrays, straySql } from './cellSql';
import { checkStrays } from './checkStrays';
import { exactText, groupDigits, roundedText, timeText } from './figures';
import { writeGroups } from './grouped';
import { writePercentiles } from './percentiles';
import { resultTextSql } from './resultRows';
import type { SheetSnapshot } from './SheetSnapshot';
import { filteredSql } from './viewSql';
import type { Workspace } from './Workspace';

const BINS = 12;
const COMMONEST = 8;

export interface ProfileRequest {
  column: number;
  filters: Filter[];
}

export interface ColumnProfile {
  rows: number;
  blanks: number;
  distinct: number;
  /** Cells that are not of the column's type. The figures below leave them out. */
  mistyped: number;
  min: string | null;
  max: string | null;
  mean: string | null;
  median: string | null;
  /** Ranges for numbers and dates, and the commonest values otherwise. */
  histogram: { label: string; count: number }[];
}

type Spread = Pick<ColumnProfile, 'mean' | 'median' | 'histogram'>;

type Totals = [number, number, number, number, string | null, string | null];

export async function profileColumn(
  work: Workspace,
  snapshot: SheetSnapshot,
  request: ProfileRequest,
): Promise<ColumnProfile> {
  const { columns } = await checkStrays(work, snapshot, [request.column]);
  const column = columns[request.column];

  const cells = filteredSql(snapshot, request.filters, [column.index]);
  const counts = await countValues(
    work,
    cells,
    snapshot.sheet.rowCount,
    column,
  );

  const [[rows, blanks, mistyped, distinct, min, max]] =
    await work.rows<Totals>(`
      SELECT coalesce(sum(amount), 0),
        coalesce(sum(amount) FILTER (value IS NULL AND stray IS NULL), 0),
        coalesce(sum(amount) FILTER (stray IS NOT NULL), 0),
        count(value) + count(stray),
        ${extremeSql('min', column)}, ${extremeSql('max', column)}
      FROM ${counts}`);

  const isMeasured = column.type === 'number' || column.type === 'date';
  const spread =
    isMeasured && min !== null
      ? await measureSpread(work, cells, column)
      : await findCommonest(work, counts);

  const shown = (text: string | null) =>
    text && column.type === 'number' ? exactText(text, column) : text;

  const extremes = { min: shown(min), max: shown(max) };
  return { rows, blanks, distinct, mistyped, ...extremes, ...spread };
}

/** A file of each `value` or `stray`, with the `amount` of cells that hold it. */
async function countValues(
  work: Workspace,
  cells: string,
  rowCount: number,
  column: Column,
) {
  const keys = mayHaveStrays(column) ? ['value', 'stray'] : ['value'];
  const noStray = mayHaveStrays(column) ? [] : ['NULL::VARCHAR AS stray'];
  const named = `SELECT ${valueOf(column.index)} AS value, ${straySql(column)} AS stray FROM (${cells})`;

  const file = await writeGroups(work, {
    input: `SELECT ${keys.join(', ')} FROM (${named})`,
    rowCount,
    keys,
    aggregates: ['count(*) AS amount', ...noStray],
  });
  return file.sql;
}

function extremeSql(end: 'min' | 'max', column: Column): string {
  return column.type === 'text'
    ? `arg_${end}(value, ${buildCollationKeySql('value')})`
    : resultTextSql(`${end}(value)`, column.sqlType);
}

async function findCommonest(work: Workspace, counts: string): Promise<Spread> {
  const found = await work.rows<[string, number]>(`
    SELECT coalesce(value::VARCHAR, stray) AS label, amount FROM ${counts}
    WHERE label IS NOT NULL ORDER BY amount DESC, label LIMIT ${COMMONEST}`);

  const histogram = found.map(([label, count]) => ({ label, count }));
  return { mean: null, median: null, histogram };
}

/** Dates are measured as milliseconds. */
async function measureSpread(
  work: Workspace,
  cells: string,
  column: Column,
): Promise<Spread> {
  const isDate = column.type === 'date';
  const cell = valueOf(column.index);
  const numbers = `SELECT ${isDate ? `epoch_ms(${cell})` : cell}::DOUBLE AS value
    FROM (${cells}) WHERE ${cell} IS NOT NULL`;

  const middle = await writePercentiles(work, numbers, [], 0.5);
  const [[low, high, mean, median]] = await work.rows<number[]>(`
    SELECT min(value), max(value), favg(value), (FROM ${middle.sql})
    FROM (${numbers})`);

  const edges = binEdges(column, low, high);
  const passed = edges.slice(1).map(edge => `(value >= ${edge}::DOUBLE)::INT`);
  const filled = new Map(
    await work.rows<[number, number]>(`
      SELECT ${[0, ...passed].join(' + ')} AS bin, count(*)
      FROM (${numbers}) GROUP BY bin`),
  );

  const shown = (value: number) =>
    isDate ? timeText(value, column) : roundedText(value, column);

  return {
    mean: shown(mean),
    median: shown(median),
    histogram: edges.map((edge, bin) => ({
      label: isDate
        ? shown(edge).replace(/( 00:00)?:00$/, '')
        : groupDigits(String(edge)),
      count: filled.get(bin) ?? 0,
    })),
  };
}

/** Where each bin starts: round numbers, or round times. */
function binEdges({ type, sqlType }: Column, low: number, high: number) {
  const unit = { BIGINT: 1, DATE: millisecondsInDay }[sqlType as string];
  const bins = unit ? Math.min(BINS, (high - low) / unit) : BINS;

  const scale = type === 'date' ? scaleUtc() : scaleLinear();
  scale.domain([low, high]);

  const ticks = scale.nice(bins).ticks(bins).map(Number);
  const edges = ticks.filter(tick => tick <= high);

  return edges[0] <= low ? edges : [low, ...edges];
}
