import { join } from 'node:path';
import { flaggedRows, plainSheet } from '../../../dev/headless/plainSheet';
import { guardedRows } from '../../../dev/headless/sql';
import { parseAddress } from '../../../src/core/editing/address';
import { openCore } from '../../support/core';
import { accessLine, logFolder } from '../logs/support';
import { cellsIn, copyOf, expectNoOrphans, named, portsAt } from './support';

// Users hold libraries like this one. Neither it nor these values may change.
const FIXTURE = join(__dirname, '../../fixtures/library-format-1');

const openFixture = () => openCore(portsAt(copyOf(FIXTURE)));
const rowsOf = async name =>
  (await plainSheet(core, named(core, name).id)).rows;

let core;
beforeAll(async () => (core = await openFixture()));

test('the sheets are ready and in their folders, with all of their files', async () => {
  const { sheets } = core.library.state.get();
  const listed = sheets.map(({ name, folderId, status, rowCount }) => [
    core.library.findFolder(folderId)?.name,
    name,
    status,
    rowCount,
  ]);

  expect(listed).toEqual([
    [undefined, 'readings', 'ready', 3],
    [undefined, 'ragged', 'ready', 5],
    [undefined, 'events', 'ready', 2],
    ['web', 'web', 'ready', 3],
    ['Shop', 'orders', 'ready', 4],
    ['Shop', 'rates', 'ready', 3],
    ['Shop', 'Summary', 'ready', 1],
  ]);
  await expectNoOrphans(core);
});

test.each([
  ['A', 'text', ['naïve', 'two, words', '日本語'], null],
  ['B', 'text', [null, 'N/A', null], null],
  ['C', 'bool', ['true', 'FALSE', null], [true, false, null]],
  ['D', 'number', ['1', '-20', 'N/A'], [1, -20, 'N/A']],
  ['E', 'number', ['1.50', '1.5', '-0.25'], [1.5, 1.5, -0.25]],
  [
    'F',
    'number',
    ['1e-7', '0.30000000000000004', '1e+20'],
    [1e-7, 0.30000000000000004, 1e20],
  ],
  ['G', 'number', ['$1,234.50', '$2.00', '($3.25)'], [1234.5, 2, -3.25]],
  ['H', 'number', ['1.234,50 €', '2,00 €', '-3,25 €'], [1234.5, 2, -3.25]],
  ['I', 'number', ['12%', '0.5%', '100%'], [0.12, 0.005, 1]],
  ['J', 'number', ['007', '010', '123'], [7, 10, 123]],
  ['K', 'date', ['2025-03-14', '2024-02-29', null], null],
  [
    'L',
    'date',
    ['2025-03-14 09:00:00', '2025-03-14T10:30', '2025-03-14 11:00:00.25'],
    ['2025-03-14 09:00:00', '2025-03-14 10:30:00', '2025-03-14 11:00:00'],
  ],
  [
    'M',
    'date',
    ['2025-03-14T09:00:00Z', '2025-03-14T09:00:00+02:00', null],
    ['2025-03-14 09:00:00', '2025-03-14 07:00:00', null],
  ],
  [
    'N',
    'date',
    ['14/03/2025', '01/02/2025', null],
    ['2025-03-14', '2025-02-01', null],
  ],
  [
    'O',
    'date',
    ['03/14/2025 9:05 PM', '01/02/2025 12:00 AM', null],
    ['2025-03-14 21:05:00', '2025-01-02 00:00:00', null],
  ],
  ['P', 'text', ['01/02/2025', '03/04/2025', null], null],
])(
  'column %s is %s, with its spellings and values',
  async (letter, type, texts, values) => {
    const readings = named(core, 'readings');
    const { columns } = await readings.snapshot();

    expect(columns[parseAddress(`${letter}1`).col].type).toBe(type);
    expect(await readings.texts(letter)).toEqual(texts);
    expect(await readings.values(letter)).toEqual(values ?? texts);
  },
);

test('flagged rows keep their cells, lines and reasons', async () => {
  expect((await rowsOf('ragged')).slice(0, 3)).toEqual([
    [1, 'x', 2, null],
    [3, 'y', null, null],
    [4, 'z', 5, 6],
  ]);
  expect(await flaggedRows(core, named(core, 'ragged').id, 9)).toEqual([
    { row: 1, line: 3, reason: 'Only 2 of 3 fields' },
    { row: 2, line: 4, reason: '4 fields instead of 3' },
  ]);
});

test('JSON and a saved answer keep their types', async () => {
  expect(await rowsOf('events')).toEqual([
    [1, 'a', null],
    [2, 'b', true],
  ]);
  expect(await rowsOf('Summary')).toEqual([
    ['Desk', 4, 292.99, 4.25, true, '2025-03-14', '2025-03-14 09:30:00'],
  ]);
});

