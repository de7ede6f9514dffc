import { openFolder, SHOP } from './support';

const JOINED = 'orders o JOIN customers c ON o.customer_id = c.id';

const creditWith = inner =>
  `SELECT sum(credit) FROM customers JOIN (${inner}) ON buyer = id`;

let shop;

beforeAll(async () => {
  shop = await openFolder(SHOP);
});

const notesOn = async sql => (await shop.offer(sql)).outline.warnings.join();

test.each([
  [
    `SELECT sum(credit) FROM ${JOINED}`,
    /orders has several rows for the same customer_id/,
  ],
  [
    'SELECT count(*) FROM orders a JOIN orders b USING (payment)',
    /same payment/,
  ],
  ['SELECT sum(amount) FROM orders, customers', /No matching columns/],
  [
    `SELECT count(*), max(credit), count(DISTINCT c.id), sum(amount * credit) FROM ${JOINED}`,
    /^$/,
  ],
  [
    'SELECT sum(a.amount) FROM orders a JOIN orders b USING (customer_id, payment)',
    /^$/,
  ],
  [
    'SELECT sum(credit) FROM customers c SEMI JOIN orders o ON o.customer_id = c.id',
    /^$/,
  ],
])('the note on counting twice for %s', async (sql, note) => {
  expect(await notesOn(sql)).toMatch(note);
});

test.each([
  `WITH x AS (FROM ${JOINED}) SELECT sum(credit) FROM x`,
  `SELECT avg(twice) FROM (SELECT 2 * c.credit AS twice FROM ${JOINED})`,
  `WITH x AS (SELECT credit AS a FROM ${JOINED}), y AS (SELECT a AS b FROM x) SELECT sum(b) FROM y`,
  `WITH orders AS (FROM orders WHERE amount > 0) SELECT sum(credit) FROM ${JOINED}`,
  'WITH x AS (FROM orders) SELECT sum(a.amount) FROM x a JOIN x b USING (payment)',
  'WITH x AS (SELECT customer_id, sum(amount) AS spent FROM orders GROUP BY 1) SELECT sum(spent) FROM x JOIN orders USING (customer_id)',
  creditWith('SELECT customer_id AS buyer FROM orders'),
  creditWith('SELECT DISTINCT customer_id AS buyer, payment FROM orders'),
  creditWith(
    'SELECT customer_id AS buyer FROM orders GROUP BY 1, month(placed)',
  ),
])('it looks through the inner queries of %s', async sql => {
  expect(await notesOn(sql)).toMatch(/has several rows for the same/);
});

test.each([
  `WITH x AS (FROM ${JOINED}) SELECT sum(amount), count(*) FROM x`,
  `SELECT sum(credit) FROM (SELECT DISTINCT c.id, credit FROM ${JOINED})`,
  `SELECT sum(one) FROM (SELECT 1 AS one FROM ${JOINED})`,
  'SELECT sum(amount / total) FROM orders, (SELECT sum(amount) AS total FROM orders)',
  'SELECT sum(credit) FROM customers WHERE id IN (SELECT customer_id FROM orders)',
  'WITH a AS (SELECT id FROM customers), b AS (SELECT customer_id, amount FROM orders) SELECT sum(amount) FROM a JOIN b ON id = customer_id',
  'WITH x(k) AS (SELECT id FROM customers) SELECT sum(amount) FROM orders JOIN x ON k = customer_id',
  creditWith('SELECT DISTINCT customer_id AS buyer FROM orders'),
  creditWith('SELECT customer_id AS buyer, count(*) FROM orders GROUP BY ALL'),
  creditWith('SELECT customer_id AS buyer FROM orders LIMIT 1'),
  creditWith(
    'SELECT customer_id AS buyer FROM orders QUALIFY row_number() OVER (PARTITION BY customer_id) = 1',
  ),
])('there is no note for %s', async sql => {
  expect(await notesOn(sql)).toBe('');
});
