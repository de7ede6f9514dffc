import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { UserError } from '../../src/core/common/errors';
import type { Services } from '../../src/core/services';
import { unlessMissing } from '../node/Sources';
import { importWhole } from './importWhole';

/** A file or folder of this computer, as a picker would hand it over. */
export async function sourceAt(path: string) {
  const found = await unlessMissing(stat(path));
  if (!found) {
    throw new UserError(`There is no file or folder at ${path}.`);
  }

  const uri = resolve(path);
  const named = { uri, name: basename(uri) };

  return found.isDirectory()
    ? { folder: named }
    : {
        file: { ...named, size: found.size, mtime: Math.floor(found.mtimeMs) },
      };
}

export async function importPath(
  services: Services,
  path: string,
  folderId: string | null = null,
) {
  return importWhole(services, { source: await sourceAt(path), folderId });
}
