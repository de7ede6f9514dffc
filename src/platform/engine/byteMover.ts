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
        { ...table, output: table.output ?? [] },
      );

      return {
        next: async ({ path, targetBytes, maxBytes }) =>
          (await native.nextChunk(stream, path, targetBytes, maxBytes)) as Cut,
        close: () => native.close(stream),
      };
    },
  };
}
