import assert from 'node:assert/strict';
import { readdir, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withEngine } from '../../contracts/Contract';
import type { Guest } from '../withGuest';
import type { Cases } from './Cases';

const ENDLESS = 'SELECT max(hash(range)) FROM range(1000000000000)';

function firstRow(guest: Guest, sql: string) {
  return withEngine(
    guest,
    async connection => (await connection.query(sql)).rows[0],
  );
}

/** A huge file that takes no space, read by a table that writes nothing. */
async function openEndlessStream({ bytes, folder }: Guest) {
  const uri = join(folder, 'sparse');
  const length = 2 ** 40;
  await writeFile(uri, '');
  await truncate(uri, length);

  const all = (value: number) => new Array(256).fill(value);
  return bytes.open({
    range: { uri, offset: 0, length, compression: 'none' },
    encoding: 'utf-8',
    skip: 0,
    table: { start: 0, next: all(0), action: all(0), output: all(-1) },
  });
}

const everythingTo = (path: string) => ({
  path,
  targetBytes: Infinity,
  maxBytes: Infinity,
});

export const moduleCases: Cases = {
  async 'carries the numbers that JSON cannot spell'(guest) {
    const row = await firstRow(
      guest,
      `SELECT 'nan'::DOUBLE, 'inf'::DOUBLE, '-inf'::FLOAT, NULL::DOUBLE, 5e-324`,
    );
    assert.deepEqual(row.map(String), [
      'NaN',
      'Infinity',
      '-Infinity',
      'null',
      '5e-324',
    ]);
  },

  async 'rounds the widest numbers once'(guest) {
    const numbers = [
      ['-170141183460469231731687303715884105728', 'HUGEINT'],
      ['340282366920938463463374607431768211455', 'UHUGEINT'],
      ['-12345678901234567890.123456789012345678', 'DECIMAL(38, 18)'],
      ['0.000000007', 'DECIMAL(9, 9)'],
    ];
    const casts = numbers.map(([digits, type]) => `'${digits}'::${type}`);

    assert.deepEqual(
      await firstRow(guest, `SELECT ${casts}`),
      numbers.map(([digits]) => Number(digits)),
    );
  },

  async 'carries every character of text'(guest) {
    const codes = [...new Array(160).keys(), 0x2028, 0xfeff, 0x1f642];
    const sql = `SELECT concat(${codes.map(code => `chr(${code})`)})`;

    assert.deepEqual(await firstRow(guest, sql), [
      String.fromCodePoint(...codes),
    ]);
  },

  async 'gives the last of several results'(guest) {
    assert.deepEqual(await firstRow(guest, `SELECT 1; SELECT ';';`), [';']);
  },

  async 'stops a query when its connection closes'(guest) {
    await withEngine(guest, async (connection, other) => {
      const running = assert.rejects(connection.query(ENDLESS), /interrupt/i);
      await other.query('SELECT 1');
      await connection.close();

      await running;
      await assert.rejects(connection.query('SELECT 1'), /closed/);
    });
  },

  // The case ends with both still running, and the process must then exit cleanly.
  async 'shuts down in the middle of a query and a chunk'(guest) {
    const instance = await guest.engine.open({ threads: '1' });
    const connection = await instance.connect();
    const stream = await openEndlessStream(guest);

    const first = await Promise.race([
      connection.query(ENDLESS),
      stream.next(everythingTo(join(guest.folder, 'chunk'))),
      instance.connect().then(() => 'neither'),
    ]);
    assert.equal(first, 'neither');
  },

  async 'says why a chunk cannot be written'(guest) {
    const stream = await openEndlessStream(guest);
    await assert.rejects(
      stream.next(everythingTo(guest.folder)),
      /Is a directory/,
    );
  },

  async 'reads, syncs and replaces files'({ fileAccess, folder }) {
    const [draft, target] = [join(folder, 'draft'), join(folder, 'target')];
    await writeFile(draft, Uint8Array.of(1, 0, 255, 4));
    await writeFile(target, 'old');

    await fileAccess.sync(draft);
    await fileAccess.move(draft, target);

    assert.deepEqual(await readdir(folder), ['target']);
    assert.deepEqual(
      [...(await fileAccess.readBytes(target, 1, 9))],
      [0, 255, 4],
    );
    assert.equal((await fileAccess.readBytes(target, 2 ** 33, 9)).length, 0);
    await assert.rejects(fileAccess.readBytes(draft, 0, 1), /No such file/);
  },
};
