import { loadChart } from '../../../src/core/charts/loadChart';
import { sqlText } from '../../../src/core/engine/sql';
import { EMPTY_LAYOUT } from '../../../src/core/pivots/layout';
import { importText, openCore } from '../../support/core';
import { OF_NUMBERS } from '../pivots/reference';
import { timeText } from '../sheets/reference';

const HOUR = 3_600_000;
const START = Date.UTC(2025, 0, 1);

let services;

beforeAll(async () => {
  services = await openCore();
});

async function chartOfResult(select, aggregations = []) {
  const parquetPath = services.paths.newScratch('.parquet');
  await services.database.query(`COPY (${select}) TO ${sqlText(parquetPath)}`);

  return loadChart(services, { kind: 'result', parquetPath, aggregations });
}

async function chartOfPivot(lines, layout) {
  const { id } = await importText(services, lines.join('\n'));
  return loadChart(services, {
    kind: 'pivot',
    sheetId: id,
    filters: [],
    layout: { ...EMPTY_LAYOUT, ...layout },
  });
}

test('a pivot is drawn by its first field, with no totals among its series', async () => {
  const { data, notes } = await chartOfPivot(
    [
      'at,host,status',
      '2025-01-01 00:10:00,a,200',
      '2025-01-01 00:20:00,b,200',
      '2025-01-01 03:00:00,a,500',
      ',a,500',
    ],
    { rows: ['at', 'host'], cols: ['status'], dateBucket: 'hour' },
  );

  expect(data).toEqual({
    xName: 'at',
    labels: ['2025-01-01 00:00', '2025-01-01 03:00'],
    times: [START, START + 3 * HOUR],
    series: [
      { name: '200', values: [2, null], additive: true },
      { name: '500', values: [null, 1], additive: true },
    ],
    stacked: true,
  });
  expect(notes).toEqual([
    expect.stringContaining('is by “at” alone'),
    'Rows with no date are left out.',
  ]);
});

test.each([
  [9, true],
  [8, false],
])(
  'with %i dates among ten texts, a time axis is %s',
  async (dates, isTimed) => {
    const { data } = await chartOfResult(
      `SELECT if(i < ${dates}, '2025-0' || (9 - i), 'soon') AS month, i, 'x' AS note FROM range(10) AS numbers(i)`,
    );

    expect(data.times?.[0]).toBe(isTimed ? START : undefined);
    expect(data.series.map(({ name }) => name)).toEqual(['i']);
  },
);

test('past 2,000 points, every figure of a pivot is worked out again from the rows', async () => {
  const rows = Array.from({ length: 9000 }, (_, row) => ({
    time: START + ((row * row) % 4999) * HOUR,
    size: (row * 37) % 101,
  }));
  const aggs = Object.keys(OF_NUMBERS);

  const { data, notes } = await chartOfPivot(
    ['at,size', ...rows.map(({ time, size }) => `${timeText(time)},${size}`)],
    {
      rows: ['at'],
      values: aggs.map(agg => ({ field: 'size', agg })),
      dateBucket: 'hour',
    },
  );

  const buckets = new Map(data.times.map(time => [time, []]));
  rows.forEach(({ time, size }) =>
    buckets.get(time - (time % (3 * HOUR))).push(size),
  );

  expect(notes).toEqual([
    '2,500 points were too many to draw, so each one here covers 3 hours.',
  ]);
  expect(data.series.map(({ values }) => values)).toEqual(
    aggs.map(agg =>
      [...buckets.values()].map(sizes =>
        expect.closeTo(OF_NUMBERS[agg](sizes), 8),
      ),
    ),
  );
});

test('too many categories of a pivot share points, and no row is lost', async () => {
  const lines = Array.from({ length: 2500 }, (_, row) => `k${1000 + row},1`);
  const { data } = await chartOfPivot(['key,n', ...lines, ',1'], {
    rows: ['key'],
  });

  expect(data.labels[0]).toBe('k1000 – k1001');
  expect(OF_NUMBERS.sum(data.series[0].values)).toBe(2501);
});

test('a result is bucketed by how each column was aggregated', async () => {
  const { data, notes } = await chartOfResult(
    `SELECT 'r' || i AS name, i AS total, i AS peak, i AS plain FROM range(6000) AS numbers(i)`,
    [null, 'sum', 'max', null],
  );

  expect([data.labels.length, data.labels[1]]).toEqual([2000, 'r3 – r5']);
  expect(data.series.map(({ values }) => values[1])).toEqual([12, 5, 4]);
  expect(notes[1]).toBe(
    'For plain, a point is the average of the rows that it covers.',
  );
});

test('rows with the same time become one point', async () => {
  const { data } = await chartOfResult(
    `SELECT DATE '2025-01-01' + (i // 2)::INTEGER AS day, i AS hits FROM range(4) AS numbers(i)`,
    [null, 'count'],
  );

  expect([data.labels, data.series[0].values]).toEqual([
    ['2025-01-01', '2025-01-02'],
    [1, 5],
  ]);
});

test('a result with no numbers beside its first column is refused', async () => {
  await expect(chartOfResult(`SELECT 1 AS id, 'a' AS name`)).rejects.toThrow(
    'needs a column of numbers',
  );
});
