import SQLite, {
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import pLimit from 'p-limit';
import type { SqlDriver, SqlRow, Statement } from './store/SqlDriver';

type Work<T> = (
  database: SQLiteDatabase,
  resolve: (result: T) => void,
  reject: (error: unknown) => void,
) => void;

/** Uses the library's callbacks: its promises resolve before the work is done. */
export function openPhoneSqlDriver(name: string): SqlDriver {
  // The library refuses to close while a transaction is running.
  const inTurn = pLimit(1);
  let opened: SQLiteDatabase | undefined;

  function withDatabase<T>(work: Work<T>): Promise<T> {
    return inTurn(async () => {
      const database = (opened ??= await open(name));
      return new Promise<T>((resolve, reject) =>
        work(database, resolve, reject),
      );
    });
  }

  return {
    select: ({ sql, params }) =>
      withDatabase((database, resolve, reject) => {
        let rows: SqlRow[] = [];
        const read = (transaction: Transaction) =>
          transaction.executeSql(sql, params, (_, result) => {
            rows = result.rows.raw();
          });

        database.transaction(read, reject, () => resolve(rows));
      }),

    batch: statements =>
      withDatabase((database, resolve, reject) => {
        // After a full disk the library reports only that its rollback failed.
        const failures: unknown[] = [];

        database.transaction(
          transaction => runFrom(0, statements, transaction, failures),
          error => reject(failures[0] ?? error),
          () => resolve(),
        );
      }),

    close: () =>
      withDatabase((database, resolve, reject) => {
        opened = undefined;
        database.close(resolve, reject);
      }),
  };
}

function open(name: string): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, "default" is a folder that is kept out of backups.
    SQLite.openDatabase({ name, location: 'default' }, resolve, reject);
  });
}

/**
 * One at a time, since the library runs a queued batch on past a failure. A
 * full disk ends the transaction, and the rest would then commit on its own.
 */
function runFrom(
  index: number,
  statements: Statement[],
  transaction: Transaction,
  failures: unknown[],
): void {
  if (index < statements.length) {
    const { sql, params } = statements[index];
    transaction.executeSql(
      sql,
      params,
      () => runFrom(index + 1, statements, transaction, failures),
      // The error comes first, whatever the library's types say.
      (error: unknown) => failures.push(error),
    );
  }
}
