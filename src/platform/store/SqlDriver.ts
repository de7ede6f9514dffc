export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params: SqlValue[];
}

export type SqlRow = Record<string, SqlValue>;

/** The little that the store needs of a SQLite library. */
export interface SqlDriver {
  select(statement: Statement): Promise<SqlRow[]>;
  /** Runs the statements in one transaction. */
  batch(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}
