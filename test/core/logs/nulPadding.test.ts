import { gzipSync } from 'node:zlib';
import { openCore } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import {
  accessLines,
  cellsOf,
  importLogs,
  logFolder,
  records,
  urls,
} from './support';

const addPadding = (byteCount, text) => '\0'.repeat(byteCount) + text;

let core;
beforeAll(async () => {
  core = await openCore();
});

async function importRecords(name, content) {
  return records(core, await importLogs(core, scratchFile(name, content)));
}

describe.each([90, 300_000])('after %d NUL bytes', paddingBytes => {
  test.each([
    ['access.log', accessLines(1, 3)],
    ['catalina.out', '2025-03-14 09:00:00 ERROR Zoë failed\n\tat Run.java:1\n'],
    ['syslog', 'Mar 14 09:00:00 larch sshd[311]: Connection closed\n'],
  ])('%s has the rows of the unpadded file', async (name, text) => {
    expect(await importRecords(name, addPadding(paddingBytes, text))).toEqual(
      await importRecords(name, text),
    );
  });
});

test('a compressed log is read after its padding', async () => {
  const content = gzipSync(addPadding(300_000, accessLines(1, 2)));

  expect(await importRecords('access.log.2.gz', content)).toMatchObject([
    { ip: '192.0.2.1', url: '/1' },
    { url: '/2' },
  ]);
});

test('each line appears once when the writer keeps its offset through copytruncate', async () => {
  const folder = logFolder({ 'a.log': accessLines(1, 200) });
  const sheet = await importLogs(core, folder.path);

  function copyTruncateAndWrite(copyName, text) {
    const content = folder.read('a.log');
    folder.write(copyName, gzipSync(content));
    folder.write('a.log', addPadding(content.length, text));
  }

  copyTruncateAndWrite('a.log-1.gz', accessLines(201, 202).slice(0, -40));
  await core.logs.rescan(sheet.id);
  folder.append(
    'a.log',
    accessLines(202, 202).slice(-40) + accessLines(203, 204),
  );
  await core.logs.rescan(sheet.id);
  folder.append('a.log', accessLines(205, 206));
  copyTruncateAndWrite('a.log-2.gz', accessLines(207, 208));
  await core.logs.rescan(sheet.id);

  expect(await cellsOf(core, sheet, 'url')).toEqual(urls(1, 208));
});

test('a padded log that grows during a rescan is not taken for rotated', async () => {
  const folder = logFolder({ 'a.log': accessLines(1, 1) });
  const sheet = await importLogs(core, folder.path);
  const { open } = core.ports.bytes;

  folder.write('a.log', addPadding(9000, accessLines(2, 2)));
  jest.spyOn(core.ports.bytes, 'open').mockImplementationOnce(spec => {
    folder.append('a.log', accessLines(3, 3));
    return open(spec);
  });

  expect(await core.logs.rescan(sheet.id)).toMatchObject({ addedRows: 1 });
});

test('a file of only NUL bytes is reported as passed over', async () => {
  const folder = logFolder({ 'a.log': accessLines(1, 1) });
  const sheet = await importLogs(core, folder.path);

  folder.write('b.log', addPadding(9000, ''));

  expect(await core.logs.rescan(sheet.id)).toMatchObject({
    passedOver: [{ name: 'b.log' }],
  });
});

test('NUL bytes that a crash left between entries are skipped', async () => {
  const folder = logFolder({
    syslog: 'Mar 14 09:00:00 larch app[1]: Running\n\0\0\0',
  });
  const sheet = await importLogs(core, folder.path);

  folder.append('syslog', 'Mar 14 09:05:00 larch kernel: Booting\n');
  await core.logs.rescan(sheet.id);

  expect(await cellsOf(core, sheet, 'message')).toEqual(['Running', 'Booting']);
});
