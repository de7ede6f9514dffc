import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { importPath } from '../../../dev/headless/importPath';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { withScratchLibrary } from '../../../dev/headless/withScratchLibrary';
import { fileAt, withNativeCore } from '../nativeCore';
import type { Guest } from '../withGuest';
import type { Cases } from './Cases';

// Enough for more than one chunk.
const ROWS = Array.from({ length: 60_000 }, (_, id) => ({
  id,
  score: (id * 7919) % 1000,
  note: `Søndre, 東京 🙂\nline ${id}`,
}));

const CSV = [
  'id,score,note',
  ...ROWS.map(({ id, score, note }) => `${id},${score},"${note}"`),
].join('\r\n');

const SOURCES = {
  'table.csv': () => CSV,
  'table.csv.gz': () => gzipSync(CSV),
  'utf-16.csv': () => Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16(),
  'table.json': () => JSON.stringify(ROWS, null, 1),
};

const FIXTURES = [
  'access-garbage-requests.log',
  'dates-1904.xlsx',
  'inline-strings.xlsx',
  'late-json-keys.jsonl',
  'late-type-change-deep.zip',
  'multi-member.log.gz',
  'stack-trace.log',
  'w3c-fields-change.log',
  'multi-member.log.gz',
  'stray-quotes.csv',
  'windows-1252.csv',
];

async function importAndSort(
  guest: Guest,
  name: string,
  content: string | Buffer,
) {
  const path = join(guest.folder, name);
  await writeFile(path, content);
  const byScore = [...ROWS]
    .sort((a, b) => b.score - a.score)
    .map(row => row.id);

  await withNativeCore(guest, async core => {
    const [sheet] = await core.importFile(await fileAt(path));
    const { rows } = await core.plainSheet(sheet.id, Infinity);
    assert.deepEqual(rows, ROWS.map(Object.values));

    for (const start of [0, ROWS.length - 100]) {
      const sorted = await core.sortedRows(sheet.id, 1, start, start + 100);
      assert.deepEqual(sorted, byScore.slice(start, start + 100));
    }
  });
}

async function importAsNodeDoes(guest: Guest, name: string) {
  const path = join(__dirname, '../../fixtures/cases', name);
  const rows = 2000;

  const expected = await withScratchLibrary(async services => {
    const [sheet] = await importPath(services, path);
    return plainSheet(services, sheet.id, rows);
  });

  await withNativeCore(guest, async core => {
    const [sheet] = await core.importFile(await fileAt(path));
    assert.deepEqual(await core.plainSheet(sheet.id, rows), expected);
  });
}

export const coreCases: Cases = {};

for (const [name, content] of Object.entries(SOURCES)) {
  coreCases[`imports and sorts ${name}`] = guest =>
    importAndSort(guest, name, content());
}

for (const name of FIXTURES) {
  coreCases[`reads ${name} as on Node`] = guest =>
    importAsNodeDoes(guest, name);
}
