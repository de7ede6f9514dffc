import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants } from 'node:zlib';
import { ZipFile } from 'yazl';
import type { Archives } from '../../src/ports/Archives';

const READ_BYTES = 256 * 1024;

export const nodeArchives: Archives = {
  async zipFolder(folderPath, zipPath, signal) {
    const zip = new ZipFile();
    const output = createWriteStream(zipPath);
    zip.on('error', error => output.destroy(error));

    await Promise.all([
      pipeline(zip.outputStream, output, { signal }),
      addFiles(zip, folderPath, signal),
    ]);
  },
};

async function addFiles(zip: ZipFile, folder: string, signal?: AbortSignal) {
  for (const name of (await readdir(folder, { recursive: true })).sort()) {
    const path = join(folder, name);
    const found = await stat(path);

    if (found.isFile()) {
      const options = {
        size: found.size,
        compressionLevel: constants.Z_BEST_SPEED,
      };

      zip.addReadStreamLazy(name, options, give => {
        const input = createReadStream(path, {
          highWaterMark: READ_BYTES,
          signal,
        });
        input.on('error', error => zip.emit('error', error));
        give(null, input);
      });
    }
  }

  zip.end();
}
