import { groups } from 'd3-array';
import { rawMessage } from '../common/errors';
import { sqlText } from '../engine/sql';
import type { CellColumn, Cells } from './Cells';
import type { Slot } from './layouts';
import { FLAG, LINE, spellingOf, textOf, valueOf } from './rowColumns';
import {
  MAX_WHOLE_DIGITS,
  needsSpellings,
  partsOf,
  sqlTypeOf,
} from './typing/readings';
import {
  spellingSql,
  tellsTypeSql,
  unlessAsideSql,
  valueSql,
} from './typing/valueSql';

/** Cells whose columns stand at their index in the sheet. */
export interface PlacedCells extends Omit<Cells, 'columns'> {
  columns: (Pick<CellColumn, 'text' | 'value'> | undefined)[];
}

/** A slot, and whether a cell that does not fit it should stop the query. */
export type Expectation = Slot & { isJudged: boolean };

/** One column at each level of the query, so that nothing is computed twice. */
interface ColumnSql {
  read: string[];
  typed: string[];
  stored: string[];
  surprise?: string;
  /** A value outside its range is a surprise too. */
  rangeCheck?: RangeCheck;
}

/** SQL literals for the inclusive bounds. */
type ValueRange = { min: string; max: string };

type RangeCheck = { value: string; range: ValueRange };

const SURPRISE = 'a cell does not fit its column';

const LARGEST_WHOLE = '9'.repeat(MAX_WHOLE_DIGITS);
const DATE_RANGE = { min: `'0001-01-01'`, max: `'9999-12-31'` };

/** Values outside these print back as written, yet no notation reads them. */
const READABLE_RANGES: Record<string, ValueRange | undefined> = {
  BIGINT: { min: `-${LARGEST_WHOLE}`, max: LARGEST_WHOLE },
  DOUBLE: { min: '-1e308', max: '1e308' },
  DATE: DATE_RANGE,
  TIMESTAMP: DATE_RANGE,
};

export function isSurprise(error: unknown): boolean {
  return rawMessage(error).startsWith(`Invalid Input Error: ${SURPRISE}`);
}

/** The columns of a chunk file. It fails, with `isSurprise`, at a cell that does not fit. */
export function typedRowsSql(
  cells: PlacedCells,
  expected: readonly Expectation[],
): string {
  const columns = expected.map((slot, index) => columnSql(index, cells, slot));

  const selected = [
    `CASE WHEN ${buildSurpriseSql(columns)} THEN error('${SURPRISE}') ELSE ${FLAG} END AS ${FLAG}`,
    `CASE WHEN ${FLAG} IS NOT NULL THEN ${LINE} END AS ${LINE}`,
    ...columns.flatMap(({ stored }) => stored),
  ];

  return `SELECT ${selected.join(', ')} FROM (${typedSql(cells, columns)})`;
}

/** One row: for each column, whether a cell of it would fail `typedRowsSql`. */
export function surprisesSql(
  cells: PlacedCells,
  expected: readonly Expectation[],
): string {
  const columns = expected.map((slot, index) => columnSql(index, cells, slot));
  const tests = columns.map(column =>
    column.surprise ? `bool_or(${buildSurpriseSql([column])})` : 'false',
  );

  return `SELECT ${tests.join(', ')}, count(*) FROM (${typedSql(
    cells,
    columns.filter(column => column.surprise),
  )})`;
}

/** Columns of one type share a range check, which is faster to plan and to run. */
function buildSurpriseSql(columns: ColumnSql[]): string {
  const rangeChecks = columns.flatMap(({ rangeCheck }) => rangeCheck ?? []);
  const conditions = [
    ...columns.flatMap(({ surprise }) => surprise ?? []),
    ...groups(rangeChecks, ({ range }) => range).map(([range, checks]) =>
      buildOutOfRangeSql(
        checks.map(({ value }) => value),
        range,
      ),
    ),
  ];

  return conditions.join(' OR ') || 'false';
}

function buildOutOfRangeSql(
  values: string[],
  { min, max }: ValueRange,
): string {
  const operands = values.join(', ');
  return `least(${operands}) < ${min} OR greatest(${operands}) > ${max}`;
}

