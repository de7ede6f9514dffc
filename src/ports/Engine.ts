/** DuckDB, running off the JavaScript thread. */
export interface Engine {
  /** Opens an in-memory instance with its own threads, limits and catalog. */
  open(settings: Record<string, string>): Promise<EngineInstance>;
}

export interface EngineInstance {
  connect(): Promise<EngineConnection>;
  close(): Promise<void>;
}

/** Runs one query at a time. Separate connections run side by side. */
export interface EngineConnection {
  /** Only the last statement may give rows. Rejects with the engine's message. */
  query(sql: string): Promise<QueryResult>;
  /** Makes the running query reject. Does nothing when none is running. */
  interrupt(): Promise<void>;
  close(): Promise<void>;
}

/**
 * BOOLEAN arrives as a boolean, VARCHAR as a string and every numeric type as
 * the nearest double. Any other type must be cast to VARCHAR in the query.
 */
export type EngineValue = string | number | boolean | null;

export interface QueryResult {
  columns: string[];
  rows: EngineValue[][];
}
