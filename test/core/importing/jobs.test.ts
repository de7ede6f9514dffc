import {
  existsSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sourceAt } from '../../../dev/headless/importPath';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { openCore, testPorts, until } from '../../support/core';
import { scratchFolder } from '../../support/scratch';
import { describeSheet, numberedCsv, requestFor, textsOf } from './support';

const { csv, rows } = numberedCsv(600);
const CHUNK_BYTES = 700;

const firstRows = core =>
  until(core.library.state, ({ sheets }) => sheets[0]?.rowCount > 0);
const settled = core =>
  until(core.imports.state, ({ jobs }) =>
    jobs.every(({ status }) => /done|failed/.test(status)),
  );

function filesIn({ paths }) {
  return [paths.sheets, paths.scratch, paths.downloads]
    .filter(existsSync)
    .flatMap(folder =>
      readdirSync(folder, { recursive: true, withFileTypes: true }),
    )
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

/** Stops an import part of the way through, as closing the app does. */
async function interrupted(ports, request) {
  const core = await openCore(ports);

  core.imports.start(request);
  await until(core.library.state, ({ sheets }) => sheets[0]?.rowCount > 100);
  await core.close();
}

test('a wide table shows its leading columns first, then all of them', async () => {
  const buildRow = prefix =>
    Array.from({ length: 130 }, (_, index) => `${prefix}${index}`);
  const table = ['name', 'a', 'b'].map(buildRow);
  const core = await openCore();

  core.imports.start(await requestFor(table.join('\n'), 1));
  const [{ id }] = (await firstRows(core)).sheets;

  expect(await textsOf(core, id)).toEqual([table[1].slice(0, 48)]);
  await settled(core);
  expect(await textsOf(core, id)).toEqual(table.slice(1));
});

test('rows appear before the end, and files queue in the order picked', async () => {
  const core = await openCore();
  const requests = [
    await requestFor(csv, CHUNK_BYTES, 'first.csv'),
    await requestFor('a\n1\n', 9, 'second.csv'),
  ];
  const progress = [];
  core.imports.state.subscribe(() =>
    progress.push(core.imports.state.get().jobs[0].progress),
  );

  requests.forEach(request => core.imports.start(request));
  const early = await firstRows(core);

  expect(early.sheets).toMatchObject([
    { name: 'first', status: 'importing' },
    { name: 'second', rowCount: 0 },
  ]);
  expect(core.imports.state.get().jobs.map(job => job.status)).toEqual([
    'running',
    'queued',
  ]);
  expect((await settled(core)).jobs).toMatchObject([
    { rowCount: 600, progress: 1 },
    { rowCount: 1 },
  ]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(new Set(progress).size).toBeGreaterThan(8);
});

test.each([
  ['cancelling', (core, jobId) => core.imports.cancel(jobId)],
  [
    'deleting the sheet',
    core => core.library.deleteSheet(core.library.state.get().sheets[0].id),
  ],
])('%s leaves nothing behind', async (_, stop) => {
  const ports = testPorts();
  const release = jest.spyOn(ports.files, 'release');
  const core = await openCore(ports);
  const request = await requestFor(csv, CHUNK_BYTES);

  const { jobId, finished } = core.imports.start(request);
  await firstRows(core);
  await stop(core, jobId);

  expect((await finished).status).toBe('cancelled');
  expect(core.library.state.get().sheets).toEqual([]);
  expect(core.imports.state.get().jobs).toEqual([]);
  expect(await ports.store.list('chunks')).toEqual([]);
  expect(filesIn(core)).toEqual([]);
  expect(release).toHaveBeenCalledWith(request.source.file.uri);
});

test.each([
  ['table.csv', text => text],
  ['table.csv.gz', gzipSync],
])(
  '%s, killed before any commit, resumes with no row lost or doubled',
  async (name, pack) => {
    const table = [...rows.slice(0, 200), ['1.5', 'café']];
    const content = pack(
      Buffer.from(`id,name\r\n${table.join('\r\n')}`, 'latin1'),
    );
    let survived = false;

    for (let commits = 1; !survived; commits++) {
      const ports = testPorts();
      let left = Infinity;
      let die;
      const died = new Promise(resolve => (die = resolve));

      // Nothing reaches the store or leaves the disk after the kill.
      const commit = async changes =>
        left-- > 0 ? ports.store.commit(changes) : die(false);
      const remove = async path => left < 0 || ports.files.remove(path);
      const dying = await openCore({
        ...ports,
        store: { ...ports.store, commit },
        files: { ...ports.files, remove },
      });

      left = commits;
      const { finished } = dying.imports.start(
        await requestFor(content, CHUNK_BYTES, name),
      );
      survived = await Promise.race([died, finished]);
      await dying.close();

      const core = await openCore(ports);
      await settled(core);
      const { sheet, texts, types } = await describeSheet(
        core,
        core.library.state.get().sheets[0].id,
      );
      const { chunks } = await core.chunks.read(sheet.id);
      await core.close();

      expect([sheet.status, types, texts]).toEqual([
        'ready',
        ['number', 'text'],
        table,
      ]);
      expect(filesIn(core).sort()).toEqual(
        chunks.map(chunk => chunk.fileName).sort(),
      );
    }
  },
);

test.each([
  ['changed', path => writeFileSync(path, `${csv}1,more\n`)],
  ['can no longer be reached', path => rmSync(path)],
])('a resumed import fails when its source %s', async (cause, disturb) => {
  const ports = testPorts();
  const request = await requestFor(csv, CHUNK_BYTES);
  await interrupted(ports, request);

  disturb(request.source.file.uri);
  const core = await openCore(ports);
  await settled(core);

  expect(core.library.state.get().sheets).toMatchObject([
    {
      status: 'failed',
      rowCount: 0,
      errorMessage: expect.stringContaining(cause),
    },
  ]);
  expect(filesIn(core)).toEqual([]);
});

test('a download resumes after the data folder has moved, and is then removed', async () => {
  const ports = testPorts();
  const origin = { type: 'url', uri: 'https://example.org/table.csv' };
  await interrupted(ports, { ...(await requestFor(csv, CHUNK_BYTES)), origin });

  const dataFolder = join(scratchFolder(), 'moved');
  renameSync(ports.device.dataFolder, dataFolder);
  const files = { ...ports.files, freeBytes: async () => 1e12 };
  const core = await openCore({
    ...ports,
    files,
    device: { ...ports.device, dataFolder },
  });
  await settled(core);

  const [sheet] = core.library.state.get().sheets;
  expect(sheet).toMatchObject({
    status: 'ready',
    sourceType: 'url',
    sourceUri: origin.uri,
  });
  expect(await textsOf(core, sheet.id)).toEqual(rows);
  expect(readdirSync(core.paths.downloads)).toEqual([]);
});

test.each([
  ['is nearly full', { freeBytes: async () => 1000 }, 'would fill'],
  [
    'fills up',
    { sync: () => Promise.reject(new Error('ENOSPC')) },
    'out of space',
  ],
])('an import frees its chunks when the disk %s', async (_, faults, cause) => {
  const ports = testPorts();
  const core = await openCore({
    ...ports,
    files: { ...ports.files, ...faults },
  });

  const outcome = await core.imports.start(await requestFor(csv, CHUNK_BYTES))
    .finished;

  expect(outcome).toMatchObject({
    status: 'failed',
    message: expect.stringContaining(cause),
  });
  expect(filesIn(core)).toEqual([]);
});

describe('on the free plan', () => {
  async function freeCore() {
    const ports = testPorts({
      billing: createStandInBilling({
        tier: 'free',
        isOnline: async () => true,
      }),
    });
    return { ports, core: await openCore(ports) };
  }

  async function decline(core, request) {
    const { finished } = core.imports.start(request);
    const { blocked } = await until(core.plans.state, state => state.blocked);

    core.plans.decline();
    return { blocked, outcome: await finished };
  }

  test('a file over the limit is refused unread', async () => {
    const { core, ports } = await freeCore();
    const read = jest.spyOn(ports.files, 'readBytes');
    const request = await requestFor(csv);
    request.source.file.size = 200e6;

    const { blocked, outcome } = await decline(core, request);

    expect(blocked).toEqual({ bytes: 200e6, name: 'table.csv' });
    expect(outcome.status).toBe('refused');
    expect(core.library.state.get().sheets).toEqual([]);
    expect(read).not.toHaveBeenCalled();
  });

  test('a folder of tables is checked file by file', async () => {
    const { core, ports } = await freeCore();
    const { listTree } = ports.files;
    const folder = scratchFolder({
      'big.csv': csv,
      'empty.csv': '',
      'in/small.csv': csv,
      '.hidden': 'x',
    });
    ports.files.listTree = async uri =>
      (await listTree(uri)).map(file =>
        file.name === 'big.csv' ? { ...file, size: 200e6 } : file,
      );

    const { outcome } = await decline(core, {
      source: await sourceAt(folder),
      folderId: null,
    });

    expect(core.library.sheetsIn(outcome.newFolderId)).toMatchObject([
      { name: 'small', rowCount: 600 },
    ]);
    expect(core.imports.state.get().jobs[0].skipped).toEqual([
      { name: 'empty.csv', reason: 'This file is empty.' },
      { name: 'big.csv', reason: 'This file is larger than your plan allows.' },
    ]);
  });
});

test('a picked folder is held until its last sheet is deleted', async () => {
  const ports = testPorts();
  const release = jest.spyOn(ports.files, 'release');
  const core = await openCore(ports);
  const folder = scratchFolder({ 'a.csv': 'a\n1\n', 'b.csv': 'b\n2\n' });

  const { sheetIds } = await core.imports.start({
    source: await sourceAt(folder),
    folderId: null,
  }).finished;
  await core.library.deleteSheet(sheetIds[0]);
  expect(release).not.toHaveBeenCalled();

  await core.library.deleteSheet(sheetIds[1]);
  expect(release.mock.calls).toEqual([[folder]]);
});
