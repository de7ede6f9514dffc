import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cellsOf, importLogs, records } from '../core/logs/support';
import { openCore } from '../support/core';

const LOGS = join(process.env.CORPUS_DIR as string, 'logs');

const names = (readdirSync(LOGS, { recursive: true }) as string[]).filter(
  name => name.endsWith('.log'),
);

/** Lines that fit no format. Every other file has none. */
const FLAGGED = {
  // Its last two lines have fewer fields than the #Fields line above them.
  'beats/iis-access/test.log': 2,
  'lnav/bad_access_log.0.log': 1,
  'lnav/generic_with_header.0.log': 2,
  'lnav/plain.0.log': 3,
  'lnav/rollover.0.log': 6,
  'lnav/syslog_fr.0.log': 1,
  'lnav/syslog_with_header.0.log': 2,
  'lnav/w3c.5.log': 1,
};

/** With no `#Fields` line to read them by, these are plain logs. */
const HEADERLESS = /7\.2|x-forward|iis_error_url|ssl-request/;

/** Filebeat's names for our columns. */
const FIELDS = {
  'http.response.status_code': ['status', 'sc-status'],
  'http.response.body.bytes': ['bytes', 'sc-bytes'],
  'http.request.method': ['method', 'cs-method'],
  'user_agent.original': ['agent'],
  'url.original': ['url'],
  'source.address': ['ip', 'c-ip'],
  'host.hostname': ['host'],
  'process.name': ['program'],
  'process.pid': ['pid'],
  'log.level': ['level'],
};

const filledLines = text => text.split('\n').filter(line => /\S/.test(line));

const entryLines = name =>
  filledLines(readFileSync(join(LOGS, name), 'utf8')).filter(
    line => !line.startsWith('#'),
  );

const linesHeld = rows =>
  rows.reduce(
    (sum, { message }) => sum + filledLines(`entry ${message ?? ''}`).length,
    0,
  );

let core;
beforeAll(async () => {
  core = await openCore();
});

test.each(names)('%s loses no line', async name => {
  const sheet = await importLogs(core, join(LOGS, name));

  expect(sheet.columns.some(column => column.isFileColumn)).toBe(true);
  expect(linesHeld(await records(core, sheet))).toBe(entryLines(name).length);
  expect(sheet.flaggedCount).toBe(FLAGGED[name] ?? 0);
});

test('a folder of every format loses no line', async () => {
  const sheet = await importLogs(core, join(LOGS, 'lnav'));
  const inFolder = names.filter(name => name.startsWith('lnav/'));

  expect(linesHeld(await records(core, sheet))).toBe(
    inFolder.flatMap(entryLines).length,
  );
  expect(new Set(await cellsOf(core, sheet, 'file')).size).toBe(
    inFolder.length,
  );
});

test.each(
  names.filter(name => name.startsWith('beats/') && !HEADERLESS.test(name)),
)('%s agrees with Filebeat', async name => {
  const events = JSON.parse(
    readFileSync(join(LOGS, `${name}-expected.json`), 'utf8'),
  );
  const sheet = await importLogs(core, join(LOGS, name));
  const rows = await records(core, sheet);

  const fitting = events.slice(0, rows.length - sheet.flaggedCount);
  const pairs = fitting.flatMap((event, at) => comparable(event, rows[at]));

  expect(pairs.length).toBeGreaterThanOrEqual(events.length);
  expect(
    pairs.filter(([, ours, theirs]) => String(ours ?? '-') !== String(theirs)),
  ).toEqual([]);
});

/** Each field that both have, with our value and Filebeat's. */
function comparable(event, row) {
  const pairs = Object.entries(FIELDS).flatMap(([field, columns]) =>
    columns
      .filter(
        column =>
          column in row && field in event && !Array.isArray(event[field]),
      )
      .map(column => [column, row[column], event[field]]),
  );

  // Filebeat's answers for times with no zone were made in a zone of its own.
  if ('status' in row || 'sc-status' in row) {
    pairs.push([
      'time',
      row.time ?? row.timestamp,
      event['@timestamp'].slice(0, 19).replace('T', ' '),
    ]);
  }

  // From a chain of proxies it takes the first public address, and we the first.
  // It also leaves launchd's pid and job in the program's name.
  return pairs.filter(
    ([column, , theirs]) =>
      !(column === 'ip' && row.proxies) && !/launchd\[/.test(theirs),
  );
}

test('the “Server logs” sample has its known totals', async () => {
  const rows = await records(
    core,
    await importLogs(core, join(LOGS, 'elastic-examples/apache_logs.log')),
  );
  const statuses = {};
  rows.forEach(
    ({ status }) => (statuses[`${status}`] = (statuses[`${status}`] ?? 0) + 1),
  );

  expect(statuses).toEqual({
    200: 9126,
    304: 445,
    404: 213,
    301: 164,
    206: 45,
    500: 3,
    403: 2,
    416: 2,
  });
  expect(new Set(rows.map(({ ip }) => ip)).size).toBe(1753);
  expect(rows.reduce((sum, { bytes }) => sum + Number(bytes), 0)).toBe(
    2_747_282_740,
  );
});
