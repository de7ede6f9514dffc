import fc from 'fast-check';
import { Cancelled } from '../../../src/core/common/errors';
import { MAX_COLUMN_GROUPS } from '../../../src/core/pivots/computePivot';
import { EMPTY_LAYOUT } from '../../../src/core/pivots/layout';
import { PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import { importText, openCore } from '../../support/core';
import { anyFilters, importModel, passes, readAll } from '../sheets/reference';
import { anyLayout, referencePivot } from './reference';

const SALES = `region,day,amount,code
North,2025-01-05,1200.10,007
North,2025-02-01,0.20,007
South,2025-01-09,1000000.00,010
,2025-01-09,5.00,010`;

const SUM = { field: 'amount', agg: 'sum' };

let services, sales;

beforeAll(async () => {
  services = await openCore();
  sales = await importText(services, SALES);
});

const openPivot = (sheet, layout, filters = [], signal = undefined) =>
  services.pivots.open(
    { sheetId: sheet.id, filters, layout: { ...EMPTY_LAYOUT, ...layout } },
    signal,
  );

const rounded = figure =>
  typeof figure === 'number' ? Number(figure.toFixed(8)) + 0 : figure;

/** Labels as shown, and figures before they are rounded for the screen. */
async function exactCells({ pivot: { rows, figures } }) {
  const cells = rows.columns.map(({ index }) =>
    index < figures[0].index ? `t${index}` : `v${index}`,
  );
  const found = await services.database.rows(
    `SELECT ${cells} FROM (${rows.sql()})`,
  );
  return found.map(row => row.map(rounded));
}

test('a pivot, its totals and the rows behind a cell equal a plain computation', async () => {
  const { sheet, rows } = await importModel(services, 400, 7);

  const property = fc.asyncProperty(
    anyLayout,
    anyFilters(rows),
    fc.nat(),
    fc.nat(5),
    async (layout, filters, anyRow, fromRight) => {
      const expected = referencePivot(
        rows.filter(row => passes(row, filters)),
        layout,
        MAX_COLUMN_GROUPS,
      );
      const table = await openPivot(sheet, layout, filters);

      expect(await exactCells(table)).toEqual(
        expected.map(({ labels, cells }) => [
          ...labels,
          ...cells.map(cell => rounded(cell.figure)),
        ]),
      );

      if (expected.length > 0) {
        const row = anyRow % expected.length;
        const { labels, cells } = expected[row];
        const at = Math.max(0, cells.length - 1 - fromRight);

        const behind = await services.sheets.open(sheet.id, {
          sort: [],
          filters: await table.filtersBehind({
            row,
            column: labels.length + at,
          }),
        });
        expect(await behind.sourceRows({ start: 0, end: rows.length })).toEqual(
          cells[at].behind.map(one => rows.indexOf(one)),
        );
        await behind.close();
      }

      await table.close();
    },
  );

  await fc.assert(property, { seed: 8, numRuns: 60 });
});

test('figures are written for reading, and money adds up exactly', async () => {
  const table = await openPivot(sales, {
    rows: ['region'],
    cols: ['day'],
    values: [SUM],
    dateBucket: 'month',
  });

  expect(table.columns.map(({ name }) => name)).toEqual([
    'region',
    '2025-01',
    '2025-02',
    'Total',
  ]);
  expect(await readAll(table)).toEqual([
    ['North', '1,200.10', '0.20', '1,200.30'],
    ['South', '1,000,000.00', null, '1,000,000.00'],
    ['(Blank)', '5.00', null, '5.00'],
    ['Total', '1,001,205.10', '0.20', '1,001,205.30'],
  ]);
});

test('rows can be ordered by their totals, with the grand total still last', async () => {
  const table = await openPivot(sales, {
    rows: ['region'],
    cols: ['code'],
    values: [SUM],
    largestFirst: true,
  });
  const labels = (await readAll(table)).map(([label]) => label);

  expect(labels).toEqual(['South', 'North', '(Blank)', 'Total']);
});

test('a sum past the range of a double keeps every digit', async () => {
  const sheet = await importText(
    services,
    `kind,size\n${'a,999999999999999\n'.repeat(101)}`,
  );
  const table = await openPivot(sheet, {
    values: [{ field: 'size', agg: 'sum' }],
  });

  expect(await readAll(table)).toEqual([
    ['All rows', '100,999,999,999,999,899'],
  ]);
});

test('dates before 1970 fall in their own hour', async () => {
  const sheet = await importText(
    services,
    'at,n\n1969-12-31 23:30:00,1\n1970-01-01 00:30:00,2',
  );
  const table = await openPivot(sheet, {
    rows: ['at'],
    values: [{ field: 'at', agg: 'max' }],
    dateBucket: 'hour',
  });

  expect(await readAll(table)).toEqual([
    ['1969-12-31 23:00', '1969-12-31 23:30:00'],
    ['1970-01-01 00:00', '1970-01-01 00:30:00'],
    ['Total', '1970-01-01 00:30:00'],
  ]);
});

test('Save as sheet keeps the groups and their types, without the row of totals', async () => {
  const table = await openPivot(sales, {
    rows: ['code', 'day'],
    values: [SUM],
  });
  const saved = await services.pivots.saveAsSheet(table, {
    name: 'By code',
    folderId: null,
  });

  expect(saved).toMatchObject({ name: 'By code', status: 'ready' });
  expect(saved.columns.map(({ name, type }) => [name, type])).toEqual([
    ['code', 'text'],
    ['day', 'date'],
    ['Sum of amount', 'number'],
  ]);
  expect(
    await readAll(await services.sheets.open(saved.id, PLAIN_VIEW)),
  ).toEqual([
    ['007', '2025-01-05', '1200.10'],
    ['007', '2025-02-01', '0.20'],
    ['010', '2025-01-09', '1000005.00'],
  ]);
});

test('a field that is missing, or is not numbers, is named', async () => {
  await expect(openPivot(sales, { rows: ['town'] })).rejects.toThrow(
    'no column named “town”',
  );
  await expect(
    openPivot(sales, { values: [{ field: 'region', agg: 'sum' }] }),
  ).rejects.toThrow('“region” does not hold numbers');
});

test('a pivot leaves no file behind, whether closed or cancelled', async () => {
  const scratch = () => services.ports.files.list(services.paths.scratch);
  const before = await scratch();

  await (await openPivot(sales, { rows: ['region'], cols: ['code'] })).close();
  await expect(
    openPivot(
      sales,
      { rows: ['region'], cols: ['code'] },
      [],
      AbortSignal.timeout(1),
    ),
  ).rejects.toThrow(Cancelled);

  expect(await scratch()).toEqual(before);
});

test('pivots are remembered, the latest first, and each only once', async () => {
  const { pivots } = services;
  const remember = (id, ...rows) =>
    pivots.remember(sales.id, id, { ...EMPTY_LAYOUT, rows });
  const remembered = async () =>
    (await pivots.remembered(sales.id)).map(({ id, rows }) => [id, ...rows]);

  await Promise.all([
    remember('a', 'day'),
    remember('b', 'code', 'gone'),
    remember('a', 'region'),
  ]);
  expect(await remembered()).toEqual([
    ['a', 'region'],
    ['b', 'code'],
  ]);

  await Promise.all([remember('c', 'region'), remember('b')]);
  expect(await remembered()).toEqual([['c', 'region']]);
});
