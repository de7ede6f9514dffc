import { LRUCache } from 'lru-cache';
import type { Chunk, Reading } from '../../ports/records/sheet';

/** How one column is stored in a chunk file. */
export interface Slot {
  reading: Reading;
  /** Some cells are written otherwise than their values print. */
  isSpelled: boolean;
}

const SPELLED = '+';

// Most chunks of a sheet share one layout, which may list thousands of columns.
const parsed = new LRUCache<string, readonly Slot[]>({
  max: 64,
  memoMethod: layout =>
    (layout.match(/\S+/g) ?? []).map(word => ({
      reading: word.replace(SPELLED, '') as Reading,
      isSpelled: word.endsWith(SPELLED),
    })),
});

/** By column. Those that came after the chunk was written are past the end. */
export function slotsOf({ layout }: Pick<Chunk, 'layout'>): readonly Slot[] {
  return parsed.memo(layout);
}

export function layoutOf(slots: readonly Slot[]): string {
  return slots
    .map(({ reading, isSpelled }) => (isSpelled ? reading + SPELLED : reading))
    .join(' ');
}
