import type { Spec } from '../../../modules/engine/spec/NativeEngine';
import type { ByteMover, Cut } from '../../ports/ByteMover';
import type { OpenSource } from './fileAccess';

export function createNativeByteMover(
  native: Spec,
  openSource: OpenSource,
): ByteMover {
  return {
    async open({ range, encoding, skip, table }) {
      const { uri, ...stored } = range;
      const stream = await native.openStream(
        await openSource(uri),
        { ...stored, encoding, skip },
        {
          start: table.start,
          next: new Int32Array(table.next).buffer,
          action: new Int32Array(table.action).buffer,
          output: new Int32Array(table.output ?? []).buffer,
        },
      );

      return {
        next: async ({ path, targetBytes, maxBytes }) =>
          (await native.nextChunk(stream, path, targetBytes, maxBytes)) as Cut,
        close: () => native.close(stream),
      };
    },
  };
}
