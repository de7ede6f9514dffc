import Sqlite from 'libsql';
import type {
  SqlDriver,
  SqlRow,
  Statement,
} from '../../src/platform/store/SqlDriver';

export function openNodeSqlDriver(path: string): SqlDriver {
  const sqlite = new Sqlite(path);
  sqlite.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');

  const prepared = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    prepared.set(sql, statement);
    return statement;
  }

  function inTransaction(statements: Statement[]): void {
    sqlite.exec('BEGIN');

    try {
      for (const { sql, params } of statements) {
        prepare(sql).run(params);
      }
      sqlite.exec('COMMIT');
    } finally {
      // A full disk rolls back by itself, and a second try would hide that error.
      if (sqlite.inTransaction) {
        sqlite.exec('ROLLBACK');
      }
    }
  }

  return {
    select: async ({ sql, params }) => prepare(sql).all(params) as SqlRow[],

    batch: async statements => inTransaction(statements),

    async close() {
      if (sqlite.open) {
        sqlite.close();
      }
    },
  };
}
