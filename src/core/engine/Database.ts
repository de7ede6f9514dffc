import pLimit, { type LimitFunction } from 'p-limit';
import type {
  Engine,
  EngineConnection,
  EngineInstance,
  EngineValue,
  QueryResult,
} from '../../ports/Engine';
import { onAbort, throwIfCancelled } from '../common/cancellation';
import { Cancelled } from '../common/errors';
import { isOutOfMemory } from './isOutOfMemory';
import { MemoryAllowance } from './MemoryAllowance';

/**
 * Queries wait only behind others in their lane, so scrolling never waits for
 * a sort, nor a sort for an import.
 *
 * - `page`: the rows on screen, and anything else that takes milliseconds
 * - `query`: a scan that the user is waiting for
 * - `background`: a scan that nobody is waiting for yet
 * - `chunk`: work on one chunk, which uses one core
 */
export type Lane = 'page' | 'query' | 'background' | 'chunk';

export interface QueryOptions {
  lane?: Lane;
  signal?: AbortSignal;
  /** Whether the statement sorts a whole sheet's rows, and so may spill. */
  isLargeSort?: boolean;
}

export interface DatabaseLimits {
  threads: number;
  memoryMB: number;
  spillFolder: string;
  /** Queries that the `chunk` lane runs at once. One a thread unless given. */
  chunksAtOnce?: number;
}

// Left alone, the allocator keeps what one large query freed while the next grows.
const RETURN_FREED_MEMORY = `
  SET GLOBAL allocator_background_threads = true;
  SET GLOBAL allocator_bulk_deallocation_flush_threshold = '8MB';
  SET GLOBAL allocator_flush_threshold = '8MB'`;

// It turns a LIMIT into a self-join, which opens every one of a sheet's files.
const DISABLE_LATE_MATERIALIZATION =
  "SET GLOBAL disabled_optimizers = 'late_materialization'";

// An interrupt that lands just before its query starts is lost, so it repeats.
const INTERRUPT_EVERY_MS = 15;

/** One engine instance, with its queries scheduled and cancellable. */
export class Database {
  private readonly lanes: Record<Lane, LimitFunction>;
  private readonly allowance: MemoryAllowance;
  private readonly idle: EngineConnection[] = [];
  private readonly running = new Map<Promise<unknown>, () => void>();
  private chunkDatabase: Database | null = null;
  private closed = false;

  private constructor(
    private readonly instance: EngineInstance,
    { threads, memoryMB, chunksAtOnce = threads }: DatabaseLimits,
  ) {
    this.allowance = new MemoryAllowance(instance, memoryMB);
    this.lanes = {
      page: pLimit(2),
      query: pLimit(2),
      background: pLimit(1),
      chunk: pLimit(chunksAtOnce),
    };
  }

  static async open(engine: Engine, limits: DatabaseLimits): Promise<Database> {
    const instance = await engine.open({
      threads: String(limits.threads),
      memory_limit: `${limits.memoryMB}MB`,
      temp_directory: limits.spillFolder,
      autoinstall_known_extensions: 'false',
      autoload_known_extensions: 'false',
    });

    const database = new Database(instance, limits);
    await database.query(`
      SET GLOBAL TimeZone = 'UTC';
      SET GLOBAL Calendar = 'gregorian';
      SET GLOBAL parquet_metadata_cache = true;
      SET GLOBAL enable_external_file_cache = false`);

    return database;
  }

  /**
   * Gives the `chunk` lane an instance of its own, with no worker threads and
   * none of the other lanes' tables. A caller spins while a worker holds its
   * only task, which would waste a fifth of an import's time.
   */
  static async openWithChunksApart(
    engine: Engine,
    limits: DatabaseLimits,
  ): Promise<Database> {
    const [database, chunkDatabase] = await Promise.all([
      Database.open(engine, limits),
      Database.open(engine, {
        ...limits,
        threads: 1,
        chunksAtOnce: limits.threads,
        spillFolder: `${limits.spillFolder}-chunks`,
      }),
    ]);

    await database.query(RETURN_FREED_MEMORY);
    await database.query(DISABLE_LATE_MATERIALIZATION);
    await chunkDatabase.query('SET GLOBAL parquet_metadata_cache = false');
    database.chunkDatabase = chunkDatabase;
    return database;
  }

  /** Rejects with Cancelled on abort, once the engine has let go of the work. */
  async query(sql: string, options: QueryOptions = {}): Promise<QueryResult> {
    const { lane, signal } = options;
    if (lane === 'chunk' && this.chunkDatabase) {
      return this.chunkDatabase.query(sql, options);
    }

    try {
      return await this.enqueue(sql, options);
    } catch (error) {
      // A large scan can hold all of the memory for a moment.
      const isSmall = lane === 'page' || lane === 'chunk';
      if (!isSmall || !isOutOfMemory(error)) {
        throw error;
      }

      await this.othersSettled(signal);
      return this.enqueue(sql, options);
    }
  }

  /** The rows of a query whose column types the caller knows. */
  async rows<Row extends EngineValue[]>(
    sql: string,
    options?: QueryOptions,
  ): Promise<Row[]> {
    return (await this.query(sql, options)).rows as Row[];
  }

  async close(): Promise<void> {
    this.closed = true;
    this.running.forEach(stop => stop());
    await this.chunkDatabase?.close();
    await Promise.allSettled([...this.running.keys()]);

    await Promise.all(
      this.idle.splice(0).map(connection => connection.close()),
    );
    await this.instance.close();
  }

  private enqueue(sql: string, options: QueryOptions): Promise<QueryResult> {
    const { lane = 'query', signal } = options;

    return new Promise((resolve, reject) => {
      const stopWaiting = onAbort(signal, () => reject(new Cancelled()));

      this.lanes[lane](() => {
        stopWaiting();
        return this.start(sql, options);
      }).then(resolve, reject);
    });
  }

  private othersSettled(signal: AbortSignal | undefined): Promise<void> {
    return new Promise(resolve => {
      const unlink = onAbort(signal, () => resolve());
      Promise.allSettled([...this.running.keys()])
        .then(unlink)
        .then(resolve);
    });
  }

  private async start(
    sql: string,
    { signal, isLargeSort = false }: QueryOptions,
  ): Promise<QueryResult> {
    if (this.closed || signal?.aborted) {
      throw new Cancelled();
    }

    const controller = new AbortController();
    const stop = () => controller.abort();
    const unlink = onAbort(signal, stop);
    const result = this.run(sql, controller.signal, isLargeSort);

    this.running.set(result, stop);
    try {
      return await result;
    } finally {
      this.running.delete(result);
      unlink();
    }
  }

  private async run(
    sql: string,
    signal: AbortSignal,
    isLargeSort: boolean,
  ): Promise<QueryResult> {
    const connection = this.idle.pop() ?? (await this.instance.connect());

    let repeat: ReturnType<typeof setInterval> | undefined;
    const unlink = onAbort(signal, () => {
      void connection.interrupt();
      repeat = setInterval(() => connection.interrupt(), INTERRUPT_EVERY_MS);
    });

    try {
      throwIfCancelled(signal);
      return isLargeSort
        ? await this.allowance.runLargeSort(connection, sql)
        : await this.allowance.query(connection, sql);
    } catch (error) {
      throwIfCancelled(signal);
      throw error;
    } finally {
      unlink();
      clearInterval(repeat);
      this.idle.push(connection);
    }
  }
}
