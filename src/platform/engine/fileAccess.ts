import type { Spec } from '../../../modules/engine/spec/NativeEngine';
import type { Files } from '../../ports/Files';

/** Gives a file descriptor, which the native module reads and closes. */
export type OpenSource = (uri: string) => Promise<number>;

/** What blob-util cannot do: read at an offset, replace in one step, and sync. */
export function createNativeFileAccess(
  native: Spec,
  openSource: OpenSource,
): Pick<Files, 'readBytes' | 'move' | 'sync'> {
  return {
    async readBytes(uri, offset, length) {
      const file = await openSource(uri);
      const buffer = await native.readBytes(file, offset, length);
      return new Uint8Array(buffer as ArrayBuffer);
    },

    move: (fromPath, toPath) => native.moveFile(fromPath, toPath),
    sync: path => native.syncFile(path),
  };
}
