import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '../../src/core/common/ids';
import type { KeyValueStore } from '../../src/ports/Device';
import { unlessMissing } from './Sources';

/** One file for each key, which only this computer's user can read. */
export function createFileKeyValues(folder: string): KeyValueStore {
  const pathOf = (key: string) =>
    join(folder, Buffer.from(key).toString('hex'));

  return {
    getItem: key => unlessMissing(readFile(pathOf(key), 'utf8')),

    async setItem(key, value) {
      const draft = join(folder, newId());

      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(draft, value, { mode: 0o600 });
      await rename(draft, pathOf(key));
    },

    removeItem: key => rm(pathOf(key), { force: true }),
  };
}
