import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Files, SourceFile } from '../../src/ports/Files';
import { unlessMissing, type Sources } from './Sources';

const COPY_BUFFER = { highWaterMark: 1024 * 1024 };
const HASH_BUFFER_BYTES = 128 * 1024;

export function createNodeFiles(dataFolder: string, sources: Sources): Files {
  return {
    stat: uri => sources.stat(uri),

    async readBytes(uri, offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, await sources.read(uri, offset, bytes));
    },

    listTree,

    // A computer grants no right that has to be given back.
    release: async () => {},

    list: async path => (await unlessMissing(fs.readdir(path))) ?? [],

    async makeFolder(path) {
      await fs.mkdir(path, { recursive: true });
    },

    writeText: (path, text) => fs.writeFile(path, text),

    appendFile: (path, fromPath) =>
      pipeline(
        createReadStream(fromPath, COPY_BUFFER),
        createWriteStream(path, { flags: 'a' }),
      ),

    move: (fromPath, toPath) => fs.rename(fromPath, toPath),

    remove: path =>
      fs.rm(path, { recursive: true, force: true, maxRetries: 3 }),

    async sync(path) {
      const file = await fs.open(path, 'r+');
      await file.datasync().finally(() => file.close());
    },

    sha256,

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(dataFolder);
      return bavail * bsize;
    },
  };
}

/** Every chunk is hashed, and a stream would leave its whole size as garbage. */
async function sha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(HASH_BUFFER_BYTES);
  const file = await fs.open(path);

  try {
    for (;;) {
      const { bytesRead } = await file.read({ buffer });
      if (bytesRead === 0) {
        return hash.digest('hex');
      }
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await file.close();
  }
}

export async function listTree(folder: string): Promise<SourceFile[]> {
  const names = await fs.readdir(folder, { recursive: true });

  const entries = await Promise.all(
    names.sort().map(async name => {
      const uri = join(folder, name);
      const found = await unlessMissing(fs.stat(uri));
      if (!found?.isFile()) {
        return [];
      }

      return {
        uri,
        name: name.replaceAll(sep, '/'),
        size: found.size,
        mtime: Math.floor(found.mtimeMs),
      };
    }),
  );

  return entries.flat();
}
