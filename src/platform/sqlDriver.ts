import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import pLimit from 'p-limit';
import type { SqlDriver } from './store/SqlDriver';

SQLite.enablePromise(true);

export function openPhoneSqlDriver(name: string): SqlDriver {
  // The library refuses to close while a transaction is running.
  const inTurn = pLimit(1);
  let opened: SQLiteDatabase | undefined;

  function withDatabase<T>(
    work: (database: SQLiteDatabase) => Promise<T>,
  ): Promise<T> {
    return inTurn(async () => work((opened ??= await open(name))));
  }

  return {
    select: ({ sql, params }) =>
      withDatabase(async database => {
        const [result] = await database.executeSql(sql, params);
        return result.rows.raw();
      }),

    batch: statements =>
      withDatabase(async database => {
        await database.transaction(transaction => {
          // A statement that fails rolls back and rejects the whole transaction.
          statements.forEach(({ sql, params }) =>
            transaction.executeSql(sql, params),
          );
        });
      }),

    close: () =>
      withDatabase(async database => {
        opened = undefined;
        await database.close();
      }),
  };
}

// The library's own promise resolves before the file is open, even if it fails.
function open(name: string): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, "default" is a folder that is kept out of backups.
    SQLite.openDatabase({ name, location: 'default' }, resolve, reject);
  });
}
