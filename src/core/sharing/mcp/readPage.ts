import type { EngineValue, QueryResult } from '../../../ports/Engine';
import type { ResultFile } from '../../ask/query/runQuery';
import { sqlText } from '../../engine/sql';
import type { SharingDeps } from '../SharingDeps';

export const PAGE_ROWS = 200;

// Assistants cut a long reply off, or spend their whole context on it.
const PAGE_CHARACTERS = 40_000;

/** As many of a result's rows, from `start` on, as one reply may hold. */
export async function readPage(
  { ask, database }: SharingDeps,
  file: ResultFile,
  start: number,
): Promise<QueryResult> {
  const read = await ask.queries.read(file, { start, end: start + PAGE_ROWS });
  const rows = rowsThatFit(read.rows);

  if (!rows.some(row => row.some(isRounded))) {
    return { ...read, rows };
  }

  const texts = await database.rows(
    `SELECT COLUMNS(*)::VARCHAR FROM read_parquet(${sqlText(file.parquetPath)})
      LIMIT ${rows.length} OFFSET ${start}`,
  );
  const exact = rows.map((cells, row) =>
    cells.map((cell, col) => (isRounded(cell) ? texts[row][col] : cell)),
  );
  return { ...read, rows: exact };
}

/** Always one at least, since no cell is ever cut short. */
function rowsThatFit(rows: EngineValue[][]): EngineValue[][] {
  let length = 0;
  const firstOver = rows.findIndex(
    row => (length += JSON.stringify(row).length) > PAGE_CHARACTERS,
  );

  return firstOver < 0 ? rows : rows.slice(0, Math.max(firstOver, 1));
}

function isRounded(cell: EngineValue): boolean {
  return typeof cell === 'number' && Math.abs(cell) > Number.MAX_SAFE_INTEGER;
}
