import { utimesSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { flaggedRows } from '../../../dev/headless/plainSheet';
import { DEFINITIONS } from '../../../src/core/importing/logs/definitions';
import { capture } from '../../../src/core/importing/logs/patterns';
import { openCore } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import {
  accessLine,
  accessLines,
  cellsOf,
  clock,
  importLogs,
  numbers,
  records,
  urls,
} from './support';

let core;
beforeAll(async () => {
  core = await openCore();
});

const open = (content, name = 'server.log', chunkBytes?) =>
  importLogs(core, scratchFile(name, content), chunkBytes);

const namesOf = sheet => sheet.columns.map(({ name }) => name).join(' ');

describe.each(Object.values(DEFINITIONS))('the $name format', ({ samples }) => {
  test.each(samples)('reads $text', async ({ text, cells }) => {
    expect(await records(core, await open(text))).toMatchObject([
      { ...cells, file: 'server.log' },
    ]);
  });
});

test('a log is known by its content, whatever it is called', async () => {
  const sheet = await open(gzipSync(accessLines(1, 3)), 'export.csv.gz');

  expect(namesOf(sheet)).toBe(
    'ip time method url status bytes referrer agent protocol file',
  );
  expect(await cellsOf(core, sheet, 'file')).toContain('export.csv.gz');
});

test.each([
  [
    'a.csv',
    'when,note\n2025-03-14 09:00:00,ERROR in a cell\n2025-03-14 09:00:01,b\n',
  ],
  [
    'a.csv',
    'when,street\n2025-03-14 09:00:00,123 Mill Lane\n2025-03-14 09:00:01,200 High St\n',
  ],
  ['a.csv', '2025-03-14 09:00:00,123,4\n2025-03-14 09:00:01,124,5\n'],
  ['a.txt', '2025-03-14 09:00:00 UTC\t1\n2025-03-14 09:00:01 UTC\t2\n'],
  ['a.csv', 'when\n2025-03-14T09:00:00Z\n2025-03-14T09:00:01Z\n'],
  ['a.csv', 'id,note\n1,"seen:\n2025-03-14 09:00:00 ERROR disk"\n2,fine\n'],
  [
    'a.csv',
    '2025-03-14 09:00:00 Stock report\nitem,count\nlamp,4\ndesk,2\nrug,7\n',
  ],
  ['a.log', 'when;reading\n2025-03-14 09:00:00;4\n2025-03-14 09:00:01;5\n'],
  ['a.log', '{"time":"2025-03-14 09:00:00","level":"info"}\n'],
])('%s stays a table: %j', async (name, content) => {
  const { columns } = await open(content, name);
  expect(columns.filter(column => column.isFileColumn)).toEqual([]);
});

test('a line that fits no format is kept whole and flagged, wherever it is', async () => {
  const impossible = accessLine(7).replace('14/Mar', '31/Feb').trimEnd();
  const content = `${accessLines(1, 200)}\nsegfault "at" 0\r0\n${impossible}\n${accessLine(201)}`;
  const sheet = await open(content, 'access.log', 3000);

  expect((await cellsOf(core, sheet, 'message')).slice(199)).toEqual([
    null,
    'segfault "at" 0\r0',
    impossible,
    null,
  ]);
  expect(await flaggedRows(core, sheet.id, 9)).toMatchObject([
    { row: 200, line: 202 },
    { row: 201, line: 203 },
  ]);
});

test('the shortcut for usual lines gives what the pattern does', async () => {
  const line = fc
    .tuple(
      fc.constantFrom('', 'shop.example.org:80 '),
      fc.constantFrom('192.0.2.1', '::1', '192.0.2.1, 10.0.0.1'),
      fc.constantFrom(' - -', ' - ops', ' - night shift'),
      fc.constant(' [14/Mar/2025:09:00:00 +0000] "'),
      fc.constantFrom(
        'GET /é HTTP/1.1',
        'GET /a b HTTP/2',
        'GET /',
        'get / HTTP/1.0',
        '-',
        '',
        'PUT /\\" HTTP/1.1',
      ),
      fc.constantFrom('" 200 5', '" 304 -', '" - 0'),
      fc.constantFrom(
        '',
        ' "-" "-"',
        ' "" ""',
        ' "https://é/" "Tern \\\\"',
        ' "only"',
        ' "-" "cut',
      ),
      fc.constantFrom('', ' 0.03', ' "10.0.0.9" rt=1', ' '),
    )
    .map(parts => parts.join(''));
  const lines = fc.sample(line, { seed: 6, numRuns: 1500 });
  const { access } = DEFINITIONS;
  const compared = access.columns.filter(key => key !== 'time');

  const rows = await records(core, await open(lines.join('\n')));

  expect(rows.map(row => compared.map(key => row[key]?.toString()))).toEqual(
    lines.map(text => compared.map(key => capture(access, text)[key])),
  );
});

test.each([1, 90, 100_000])(
  'stack traces stay whole in chunks of %d bytes',
  async chunkBytes => {
    const messages = numbers(1, 9).map(id =>
      id % 2
        ? `Run ${id}`
        : `Run ${id}\n\tat Run.java:${id}\n\n2025-03-14 is not a stamp`,
    );
    const entries = messages.map(
      (text, id) => `2025-03-14 ${clock(id)} ${text}\n`,
    );
    const content = `Banner\n\nVersion 2\n${entries.join('')}\n`.replaceAll(
      '\n',
      '\r\n',
    );

    const sheet = await open(content, 'app.log', chunkBytes);

    expect(await cellsOf(core, sheet, 'message')).toEqual([
      'Banner',
      'Version 2',
      ...messages,
    ]);
    expect(await flaggedRows(core, sheet.id, 9)).toMatchObject([
      { line: 1 },
      { line: 3 },
    ]);
  },
);

test.each([DEFINITIONS.syslog, DEFINITIONS.plain])(
  'a $name log can be cut before any entry',
  async ({ samples }) => {
    const sheet = await open(
      samples.map(({ text }) => text).join('\n'),
      'a.log',
      1,
    );
    expect((await core.chunks.read(sheet.id)).chunks).toHaveLength(
      samples.length,
    );
  },
);

test.each([1, 100_000])(
  'W3C rows follow their own #Fields in chunks of %d bytes',
  async chunkBytes => {
    const content = [
      '#Fields: date time s-port c-ip sc-status',
      '2025-03-14 09:00:00 80 192.0.2.1 200',
      '2025-03-14 09:00:01 192.0.2.1 200',
      '#Fields: sc-status time date c-ip',
      '404 09:00:02 2025-03-14 192.0.2.2',
    ].join('\r\n');

    const sheet = await open(`\ufeff${content}`, 'u_ex250314', chunkBytes);

    expect(namesOf(sheet)).toBe('timestamp sc-status c-ip s-port file message');
    expect(sheet.columns[0].isUtc).toBe(true);
    expect(await records(core, sheet)).toMatchObject([
      { 'sc-status': 200, 'c-ip': '192.0.2.1', 's-port': 80 },
      { 's-port': null, message: '2025-03-14 09:00:01 192.0.2.1 200' },
      {
        'sc-status': 404,
        'c-ip': '192.0.2.2',
        timestamp: '2025-03-14 09:00:02',
      },
    ]);
  },
);

test.each([
  ['2025-01-10', ['2024-12-31', '2024-12-30', '2025-01-01', '2025-01-10']],
  ['2025-12-31', ['2024-12-31', '2024-12-30', '2025-01-01', '2025-01-10']],
  ['2025-01-05', ['2023-12-31', '2023-12-30', '2024-01-01', '2024-01-10']],
])('a syslog last changed on %s gets its years', async (changed, days) => {
  const stamps = ['Dec 31', 'Dec 30', 'Jan  1', 'Jan 10'];
  const path = scratchFile(
    'messages',
    stamps.map(day => `${day} 09:00:00 larch cron[1]: ran\n`).join(''),
  );
  utimesSync(path, new Date(changed), new Date(changed));

  expect(
    await cellsOf(core, await importLogs(core, path), 'timestamp'),
  ).toEqual(days.map(day => `${day} 09:00:00`));
});

test('only times that had zones are said to be in UTC', async () => {
  const local = await open('2025-03-14 09:00:00 up\n');
  const zoned = await open('2025-03-14 09:00:00 +0100 up\n');

  expect([local, zoned].map(sheet => sheet.columns[0].isUtc)).toEqual([
    undefined,
    true,
  ]);
});

test('other encodings and bad bytes lose no line', async () => {
  const late = Buffer.from(
    `${accessLines(1, 200)}${accessLine(201, { url: '/café' })}`,
    'latin1',
  );
  const wide = Buffer.from(`\ufeff${accessLines(1, 3)}`, 'utf16le');

  expect(await cellsOf(core, await open(late, 'a.log', 5000), 'url')).toEqual([
    ...urls(1, 200),
    '/café',
  ]);
  expect(await cellsOf(core, await open(wide), 'ip')).toEqual(
    Array(3).fill('192.0.2.1'),
  );
});
