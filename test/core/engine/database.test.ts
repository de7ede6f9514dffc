import fc from 'fast-check';
import { Cancelled } from '../../../src/core/common/errors';
import { sqlText } from '../../../src/core/engine/sql';
import { Workspace } from '../../../src/core/sheets/Workspace';
import { openCore } from '../../support/core';

const ENDLESS = 'SELECT max(hash(i)) FROM range(1000000000000) AS numbers(i)';

test('a page is read while long queries fill their lane, and aborting stops them', async () => {
  const { database } = await openCore();
  const controller = new AbortController();
  const long = [1, 2, 3].map(() =>
    database
      .query(ENDLESS, { signal: controller.signal })
      .catch(error => error),
  );

  expect(await database.rows('SELECT 7', { lane: 'page' })).toEqual([[7]]);

  controller.abort();
  expect(await Promise.all(long)).toEqual(
    long.map(() => expect.any(Cancelled)),
  );
  expect(await database.rows('SELECT 8')).toEqual([[8]]);
});

describe('a large sort', () => {
  const LIMIT_MIB =
    "split_part(current_setting('memory_limit'), ' ', 1)::DOUBLE";

  async function getLimit(database, options = {}) {
    const [[limit]] = await database.rows(`SELECT ${LIMIT_MIB}`, options);
    return limit;
  }

  test('runs under a lower memory limit', async () => {
    const work = new Workspace(await openCore());

    expect(await getLimit(work, { isLargeSort: true })).toBeLessThan(
      await getLimit(work),
    );
  });

  test('is retried under the full limit when it runs out of memory', async () => {
    const { database } = await openCore();
    const fullLimit = await getLimit(database);
    const sql = `SELECT if(${LIMIT_MIB} < ${fullLimit}, error('Out of Memory Error'), 'sorted')`;

    expect(await database.rows(sql, { isLargeSort: true })).toEqual([
      ['sorted'],
    ]);
  });

  test('restores the limit when it is cancelled', async () => {
    const { database } = await openCore();
    const fullLimit = await getLimit(database);
    const options = { isLargeSort: true, signal: AbortSignal.timeout(100) };

    await expect(database.query(ENDLESS, options)).rejects.toThrow(Cancelled);
    expect(await getLimit(database)).toBe(fullLimit);
  });
});

test('any text stays text in a query', async () => {
  const { database } = await openCore();
  const unit = fc.constantFrom(...'\'"\\\0;-$?%\n é🌿');

  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async text => {
      expect(await database.rows(`SELECT ${sqlText(text)}`)).toEqual([[text]]);
    }),
    { seed: 1 },
  );
});
