import { existsSync, readdirSync } from 'node:fs';
import { withLockedInstance } from '../../../src/core/ask/query/lockedInstance';
import { QueryRefused } from '../../../src/core/ask/query/QueryRefused';
import { userMessage } from '../../../src/core/common/errors';
import { importText, testPorts } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import { csv, openFolder, SHOP } from './support';

const OUTSIDE = scratchFile('outside.csv', 'secret\n42\n');

const doublings = (step: (i: number) => string) =>
  Array.from({ length: 30 }, (_, i) => step(i)).join(', ');

const REFUSED = {
  'Only one SELECT': [
    '',
    '-- a comment',
    'SELECT 1; SELECT 2',
    'SELECT 1; DROP VIEW orders',
    'DROP VIEW orders',
    'DELETE FROM orders',
    'UPDATE orders SET amount = 0',
    'INSERT INTO orders SELECT * FROM orders',
    'CREATE TABLE copied AS SELECT * FROM orders',
    "COPY orders TO '@file.copy'",
    "ATTACH '@file.copy'",
    "EXPORT DATABASE '@file.copy'",
    'LOAD json',
    "SET memory_limit = '9GB'",
    'PRAGMA database_list',
    'CALL duckdb_tables()',
    'EXPLAIN ANALYZE SELECT 1',
  ],
  'not one of the sheets': [
    'SELECT * FROM salaries',
    "SELECT * FROM '@file'",
    'SELECT * FROM duckdb_tables',
    'SELECT * FROM sqlite_master',
    'SELECT * FROM information_schema.tables',
    'SELECT * FROM system.main.orders',
    'SELECT (SELECT max(pay) FROM salaries)',
    'SELECT 1 FROM orders ORDER BY (SELECT 1 FROM salaries)',
    'SELECT 1 FROM orders LIMIT (SELECT count(*) FROM salaries)',
    'SELECT * REPLACE ((FROM salaries) AS amount) FROM orders',
    'SELECT sum(amount) FILTER (EXISTS (FROM salaries)) FROM orders',
    'SELECT rank() OVER (ORDER BY (FROM salaries)) FROM orders',
    'VALUES ((FROM salaries))',
    'SELECT 1 UNION SELECT pay FROM salaries',
    'FROM salaries PIVOT (count(*) FOR pay IN (1))',
    'WITH salaries AS (FROM salaries) FROM salaries',
    'WITH salaries AS MATERIALIZED (FROM salaries) FROM salaries',
    'WITH a AS (FROM duckdb_views), duckdb_views AS (SELECT 1) FROM a',
    'FROM (WITH salaries AS (SELECT 1) FROM salaries), salaries',
    'WITH RECURSIVE salaries AS (FROM salaries UNION SELECT 1) FROM salaries',
    'WITH tables AS (SELECT 1) FROM information_schema.tables',
  ],
  'is not available': [
    "SELECT * FROM read_csv('@file')",
    "SELECT * FROM read_text('@file')",
    "SELECT * FROM glob('@file')",
    "SELECT * FROM query('FROM salaries')",
    "SELECT * FROM query_table('salaries')",
    'SELECT * FROM duckdb_settings()',
    'SELECT * FROM range(1000000000000)',
    "SELECT current_setting('temp_directory')",
    "SELECT ('temp_directory').current_setting()",
    "SELECT upper(getvariable('x'))",
    "SELECT pg_catalog.lower('x')",
    "SELECT repeat('x', 2000000000)",
    "SELECT printf('%2000000000d', 1)",
  ],
  'not allowed here': [
    'DESCRIBE orders',
    'SHOW TABLES',
    'FROM (SUMMARIZE orders)',
    'SELECT $1',
  ],
  'could grow too long': [
    "SELECT lpad('x', 2000000000, 'x')",
    "SELECT lpad('x', order_id::INT * 100000, 'x') FROM orders",
    `SELECT payment AS s0, ${doublings(i => `s${i} || s${i} AS s${i + 1}`)} FROM orders`,
    `WITH t0(s) AS (SELECT 'x'), ${doublings(i => `t${i + 1}(s) AS (SELECT concat(#1, #1) FROM t${i})`)} FROM t30`,
    `SELECT ${'replace('.repeat(12)}payment${", 'a', 'aaaaaaaa')".repeat(12)} FROM orders`,
    "WITH RECURSIVE t(s) AS (SELECT 'x' UNION ALL SELECT s || s FROM t) FROM t",
  ],
  'at most 20,000 characters': [`SELECT '${'x'.repeat(20_000)}'`],
  'nested too deeply': [`SELECT 1${' + 1'.repeat(400)}`],
  'mistake near “WHERE”': ['SELECT FROM WHERE'],
  'not complete SQL': ['SELECT 1\0; DROP VIEW orders'],
  'must list its columns': ['PIVOT orders ON payment USING sum(amount)'],
  'no column called “price”': [
    'SELECT price FROM orders',
    'SELECT o.price FROM orders o',
  ],
  '“payment” must be in GROUP BY': ['SELECT payment, count(*) FROM orders'],
  '“sum” can’t be used': ['SELECT sum(payment) FROM orders'],
  '“amount” could mean more': ['SELECT amount FROM orders a, orders b'],
};

let shop;

beforeAll(async () => {
  shop = await openFolder(SHOP);
  await importText(shop.core, 'pay\n9000\n', 'salaries.csv');
});

describe.each(Object.entries(REFUSED))(
  'refuses with "%s"',
  (reason, queries) => {
    test.each(queries.map(sql => [sql.slice(0, 80), sql]))(
      '%j',
      async (_, sql) => {
        const text = sql.replace('@file', OUTSIDE);
        const error = await shop.core.ask.queries
          .check(shop.ids, text)
          .catch(e => e);

        expect(error).toBeInstanceOf(QueryRefused);
        expect(error.message).toContain(reason);
      },
    );
  },
);

test.each([
  ['SELECT sum(amount) FROM ORDERS; -- all of it', [[1034.35]]],
  ["SELECT 'a;b', 'DROP VIEW orders'", [['a;b', 'DROP VIEW orders']]],
  ['WITH orders AS (FROM orders LIMIT 1) SELECT count(*) FROM orders', [[1]]],
  ['WITH a AS MATERIALIZED (FROM orders) SELECT count(*) FROM a', [[4]]],
  [
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 4) SELECT sum(i) FROM n',
    [[10]],
  ],
  [
    'SELECT id FROM customers EXCEPT SELECT customer_id FROM orders WHERE amount > 5',
    [[3]],
  ],
  [
    'SELECT order_id FROM orders QUALIFY rank() OVER (ORDER BY amount DESC) = 1',
    [[103]],
  ],
  [
    "PIVOT (SELECT payment FROM orders) ON payment IN ('cash', 'card') USING count(*)",
    [[2, 2]],
  ],
  [
    "SELECT name || ' ' || lpad(id::TEXT, 3, '0') FROM customers ORDER BY id DESC LIMIT 2",
    [['Chen 003'], ['Björn 002']],
  ],
  [
    'SELECT min(placed), min(placed) + INTERVAL 1 HOUR, list(order_id ORDER BY 1)[1:1] FROM orders',
    [['2025-02-27', '2025-02-27 01:00:00', '[101]']],
  ],
  ['SELECT id, id, NULL FROM customers LIMIT 1', [[1, 1, null]]],
])('runs %s', async (sql, rows) => {
  expect(await shop.rows(sql)).toEqual(rows);
});

test('running checks the text again', async () => {
  const running = shop.core.ask.queries.run(shop.ids, 'FROM salaries');
  await expect(running).rejects.toThrow(QueryRefused);
});

test('the locked instance holds even without the guard', async () => {
  const [customers, orders] = (await shop.scope()).tables;

  await withLockedInstance(shop.core, { tables: [customers] }, async locked => {
    expect(await locked.rows('SELECT count(*) FROM customers')).toEqual([[3]]);

    for (const sql of [
      orders.sql,
      `FROM '${OUTSIDE}'`,
      `COPY customers TO '${OUTSIDE}.copy'`,
      'SET enable_external_access = true',
      "SET memory_limit = '9GB'",
    ]) {
      await expect(locked.query(sql)).rejects.toThrow(
        /Permission Error|locked/,
      );
    }
  });

  expect(existsSync(`${OUTSIDE}.copy`)).toBe(false);
});

test.each([
  ['SELECT random() FROM n a, n b, n c', /too much storage/],
  ['SELECT a.i FROM n a, n b, n c ORDER BY random()', /too much storage/],
  ['SELECT list(a.i) FROM n a, n b, n c', /more memory/],
  ["SELECT string_agg('some words to join') FROM n a, n b, n c", /more memory/],
])('stops a runaway and leaves nothing behind: %s', async (sql, reason) => {
  const ports = testPorts();
  const { core, rows } = await openFolder(
    { 'n.csv': csv('i', 500, String) },
    ports,
  );
  ports.files = { ...ports.files, freeBytes: async () => 15e6 };

  const before = readdirSync(core.paths.scratch);

  expect(await rows(sql).catch(userMessage)).toMatch(reason);
  expect(readdirSync(core.paths.scratch)).toEqual(before);
});

test('a large result keeps the order that its query gave it', async () => {
  const { rows } = await openFolder({ 'n.csv': csv('i', 400, String) });
  const sorted = await rows(
    'SELECT a.i + b.i * 400 FROM n a, n b ORDER BY 1 DESC',
  );

  expect(sorted).toHaveLength(160_000);
  expect(sorted.every(([value], at) => value === 159_999 - at)).toBe(true);
});
