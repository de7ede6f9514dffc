import { Cancelled } from '../../../src/core/common/errors';
import { sqlText } from '../../../src/core/engine/sql';
import { onlyValue } from '../../../src/core/sheets/filters/editFilters';
import { selectionText } from '../../../src/core/sheets/selectionText';
import { namedSql, PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import { importText, openCore, until } from '../../support/core';
import { readAll } from './reference';

const BY_FIRST_DESCENDING = [{ column: 0, descending: true }];

let services;

beforeAll(async () => {
  services = await openCore();
});

const csvOf = (header, count, line) =>
  [header, ...Array.from({ length: count }, (_, row) => line(row))].join('\n');

test('an edit shows at once, but moves no row until the view is opened again', async () => {
  const sheet = await importText(
    services,
    csvOf('n,kind', 600, row => `${row},kept`),
  );
  const view = { sort: BY_FIRST_DESCENDING, filters: onlyValue([], 1, 'kept') };
  const table = await services.sheets.open(sheet.id, view);

  await services.editor.setCell(sheet.id, { row: 0, col: 0 }, '9000');
  await services.editor.setCell(sheet.id, { row: 599, col: 1 }, 'other');
  await until(table.revision, revision => revision > 0);

  const shown = await readAll(table);
  expect([shown[0], shown[599]]).toEqual([
    ['599', 'other'],
    ['9000', 'kept'],
  ]);

  const reopened = await readAll(await services.sheets.open(sheet.id, view));
  expect([reopened.length, reopened[0]]).toEqual([599, ['9000', 'kept']]);
  await table.close();
});

test('views opened during an import grow with it', async () => {
  const count = 300_000;
  const importing = importText(
    services,
    csvOf('n,padding', count, row => `${row},${'x'.repeat(40)}`),
    'growing.csv',
  );

  const hasBegun = sheet => sheet.status === 'importing' && sheet.rowCount > 0;
  const { id } = (
    await until(services.library.state, state => state.sheets.some(hasBegun))
  ).sheets.find(hasBegun);

  const plain = await services.sheets.open(id, PLAIN_VIEW);
  const sorted = await services.sheets.open(id, {
    sort: BY_FIRST_DESCENDING,
    filters: [],
  });
  expect(await sorted.rowCount()).toBeLessThan(count);

  await importing;
  await until(sorted.revision, () => sorted.coveredRows === count);

  expect(await plain.rowCount()).toBe(count);
  expect(await sorted.sourceRows({ start: 0, end: 2 })).toEqual([
    count - 1,
    count - 2,
  ]);
  await Promise.all([plain.close(), sorted.close()]);
});

test('one reader giving up stops no other, and closing frees the order', async () => {
  const sheet = await importText(
    services,
    csvOf('n,m', 2000, row => `${row},1`),
  );
  const scratch = () => services.ports.files.list(services.paths.scratch);
  const before = await scratch();

  const table = await services.sheets.open(sheet.id, {
    sort: BY_FIRST_DESCENDING,
    filters: [],
  });
  const last = { start: 1999, end: 2060, columns: [0] };

  await expect(table.page(last, AbortSignal.abort())).rejects.toThrow(
    Cancelled,
  );
  expect(await table.page(last)).toEqual([{ sourceRow: 0, cells: ['0'] }]);

  await table.close();
  expect(await scratch()).toEqual(before);
});

test('a value list reaches past its thousand by search, and always has the blanks', async () => {
  const sheet = await importText(
    services,
    `${csvOf('id,n', 3000, row => `k${row % 1500},1`)}\n,1\nRare_%,1`,
  );
  const list = search =>
    services.sheets.valueList(sheet.id, { column: 0, filters: [], search });

  const { values, hasMore } = await list('');
  expect([values.length, hasMore, values.at(-1)]).toEqual([
    1000,
    true,
    { value: null, count: 1 },
  ]);
  expect(await list('E_%')).toEqual({
    values: [{ value: 'Rare_%', count: 1 }],
    hasMore: false,
  });
});

describe('a profile', () => {
  let profile;

  beforeAll(async () => {
    const lines = csvOf(
      'size,day,fruit,same',
      100,
      row =>
        `${row * 100},2025-01-${10 + (row % 5)},${row < 70 ? 'apple' : 'Pear'},7`,
    );
    const sheet = await importText(services, `${lines}\nN/A,,,7\n,,,7`);

    profile = (column, filters = []) =>
      services.sheets.profile(sheet.id, { column, filters });
  });

  test('of numbers leaves out the cells that are not', async () => {
    expect(await profile(0)).toEqual({
      rows: 102,
      blanks: 1,
      mistyped: 1,
      distinct: 101,
      min: '0',
      max: '9,900',
      mean: '4,950.00',
      median: '4,950.00',
      histogram: Array.from({ length: 10 }, (_, bin) => ({
        label: bin === 0 ? '0' : `${bin},000`,
        count: 10,
      })),
    });
  });

  test('of dates has a bin for each day', async () => {
    const { median, histogram } = await profile(1);

    expect(median).toBe('2025-01-12');
    expect(histogram).toEqual(
      [10, 11, 12, 13, 14].map(day => ({ label: `2025-01-${day}`, count: 20 })),
    );
  });

  test('of text ignores case, and shows the commonest values', async () => {
    expect(await profile(2)).toMatchObject({
      min: 'apple',
      max: 'Pear',
      mean: null,
      histogram: [
        { label: 'apple', count: 70 },
        { label: 'Pear', count: 30 },
      ],
    });
  });

  test('of one value, or of no rows, still makes sense', async () => {
    expect((await profile(3)).histogram).toEqual([{ label: '7', count: 102 }]);
    expect(await profile(0, onlyValue([], 2, 'plum'))).toMatchObject({
      rows: 0,
      distinct: 0,
      median: null,
      histogram: [],
    });
  });
});

test('a selection is copied as a spreadsheet pastes it, up to the limit', async () => {
  const sheet = await importText(
    services,
    'a,b\n"two\nlines",1.50\n"""q"" x",\n',
  );
  const table = await services.sheets.open(sheet.id, PLAIN_VIEW);
  const copy = (end, ...columns) =>
    selectionText(table, { start: 0, end, columns });

  expect(await copy(2, 1, 0)).toBe('1.50\t"two\nlines"\n\t"""q"" x"');
  expect(await copy(1, 0)).toBe('two\nlines');
  await expect(copy(50_001, 0, 1)).rejects.toThrow('up to 100,000 cells');
});

test('a sheet can be read under its own column names, whatever they are', async () => {
  const sheet = await importText(
    services,
    'v1,"say ""hi""",_row\n1,a,x\n2,b,y',
  );
  const snapshot = await services.sheets.snapshot(sheet.id);

  expect(await services.database.query(namedSql(snapshot, [1]))).toEqual({
    columns: ['v1', 'say "hi"', '_row'],
    rows: [[2, 'b', 'y']],
  });
});

test('a file of results is typed and paged like a sheet', async () => {
  const path = services.paths.newScratch('.parquet');
  await services.database.query(`COPY (
    SELECT (9 - i)::INTEGER AS file_row_number, 0.1::DOUBLE * i AS share, DATE '2025-01-01' AS day, [i] AS list, NULL AS nothing
    FROM range(5) AS numbers(i)) TO ${sqlText(path)}`);

  const table = await services.sheets.openResult(path);

  expect(table.columns.map(({ type }) => type).slice(0, 4)).toEqual([
    'number',
    'number',
    'date',
    'text',
  ]);
  expect((await readAll(table))[3]).toEqual([
    '6',
    '0.3',
    '2025-01-01',
    '[3]',
    null,
  ]);
  expect(await table.summarize({ start: 1, end: 3, columns: [0, 4] })).toEqual({
    count: 2,
    numbers: 2,
    sum: 15,
  });
});

test('a sheet reopens as it was left, less any column that has gone', async () => {
  const { sheets } = services;
  const sheet = await importText(services, 'a,b\n1,2');

  const fresh = await sheets.savedView(sheet.id);
  const sort = [...BY_FIRST_DESCENDING, { column: 7, descending: false }];
  await sheets.saveView({
    ...fresh,
    view: { sort, filters: [] },
    widths: { 1: 200 },
  });

  expect(fresh.view).toEqual(PLAIN_VIEW);
  expect(await sheets.savedView(sheet.id)).toMatchObject({
    view: { sort: BY_FIRST_DESCENDING },
    widths: { 1: 200 },
  });
});
