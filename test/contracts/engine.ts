import type { EngineConnection } from '../../src/ports/Engine';
import { rejects, same, withEngine, type Contract } from './Contract';

const ENDLESS = 'SELECT max(hash(i)) FROM range(1000000000000) AS numbers(i)';

/** An interrupt that lands before its query starts is lost, so this repeats it. */
async function interruptUntilSettled(
  connection: EngineConnection,
  other: EngineConnection,
  running: Promise<unknown>,
) {
  let isSettled = false;
  void Promise.allSettled([running]).then(() => (isSettled = true));

  while (!isSettled) {
    await other.query('SELECT 1');
    await connection.interrupt();
  }
}

export const engineContract: Contract = {
  'gives column names and plain values': subject =>
    withEngine(subject, async connection => {
      const { columns, rows } = await connection.query(
        `SELECT 'Søndre 東京 🙂' AS "prénom", true AS yes, NULL AS nothing, '' AS empty`,
      );

      same(columns, ['prénom', 'yes', 'nothing', 'empty']);
      same(rows, [['Søndre 東京 🙂', true, null, '']]);
    }),

  'gives every numeric type as the nearest double': subject =>
    withEngine(subject, async connection => {
      const { rows } = await connection.query(`
        SELECT (-1)::TINYINT, 2::USMALLINT, 3::INTEGER, 9007199254740991::BIGINT,
          5::UBIGINT, (-6)::HUGEINT, 0.5::FLOAT, 0.1::DOUBLE,
          12.3::DECIMAL(4, 1), (-19.99)::DECIMAL(18, 2), 1234.56::DECIMAL(38, 2)`);

      same(rows, [
        [-1, 2, 3, 9007199254740991, 5, -6, 0.5, 0.1, 12.3, -19.99, 1234.56],
      ]);
    }),

  'keeps a NUL inside text': subject =>
    withEngine(subject, async connection => {
      const { rows } = await connection.query(`SELECT 'a' || chr(0) || 'b'`);
      same(rows, [['a\0b']]);
    }),

  'gives a long result whole and in order': subject =>
    withEngine(subject, async connection => {
      const { rows } = await connection.query(
        `SELECT i, if(i % 2 = 0, 'a longer text, number ' || i, NULL) FROM range(5000) AS numbers(i)`,
      );

      same(
        rows,
        Array.from({ length: 5000 }, (_, i) => [
          i,
          i % 2 === 0 ? `a longer text, number ${i}` : null,
        ]),
      );
    }),

  'gives the result of the last statement': subject =>
    withEngine(subject, async connection => {
      const { rows } = await connection.query(
        'CREATE TABLE t AS SELECT 7 AS n; SELECT n FROM t',
      );
      same(rows, [[7]]);
    }),

  'rejects with the engine’s message, then carries on': subject =>
    withEngine(subject, async connection => {
      await rejects(connection.query('FROM missing'), /Catalog Error/);
      await rejects(connection.query(`SELECT DATE '2024-01-01'`), /VARCHAR/);
      same((await connection.query('SELECT 1')).rows, [[1]]);
    }),

  'has the JSON, Parquet and time zone extensions built in': subject =>
    withEngine(subject, async connection => {
      const path = `${subject.folder}/contract.parquet`;
      const { rows } = await connection.query(`
        COPY (SELECT '{"a": "b"}' AS j) TO '${path}';
        SELECT json_extract_string(j, '$.a'),
          hour(timezone('Asia/Tokyo', TIMESTAMPTZ '2024-01-01 00:00:00+00'))
        FROM read_parquet('${path}')`);

      same(rows, [['b', 9]]);
    }),

  'keeps each instance’s tables and settings apart': subject =>
    withEngine(subject, async (first, sibling) => {
      const threads = `SELECT current_setting('threads')`;
      await first.query('CREATE TABLE t AS SELECT 1');

      await withEngine(
        subject,
        async stranger => {
          await rejects(stranger.query('FROM t'), /Catalog Error/);
          same((await stranger.query(threads)).rows, [[1]]);
        },
        { threads: '1' },
      );

      same((await sibling.query('FROM t')).rows, [[1]]);
      same((await sibling.query(threads)).rows, [[2]]);
    }),

  'interrupts one connection while another keeps answering': subject =>
    withEngine(subject, async (connection, other) => {
      const running = connection.query(ENDLESS);
      await interruptUntilSettled(connection, other, running);

      await rejects(running, /interrupt/i);
      await connection.interrupt();
      same((await connection.query('SELECT 2')).rows, [[2]]);
    }),

  'refuses a setting that it cannot use': ({ engine }) =>
    rejects(engine.open({ memory_limit: 'plenty' })),
};
