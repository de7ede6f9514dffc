import fc from 'fast-check';
import { Cancelled } from '../../../src/core/common/errors';
import { sqlText } from '../../../src/core/engine/sql';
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
