import { gzipSync } from 'node:zlib';
import { sourceAt } from '../../../dev/headless/importPath';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { SIZE_LIMITS } from '../../../src/core/plans/tiers';
import { openCore, testPorts, until } from '../../support/core';
import { scratchFile, scratchFolder } from '../../support/scratch';
import { zipOf } from '../formats/support';
import {
  accessLine,
  accessLines,
  cellsOf,
  importLogs,
  logFolder,
  numbers,
  records,
  urls,
} from './support';

const SERVER = {
  'access.log': accessLines(7, 8).trimEnd(),
  'access.log.1': accessLines(4, 5),
  'old/access.log.2.gz': gzipSync(accessLines(1, 2)),
  'error.log': '2025/03/14 09:00:06 [error] upstream failed\n  while reading\n',
};

const SERVER_ROWS = [
  { url: '/1', file: 'old/access.log.2.gz' },
  { url: '/2' },
  { url: '/4', file: 'access.log.1' },
  { url: '/5' },
  {
    time: '2025-03-14 09:00:06',
    level: 'error',
    message: 'upstream failed\n  while reading',
    file: 'error.log',
  },
  { url: '/7', file: 'access.log' },
  { url: '/8' },
];

const skippedOf = core => core.imports.state.get().jobs[0].skipped;

test('a folder of logs is one sheet, oldest first, in a folder of its name', async () => {
  const core = await openCore();
  const named = Object.entries(SERVER).map(([name, content]) => [
    `web/${name}`,
    content,
  ]);

  const sheet = await importLogs(
    core,
    `${scratchFolder(Object.fromEntries(named))}/web`,
  );

  expect(sheet).toMatchObject({
    name: 'web',
    sourceType: 'folder_logs',
    flaggedCount: 0,
  });
  expect(core.library.folder(sheet.folderId!).name).toBe('web');
  expect(await records(core, sheet)).toMatchObject(SERVER_ROWS);
});

test('so is a ZIP of logs', async () => {
  const core = await openCore();

  const sheet = await importLogs(
    core,
    scratchFile('web.zip', await zipOf(SERVER)),
  );

  expect(core.library.folder(sheet.folderId!).name).toBe('web');
  expect(await records(core, sheet)).toMatchObject(SERVER_ROWS);
});

test('an empty rotated log in a ZIP is passed over, not offered as a table', async () => {
  const core = await openCore();
  const zip = await zipOf({ ...SERVER, 'error.log.2.gz': gzipSync('') });

  await importLogs(core, scratchFile('web.zip', zip));

  expect(skippedOf(core)).toEqual([
    { name: 'error.log.2.gz', reason: 'This file is empty.' },
  ]);
});

test('many small files keep their order, and files that are alike all count', async () => {
  const core = await openCore();
  const files = numbers(1, 300).map(id => [
    `access.log.${301 - id}`,
    accessLine(id),
  ]);
  const folder = logFolder({
    ...Object.fromEntries(files),
    'other/access.log': accessLine(300),
  });

  const sheet = await importLogs(core, folder.path);

  expect(await cellsOf(core, sheet, 'url')).toEqual([...urls(1, 300), '/300']);
});

test('files that are passed over or cut off are named', async () => {
  const core = await openCore();
  const whole = Buffer.concat([
    gzipSync(accessLines(1, 2)),
    gzipSync(accessLines(3, 4)),
  ]);
  const folder = logFolder({
    'access.log.1': accessLine(5),
    'access.log.1.gz': gzipSync(accessLine(5)),
    'access.log.2.gz': whole.subarray(0, -40),
    wtmp: Buffer.alloc(400),
  });

  const sheet = await importLogs(core, folder.path);
  expect(skippedOf(core)).toEqual([
    { name: 'wtmp', reason: expect.stringContaining('not a table') },
    { name: 'access.log.1.gz', reason: 'This is a copy of “access.log.1”.' },
    { name: 'access.log.2.gz', reason: expect.stringContaining('line 3') },
  ]);

  folder.write('access.log.2.gz', whole);
  await core.logs.rescan(sheet.id);
  expect((await cellsOf(core, sheet, 'url')).sort()).toEqual(urls(1, 5));
});

test('an import that is killed carries on, and can be rescanned', async () => {
  const ports = testPorts();
  const lines = ids => ids.map(id => `2025-03-14 09:00:00 /${id}\n`).join('');
  const heading = '#Fields: date time cs-uri-stem\n';
  const folder = logFolder({
    'a.log': heading + lines([1]),
    'b.log': heading + lines(numbers(2, 30)),
  });

  const killed = await openCore(ports);
  killed.imports.start({
    source: await sourceAt(folder.path),
    folderId: null,
    chunkBytes: 1,
  });
  const { sheets } = await until(
    killed.library.state,
    state => state.sheets[0]?.rowCount > 2,
  );
  await killed.close();
  expect((await ports.store.list('sheets'))[0].status).toBe('importing');

  const core = await openCore(ports);
  await until(core.library.state, state => state.sheets[0].status === 'ready');
  folder.append('a.log', lines([31]));
  await core.logs.rescan(sheets[0].id);

  expect(await cellsOf(core, sheets[0], 'cs-uri-stem')).toEqual(urls(1, 31));
});

describe('the plan', () => {
  const content = {
    'access.log.1': accessLine(1),
    'access.log': accessLine(2),
  };

  /** The free plan, with room for so many lines and not a byte more. */
  function openFree(lines) {
    jest.replaceProperty(SIZE_LIMITS, 'free', accessLines(1, lines).length);
    const billing = createStandInBilling({
      tier: 'free',
      isOnline: async () => true,
    });
    return openCore(testPorts({ billing }));
  }

  afterEach(() => jest.restoreAllMocks());

  test('is checked on the total of the files', async () => {
    const core = await openFree(2);
    const folder = logFolder(content);
    expect(await importLogs(core, folder.path)).toMatchObject({ rowCount: 2 });

    folder.append('access.log', '\n');
    const refused = importLogs(core, folder.path);
    await until(core.plans.state, ({ blocked }) => blocked);
    core.plans.decline();

    await expect(refused).rejects.toThrow('refused');
    expect(core.library.state.get().sheets).toHaveLength(1);
  });

  test('is checked again on Rescan', async () => {
    const core = await openFree(3);
    const folder = logFolder(content);
    const { id } = await importLogs(core, folder.path);

    folder.append('access.log', accessLine(3));
    expect(await core.logs.rescan(id)).toMatchObject({ addedRows: 1 });

    folder.append('access.log', '1');
    expect(await core.logs.rescan(id)).toEqual({
      status: 'overPlan',
      bytes: SIZE_LIMITS.free + 1,
    });
    expect(core.library.sheet(id)).toMatchObject({
      rowCount: 3,
      byteSize: SIZE_LIMITS.free,
    });

    await core.plans.purchase('pro_yearly');
    expect(await core.logs.rescan(id)).toMatchObject({ addedRows: 1 });
  });
});
