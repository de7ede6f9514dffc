import { cpSync, rmSync } from 'node:fs';
import { createHeadlessPorts } from '../../../dev/headless/headlessPorts';
import { openCore, testPorts } from '../../support/core';
import { scratchFolder } from '../../support/scratch';
import {
  accessLine,
  accessLines,
  cellsOf,
  importLogs,
  logFolder,
  records,
  urls,
} from './support';

async function openFolder(files, ports = testPorts()) {
  const core = await openCore(ports);
  const folder = logFolder(files);
  const sheet = await importLogs(core, folder.path);

  return { core, folder, sheet, rescan: () => core.logs.rescan(sheet.id) };
}

test('Rescan adds new files and new ends, and says so', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLine(1),
  });

  folder.append('a.log', accessLines(2, 3));
  folder.write('b.log', accessLine(4));
  folder.write('stock.csv', 'item,count\nlamp,4\n');

  expect(await rescan()).toEqual({
    status: 'done',
    addedRows: 3,
    completedRows: 0,
    newFiles: ['b.log'],
    grownFiles: ['a.log'],
    passedOver: [{ name: 'stock.csv', reason: 'This is not a log.' }],
  });
  expect(await cellsOf(core, sheet, 'file')).toEqual([
    'a.log',
    'a.log',
    'a.log',
    'b.log',
  ]);
  expect(await rescan()).toMatchObject({ addedRows: 0, passedOver: [] });
});

test('an unchanged folder is rescanned without opening a file', async () => {
  const { core, sheet, rescan } = await openFolder({
    'a.log': accessLine(1),
    'b.log': '',
  });
  const reads = [
    jest.spyOn(core.ports.files, 'readBytes'),
    jest.spyOn(core.ports.bytes, 'open'),
  ];

  expect(await rescan()).toMatchObject({ addedRows: 0 });

  reads.forEach(read => expect(read).not.toHaveBeenCalled());
  expect(core.library.sheet(sheet.id)).toBe(sheet);
});

test('a half-written line is completed in its own row, after rotation too', async () => {
  const [begun, rest] = [accessLine(2).slice(0, 30), accessLine(2).slice(30)];
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLine(1) + begun,
  });
  expect(sheet).toMatchObject({ rowCount: 2, flaggedCount: 1 });

  folder.rename('a.log', 'a.log.1');
  folder.write('a.log', accessLine(3));
  await rescan();

  folder.append('a.log.1', rest);
  folder.writeGzipOf('a.log.1');
  folder.remove('a.log.1');

  expect(await rescan()).toMatchObject({ addedRows: 0, completedRows: 1 });
  expect(await cellsOf(core, sheet, 'url')).toEqual(urls(1, 3));
  expect(core.library.sheet(sheet.id).flaggedCount).toBe(0);
});

test('a long stack trace that was still being written joins its entry', async () => {
  const frames = '\n\tat Run.next(Run.java:17)'.repeat(600);
  const { core, folder, sheet, rescan } = await openFolder({
    'app.log': `2025-03-14 09:00:00 Started\n2025-03-14 09:00:01 Failed${frames}\n`,
  });

  folder.append(
    'app.log',
    `Caused by: é${frames}\n2025-03-14 09:00:02 Stopped\n`,
  );
  await rescan();

  expect(await cellsOf(core, sheet, 'message')).toEqual([
    'Started',
    `Failed${frames}\nCaused by: é${frames}`,
    'Stopped',
  ]);
});

test.each([31, -2])(
  'a line that was cut inside a character, at byte %d, is completed',
  async cut => {
    const line = Buffer.from(
      '2025-03-14 09:00:00 Sent to Zoë\n2025-03-14 09:00:01 café\n',
    );
    const { core, folder, sheet, rescan } = await openFolder({
      'app.log': line.subarray(0, cut),
    });

    folder.write('app.log', line);
    await rescan();

    expect(await cellsOf(core, sheet, 'message')).toEqual([
      'Sent to Zoë',
      'café',
    ]);
  },
);

test('a file that was truncated in place is read from its start, however it has grown', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLines(1, 2),
  });

  folder.write('a.log', accessLines(3, 4));
  await rescan();
  folder.write('a.log', accessLines(5, 9));
  await Promise.all([rescan(), rescan()]);

  expect(await cellsOf(core, sheet, 'url')).toEqual(urls(1, 9));
});

