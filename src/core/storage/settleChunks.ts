import pLimit from 'p-limit';
import type { Chunk } from '../../ports/records/sheet';
import type { ChunkWriter } from './ChunkWriter';
import { layoutOf, slotsOf, type Slot } from './layouts';
import { widensTo } from './typing/readings';

/** So few chunks are quick to rewrite, and then the sheet is one scan. */
const FEW_CHUNKS = 8;

/** Each change of layout adds a scan to every query. */
const MAX_SCANS = 24;
const MAX_SCANNED_COLUMNS = 4000;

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
  const inTurn = pLimit(writer.chunksAtOnce(cores));

  async function rewrite(chunk: Chunk): Promise<void> {
    settled[chunk.index] = { ...chunk, ...(await writer.rewrite(chunk)) };
  }

  for (;;) {
    const stale = staleChunks(settled, writer.judge.expectations());
    if (stale.length === 0) {
      return settled;
    }

    const rewrites = stale.map(chunk => inTurn(rewrite, chunk));
    await Promise.all(rewrites).finally(() => Promise.allSettled(rewrites));
  }
}

function staleChunks(chunks: Chunk[], slots: Slot[]): Chunk[] {
  const layout = layoutOf(slots);
  const different = chunks.filter(chunk => chunk.layout !== layout);
  const scans = chunks.filter(
    (chunk, at) => chunk.layout !== chunks[at - 1]?.layout,
  ).length;
  const isFragmented =
    scans > MAX_SCANS || scans * slots.length > MAX_SCANNED_COLUMNS;

  return different.length <= FEW_CHUNKS || isFragmented
    ? different
    : different.filter(chunk => !isKnownToFit(chunk, slots));
}

function isKnownToFit(chunk: Chunk, slots: Slot[]): boolean {
  return slotsOf(chunk).every(({ reading: stored }, index) => {
    const { reading } = slots[index];
    return (
      stored === 'blank' || reading === 'text' || widensTo(stored, reading)
    );
  });
}
