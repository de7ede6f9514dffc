import type { Column, ColumnType, SqlType } from '../../ports/records/sheet';
import { sqlText } from '../engine/sql';
import {
  FLAG,
  LINE,
  ROW,
  spellingOf,
  textOf,
  valueOf,
} from '../storage/rowColumns';
import type { SheetPart } from '../storage/storedRowsSql';
import type { Rows } from './SheetSnapshot';
import type { Workspace } from './Workspace';

/** A Parquet file of results, read like a sheet. */
export interface ResultRows extends Rows {
  rowCount: number;
}

/** A column, and its cells as expressions over the file's own columns. */
export interface ResultField {
  name: string;
  engineType: string;
  value: string;
  text: string;
}

const KINDS: [RegExp, ColumnType, SqlType][] = [
  [/^(U?(TINY|SMALL)INT|U?INTEGER|BIGINT)$/, 'number', 'BIGINT'],
  [/^UBIGINT$/, 'number', 'DECIMAL(38,0)'],
  [/^(FLOAT|DOUBLE)$/, 'number', 'DOUBLE'],
  [/^DATE$/, 'date', 'DATE'],
  [/^TIMESTAMP[\w ]*$/, 'date', 'TIMESTAMP'],
  [/^BOOLEAN$/, 'bool', 'BOOLEAN'],
];

/** Reads a file's columns as they are. */
export async function describeResult(
  work: Workspace,
  path: string,
): Promise<ResultRows> {
  const file = `read_parquet(${sqlText(path)})`;

  const [described, [[rowCount]]] = await Promise.all([
    work.rows<[string, string]>(`DESCRIBE FROM ${file}`, { lane: 'page' }),
    work.rows<[number]>(`SELECT count(*) FROM ${file}`, { lane: 'page' }),
  ]);

  const fields = described.map(([name, engineType], index) => {
    const { sqlType } = kindOf(engineType);
    const value = `field${index}::${sqlType}`;
    return { name, engineType, value, text: resultTextSql(value, sqlType) };
  });

  // Renamed by position, so that no name in the file can stand for one of ours.
  const names = fields.map((_, index) => `field${index}`);
  return resultRows(`${file} AS result(${names.join(', ')})`, rowCount, fields);
}

export function resultRows(
  fileSql: string,
  rowCount: number,
  fields: ResultField[],
): ResultRows {
  const columns = fields.map(({ name, engineType }, index): Column => ({
    index,
    name,
    isFileColumn: false,
    ...kindOf(engineType),
  }));

  function sql(part: SheetPart = {}): string {
    const cells = (part.columns ?? [...fields.keys()]).map(index => {
      const { value, text } = fields[index];
      return `, ${value} AS ${valueOf(index)}, ${text} AS ${textOf(index)},
        ${text} AS ${spellingOf(index)}`;
    });

    return `SELECT file_row_number AS ${ROW}, NULL::VARCHAR AS ${FLAG},
        NULL::BIGINT AS ${LINE} ${cells.join('')}
      FROM ${fileSql}
      WHERE ${rowsSql(part.rows ?? { start: 0, end: rowCount })}`;
  }

  return { columns, rowCount, sql };
}

/** Fifteen digits, as in a spreadsheet, hide a double's binary noise. */
export function resultTextSql(value: string, engineType: string): string {
  return engineType === 'DOUBLE'
    ? `printf('%.15g', ${value})`
    : `(${value})::VARCHAR`;
}

function rowsSql(rows: NonNullable<SheetPart['rows']>): string {
  return 'start' in rows
    ? `file_row_number >= ${rows.start} AND file_row_number < ${rows.end}`
    : `file_row_number IN [${rows.join(', ')}]`;
}

function kindOf(engineType: string): Pick<Column, 'type' | 'sqlType'> {
  if (/^DECIMAL\(\d+,\d+\)$/.test(engineType)) {
    return { type: 'number', sqlType: engineType as SqlType };
  }

  const kind = KINDS.find(([pattern]) => pattern.test(engineType));
  return { type: kind?.[1] ?? 'text', sqlType: kind?.[2] ?? 'VARCHAR' };
}
