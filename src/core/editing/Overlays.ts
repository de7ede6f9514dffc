import type { Service } from '../Foundation';
import { sharedWork } from '../sheets/sharedWork';
import type { StoredSheet } from '../storage/ChunkIndex';
import { EditStore, type EditDeps } from './EditStore';
import type { Overlay } from './Overlay';
import { Recalculator } from './recalculation/Recalculator';

export type { Overlay } from './Overlay';

/** Lays edits and formula columns over stored sheets, and keeps formulas current. */
export class Overlays implements Service {
  readonly store: EditStore;
  readonly recalculator: Recalculator;

  constructor(deps: EditDeps) {
    this.store = new EditStore(deps, () => this.recalculator.request());
    this.recalculator = new Recalculator({ ...deps, store: this.store });
  }

  async load(): Promise<void> {
    this.recalculator.start();
  }

  over(stored: StoredSheet): Promise<Overlay> {
    return this.store.over(stored);
  }

  /** Waits for every formula's value. Rejects if those of these sheets failed. */
  settled(signal?: AbortSignal, sheetIds?: string[]): Promise<void> {
    return sharedWork(() => this.recalculator.settled(sheetIds))(signal);
  }

  close(): Promise<void> {
    return this.recalculator.close();
  }
}
