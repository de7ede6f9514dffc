import type { FileStat } from '../../src/ports/Files';
import type { OfferedFile } from '../bridge/HostApi';
import { diskSources, type Sources } from '../node/Sources';
import type { OneTimeRoutes } from './OneTimeRoutes';

const SCHEME = 'picked:';

/**
 * Files picked in the browser, read a slice at a time as an import asks. The
 * same file picked again has the same uri, so its import can carry on.
 */
export class PickedFiles implements Sources {
  askAgain: (name: string) => Promise<void> = async () => {};

  private readonly files = new Map<string, OfferedFile>();

  constructor(private readonly routes: OneTimeRoutes) {}

  offer(file: OfferedFile): string {
    const uri = `${SCHEME}${file.size}-${file.mtime}/${file.name}`;
    this.files.set(uri, file);
    return uri;
  }

  async stat(uri: string): Promise<FileStat | null> {
    if (!uri.startsWith(SCHEME)) {
      return diskSources.stat(uri);
    }

    const file = await this.find(uri);
    return file ? { size: file.size, mtime: file.mtime } : null;
  }

  async read(uri: string, offset: number, into: Uint8Array): Promise<number> {
    if (!uri.startsWith(SCHEME)) {
      return diskSources.read(uri, offset, into);
    }

    const file = await this.find(uri);
    if (!file) {
      throw new Error(`ENOENT: the page no longer holds ${uri}`);
    }

    let received = 0;
    const url = this.routes.add(async (request, response) => {
      for await (const piece of request) {
        into.set(piece, received);
        received += piece.length;
      }
      response.writeHead(204).end();
    });

    await file.sendSlice(url, offset, into.length);
    return received;
  }

  /** A page forgets its files when it reloads. */
  private async find(uri: string): Promise<OfferedFile | undefined> {
    if (!this.files.has(uri)) {
      await this.askAgain(uri.slice(uri.indexOf('/') + 1));
    }
    return this.files.get(uri);
  }
}
