import type { EngineValue } from '../../ports/Engine';
import { onAbort } from '../common/cancellation';
import type { QueryOptions } from '../engine/Database';
import { sqlText } from '../engine/sql';
import type { Foundation } from '../Foundation';

export interface ScratchFile {
  path: string;
  /** Reads the file in a FROM clause. */
  sql: string;
  rowCount: number;
}

const ROWS_PER_GROUP = { usual: 32_768, large: 2048 };

/** The queries and scratch files of one piece of work, which end together. */
export class Workspace {
  private readonly closing = new AbortController();
  private readonly running = new Set<Promise<unknown>>();
  private readonly paths: string[] = [];
  private readonly unlink: () => void;
  private rowsPerGroup = ROWS_PER_GROUP.usual;

  /** `signal` stops the queries. The files stay until `close`. */
  constructor(
    private readonly deps: Foundation,
    signal?: AbortSignal,
  ) {
    this.unlink = onAbort(signal, () => this.closing.abort());
  }

  static async during<T>(
    deps: Foundation,
    signal: AbortSignal | undefined,
    job: (work: Workspace) => Promise<T>,
  ): Promise<T> {
    const work = new Workspace(deps, signal);
    try {
      return await job(work);
    } finally {
      await work.close();
    }
  }

  get signal(): AbortSignal {
    return this.closing.signal;
  }

  /** Each thread holds a whole group of a file's rows, so these get small groups. */
  expectLargeRows(): void {
    this.rowsPerGroup = ROWS_PER_GROUP.large;
  }

  async rows<Row extends EngineValue[]>(
    sql: string,
    { signal, ...options }: QueryOptions = {},
  ): Promise<Row[]> {
    const either = new AbortController();
    const unlinks = [signal, this.closing.signal].map(source =>
      onAbort(source, () => either.abort()),
    );

    const result = this.deps.database.rows<Row>(sql, {
      ...options,
      signal: either.signal,
    });

    this.running.add(result);
    try {
      return await result;
    } finally {
      this.running.delete(result);
      unlinks.forEach(unlink => unlink());
    }
  }

  /** Keeps a query's rows on disk, in their order. */
  async write(select: string, options?: QueryOptions): Promise<ScratchFile> {
    const path = this.deps.paths.newScratch('.parquet');
    this.paths.push(path);

    const [[rowCount]] = await this.rows<[number]>(
      `COPY (${select}) TO ${sqlText(path)} (FORMAT parquet, COMPRESSION lz4,
        ROW_GROUP_SIZE ${this.rowsPerGroup}, DICTIONARY_SIZE_LIMIT 0)`,
      options,
    );

    return { path, sql: `read_parquet(${sqlText(path)})`, rowCount };
  }

  async close(): Promise<void> {
    this.unlink();
    this.closing.abort();
    await Promise.allSettled([...this.running]);

    const { files } = this.deps.ports;
    await Promise.all(this.paths.map(path => files.remove(path)));
  }
}
