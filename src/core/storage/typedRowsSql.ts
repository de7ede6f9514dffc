import type { Reading } from '../../ports/records/sheet';
import type { CellColumn, Cells } from './Cells';
import { FLAG, LINE, spellingOf, textOf, valueOf } from './rowColumns';
import { MAX_WHOLE_DIGITS, partsOf, sqlTypeOf } from './typing/readings';
import { spellingSql, valueSql } from './typing/valueSql';

const LARGEST_WHOLE = '9'.repeat(MAX_WHOLE_DIGITS);

/** Values outside these print back as written, yet no notation reads them. */
const READABLE_RANGES: Record<string, string | undefined> = {
  BIGINT: `-${LARGEST_WHOLE} AND ${LARGEST_WHOLE}`,
  DOUBLE: '-1e308 AND 1e308',
  DATE: `'0001-01-01' AND '9999-12-31'`,
  TIMESTAMP: `'0001-01-01' AND '9999-12-31'`,
};

/** What a column selects at each of three levels, so nothing is computed twice. */
type Levels = [string[], string[], string[]];

/** The columns of a chunk file. `placed` has the cells' columns by their index. */
export function typedRowsSql(
  { from, flag = 'NULL', line = 'NULL' }: Cells,
  placed: readonly (CellColumn | undefined)[],
  readings: readonly Reading[],
): string {
  const levels = readings.map((reading, index) =>
    columnLevels(index, placed[index], reading),
  );
  const select = (level: number, own: string) =>
    `SELECT ${[own, ...levels.flatMap(column => column[level])].join(', ')}`;

  return `${select(2, `${FLAG}, CASE WHEN ${FLAG} IS NOT NULL THEN ${LINE} END AS ${LINE}`)}
    FROM (${select(1, `${FLAG}, ${LINE}`)}
    FROM (${select(0, `(${flag})::VARCHAR AS ${FLAG}, (${line})::BIGINT AS ${LINE}`)}
    FROM ${from}))`;
}

function columnLevels(
  index: number,
  cell: CellColumn | undefined,
  reading: Reading,
): Levels {
  const [v, t, s] = [valueOf(index), textOf(index), spellingOf(index)];
  const sqlType = sqlTypeOf(reading);
  const text = cell?.text ?? `CAST(${cell?.value?.sql ?? 'NULL'} AS VARCHAR)`;
  const spelled = [v, `${spellingSql(v, t)} AS ${s}`];

  if (sqlType === 'VARCHAR') {
    return [[`${text} AS ${v}`], [v], [v]];
  }

  if (!cell || partsOf(reading).kind === 'given') {
    const value = `CAST(${cell?.value?.sql ?? 'NULL'} AS ${sqlType}) AS ${v}`;

    return cell?.text
      ? [[value, `${text} AS ${t}`], [v, t], spelled]
      : [[value], [v], [v, `NULL::VARCHAR AS ${s}`]];
  }

  if (!isOftenCanonical(reading)) {
    return [
      [`${text} AS ${t}`],
      [t, `${valueSql(t, reading)} AS ${v}`],
      spelled,
    ];
  }

  // A cast is lenient and rounds, so it counts only when it prints back the same.
  const cast = `TRY_CAST(${text} AS ${sqlType}) AS ${v}`;
  const range = READABLE_RANGES[sqlType];
  const isCanonical = `${s} IS NULL${range ? ` AND ${v} BETWEEN ${range}` : ''}`;

  return [
    [cast, `${text} AS ${t}`],
    [...spelled, t],
    [
      `CASE WHEN ${isCanonical} THEN ${v} ELSE ${valueSql(t, reading)} END AS ${v}`,
      s,
    ],
  ];
}

function isOftenCanonical(reading: Reading): boolean {
  return /^(bool|plain|iso:date|iso:time)/.test(reading);
}
