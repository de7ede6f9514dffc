import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deflateRawSync, gzipSync } from 'node:zlib';
import { createNodeByteMover } from '../../../dev/node/bytes';
import { diskSources } from '../../../dev/node/Sources';
import { cutTableOf } from '../../../src/core/importing/delimited/dialect';
import type { ByteMover, StreamSpec } from '../../../src/ports/ByteMover';
import type { Cases } from './Cases';

const STATES = 3;

const PACKERS = {
  none: (content: Buffer) => content,
  deflate: deflateRawSync,
  gzip: (content: Buffer) =>
    Buffer.concat([
      gzipSync(content.subarray(0, 5)),
      gzipSync(content.subarray(5)),
    ]),
};

// Line feeds, and the bytes where UTF-8, UTF-16 and Windows-1252 have their edges.
const awkwardByte = fc.constantFrom(
  ...Buffer.from('000a41808f909fa0bfc2d8dce0edf0f4ff', 'hex'),
);

/** One of a table's lists, made by repeating a short pattern. */
const tableList = (values: number[]) =>
  fc
    .array(fc.constantFrom(...values), { minLength: 13, maxLength: 13 })
    .map(pattern =>
      Array.from({ length: STATES * 256 }, (_, index) => pattern[index % 13]),
    );

const scenarios = fc.record({
  pattern: fc.array(awkwardByte, { minLength: 1, maxLength: 41, size: 'max' }),
  size: fc.oneof(fc.nat(60), fc.integer({ min: 130_000, max: 300_000 })),
  chunks: fc.integer({ min: 1, max: 9 }),
  compression: fc.constantFrom('none', 'gzip', 'deflate'),
  reading: fc.record({
    encoding: fc.constantFrom(
      'utf-8',
      'utf-8-repaired',
      'utf-16le',
      'utf-16be',
      'windows-1252',
    ),
    skip: fc.nat(4),
    table: fc.record({
      start: fc.nat(STATES - 1),
      next: tableList([0, 1, 2]),
      action: tableList([0, 0, 0, 1, 2, 3]),
      output: fc.option(tableList([-1, 0, 0x41, 0xff, 0x2222, 0xa9c3])),
    }),
  }),
});

async function allChunks(
  bytes: ByteMover,
  spec: StreamSpec,
  targetBytes: number,
) {
  const path = `${spec.range.uri}.chunk`;
  const stream = await bytes.open(spec);
  const chunks = [];

  do {
    const cut = await stream.next({ path, targetBytes, maxBytes: 1e7 });
    // Each reads ahead by its own amount.
    chunks.push({ ...cut, storedBytesRead: 0, file: await readFile(path) });
  } while (chunks[chunks.length - 1].stop === 'cut');

  await stream.close();
  return chunks;
}

export const sameCutsCases: Cases = {
  async 'cuts any bytes by any table as the Node byte mover does'({
    bytes,
    folder,
  }) {
    const uri = join(folder, 'source');
    const twin = createNodeByteMover(diskSources);

    const agree = fc.asyncProperty(
      scenarios,
      async ({ pattern, size, chunks, compression, reading }) => {
        const stored = PACKERS[compression](
          Buffer.alloc(size, Buffer.from(pattern)),
        );
        await writeFile(uri, stored);

        const spec = {
          ...reading,
          range: { uri, offset: 0, length: stored.length, compression },
        };
        const targetBytes = 1 + Math.floor(size / chunks);
        assert.deepEqual(
          await allChunks(bytes, spec, targetBytes),
          await allChunks(twin, spec, targetBytes),
        );
      },
    );

    await fc.assert(agree, { seed: 1, numRuns: 200, endOnFailure: true });
  },

  async 'copies long runs of ordinary bytes as the Node byte mover does'({
    bytes,
    folder,
  }) {
    const content = Array.from({ length: 70 }, (_, length) => {
      const run = 'a'.repeat(length);
      return `${run},"${run}\n${run}"\n`;
    }).join('');
    const uri = join(folder, 'source');
    await writeFile(uri, content);

    const table = cutTableOf({
      separator: ',',
      isPadded: false,
      quoting: 'doubled',
    });

    for (const output of [table.output, null]) {
      const spec: StreamSpec = {
        range: { uri, offset: 0, length: content.length, compression: 'none' },
        encoding: 'utf-8',
        skip: 0,
        table: { ...table, output },
      };
      assert.deepEqual(
        await allChunks(bytes, spec, 500),
        await allChunks(createNodeByteMover(diskSources), spec, 500),
      );
    }
  },
};
