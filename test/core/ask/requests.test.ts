import { guardedRows } from '../../../dev/headless/sql';
import { withFigures } from '../../../src/core/ask/answerFigures';
import { pastQuestions } from '../../../src/core/ask/requests';
import { openCore, until } from '../../support/core';
import { csv, openFolder, SHOP } from './support';

const JOINED = 'orders o JOIN customers c ON o.customer_id = c.id';
const BY_REGION = `select c.region, sum(o.amount) as total from ${JOINED}
  where o.placed >= date '2025-03-01' and payment in ('cash', 'card') group by 1 order by 2 desc limit 5`;

let shop;

beforeAll(async () => {
  shop = await openFolder(SHOP);
});

test('a query is shown formatted, with an outline from its parse tree', async () => {
  const { proposedQuery, outline } = await shop.offer(BY_REGION);

  expect(proposedQuery).toBe(`select
  c.region,
  sum(o.amount) as total
from
  orders o
  JOIN customers c
  ON o.customer_id = c.id
where
  o.placed >= date '2025-03-01'
  and payment in ('cash', 'card')
group by 1
order by 2 desc
limit 5`);
  expect(outline).toEqual({
    steps: [
      { kind: 'sheets', lines: ['orders', 'customers'] },
      { kind: 'links', lines: ['customer_id in orders to id in customers'] },
      {
        kind: 'filters',
        lines: [
          'placed is at least 2025-03-01',
          'payment is one of “cash”, “card”',
        ],
      },
      { kind: 'grouping', lines: ['region'] },
      { kind: 'figures', lines: ['sum of amount'] },
      { kind: 'order', lines: ['highest total first', 'the first 5 rows'] },
    ],
    warnings: [],
  });
});

test('nothing runs before Run or after Cancel, and what runs is what was shown', async () => {
  const run = jest.spyOn(shop.core.ask.queries, 'run');

  await shop.core.ask.cancel((await shop.offer(BY_REGION)).id);
  expect((await shop.run()).state).toBe('rejected');
  expect(run).not.toHaveBeenCalled();

  const { proposedQuery } = await shop.offer(BY_REGION);
  await Promise.all([shop.run(), shop.run()]);
  expect(run.mock.calls.map(([, sql]) => sql)).toEqual([proposedQuery]);
});

test('an edit goes through the guard, and a refused one changes nothing', async () => {
  const before = await shop.offer(BY_REGION);

  await expect(
    shop.core.ask.edit(before.id, 'DROP VIEW orders'),
  ).rejects.toThrow('one SELECT');
  expect(shop.latest()).toEqual(before);

  await shop.core.ask.edit(before.id, 'SELECT count(*) FROM customers');
  expect(await shop.run()).toMatchObject({
    question: 'Number of rows in customers',
    answerText: '3',
  });
});

test.each([
  ['SELECT sum(amount) FROM orders', '1,034.35'],
  [
    'SELECT sum(order_id * 100000000000001) FROM orders',
    '41,000,000,000,000,410',
  ],
  ['SELECT max(year(placed)) FROM orders', '2025'],
  ['SELECT avg(id) / 3 FROM customers', '0.666667'],
  ['SELECT max(placed) FROM orders', '2025-03-09'],
  ["SELECT '12345.6'", '12345.6'],
  ['SELECT sum(amount) FROM orders WHERE false', 'No value'],
  ['SELECT 1, 2', null],
])('%s reads as %s', async (sql, text) => {
  await shop.offer(sql);
  expect((await shop.run()).answerText).toBe(text);
});

test('a table groups the digits of its figures, and not of its years', async () => {
  await shop.offer(
    'SELECT year(placed), sum(amount), avg(amount / 3), max(order_id * 10) FROM orders GROUP BY 1',
  );
  const { id } = await shop.run();
  const { parquetPath, aggregations } = shop.core.ask.answers.state
    .get()
    .get(id);
  const table = withFigures(
    await shop.core.sheets.openResult(parquetPath),
    aggregations,
  );

  const [row] = await table.page({ start: 0, end: 1, columns: [1, 0, 2, 3] });
  expect(row.cells).toEqual(['1,034.35', '2025', '86.1958', '1040']);
  await table.close();
});

