import type { ByteMover } from '../../../src/ports/ByteMover';
import type { Sources } from '../Sources';
import { ChunkWriter } from './ChunkWriter';

export function createNodeByteMover(sources: Sources): ByteMover {
  return {
    async open(spec) {
      const writer = new ChunkWriter(sources, spec);

      return {
        next: request => writer.next(request),
        close: () => writer.close(),
      };
    },
  };
}
