import { rawMessage } from '../common/errors';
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
}

const SURPRISE = 'a cell does not fit its column';

const LARGEST_WHOLE = '9'.repeat(MAX_WHOLE_DIGITS);

/** Values outside these print back as written, yet no notation reads them. */
const READABLE_RANGES: Record<string, string | undefined> = {
  BIGINT: `-${LARGEST_WHOLE} AND ${LARGEST_WHOLE}`,
  DOUBLE: '-1e308 AND 1e308',
  DATE: `'0001-01-01' AND '9999-12-31'`,
  TIMESTAMP: `'0001-01-01' AND '9999-12-31'`,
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
  const surprises = columns.flatMap(({ surprise }) => surprise ?? []);

  const selected = [
    `CASE WHEN ${surprises.join(' OR ') || 'false'} THEN error('${SURPRISE}') ELSE ${FLAG} END AS ${FLAG}`,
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
  const tests = columns.map(({ surprise }) =>
    surprise ? `bool_or(${surprise})` : 'false',
  );

  return `SELECT ${tests.join(', ')}, count(*) FROM (${typedSql(
    cells,
    columns.filter(column => column.surprise),
  )})`;
}

function typedSql(
  { from, flag = 'NULL', line = 'NULL' }: PlacedCells,
  columns: ColumnSql[],
): string {
  const typed = [FLAG, LINE, ...columns.flatMap(column => column.typed)];
  const read = [
    `(${flag})::VARCHAR AS ${FLAG}`,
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

  const read = [`TRY_CAST(${text} AS ${sqlType}) AS ${v}`, `${text} AS ${t}`];
  const { value, surprise } = parsedSql(v, t, slot);

  return {
    read,
    typed: [`${cells.flag ? unlessAsideSql(value) : value} AS ${v}`, t],
    stored,
    surprise: isJudged ? surprise : undefined,
  };
}

/** A cast is lenient and rounds, so it counts only when it prints back the same. */
function parsedSql(cast: string, text: string, { reading, isSpelled }: Slot) {
  const range = READABLE_RANGES[sqlTypeOf(reading)];
  const isMiscast = `CAST(${cast} AS VARCHAR) IS DISTINCT FROM ${text}
    ${range ? `OR ${cast} NOT BETWEEN ${range}` : ''}`;

  if (!isSpelled) {
    return { value: cast, surprise: isMiscast };
  }

  // A cast that fails is slow, so it is left out where most would.
  const parsed = valueSql(text, reading);

  return {
    value: needsSpellings(reading)
      ? parsed
      : `CASE WHEN ${isMiscast} THEN ${parsed} ELSE ${cast} END`,
    surprise: `CASE WHEN ${cast} IS NULL THEN ${tellsTypeSql(text)} END`,
  };
}
