import { join } from 'node:path';
import { openNodeSqlDriver } from '../../../dev/node/sqlDriver';
import { createSqliteSheetStore } from '../../../src/platform/store/sqliteSheetStore';
import { TABLE_KEYS } from '../../../src/ports/SheetStore';
import { createMemorySheetStore } from '../../support/memorySheetStore';
import { cleanUpLater, scratchFolder } from '../../support/scratch';

function newDriver() {
  const driver = openNodeSqlDriver(join(scratchFolder(), 'library.sqlite'));
  cleanUpLater(driver.close);
  return driver;
}

const edit = (sheetId, row, value = '') => ({
  sheetId,
  row,
  col: 0,
  value,
  formula: null,
});
const put = record => ({ put: 'cellEdits', record });

describe.each([
  ['SQLite', () => createSqliteSheetStore(newDriver())],
  ['memory', createMemorySheetStore],
])('the %s SheetStore', (_, create) => {
  let store;
  beforeEach(async () => {
    store = create();
    await store.open();
  });

  test('starts with every table empty, and may be opened again', async () => {
    await store.open();

    for (const table of Object.keys(TABLE_KEYS)) {
      expect(await store.list(table)).toEqual([]);
    }
  });

  test('gives a record back exactly, fields without a column included', async () => {
    const record = {
      ...edit('a', 50_000_000, `00501 '"\0🌿`),
      more: { list: [1, null] },
    };
    await store.commit([put(record)]);

    expect(await store.list('cellEdits')).toEqual([record]);
  });

  test('replaces by key, lists in key order and removes by part of a key', async () => {
    await store.commit(
      [edit('a', 10), edit('b', 1), edit('a', 9), edit('a', 10, 'new')].map(
        put,
      ),
    );
    expect(await store.list('cellEdits', { sheetId: 'a' })).toEqual([
      edit('a', 9),
      edit('a', 10, 'new'),
    ]);

    await store.commit([{ remove: 'cellEdits', where: { sheetId: 'a' } }]);
    expect(await store.list('cellEdits')).toEqual([edit('b', 1)]);
  });

  test('keeps one record in a table without keys', async () => {
    const records = ['pro', 'unlimited'].map(tier => ({
      tier,
      source: 'lifetime',
      expiresAt: null,
    }));
    await store.commit(records.map(record => ({ put: 'entitlement', record })));

    expect(await store.list('entitlement')).toEqual([records[1]]);
  });

  test('makes all of the changes or none', async () => {
    await expect(
      store.commit([put(edit('a', 1)), put(edit('a', 2, 1n))]),
    ).rejects.toThrow();

    expect(await store.list('cellEdits')).toEqual([]);
  });
});

test('SQLite rolls back a commit that it cannot finish', async () => {
  const store = createSqliteSheetStore(newDriver());
  await store.open();

  await expect(
    store.commit([
      put(edit('a', 1)),
      { put: 'folders', record: { id: 'nameless' } },
    ]),
  ).rejects.toMatchObject({ message: expect.stringContaining('NOT NULL') });
  expect(await store.list('cellEdits')).toEqual([]);
});

test('a library from a newer release is refused', async () => {
  const driver = newDriver();
  await driver.batch([{ sql: 'PRAGMA user_version = 999', params: [] }]);

  await expect(createSqliteSheetStore(driver).open()).rejects.toThrow(
    /newer version/,
  );
});
