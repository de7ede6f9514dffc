import { setImmediate as settle } from 'node:timers/promises';
import { PageCache } from '../../../src/components/grid/data/PageCache';

const ROWS = 50_000_000;

/** A table that answers only when told to. */
function openCache() {
  const requests = [];
  const errors = [];

  const table = {
    columns: new Array(2000),
    page: (range, signal) =>
      new Promise<never>((resolve, reject) => {
        signal?.addEventListener('abort', reject);
        requests.push({ range, signal, resolve, reject });
      }),
  };
  const cache = new PageCache(table, {
    onPage() {},
    onError: error => errors.push(error),
  });

  async function answer(prefix = '') {
    await settle();
    while (requests.length > 0) {
      const { range, resolve } = requests.shift();
      resolve(
        Array.from({ length: range.end - range.start }, (_, offset) => ({
          sourceRow: range.start + offset,
          cells: range.columns.map(
            column => `${prefix}${range.start + offset}:${column}`,
          ),
        })),
      );
      await settle();
    }
  }

  const show = (start, columns = [0, 1]) =>
    cache.show({ start, end: start + 20, columns }, ROWS);
  return { cache, requests, errors, answer, show };
}

test('the cells on screen load first, and then those around them', async () => {
  const { cache, requests, answer, show } = openCache();

  show(6400, [1000, 1001]);
  expect(requests[0].range).toMatchObject({
    start: 6400,
    columns: expect.arrayContaining([1000]),
  });
  expect(cache.awaited.get()).toBeDefined();

  await answer();
  expect(cache.awaited.get()).toBeUndefined();
  expect([
    cache.text(6410, 1001),
    cache.text(6470, 1000),
    cache.text(6350, 1000),
    cache.text(6410, 1020),
  ]).toEqual(['6410:1001', '6470:1000', '6350:1000', '6410:1020']);
  expect(cache.text(6410, 0)).toBeNull();
});

test('a jump, or leaving, aborts the pages nobody waits for', async () => {
  const { cache, requests, errors, show } = openCache();

  show(0);
  show(40_000_000);
  await settle();
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([
    true,
    true,
    false,
    false,
  ]);

  cache.stop();
  await settle();
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(errors).toEqual([]);
});

test('old pages are forgotten', async () => {
  const { cache, answer, show } = openCache();

  for (let jump = 0; jump <= 100; jump++) {
    show(jump * 1000);
    await answer();
  }

  expect([cache.text(0, 0), cache.text(100_000, 0)]).toEqual([
    null,
    '100000:0',
  ]);
});

test('after a change, the old cells stay until the new ones come', async () => {
  const { cache, answer, show } = openCache();
  show(0);
  await answer();

  cache.refresh();
  expect(cache.text(3, 1)).toBe('3:1');

  await answer('new ');
  expect(cache.text(3, 1)).toBe('new 3:1');
});

test('a slow read from before a change does not bring the old cells back', async () => {
  const { cache, requests, answer, show } = openCache();
  const slowRead = cache.load(0, undefined);
  const slow = requests.shift();

  cache.refresh();
  show(0);
  await answer('new ');
  slow.resolve([{ sourceRow: 0, cells: ['old'] }]);
  await slowRead;

  expect(cache.text(0, 0)).toBe('new 0:0');
});

test('a page that fails is reported, and asked for again only on a retry', async () => {
  const { cache, requests, errors, answer, show } = openCache();

  show(0);
  requests.shift().reject('damaged');
  await answer();
  expect([errors[0], cache.text(0, 0)]).toEqual(['damaged', null]);

  cache.refresh();
  await answer();
  expect(cache.text(0, 0)).toBe('0:0');
});