test('a folder of logs is rescanned from where it was left', async () => {
  const own = await openFixture();
  const web = named(own, 'web');
  const logs = logFolder({
    'access.log.1':
      '192.0.2.2 - - [14/Mar/2025:09:00:02 +0100] "GET /a%40b HTTP/1.1" 404 512 "-" "Tern/3.0"\n' +
      '192.0.2.3 - - [14/Mar/2025:09:00:03 +0100] "GET /pay HTTP/1.1" 500 512 "-" "Tern/3.0"\n' +
      accessLine(4),
  });

  const [source] = await own.ports.store.list('logSources');
  const record = { ...source, folderUri: logs.path };
  await own.ports.store.commit([{ put: 'logSources', record }]);

  expect(await own.logs.rescan(web.id)).toMatchObject({ addedRows: 1 });
  expect((await web.values('B'))[0]).toBe('2025-03-14 08:00:01');
  expect(await web.values('D')).toEqual(['/', '/a%40b', '/pay', '/4']);
  expect(await web.values('E')).toEqual([200, 404, 500, 200]);
  expect(await web.values('J')).toEqual([
    'access.log.1.gz',
    'access.log',
    'access.log',
    'access.log.1',
  ]);
});

test('edits, formulas, a formula column and margin cells are as they were left', async () => {
  const [orders, rates] = [named(core, 'orders'), named(core, 'rates')];

  expect(await rowsOf('orders')).toEqual([
    ['Lamp', 4, 19.99, 15.992],
    ['Desk', 1, 250, 25],
    ['Vase', 2, 5, 0],
    ['Lamp', 10, 18, 36],
  ]);
  expect((await orders.formulaIn('C3')).text).toBe('=C2/50');
  expect(await orders.shown('A5')).toBe('Top two');
  expect(await orders.shown('B5')).toBe('14');
  expect((await rates.formulaIn('C1')).text).toBe('=SUM(orders!D:D)');
  expect(await rates.shown('C1')).toBe('76.992');
  expect(await rates.shown('C2')).toBe('#DIV/0!');
});

test('its formulas follow new edits, and its columns can be retyped', async () => {
  const own = await openFixture();
  const [orders, rates, readings] = ['orders', 'rates', 'readings'].map(name =>
    named(own, name),
  );

  await orders.putBack('B1');
  await rates.set('B3', '0.5');
  await own.imports.retype({
    sheetId: readings.id,
    columns: [15],
    choice: 'dmy',
  });

  expect(await orders.values('D')).toEqual([11.994, 25, 5, 36]);
  expect(await orders.shown('B5')).toBe('13');
  expect(await rates.shown('C1')).toBe('77.994');
  expect(await readings.values('P')).toEqual([
    '2025-02-01',
    '2025-04-03',
    null,
  ]);
});

test('the saved view and the pivot give their rows', async () => {
  const orders = named(core, 'orders');
  const { view, ...arrangement } = await core.sheets.savedView(orders.id);
  const [layout] = await core.pivots.remembered(orders.id);
  const pivot = await core.pivots.open({
    sheetId: orders.id,
    filters: [],
    layout,
  });

  expect(await orders.texts('B', await orders.view(view))).toEqual(['10', '4']);
  expect(arrangement).toMatchObject({
    widths: { 0: 180 },
    hiddenColumns: [2],
    frozenColumns: [0],
    position: { row: 1, x: 0 },
  });
  expect((await cellsIn(pivot)).slice(0, 3)).toEqual([
    ['Desk', '1'],
    ['Lamp', '14'],
    ['Vase', '2'],
  ]);
});

test('Ask has its history, and what it knew of the sheets', async () => {
  const requests = core.ask.history.requests.get();
  const [{ scopeSheetIds, proposedQuery }] = requests;

  expect(requests).toMatchObject([
    { question: 'Units sold', state: 'done', answerText: '17' },
    { question: 'Summary', resultSheetId: named(core, 'Summary').id },
  ]);
  expect(await core.ports.store.list('sheetKnowledge')).toHaveLength(2);
  expect((await guardedRows(core, scopeSheetIds, proposedQuery)).rows).toEqual([
    [17],
  ]);
});

test('the settings and the plan are kept', async () => {
  const { store } = portsAt(copyOf(FIXTURE));
  await store.open();
  const plans = await store.list('entitlement').finally(store.close);

  expect(plans).toMatchObject([{ tier: 'unlimited' }]);
  expect(core.cloud.connections.state.get()).toMatchObject([
    { provider: 's3', region: 'eu-west-1', bucket: 'reports' },
  ]);
  expect(await core.models.serverSettings()).toMatchObject({
    serverUrl: 'https://models.example.org/v1',
    modelName: 'small',
  });
  expect(core.sharing.session.state.get()).toMatchObject({
    enabled: false,
    sheetIds: [named(core, 'orders').id],
  });
});
