import type { Database } from '../../engine/Database';
import { sqlName, sqlText } from '../../engine/sql';
import { spelledSql } from '../../importing/parquet/spelledColumns';
import type { Rows } from '../../sheets/SheetSnapshot';
import { spellingOf, valueOf } from '../../storage/rowColumns';

// Each thread holds a row group in memory, so a wide sheet gets short ones.
const CELLS_PER_ROW_GROUP = 200_000;
const MAX_ROWS_PER_GROUP = 16_384;

/** Writes a sheet as Parquet that imports with the same types and texts. */
export async function writeCopy(
  database: Database,
  sheet: Rows,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const { columns, sql } = sheet;
  const spelled = await columnsWithSpellings(database, sheet, signal);

  const cells = columns.map(column => {
    const isPlain = !column.isUtc && !spelled.includes(column.index);
    const cell = isPlain ? valueOf(column.index) : spelledSql(column);

    return `${cell} AS ${sqlName(column.name)}`;
  });
  const groupRows = Math.min(
    Math.ceil(CELLS_PER_ROW_GROUP / columns.length),
    MAX_ROWS_PER_GROUP,
  );

  await database.query(
    `COPY (SELECT ${cells.join(', ')} FROM (${sql()})) TO ${sqlText(path)}
      (FORMAT parquet, COMPRESSION zstd, COMPRESSION_LEVEL 1, ROW_GROUP_SIZE ${groupRows})`,
    { signal },
  );
}

async function columnsWithSpellings(
  database: Database,
  sheet: Rows,
  signal: AbortSignal,
): Promise<number[]> {
  const columns = sheet.columns
    .filter(column => column.type !== 'text')
    .map(column => column.index);
  if (columns.length === 0) {
    return [];
  }

  const [counts] = await database.rows<number[]>(
    `SELECT ${columns.map(index => `count(${spellingOf(index)})`).join(', ')}
      FROM (${sheet.sql({ columns })})`,
    { signal },
  );
  return columns.filter((_, at) => counts[at] > 0);
}
