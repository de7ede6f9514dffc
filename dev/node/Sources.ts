import { open, stat } from 'node:fs/promises';
import type { FileStat } from '../../src/ports/Files';

/** Reads what a `uri` names, be it on this disk or picked in the browser. */
export interface Sources {
  stat(uri: string): Promise<FileStat | null>;
  /** Fills `into`, or less at the end of the file. Gives the bytes read. */
  read(uri: string, offset: number, into: Uint8Array): Promise<number>;
}

export const diskSources: Sources = {
  async stat(path) {
    const found = await unlessMissing(stat(path));
    return found && { size: found.size, mtime: Math.floor(found.mtimeMs) };
  },

  async read(path, offset, into) {
    const file = await open(path, 'r');
    try {
      return (await file.read(into, 0, into.length, offset)).bytesRead;
    } finally {
      await file.close();
    }
  },
};

export async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}