test('edits, formula columns and views survive a rescan that adds columns', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLines(1, 2).slice(0, -6),
  });
  const formula = sheet.columns.length;
  const view = { sort: [{ column: formula, descending: true }], filters: [] };

  await core.editor.setCell(sheet.id, { row: 1, col: 5 }, '7');
  await core.editor.columns.save(sheet.id, { name: 'bits', formula: '=F1*8' });
  await core.sheets.saveView({
    ...(await core.sheets.savedView(sheet.id)),
    view,
  });

  folder.write('a.log', accessLines(1, 3));
  folder.write('error.log', '2025/03/14 09:00:06 [error] upstream failed\n');
  await rescan();
  await core.overlays.settled();

  expect(await records(core, sheet)).toMatchObject([
    { bytes: 512, bits: 4096 },
    { bytes: 7, bits: 56, agent: 'Tern/3.0' },
    { bytes: 512, bits: 4096 },
    { level: 'error', message: 'upstream failed' },
  ]);
  const { columns } = await core.sheets.snapshot(sheet.id);
  const [key] = (await core.sheets.savedView(sheet.id)).view.sort;
  expect(columns[key.column].name).toBe('bits');
});

test('a shifted view is stored in the transaction that adds the columns', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLine(1),
  });
  await core.editor.columns.save(sheet.id, { name: 'bits', formula: '=F1*8' });
  await core.sheets.saveView({
    ...(await core.sheets.savedView(sheet.id)),
    hiddenColumns: [sheet.columns.length],
  });
  const commit = jest.spyOn(core.ports.store, 'commit');

  folder.write('error.log', '2025/03/14 09:00:06 [error] upstream failed\n');
  await rescan();

  const hiddenColumns = [core.library.sheet(sheet.id).columns.length];
  expect(commit).toHaveBeenCalledWith(
    expect.arrayContaining([
      expect.objectContaining({ put: 'chunks' }),
      { put: 'savedViews', record: expect.objectContaining({ hiddenColumns }) },
    ]),
  );
});

test('an empty log that rotation compressed is not reported', async () => {
  const { folder, rescan } = await openFolder({
    'a.log': accessLine(1),
    'error.log.1': '',
  });

  folder.writeGzipOf('error.log.1');

  expect(await rescan()).toMatchObject({ status: 'done', passedOver: [] });
});

test('a kill at any write of a rescan leaves each line to appear once', async () => {
  const dataFolder = scratchFolder();
  const ports = createHeadlessPorts(dataFolder);
  const { folder, sheet, rescan } = await openFolder(
    { 'a.log': accessLines(1, 2).slice(0, -50) },
    ports,
  );

  // What a kill would leave on disk, just before each file or record is made safe.
  const leftovers: string[] = [];
  for (const [port, method] of [
    [ports.files, 'sync'],
    [ports.store, 'commit'],
  ] as const) {
    const original = port[method];
    port[method] = argument => {
      leftovers.unshift(scratchFolder());
      cpSync(dataFolder, leftovers[0], {
        recursive: true,
        filter: path => !path.includes('/scratch'),
      });
      return original(argument);
    };
  }

  folder.write('a.log', accessLines(1, 2000));
  await rescan();
  expect(leftovers.length).toBeGreaterThan(3);

  for (const leftover of leftovers) {
    const restarted = await openCore(createHeadlessPorts(leftover));
    expect(restarted.library.sheet(sheet.id).rowCount).toBe(2);

    await restarted.logs.rescan(sheet.id);
    expect(await cellsOf(restarted, sheet, 'url')).toEqual(urls(1, 2000));
    await restarted.close();
  }
});

test('a rotation in the middle of a rescan adds nothing, and loses nothing', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLine(1),
  });
  const { open } = core.ports.bytes;

  folder.write('b.log', accessLine(2));
  jest.spyOn(core.ports.bytes, 'open').mockImplementationOnce(spec => {
    folder.rename('b.log', 'b.log.1');
    folder.write('b.log', accessLine(3));
    return open(spec);
  });

  expect(await rescan()).toEqual({
    status: 'failed',
    message: expect.stringContaining('rotated'),
  });
  await rescan();
  expect(await cellsOf(core, sheet, 'url')).toEqual(urls(1, 3));
});

test('a cancelled rescan, or a folder that is gone, leaves the rows as they were', async () => {
  const { core, folder, sheet, rescan } = await openFolder({
    'a.log': accessLine(1),
  });

  folder.append('a.log', accessLine(2));
  const cancelled = rescan();
  core.logs.cancel(sheet.id);
  expect(await cancelled).toEqual({ status: 'cancelled' });

  rmSync(folder.path, { recursive: true });
  expect(await rescan()).toEqual({
    status: 'failed',
    message: expect.stringContaining('no longer be reached'),
  });
  expect(await cellsOf(core, sheet, 'url')).toEqual(['/1']);
});
