import pLimit from 'p-limit';
import type { Chunk, Reading } from '../../ports/records/sheet';
import type { ChunkWriter } from './ChunkWriter';
import { layoutOf, readingsOf } from './layouts';
import { widensTo } from './typing/readings';

/** So few chunks are quick to rewrite, and then the sheet is one scan. */
const FEW_CHUNKS = 8;

/** Each change of layout adds a scan to every query. */
const MAX_LAYOUT_CHANGES = 8;

/**
 * Rewrites the chunks that were stored before their columns' types were known.
 * That may rule out more notations, so it repeats until nothing changes.
 */
export async function settleChunks(
  chunks: readonly Chunk[],
  writer: ChunkWriter,
  cores: number,
): Promise<Chunk[]> {
  const settled = [...chunks];
  const inTurn = pLimit(cores);

  async function rewrite(chunk: Chunk): Promise<void> {
    settled[chunk.index] = { ...chunk, ...(await writer.rewrite(chunk)) };
  }

  for (;;) {
    const stale = staleChunks(settled, writer.judge.readings());
    if (stale.length === 0) {
      return settled;
    }

    const rewrites = stale.map(chunk => inTurn(rewrite, chunk));
    await Promise.all(rewrites).finally(() => Promise.allSettled(rewrites));
  }
}

function staleChunks(chunks: Chunk[], readings: Reading[]): Chunk[] {
  const layout = layoutOf(readings);
  const different = chunks.filter(chunk => chunk.layout !== layout);
  const changes = chunks.filter(
    (chunk, at) => at > 0 && chunk.layout !== chunks[at - 1].layout,
  );

  return different.length <= FEW_CHUNKS || changes.length > MAX_LAYOUT_CHANGES
    ? different
    : different.filter(chunk => !isKnownToFit(chunk, readings));
}

function isKnownToFit(chunk: Chunk, readings: Reading[]): boolean {
  return readingsOf(chunk).every(
    (stored = 'blank', index) =>
      stored === 'blank' ||
      readings[index] === 'text' ||
      widensTo(stored, readings[index]),
  );
}
