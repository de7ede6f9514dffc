import { UserError } from '../../core/common/errors';
import { sqlName } from '../../core/engine/sql';
import { t } from '../../i18n';
import {
  TABLE_KEYS,
  type Change,
  type SheetStore,
} from '../../ports/SheetStore';
import { MIGRATIONS } from './migrations';
import { toRecord, toRow } from './rowMapping';
import type { SqlDriver, Statement } from './SqlDriver';

export const LIBRARY_FILE = 'library.sqlite';

export function createSqliteSheetStore(driver: SqlDriver): SheetStore {
  return {
    open: () => migrate(driver),

    async list(table, where = {}) {
      const { sql, params } = matching(`SELECT * FROM ${table}`, where);
      const order = [...TABLE_KEYS[table].map(sqlName), 'rowid'].join(', ');
      const rows = await driver.select({
        sql: `${sql} ORDER BY ${order}`,
        params,
      });

      return rows.map(row => toRecord(table, row));
    },

    commit: async changes => driver.batch(changes.flatMap(statementsFor)),

    close: () => driver.close(),
  };
}

async function migrate(driver: SqlDriver): Promise<void> {
  const [row] = await driver.select(bare('PRAGMA user_version'));
  const stored = Number(row.user_version);

  if (stored > MIGRATIONS.length) {
    throw new UserError(t('errors.newerLibrary'));
  }

  for (let version = stored; version < MIGRATIONS.length; version++) {
    const steps = [
      ...MIGRATIONS[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await driver.batch(steps.map(bare));
  }
}

function statementsFor(change: Change): Statement[] {
  if ('remove' in change) {
    return [matching(`DELETE FROM ${change.remove}`, change.where)];
  }

  const row = toRow(change.put, change.record);
  const names = Object.keys(row).map(sqlName);
  const insert = {
    sql: `INSERT OR REPLACE INTO ${change.put} (${names.join(', ')})
          VALUES (${names.map(() => '?').join(', ')})`,
    params: Object.values(row),
  };

  const holdsOneRecord = TABLE_KEYS[change.put].length === 0;
  return holdsOneRecord
    ? [bare(`DELETE FROM ${change.put}`), insert]
    : [insert];
}

function matching(sql: string, where: object): Statement {
  const tests = Object.keys(where).map(field => `${sqlName(field)} = ?`);

  return {
    sql: tests.length > 0 ? `${sql} WHERE ${tests.join(' AND ')}` : sql,
    params: Object.values(where),
  };
}

function bare(sql: string): Statement {
  return { sql, params: [] };
}
