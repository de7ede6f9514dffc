import type { Files } from '../../ports/Files';
import type { Column } from '../../ports/records/sheet';
import { newId } from '../common/ids';
import { sqlText, sqlTextList } from '../engine/sql';
import { layoutOf } from './layouts';
import { FLAG, LINE, spellingOf, valueOf } from './rowColumns';
import { readingOf } from './typing/readings';

/** Fetching one row inflates its whole group. */
export const ROWS_PER_GROUP = 16_384;

const DICTIONARY_ENTRIES = 2048;
const ALL_DICTIONARY_ENTRIES = 100_000;
const BYTES_PER_ENTRY = 100;

const PREFIX = 'chunk-';

/** A name is never used twice, since the engine caches what it read by name. */
export function newChunkFileName(): string {
  return `${PREFIX}${newId()}.parquet`;
}

export function isChunkFileName(name: string): boolean {
  return name.startsWith(PREFIX);
}

/** Gives a written file's checksum, once the file would survive a power cut. */
export async function sealFile(files: Files, path: string): Promise<string> {
  const [checksum] = await Promise.all([files.sha256(path), files.sync(path)]);
  return checksum;
}

/**
 * Without `rowCount`, the optimizer extrapolates it from the first file, and may
 * then build a join's hash table on the larger side.
 */
export function readFilesSql(
  paths: readonly string[],
  rowCount?: number,
): string {
  const cardinality =
    rowCount === undefined ? '' : `, explicit_cardinality = ${rowCount}`;

  return `read_parquet(${sqlTextList(paths)}, hive_partitioning = false${cardinality})`;
}

export function writeFileSql(
  select: string,
  path: string,
  columnCount: number,
): string {
  // The writer sets a whole dictionary aside for each column, needed or not.
  const entries = Math.min(
    DICTIONARY_ENTRIES,
    Math.ceil(ALL_DICTIONARY_ENTRIES / columnCount),
  );

  return `COPY (${select}) TO ${sqlText(path)} (FORMAT parquet, PARQUET_VERSION v2,
    COMPRESSION lz4_raw, ROW_GROUP_SIZE ${ROWS_PER_GROUP}, WRITE_BLOOM_FILTER false,
    DICTIONARY_SIZE_LIMIT ${entries},
    STRING_DICTIONARY_PAGE_SIZE_LIMIT ${entries * BYTES_PER_ENTRY})`;
}

/** Stores a query that has the `rowColumns` as a chunk, judging no types. */
export function chunkCopy(
  rowsSql: string,
  columns: readonly Column[],
  path: string,
) {
  const slots = columns.map(column => ({
    reading: readingOf(column),
    isSpelled: column.sqlType !== 'VARCHAR',
  }));
  const stored = columns.flatMap(({ index, sqlType }) =>
    sqlType === 'VARCHAR'
      ? [valueOf(index)]
      : [valueOf(index), spellingOf(index)],
  );
  const select = `SELECT ${[FLAG, LINE, ...stored].join(', ')} FROM (${rowsSql})`;

  return {
    sql: writeFileSql(select, path, columns.length),
    layout: layoutOf(slots),
  };
}
