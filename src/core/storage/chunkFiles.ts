import type { Column } from '../../ports/records/sheet';
import { newId } from '../common/ids';
import { sqlText, sqlTextList } from '../engine/sql';
import { layoutOf } from './layouts';
import { FLAG, LINE, spellingOf, valueOf } from './rowColumns';
import { readingOf } from './typing/readings';

/** Fetching one row inflates its whole group. */
export const ROWS_PER_GROUP = 16_384;

const PREFIX = 'chunk-';

/** A name is never used twice, since the engine caches what it read by name. */
export function newChunkFileName(): string {
  return `${PREFIX}${newId()}.parquet`;
}

export function isChunkFileName(name: string): boolean {
  return name.startsWith(PREFIX);
}

export function readFilesSql(paths: readonly string[]): string {
  return `read_parquet(${sqlTextList(paths)}, hive_partitioning = false)`;
}

export function writeFileSql(select: string, path: string): string {
  return `COPY (${select}) TO ${sqlText(path)}
    (FORMAT parquet, COMPRESSION lz4_raw, ROW_GROUP_SIZE ${ROWS_PER_GROUP})`;
}

/** Stores a query that has the `rowColumns` as a chunk, judging no types. */
export function chunkCopy(
  rowsSql: string,
  columns: readonly Column[],
  path: string,
) {
  const stored = columns.flatMap(({ index, sqlType }) =>
    sqlType === 'VARCHAR'
      ? [valueOf(index)]
      : [valueOf(index), spellingOf(index)],
  );

  return {
    sql: writeFileSql(
      `SELECT ${[FLAG, LINE, ...stored].join(', ')} FROM (${rowsSql})`,
      path,
    ),
    layout: layoutOf(columns.map(readingOf)),
  };
}
