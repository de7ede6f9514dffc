import { LRUCache } from 'lru-cache';
import type { Chunk, Reading } from '../../ports/records/sheet';

// Most chunks of a sheet share one layout, which may list thousands of columns.
const parsed = new LRUCache<string, readonly Reading[]>({
  max: 64,
  memoMethod: layout => (layout ? (layout.split(' ') as Reading[]) : []),
});

/** By column. A column that came after the chunk was written has none. */
export function readingsOf({
  layout,
}: Pick<Chunk, 'layout'>): readonly (Reading | undefined)[] {
  return parsed.memo(layout);
}

export function layoutOf(readings: readonly Reading[]): string {
  return readings.join(' ');
}
