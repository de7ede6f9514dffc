import { onAbort, throwIfCancelled } from '../../common/cancellation';
import { SheetBuild, type StorageDeps } from './SheetBuild';

interface Turn {
  sheetId: string;
  controller: AbortController;
  done: Promise<unknown>;
}

/** Lets one piece of work at a time change a sheet, and stops it if the sheet goes. */
export class SheetWorkshop {
  private readonly turns = new Set<Turn>();
  private readonly deleted = new Set<string>();

  constructor(private readonly deps: StorageDeps) {
    deps.library.beforeSheetDeleted(({ id }) => {
      this.deleted.add(id);
      return this.stop(this.turnsOf(id));
    });
  }

  build<T>(
    sheetId: string,
    signal: AbortSignal | undefined,
    work: (build: SheetBuild) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    const unlink = onAbort(signal, () => controller.abort());
    if (this.deleted.has(sheetId)) {
      controller.abort();
    }

    const earlier = this.turnsOf(sheetId).map(({ done }) => done);
    const done = Promise.allSettled(earlier).then(() => {
      throwIfCancelled(controller.signal);
      return SheetBuild.during(this.deps, sheetId, controller.signal, work);
    });

    const turn = { sheetId, controller, done };
    this.turns.add(turn);

    return done.finally(() => {
      this.turns.delete(turn);
      unlink();
    });
  }

  close(): Promise<void> {
    return this.stop([...this.turns]);
  }

  private turnsOf(sheetId: string): Turn[] {
    return [...this.turns].filter(turn => turn.sheetId === sheetId);
  }

  private async stop(turns: Turn[]): Promise<void> {
    turns.forEach(({ controller }) => controller.abort());
    await Promise.allSettled(turns.map(({ done }) => done));
  }
}
