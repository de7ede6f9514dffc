import { t } from '../../../i18n';
import { onAbort } from '../../common/cancellation';
import { UserError } from '../../common/errors';
import { isOutOfMemory } from '../../engine/isOutOfMemory';
import { sqlText } from '../../engine/sql';
import type { Foundation } from '../../Foundation';
import type { ScopeTable } from '../scope/Scope';
import { bindQuery } from './bindQuery';
import { explainRunFault } from './faults';
import { withLockedInstance } from './lockedInstance';

/** A scratch file of results. Whoever asked for it removes it. */
export interface ResultFile {
  parquetPath: string;
  rowCount: number;
}

interface GuardedQuery {
  sql: string;
  tables: ScopeTable[];
}

const MAX_THREADS = 4;
const WATCH_EVERY_MS = 100;

// A query's allowance grows with what it reads, so only a runaway meets it.
const BASE_BYTES = 250e6;
const BYTES_PER_CELL = 100;
const BASE_MS = 30_000;
const MS_PER_ROW = 0.05;

/** Runs a guarded query in a locked instance, within limits of disk and time. */
export async function runQuery(
  deps: Foundation,
  query: GuardedQuery,
  signal?: AbortSignal,
  threads = Math.min(deps.ports.device.cores, MAX_THREADS),
): Promise<ResultFile> {
  try {
    return await attempt(deps, query, threads, signal);
  } catch (error) {
    // Each thread pins its own share of memory, so fewer may still fit.
    if (threads > 1 && isOutOfMemory(error)) {
      return runQuery(deps, query, signal, Math.ceil(threads / 2));
    }
    throw error;
  }
}

async function attempt(
  deps: Foundation,
  { sql, tables }: GuardedQuery,
  threads: number,
  stopSignal?: AbortSignal,
): Promise<ResultFile> {
  const { files } = deps.ports;
  const folder = deps.paths.newScratch();
  const draftPath = `${folder}/answer.parquet`;

  const limits = limitsFor(tables, await files.freeBytes());
  const controller = new AbortController();
  const { signal } = controller;
  let overrun: UserError | undefined;

  const unlink = onAbort(stopSignal, () => controller.abort());
  const watch = setInterval(async () => {
    const written = await files.stat(draftPath).catch(() => null);
    const isTooLarge = (written?.size ?? 0) > limits.bytes;

    if (isTooLarge || Date.now() > limits.deadline) {
      overrun = new UserError(
        t(isTooLarge ? 'ask.run.tooLarge' : 'ask.run.tooSlow'),
      );
      controller.abort();
    }
  }, WATCH_EVERY_MS);

  try {
    await files.makeFolder(folder);

    const workspace = { folder, threads, spillBytes: limits.bytes };
    const [[rowCount]] = await withLockedInstance(
      deps,
      { tables, workspace, signal },
      async locked => {
        const select = await bindQuery(locked, sql, signal);
        return locked.rows<[number]>(copySql(select, draftPath), { signal });
      },
    );

    const parquetPath = deps.paths.newScratch('.parquet');
    await files.move(draftPath, parquetPath);
    return { parquetPath, rowCount };
  } catch (error) {
    throw overrun ?? explainRunFault(error);
  } finally {
    clearInterval(watch);
    unlink();
    await files.remove(folder);
  }
}

function limitsFor(tables: ScopeTable[], freeBytes: number) {
  let bytes = BASE_BYTES;
  let deadline = Date.now() + BASE_MS;

  for (const { rowCount, columns } of tables) {
    bytes += rowCount * columns.length * BYTES_PER_CELL;
    deadline += rowCount * MS_PER_ROW;
  }

  // The result and the spill may each take this much, which leaves a third.
  return { bytes: Math.min(bytes, freeBytes / 3), deadline };
}

function copySql(select: string, path: string): string {
  return `COPY (${select}) TO ${sqlText(path)}
    (FORMAT parquet, COMPRESSION lz4, ROW_GROUP_SIZE 16384)`;
}
