import { buildStreamedSql } from '../engine/buildStreamedSql';
import { isOutOfMemory } from '../engine/isOutOfMemory';
import { sqlTextList } from '../engine/sql';
import type { ScratchFile, Workspace } from './Workspace';

export interface Grouping {
  /** A SELECT of just the columns that are needed. */
  input: string;
  /** The most rows that it can have. */
  rowCount: number;
  keys: readonly string[];
  /** Each with its alias. */
  aggregates: readonly string[];
}

// Past these, the engine's own bookkeeping for spilled groups outgrows memory.
const MANY_ROWS = 6_000_000;
const MANY_KEYS = 20_000;

const SAMPLE_ROWS = 100_000;
const SLICE_ROWS = 400_000;
const HASHES = 65_536;

/**
 * Hands `finish` a SELECT of the groups, however many there are. To spill, the
 * engine needs up to 128 MB a thread, so millions of groups are made in slices.
 */
export async function grouped<T>(
  work: Workspace,
  grouping: Grouping,
  finish: (groups: string) => Promise<T>,
): Promise<T> {
  const atOnce = (await looksTooLarge(work, grouping))
    ? null
    : await unlessOutOfMemory(finish(groupsSql(grouping, grouping.input)));

  return atOnce ?? finish(await groupInSlices(work, grouping));
}

export function writeGroups(
  work: Workspace,
  grouping: Grouping,
): Promise<ScratchFile> {
  return grouped(work, grouping, groups => work.write(groups));
}

function groupsSql({ keys, aggregates }: Grouping, input: string): string {
  return `SELECT ${[...keys, ...aggregates].join(', ')} FROM (${input})
    GROUP BY ${keys.join(', ') || '()'}`;
}

/** Hashed twice, or a slice's keys would all collide in the engine's own table. */
function hashSql({ keys }: Grouping): string {
  return `hash(hash(${keys.join(', ') || '0'}))`;
}

async function looksTooLarge(work: Workspace, grouping: Grouping) {
  if (grouping.rowCount <= MANY_ROWS) {
    return false;
  }

  const [[keys]] = await work.rows<[number]>(`
    SELECT approx_count_distinct(${hashSql(grouping)})
    FROM (FROM (${grouping.input}) LIMIT ${SAMPLE_ROWS})`);
  return keys > MANY_KEYS;
}

/** Rows are sliced by the hash of their keys, so each group lies within one slice. */
async function groupInSlices(work: Workspace, grouping: Grouping) {
  const hashed = await hashedRows(work, grouping);

  const paths: string[] = [];
  let width = Math.min(
    HASHES,
    Math.ceil((HASHES * SLICE_ROWS) / hashed.rowCount),
  );

  for (let start = 0; start < HASHES;) {
    const slice = `FROM ${hashed.sql} WHERE key_hash BETWEEN ${start} AND ${Math.min(start + width, HASHES) - 1}`;
    const writing = work.write(groupsSql(grouping, slice));
    const file = await (width > 1 ? unlessOutOfMemory(writing) : writing);

    if (file) {
      paths.push(file.path);
      start += width;
    } else {
      width = Math.ceil(width / 4);
      work.expectLargeRows();
    }
  }

  return `FROM read_parquet(${sqlTextList(paths)})`;
}

/** With many slices, sorting once is quicker than a whole scan for each. */
async function hashedRows(work: Workspace, grouping: Grouping) {
  const { input, rowCount } = grouping;
  const select = `SELECT *, (${hashSql(grouping)} % ${HASHES})::USMALLINT AS key_hash FROM (${input})`;

  // Each core that merges pins a block of every spilled run, so only one does.
  const sortSql = buildStreamedSql(`${select} ORDER BY key_hash`, 'key_hash');
  const sorted =
    rowCount > MANY_ROWS
      ? await unlessOutOfMemory(work.write(sortSql, { isLargeSort: true }))
      : null;

  return sorted ?? { sql: `(${select})`, rowCount };
}

async function unlessOutOfMemory<T>(query: Promise<T>): Promise<T | null> {
  try {
    return await query;
  } catch (error) {
    if (isOutOfMemory(error)) {
      return null;
    }
    throw error;
  }
}
