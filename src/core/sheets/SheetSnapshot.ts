import type { Overlay } from '../editing/Overlays';
import type { StoredSheet } from '../storage/ChunkIndex';

/** The one definition of a sheet: every feature reads through `sql`. */
export interface SheetSnapshot extends StoredSheet, Overlay {
  /** Differs whenever any cell does. Caches are keyed by it. */
  revision: string;
}

/** Anything that is read like a sheet, such as a file of results. */
export type Rows = Pick<Overlay, 'columns' | 'sql'>;
