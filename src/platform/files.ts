import BlobUtil from 'react-native-blob-util';
import NativeDevice from '../../modules/device/spec/NativeDevice';
import NativeEngine from '../../modules/engine/spec/NativeEngine';
import type { Files, FileStat } from '../ports/Files';
import { createNativeFileAccess } from './engine/fileAccess';

const { fs } = BlobUtil;

const isOwnPath = (uri: string) => uri.startsWith('/');

export function openSource(uri: string): Promise<number> {
  return (isOwnPath(uri) ? NativeEngine : NativeDevice).openFile(uri);
}

export const phoneFiles: Files = {
  ...createNativeFileAccess(NativeEngine, openSource),

  stat: uri => (isOwnPath(uri) ? statPath(uri) : statPicked(uri)),

  listTree: folderUri => NativeDevice.listTree(folderUri),

  async release(uri) {
    if (!isOwnPath(uri)) {
      await NativeDevice.releaseFile(uri);
    }
  },

  list: async path => (await unlessMissing(path, fs.ls(path))) ?? [],

  async makeFolder(path) {
    try {
      await fs.mkdir(path);
    } catch (error) {
      if (!(await fs.isDir(path))) {
        throw error;
      }
    }
  },

  async writeText(path, text) {
    await fs.writeFile(path, text, 'utf8');
  },

  async appendFile(path, fromPath) {
    const expected = (await sizeOf(path)) + (await fs.stat(fromPath)).size;
    await fs.appendFile(path, fromPath, 'uri');

    // On iOS the library does not notice a write that fails.
    if ((await sizeOf(path)) < expected) {
      throw new Error(`No space left to append to ${path}`);
    }
  },

  async remove(path) {
    await unlessMissing(path, fs.unlink(path));
  },

  sha256: path => fs.hash(path, 'sha256'),

  async freeBytes() {
    const space = await fs.df();
    return Number(space.free ?? space.internal_free);
  },
};

async function statPath(path: string): Promise<FileStat | null> {
  const found = await unlessMissing(path, fs.stat(path));
  return found && { size: found.size, mtime: found.lastModified };
}

async function statPicked(uri: string): Promise<FileStat | null> {
  const found = await NativeDevice.describe(uri);
  return found ? { size: found.size, mtime: found.mtime } : null;
}

async function sizeOf(path: string): Promise<number> {
  return (await statPath(path))?.size ?? 0;
}

// The library has no error code for a missing file that holds on both platforms.
async function unlessMissing<T>(
  path: string,
  work: Promise<T>,
): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
    return null;
  }
}
