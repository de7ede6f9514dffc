import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sourceAt } from '../../../dev/headless/importPath';
import { openCore, testPorts, until } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import { openAll, zipOf } from './support';

const CSV = 'name,n\nwren,1\n';
const LONG_CSV = `name,n\n${Array.from({ length: 20_000 }, (_, n) => `bird,${n}\n`).join('')}`;
const WORKBOOK = readFileSync(
  join(__dirname, '../../fixtures/cases/inline-strings.xlsx'),
);

let core;
beforeAll(async () => (core = await openCore()));

const summary = sheets => sheets.map(({ name, rowCount }) => [name, rowCount]);

/** Changes a ZIP in a way that no writer would. */
function patched(zip, offsetInHeader, byte) {
  zip[zip.indexOf('PK\x01\x02') + offsetInHeader] = byte;
  return zip;
}

test('reads every member of a gzip file', async () => {
  const members = Buffer.concat([
    gzipSync('name,n\nwr'),
    gzipSync('en,1\ntern,2\n'),
  ]);

  expect(await openAll(core, 'birds.csv.gz', members)).toMatchObject([
    {
      name: 'birds',
      rows: [
        ['wren', 1],
        ['tern', 2],
      ],
    },
  ]);
});

test.each([{}, { forceZip64Format: true }, { compress: false }])(
  'opens each kind of table in a ZIP written with %j',
  async options => {
    const entries = {
      'data/a.csv': CSV,
      'b.json.gz': gzipSync('[{"n":1},{"n":2}]'),
      'café.xlsx': WORKBOOK,
      '__MACOSX/data/._a.csv': 'x,y\n1,2',
    };
    const sheets = await openAll(
      core,
      'all.zip',
      await zipOf(entries, options),
    );

    expect(summary(sheets)).toEqual([
      ['a', 1],
      ['b', 2],
      ['café', 3],
    ]);
    expect([...new Set(sheets.map(sheet => sheet.folderId))]).toEqual([
      expect.any(String),
    ]);
  },
);

test('opens the one table beside a readme and a licence', async () => {
  const zip = await zipOf({
    'README.txt': 'Notes',
    'data/LICENSE': 'Terms',
    'a.csv': CSV,
  });

  expect(await openAll(core, 'all.zip', zip)).toMatchObject([
    { name: 'a', folderId: null },
  ]);
});

test('imports only the tables that the user chooses', async () => {
  const path = scratchFile(
    'all.zip',
    await zipOf({ 'a.csv': CSV, 'b.csv': CSV }),
  );
  const { jobId, finished } = core.imports.start({
    source: await sourceAt(path),
    folderId: null,
  });

  await until<{ jobs }>(core.imports.state, ({ jobs }) =>
    jobs.some(job => job.status === 'asking'),
  );
  core.imports.choose(jobId, ['b.csv']);

  expect(
    (await finished).sheetIds.map(id => core.library.sheet(id).name),
  ).toEqual(['b']);
});

test('never uses an entry’s name as a path', async () => {
  const zip = (await zipOf({ 'xx/xx/out.csv': CSV })).toString('latin1');
  const sheets = await openAll(
    core,
    'a.zip',
    Buffer.from(zip.replaceAll('xx/', '../'), 'latin1'),
  );

  expect(sheets[0].rows).toEqual([['wren', 1]]);
  expect(
    ['out.csv', '../out.csv'].filter(name =>
      existsSync(join(core.paths.root, name)),
    ),
  ).toEqual([]);
});

test.each([
  ['cut off', 'a.csv.gz', () => gzipSync(LONG_CSV).subarray(0, 30_000)],
  [
    'cut off',
    'a.zip',
    async () => (await zipOf({ 'a.csv': LONG_CSV })).subarray(0, 30_000),
  ],
  [
    'damaged',
    'a.zip',
    async () => patched(await zipOf({ 'a.csv': CSV }), 16, 0),
  ],
  [
    'password',
    'a.zip',
    async () => patched(await zipOf({ 'a.csv': CSV }), 8, 1),
  ],
  [
    'compressed in a way',
    'a.zip',
    async () => patched(await zipOf({ 'a.csv': CSV }), 10, 14),
  ],
  ['no files', 'a.zip', () => zipOf({})],
  [
    'inside an archive',
    'a.zip',
    async () => zipOf({ 'b.zip': await zipOf({ 'a.csv': CSV }) }),
  ],
  [
    '.tar archive',
    'a.tar.gz',
    () => gzipSync(`${'a.csv'.padEnd(257, '\0')}ustar`),
  ],
])('says "%s" of %s', async (message, name, make) =>
  expect(openAll(core, name, await make())).rejects.toThrow(message),
);

test('stops before unpacking what would fill the disk', async () => {
  const ports = testPorts();
  const cramped = await openCore({
    ...ports,
    files: { ...ports.files, freeBytes: async () => 1000 },
  });

  await expect(
    openAll(cramped, 'a.zip', await zipOf({ 'a.xlsx': WORKBOOK })),
  ).rejects.toThrow(/space/);
});
