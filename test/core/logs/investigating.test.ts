import { logPivots } from '../../../src/core/logs/logPivots';
import { buildTimelineView, followView } from '../../../src/core/logs/logViews';
import { nextError } from '../../../src/core/logs/nextError';
import {
  getRankingFilter,
  loadOverview,
} from '../../../src/core/logs/overview/loadOverview';
import { periodFilter } from '../../../src/core/logs/overview/periods';
import { findWorstPeriod } from '../../../src/core/logs/overview/traffic';
import { PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import { openCore } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import { accessLine, importLogs, logFolder } from './support';

const [IP, URL, STATUS] = [0, 3, 4];

let core;
let sheet;

beforeAll(async () => {
  const access = [
    accessLine(0, { url: '/' }),
    accessLine(10, { url: '/pay', status: 500 }),
    accessLine(3600, { url: '/', status: 404, ip: '::1' }),
    accessLine(7200, { url: '/pay', status: 502 }),
    accessLine(7499, { url: '/pay', status: 503 }),
  ];
  const folder = logFolder({
    'a.log': access.join(''),
    'b.log': accessLine(5, { url: '/old', status: 301, ip: '::1' }),
    'error.log':
      '2025/03/14 09:30:00 [crit] no disk\n2025/03/14 09:31:00 [notice] reloaded\n',
  });

  core = await openCore();
  sheet = await importLogs(core, folder.path);
});

async function sourceRows(view) {
  const table = await core.sheets.open(sheet.id, { sort: [], ...view });
  return table.sourceRows({ start: 0, end: 99 }).finally(() => table.close());
}

test('the overview counts by class and ranks URLs and clients', async () => {
  const { rowCount, traffic, rankings } = await loadOverview(
    core,
    await core.sheets.snapshot(sheet.id),
    [],
  );

  expect(rowCount).toBe(8);
  expect(
    Object.fromEntries(traffic.classes.map(({ name, total }) => [name, total])),
  ).toEqual({
    ...{ failed: 3, refused: 1, redirect: 1, success: 1 },
    ...{ error: 1, other: 1 },
  });
  expect(findWorstPeriod(traffic)).toMatchObject({
    count: 2,
    start: Date.parse('2025-03-14T11:00Z'),
  });
  expect(rankings.map(({ distinct, values }) => [distinct, values[0]])).toEqual(
    [
      [3, { value: '/pay', count: 3, failures: 3 }],
      [2, { value: '192.0.2.1', count: 4, failures: 3 }],
      [2, { value: 'no disk', count: 1, failures: 0 }],
    ],
  );
});

test('a tap on any figure or bar filters to just the rows that it counts', async () => {
  const { roles, traffic } = await loadOverview(
    core,
    await core.sheets.snapshot(sheet.id),
    [],
  );
  const { classes, starts, period } = traffic;

  for (const { filter, total } of classes.filter(own => own.filter)) {
    expect(await sourceRows({ filters: [filter] })).toHaveLength(total);
  }
  for (const [at, start] of starts.entries()) {
    expect(
      await sourceRows({ filters: [periodFilter(roles.time!, period, start)] }),
    ).toHaveLength(classes.reduce((sum, { counts }) => sum + counts[at], 0));
  }
});

test('a log with no times still has an overview', async () => {
  const { id } = await importLogs(
    core,
    scratchFile('boot.log', 'Starting\nReady\nReady\n'),
  );

  expect(
    await loadOverview(core, await core.sheets.snapshot(id), []),
  ).toMatchObject({
    rowCount: 3,
    traffic: { starts: [] },
    rankings: [{ role: 'message', distinct: 2 }],
  });
});

test('Next error steps through 5xx and error levels, and wraps', async () => {
  const table = await core.sheets.open(sheet.id, PLAIN_VIEW);
  const found = await Promise.all(
    [-1, 1, 4, 6].map(after => nextError(table, after)),
  );

  expect(
    found.map(error => [error?.row, table.columns[error!.column].name]),
  ).toEqual([
    [1, 'status'],
    [3, 'status'],
    [6, 'level'],
    [1, 'status'],
  ]);
});

test('following a client gives its rows by time, where Next error settles for a 4xx', async () => {
  const view = followView(sheet.columns, IP, '::1');

  expect(await sourceRows(view)).toEqual([5, 2]);
  expect(await nextError(await core.sheets.open(sheet.id, view), -1)).toEqual({
    row: 1,
    column: STATUS,
    isLesser: true,
  });
});

test('one-tap pivots find their columns under W3C names too', async () => {
  const { columns } = await importLogs(
    core,
    scratchFile(
      'iis.log',
      '#Fields: date time c-ip cs-uri-stem cs(User-Agent) sc-status\n2025-03-14 09:00:00 ::1 / Tern 200',
    ),
  );

  expect(
    logPivots(columns).map(({ by, layout }) => [
      by,
      ...layout.rows,
      ...layout.cols,
    ]),
  ).toEqual([
    ['status', 'sc-status'],
    ['hour', 'timestamp', 'sc-status'],
    ['ip', 'c-ip', 'sc-status'],
    ['agent', 'cs(User-Agent)', 'sc-status'],
    ['url', 'cs-uri-stem', 'sc-status'],
  ]);
});

describe('variant search', () => {
  const MAIL = ['ana@example.org', 'ANA%40Example.org', 'ana%40example%2Eorg'];
  const LAMP = ['desk+lamp', 'desk%20Lamp'];
  const CAFE = ['café', 'caf%C3%A9', 'CAF%c3%89'];
  const written = [...MAIL, ...LAMP, ...CAFE, 'ana.example.org', 'desklamp'];
  let table;

  beforeAll(async () => {
    const lines = written.map((text, id) =>
      accessLine(id, { url: `/?q=${text}&n=1` }),
    );
    const { id } = await importLogs(core, scratchFile('a.log', lines.join('')));
    table = await core.sheets.open(id, PLAIN_VIEW);
  });

  test.each([
    ...MAIL.map(term => [term, MAIL] as const),
    ...[...LAMP, 'desk lamp'].map(term => [term, LAMP] as const),
    ...CAFE.map(term => [term, CAFE] as const),
  ])('%s finds and highlights every form', async (text, forms) => {
    const search = table.search({ text, columns: [URL] });
    const highlighted = written
      .map(form => `/?q=${form}&n=1`)
      .flatMap(cell =>
        search.highlights(cell).map(({ start, end }) => cell.slice(start, end)),
      );

    expect(await search.total()).toBe(forms.length);
    expect(highlighted).toEqual(forms);
  });
});

test('the overview of mixed formats also ranks messages', async () => {
  const { rankings } = await loadOverview(
    core,
    await core.sheets.snapshot(sheet.id),
    [],
  );

  expect(rankings.map(({ role }) => role)).toEqual(['url', 'ip', 'message']);
});

test('the timeline view merges the rows of every file by time', async () => {
  expect(await sourceRows(buildTimelineView(sheet.columns))).toEqual([
    0, 5, 1, 6, 7, 2, 3, 4,
  ]);
});

test('nginx messages are ranked without their connection id and request', async () => {
  const lines = ['timed out', 'no live upstreams', 'timed out'].map(
    (text, id) =>
      `2025/03/14 09:00:00 [error] 54#0: *${id} ${text}, client: 192.0.2.${id}, server: shop\n`,
  );
  const { id } = await importLogs(
    core,
    scratchFile('error.log', lines.join('')),
  );
  const snapshot = await core.sheets.snapshot(id);

  const [ranking] = (await loadOverview(core, snapshot, [])).rankings;
  const filter = getRankingFilter(ranking, ranking.values[0].value);

  expect(ranking.values.map(({ count }) => count)).toEqual([2, 1]);
  expect((await loadOverview(core, snapshot, [filter])).rowCount).toBe(2);
});
