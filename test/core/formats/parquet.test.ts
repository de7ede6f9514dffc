import { readFileSync } from 'node:fs';
import { openCore } from '../../support/core';
import { openAll, zipOf } from './support';

let core;
beforeAll(async () => (core = await openCore()));

async function parquetOf(select) {
  const path = core.paths.newScratch();
  await core.database.query(
    `COPY (${select}) TO '${path}' (FORMAT parquet, ROW_GROUP_SIZE 2048)`,
  );
  return readFileSync(path);
}

test('keeps the file’s own types', async () => {
  const file =
    await parquetOf(`SELECT '007' AS code, '12' AS text, 19.99 AS price, 0.1::FLOAT AS share,
    TIMESTAMPTZ '2024-01-01 09:00:00+02' AS seen, true AS paid, {a: [1]} AS nested`);
  const [sheet] = await openAll(core, 'year=2024/part [1].parquet', file);

  expect(sheet.types).toEqual([
    'text',
    'text',
    'number',
    'number',
    'date',
    'bool',
    'text',
  ]);
  expect(sheet.rows).toEqual([
    ['007', '12', 19.99, 0.1, '2024-01-01 07:00:00', true, '{"a":[1]}'],
  ]);
});

test('reads every row once and in order, also from inside a ZIP', async () => {
  const file = await parquetOf(
    'SELECT 5000 - range AS file_row_number FROM range(5000)',
  );
  const [sheet] = await openAll(
    core,
    'a.zip',
    await zipOf({ 'a.parquet': file }),
    12_000,
  );

  expect(sheet.rows.flat()).toEqual(
    Array.from({ length: 5000 }, (_, row) => 5000 - row),
  );
});

test('gives a file with no rows its columns', async () => {
  const file = await parquetOf('SELECT 1 AS n WHERE false');
  expect(await openAll(core, 'a.parquet', file)).toMatchObject([
    { names: ['n'], rows: [] },
  ]);
});

test('says when the file is cut off', async () => {
  const file = (await parquetOf('FROM range(5000)')).subarray(0, 9000);
  await expect(openAll(core, 'a.parquet', file)).rejects.toThrow(
    'cut off or damaged',
  );
});

test('leaves alone text that happens to start like Parquet', async () => {
  expect((await openAll(core, 'a.csv', 'PAR1\tPAR2\n1\t2\n'))[0].rows).toEqual([
    [1, 2],
  ]);
});
