import type { Services } from '../../src/core/services';
import {
  FLAG,
  LINE,
  ROW,
  textOf,
  valueOf,
} from '../../src/core/storage/rowColumns';
import type { Column } from '../../src/ports/records/sheet';

/** A sheet's first rows as JSON values. A cell that has no value gives its text. */
export async function plainSheet(
  { sheets, database }: Services,
  sheetId: string,
  rowLimit = Infinity,
) {
  const { sheet, columns, sql } = await sheets.snapshot(sheetId);
  const rows = await database.rows(
    `SELECT ${[ROW, ...columns.map(plainCellSql)].join(', ')}
    FROM (${sql({ rows: { start: 0, end: rowLimit } })})`,
  );

  return {
    rowCount: sheet.rowCount,
    columns: columns.map(({ name, type }) => ({ name, type })),
    rows: rows.map(([, ...cells]) =>
      columns.map((_, at) => cells[at * 2] ?? cells[at * 2 + 1]),
    ),
  };
}

export async function flaggedRows(
  { sheets, database }: Services,
  sheetId: string,
  limit: number,
) {
  const { sql } = await sheets.snapshot(sheetId);
  const rows = await database.rows<[number, number | null, string]>(
    `SELECT ${ROW}, ${LINE}, ${FLAG} FROM (${sql({ columns: [] })})
    WHERE ${FLAG} IS NOT NULL LIMIT ${limit}`,
  );

  return rows.map(([row, line, reason]) => ({ row, line, reason }));
}

function plainCellSql({ index, type, sqlType }: Column): string {
  const value = valueOf(index);
  const format = sqlType === 'DATE' ? '%Y-%m-%d' : '%Y-%m-%d %H:%M:%S';
  const plain = {
    text: 'NULL',
    bool: value,
    number: `CASE WHEN isfinite(${value}) THEN ${value} END`,
    date: `strftime(${value}, '${format}')`,
  };

  return `${plain[type]}, ${textOf(index)}`;
}
