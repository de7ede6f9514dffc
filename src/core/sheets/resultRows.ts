import type { SqlType } from '../../ports/records/sheet';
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
import { typedColumn } from '../storage/typedColumn';
import { columnTypeOf } from '../storage/typing/readings';
import type { Rows } from './SheetSnapshot';
import type { TableColumn } from './Table';
import type { Workspace } from './Workspace';

/** A Parquet file of results, read like a sheet. */
export interface ResultRows extends Rows {
  rowCount: number;
}

/** A column, and its cells as expressions over the file's own columns. */
export interface ResultField extends Pick<
  TableColumn,
  'name' | 'heading' | 'sqlType'
> {
  value: string;
  text: string;
}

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
    const column = typedColumn(name, `field${index}`, engineType);
    const sqlType = column.value?.sqlType ?? 'VARCHAR';
    const value = `(${column.value?.sql ?? column.text})::${sqlType}`;

    return {
      name,
      sqlType,
      value,
      text: column.text ?? resultTextSql(value, sqlType),
    };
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
  const columns = fields.map(
    ({ name, heading, sqlType }, index): TableColumn => ({
      index,
      name,
      heading,
      isFileColumn: false,
      type: columnTypeOf(sqlType),
      sqlType,
    }),
  );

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
export function resultTextSql(value: string, sqlType: SqlType): string {
  return sqlType === 'DOUBLE'
    ? `printf('%.15g', ${value})`
    : `(${value})::VARCHAR`;
}

function rowsSql(rows: NonNullable<SheetPart['rows']>): string {
  return 'start' in rows
    ? `file_row_number >= ${rows.start} AND file_row_number < ${rows.end}`
    : `file_row_number IN [${rows.join(', ')}]`;
}