test.each([
  [BY_REGION, 'Sum of amount by region'],
  ['SELECT max(credit) FROM customers', 'Highest credit in customers'],
  ['FROM orders', 'Rows in orders'],
  ['SELECT 1', 'My own query'],
])('the SQL %s is titled %s', async (sql, title) => {
  await shop.core.ask.offerOwn(shop.about, sql);
  expect(shop.latest().question).toBe(title);
});

test('Save adds the answer to the folder once', async () => {
  const { core, offer, run, about } = await openFolder(SHOP);
  await offer(BY_REGION);
  const { id } = await run();

  const [first] = await Promise.all([core.ask.save(id), core.ask.save(id)]);
  await core.ask.save(id);

  expect(core.library.sheetsIn(about.subject.folderId)).toHaveLength(3);
  expect(await guardedRows(core, [first.id], 'FROM "A question"')).toEqual({
    columns: ['region', 'total'],
    rows: [
      ['South', 1000.05],
      ['North', 24.2],
    ],
  });
});

test('a text that no cell holds is corrected where it is compared, and only there', async () => {
  await shop.offer(
    `SELECT 'Çash', 'Cash', amount FROM ${JOINED} WHERE payment = 'Cash' AND name IN ('bjorn', 'Ada', 'Nobody') ORDER BY 3`,
  );
  const { id } = await shop.run();
  const { rowCount, correction } = shop.core.ask.answers.state.get().get(id);

  expect(rowCount).toBe(0);
  expect(correction.changes.map(change => change.found)).toEqual([
    'cash',
    'Björn',
  ]);
  expect(await shop.rows(correction.sql)).toEqual([
    ['Çash', 'Cash', 10.1],
    ['Çash', 'Cash', 1000.05],
  ]);
});

test('a question that was run again is listed once, and forgotten whole', async () => {
  const { core, offer, run, ask } = await openFolder(SHOP);
  const other = await ask('Another question');

  await offer(BY_REGION);
  const first = await run();
  const { parquetPath } = core.ask.answers.state.get().get(first.id);
  const again = await offer(BY_REGION);
  expect(pastQuestions(core.ask.history.requests.get())).toEqual([
    again,
    other,
  ]);

  await core.ask.forget(again.id);
  expect(await core.ports.store.list('askRequests')).toEqual([other]);
  expect(await core.ports.files.stat(parquetPath)).toBeNull();
});

describe('a long query', () => {
  async function startLongQuery() {
    const folder = await openFolder({ 'n.csv': csv('i', 2000, String) });
    await folder.offer(
      'SELECT sum(a.i * b.i + c.i * d.i) FROM n a, n b, n c, n d',
    );

    const running = folder.run();
    await until(
      folder.core.ask.history.requests,
      ([{ state }]) => state === 'running',
    );
    return { ...folder, running };
  }

  test('can be stopped', async () => {
    const { core, latest, running } = await startLongQuery();

    setTimeout(() => core.ask.cancel(latest().id), 300);
    expect((await running).state).toBe('rejected');
  });

  test('stops when its sheet is deleted', async () => {
    const { core, ids, running } = await startLongQuery();

    await core.library.deleteSheet(ids[0]);
    expect((await running).state).toBe('rejected');
  });

  test('awaits approval again after a kill', async () => {
    const { core, latest } = await startLongQuery();
    const record = latest();

    await core.close();
    await core.ports.store.commit([{ put: 'askRequests', record }]);

    const { ask } = await openCore(core.ports);
    expect(ask.history.requests.get()).toEqual([
      { ...record, state: 'awaiting_approval' },
    ]);
  });
});