function typedSql(
  { from, flag = 'NULL', line = 'NULL', assertion }: PlacedCells,
  columns: ColumnSql[],
): string {
  // In WHERE, the assertion would be pushed down and repeat the work of `from`.
  const checkedFlag = assertion
    ? `CASE WHEN (${assertion.condition}) IS NOT TRUE
      THEN error(${sqlText(assertion.message)}) ELSE ${flag} END`
    : flag;

  const typed = [FLAG, LINE, ...columns.flatMap(column => column.typed)];
  const read = [
    `(${checkedFlag})::VARCHAR AS ${FLAG}`,
    `(${line})::BIGINT AS ${LINE}`,
    ...columns.flatMap(column => column.read),
  ];

  return `SELECT ${typed.join(', ')} FROM (SELECT ${read.join(', ')} FROM ${from})`;
}

function columnSql(
  index: number,
  cells: PlacedCells,
  slot: Expectation,
): ColumnSql {
  const { reading, isSpelled, isJudged } = slot;
  const [v, t, s] = [valueOf(index), textOf(index), spellingOf(index)];
  const sqlType = sqlTypeOf(reading);
  const cell = cells.columns[index];

  const given = cell?.value
    ? `CAST(${cell.value.sql} AS ${cell.value.sqlType})`
    : 'NULL';
  const text = cell?.text ?? `CAST(${given} AS VARCHAR)`;
  const stored = isSpelled ? [v, `${spellingSql(v, t)} AS ${s}`] : [v];

  if (sqlType === 'VARCHAR') {
    const isFilled = isSpelled ? tellsTypeSql(v) : `${v} IS NOT NULL`;
    const surprise =
      cell && isJudged && reading === 'blank' ? isFilled : undefined;

    return { read: [`${text} AS ${v}`], typed: [v], stored: [v], surprise };
  }

  if (!cell || partsOf(reading).kind === 'given') {
    const read = [`CAST(${given} AS ${sqlType}) AS ${v}`, `${text} AS ${t}`];
    return { read, typed: [v, t], stored };
  }

  const { surprise, rangeCheck, ...levels } = buildParsedColumnSql(
    index,
    text,
    slot,
    cells.flag !== undefined,
  );
  return isJudged ? { ...levels, surprise, rangeCheck } : levels;
}

/** A cast is lenient and rounds, so it counts only when it prints back the same. */
function buildParsedColumnSql(
  index: number,
  text: string,
  { reading, isSpelled }: Slot,
  hasFlags: boolean,
): ColumnSql {
  const [v, t, s] = [valueOf(index), textOf(index), spellingOf(index)];
  const sqlType = sqlTypeOf(reading);
  const range = READABLE_RANGES[sqlType];
  const cast = `TRY_CAST(${text} AS ${sqlType})`;
  const selectValue = (value: string) =>
    `${hasFlags ? unlessAsideSql(value) : value} AS ${v}`;

  if (!isSpelled) {
    return {
      read: [`${cast} AS ${v}`, `${text} AS ${t}`],
      typed: [selectValue(v), t],
      stored: [v],
      surprise: `CAST(${v} AS VARCHAR) IS DISTINCT FROM ${t}`,
      rangeCheck: range && { value: v, range },
    };
  }

  const parsed = valueSql(t, reading);
  const surprise = `CASE WHEN ${v} IS NULL THEN ${tellsTypeSql(t)} END`;

  // A cast that fails is slow, so it is left out where most would.
  if (needsSpellings(reading)) {
    return {
      read: [`${text} AS ${t}`],
      typed: [selectValue(parsed), t],
      stored: [v, `${spellingSql(v, t)} AS ${s}`],
      surprise,
    };
  }

  const printed = `p${index}`;

  // `1.5` prints as `1.50`. Accepting a prefix spares such cells the regex.
  const isExactCast = sqlType.startsWith('DECIMAL')
    ? `starts_with(${printed}, ${t}) AND NOT ends_with(${t}, '.')`
    : `${printed} = ${t} AND NOT (${range ? buildOutOfRangeSql([v], range) : 'false'})`;

  return {
    read: [
      `${cast} AS ${v}`,
      `${text} AS ${t}`,
      `CAST(${cast} AS VARCHAR) AS ${printed}`,
    ],
    typed: [
      selectValue(
        `CASE WHEN ${t} IS NULL OR (${isExactCast}) THEN ${v} ELSE ${parsed} END`,
      ),
      t,
      printed,
    ],
    stored: [
      v,
      `CASE WHEN ${v} IS NOT NULL AND ${printed} = ${t} THEN NULL ELSE ${t} END AS ${s}`,
    ],
    surprise,
  };
}
