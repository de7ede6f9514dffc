import { suggestQuestions } from '../../../src/core/ask/suggestions/suggest';
import { importText, openCore } from '../../support/core';
import { csv, openFolder, SHOP } from './support';

const linksOf = async folder =>
  (await folder.scope()).links.map(
    ({ from, to }) => `${from.table}.${from.column} > ${to.table}.${to.column}`,
  );

const TAXI = {
  'trips.csv': csv(
    'VendorID,tpep_pickup_datetime,passenger_count,PULocationID,DOLocationID,payment_type,fare_amount,total_amount',
    3000,
    i =>
      `${1 + (i % 2)},2021-01-${10 + (i % 20)} 08:00:00,${i % 5},${1 + (i % 37)},${1 + (i % 31)},${1 + (i % 3)},${i % 40}.50,${i % 50}.75`,
  ),
  'zones.csv': csv(
    'LocationID,Borough,Zone',
    40,
    i => `${i + 1},Borough ${i % 4},Place ${i}`,
  ),
};

describe('links', () => {
  test('come from names and values together, not from small numbers alone', async () => {
    expect(await linksOf(await openFolder(TAXI))).toEqual([
      'trips.PULocationID > zones.LocationID',
      'trips.DOLocationID > zones.LocationID',
    ]);
  });

  test('reach keys outside the sample, ids written as 7.0 and unlike names', async () => {
    const folder = await openFolder({
      'Customers export.csv': csv('ID,name', 9000, i => `${i},N${i}`),
      'countries.csv': 'iso,population\nFR,68\nDE,84\nJP,124\nBR,211\n',
      'orders.csv': csv(
        'Customer ID,ships_to',
        50,
        i => `${4000 + (i % 9)}.0,${['FR', 'DE', 'JP'][i % 3]}`,
      ),
    });

    expect(await linksOf(folder)).toEqual([
      'orders.Customer ID > Customers export.ID',
      'orders.ships_to > countries.iso',
    ]);
  });

  test('are not made by a shared name whose values differ', async () => {
    const folder = await openFolder({
      'users.csv': 'user_id,plan\n1,free\n2,pro\n',
      'visits.csv': 'user_id,page\n70,a\n70,b\n81,a\n',
    });

    expect(await linksOf(folder)).toEqual([]);
  });
});

test('any sheet or column name works', async () => {
  const core = await openCore();
  const names = [
    'select',
    'Bob\'s "Q3" data',
    '売上',
    'twin',
    'TWIN',
    'duckdb_tables',
    'a.b',
  ];

  const ids = [];
  for (const name of names) {
    const content =
      'group,"say ""hi""",金額 amount,group\nx,a,1,p\nx,a,1,q\ny,b,3,q\n';
    const { id } = await importText(core, content);
    ids.push((await core.library.updateSheet(id, { name })).id);
  }

  const all = await core.ask.queries.describe(ids);
  expect(all.tables.map(table => table.name)).toEqual([
    ...names.with(4, 'TWIN 2'),
    'all_sheets',
  ]);

  for (const scoped of [ids, ...ids.map(id => [id])]) {
    const [first] = suggestQuestions(await core.ask.queries.describe(scoped));
    const { sql } = await core.ask.queries.check(scoped, first.sql);

    expect((await core.ask.queries.run(scoped, sql)).rowCount).toBeGreaterThan(
      1,
    );
  }
});

test('queries see cell edits, and knowledge is kept until one is made', async () => {
  const shop = await openFolder(SHOP);
  const before = await shop.scope();
  expect(await shop.scope()).toBe(before);

  await shop.core.editor.setCell(
    shop.sheet('orders').id,
    { row: 2, col: 4 },
    '=2*3',
  );

  expect(await shop.rows('SELECT sum(amount) FROM orders')).toEqual([[40.3]]);
  expect(await shop.scope()).not.toBe(before);
});

test('suggestions lead across the sheets, and never add up an id', async () => {
  const taxi = await openFolder(TAXI);
  const suggestions = suggestQuestions(await taxi.scope());

  expect(suggestions.slice(0, 3).map(({ question }) => question)).toEqual([
    'Total amount by borough',
    'Top 10 zones by total amount',
    'Total amount per day',
  ]);
  expect(suggestions.map(({ sql }) => sql).join()).not.toMatch(
    /(sum|avg)\([^)]*(ID|type)/,
  );

  const byBorough = await taxi.rows(suggestions[0].sql);
  expect(byBorough).toHaveLength(4);
  expect(byBorough.reduce((sum, [, amount]) => sum + amount, 0)).toBe(75_750);
});

test('suggestions for a log count its requests and errors', async () => {
  const log = await openFolder({
    'access.csv': csv(
      'ip,time,url,status,bytes',
      200,
      i =>
        `10.0.0.${i % 40},2025-03-14 1${i % 4}:30:00,/p${i % 50},${i % 20 ? 200 : 503},${i}`,
    ),
  });
  const suggestions = suggestQuestions(await log.scope());

  expect(suggestions.slice(0, 5).map(({ question }) => question)).toEqual([
    'Number of requests per hour',
    'Number of server errors per hour',
    'Number of requests by status',
    'Top 10 URLs by number of requests',
    'Top 10 IPs by number of requests',
  ]);
  expect(
    (await log.rows(suggestions[1].sql)).map(([, errors]) => errors),
  ).toEqual([10, 0, 0, 0]);
});

test('a top ten keeps apart two customers of the same name', async () => {
  const shop = await openFolder({
    'orders.csv': SHOP['orders.csv'],
    'Customer list (final).csv':
      'Customer ID,Full name\n1,Kim\n2,Kim\n3,Lee\n4,Roy\n',
  });
  const { question, sql } = suggestQuestions(await shop.scope()).find(
    ({ kind }) => kind === 'ranking',
  );

  expect(question).toBe('Top 10 customers by total amount');
  expect(await shop.rows(sql)).toEqual([
    ['Kim', 1000.05],
    ['Kim', 30.3],
    ['Lee', 4],
  ]);
});
