import type { Column } from '../../../ports/records/sheet';
import { ROW, textOf, valueOf } from '../../storage/rowColumns';
import { matchesSql } from '../../storage/typing/matchesSql';
import type { SheetBuild } from './SheetBuild';

/** A label that names no record: blank, or a caption such as `Total 2024`. */
const NO_RECORD_LABEL = String.raw`(?i)[-–—\s]*|.*\btotals?\b.*|all|sum`;

/** A total of unrounded values gets its row flagged, but only an exact one is certain. */
const ROUNDING_TOLERANCE = 1e-3;
const FLOAT_TOLERANCE = 1e-9;

/** With fewer addends, or a one-digit total, a record may equal the sum by chance. */
const MIN_ADDEND_COUNT = 3;

export interface UnlabelledTotals {
  row: number;
  /** False when the row may be a record that equals a sum by chance. */
  isCertain: boolean;
}

/** A number in the candidate row. */
interface Total {
  column: number;
  value: number;
}

/** A `Total`, compared with the cells above it. */
interface Comparison {
  isSum: boolean;
  /** The sum is exact, enough cells contribute to it, and none of them equals it. */
  isStrong: boolean;
  isOneDigit: boolean;
}

/** The last row with numbers from `firstRow` on, if it has no label and sums a column. */
export async function findUnlabelledTotals(
  build: SheetBuild,
  columns: Column[],
  firstRow: number,
): Promise<UnlabelledTotals | null> {
  const labelColumns = getLabelColumns(columns);
  const numberColumns = columns
    .filter(({ type, index }) => type === 'number' && index !== labelColumns[0])
    .map(({ index }) => index);
  if (numberColumns.length === 0) {
    return null;
  }

  // Most tables end here, after reading a single column.
  const rows = { start: firstRow, end: build.rowCount };
  const firstLabelColumn = labelColumns.slice(0, 1);
  const [[hasUnlabelledRow]] = await build.query<[boolean | null]>(
    rowsSql =>
      `SELECT bool_or(${isUnlabelledSql(firstLabelColumn)}) FROM (${rowsSql})`,
    { rows, columns: firstLabelColumn },
  );
  if (!hasUnlabelledRow) {
    return null;
  }

  const values = numberColumns.map(column => `${valueOf(column)}::DOUBLE`);
  const [lastRow] = await build.query<[number, boolean, ...(number | null)[]]>(
    rowsSql => `SELECT ${ROW}, ${isUnlabelledSql(labelColumns)}, ${values.join(', ')}
      FROM (${rowsSql}) WHERE coalesce(${values.join(', ')}) IS NOT NULL
      ORDER BY ${ROW} DESC LIMIT 1`,
    { rows },
  );
  const [row, isUnlabelled, ...numbers] = lastRow ?? [];
  if (!isUnlabelled) {
    return null;
  }

  const totals = numbers.flatMap((value, index) =>
    value === null ? [] : { column: numberColumns[index], value },
  );
  return checkTotals(build, row, totals, labelColumns);
}

/** In a table of numbers alone, the first column holds the labels: ids or years. */
function getLabelColumns(columns: Column[]): number[] {
  const indexes = columns
    .filter(({ type, reading }) => type !== 'number' && reading !== 'blank')
    .map(({ index }) => index);
  return indexes.length > 0 ? indexes : [0];
}

function isUnlabelledSql(labelColumns: number[]): string {
  const labels = `concat_ws(' ', ${labelColumns.map(textOf).join(', ')})`;
  return matchesSql(labels, NO_RECORD_LABEL);
}

async function checkTotals(
  build: SheetBuild,
  row: number,
  totals: Total[],
  labelColumns: number[],
): Promise<UnlabelledTotals | null> {
  const { unlabelledRowCount, comparisons } = await compareWithRowsAbove(
    build,
    row,
    totals,
    labelColumns,
  );

  const sums = comparisons.filter(({ isSum }) => isSum);
  if (sums.length === 0) {
    return null;
  }

  const strongSums = sums.filter(({ isStrong }) => isStrong);
  const hasStrongEvidence =
    strongSums.length > 1 ||
    (sums.length === totals.length &&
      strongSums.some(({ isOneDigit }) => !isOneDigit));

  return { row, isCertain: hasStrongEvidence && unlabelledRowCount === 0 };
}

async function compareWithRowsAbove(
  build: SheetBuild,
  row: number,
  totals: Total[],
  labelColumns: number[],
) {
  const countSql = (test: string) => `count(CASE WHEN ${test} THEN 1 END)`;
  const aggregates = totals.flatMap(({ column, value }) => {
    const cell = `${valueOf(column)}::DOUBLE`;
    return [
      `coalesce(sum(${cell}), 0)`,
      countSql(`${cell} <> 0`),
      countSql(`${cell} = '${value}'::DOUBLE`),
    ];
  });

  const [[unlabelledRowCount, ...results]] = await build.query<number[]>(
    rowsSql =>
      `SELECT ${countSql(isUnlabelledSql(labelColumns))}, ${aggregates.join(', ')} FROM (${rowsSql})`,
    { rows: { start: 0, end: row } },
  );

  const comparisons = totals.map(({ value }, index): Comparison => {
    const [sum, addendCount, equalCount] = results.slice(
      3 * index,
      3 * index + 3,
    );

    const relativeError = Math.abs((sum - value) / value);

    return {
      isSum: addendCount > 1 && relativeError < ROUNDING_TOLERANCE,
      isStrong:
        relativeError < FLOAT_TOLERANCE &&
        addendCount >= MIN_ADDEND_COUNT &&
        equalCount === 0,
      isOneDigit: Number.isInteger(value) && Math.abs(value) < 10,
    };
  });
  return { unlabelledRowCount, comparisons };
}
