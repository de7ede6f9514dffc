import pLimit from 'p-limit';
import type { FormulaColumn } from '../../../ports/records/edit';
import { onAbort } from '../../common/cancellation';
import { Cancelled } from '../../common/errors';
import { Watched } from '../../common/Watched';
import { dataStamp, Inputs, type RecalculationDeps } from './Inputs';
import { Pass } from './Pass';

interface RecalculationState {
  /** `progress` runs from 0 to 1. */
  filling: { column: FormulaColumn; progress: number } | null;
  /** By sheet: why its formulas are out of date, until a pass gets through. */
  failures: ReadonlyMap<string, unknown>;
}

interface Job {
  sheetId: string;
  controller: AbortController;
  /** Upkeep gives way to any change, and starts over. */
  isUpkeep: boolean;
  done: Promise<unknown>;
}

/** Does all the work on formulas and working copies, one job at a time. */
export class Recalculator {
  readonly state = new Watched<RecalculationState>({
    filling: null,
    failures: new Map(),
  });

  private readonly inputs: Inputs;
  private readonly inTurn = pLimit(1);
  private job: Job | null = null;
  private isQueued = false;
  private isClosed = false;

  constructor(private readonly deps: RecalculationDeps) {
    this.inputs = new Inputs(deps);
  }

  /** Catches up on what a kill left undone, then follows imports and deletions. */
  start(): void {
    const { library } = this.deps;
    const stamp = () =>
      library.state
        .get()
        .sheets.map(sheet => `${sheet.id} ${dataStamp(sheet)}`)
        .join();

    let known = stamp();
    library.state.subscribe(() => {
      if (known !== stamp()) {
        known = stamp();
        this.request();
      }
    });

    library.beforeSheetDeleted(async ({ id }) => {
      if (this.job?.sheetId === id) {
        this.job.controller.abort();
        await Promise.allSettled([this.job.done]);
      }
    });
    this.request();
  }

  /** To be called after any change that a formula might read. */
  request(): void {
    this.interruptUpkeep();

    if (!this.isQueued) {
      this.isQueued = true;
      void this.inTurn(() => this.keepUp());
    }
  }

  /** Runs a change to a sheet's formula columns while nothing else writes them. */
  async change(
    sheetId: string,
    work: (pass: Pass) => Promise<void>,
    signal?: AbortSignal,
  ) {
    this.interruptUpkeep();

    const changing = this.inTurn(() => this.run(sheetId, false, work, signal));
    await changing.finally(() => this.request());
  }

  /** Tries again what failed, and rejects rather than pass off stale values. */
  async settled(sheetIds?: string[]): Promise<void> {
    const failure = () =>
      [...this.state.get().failures].find(
        ([id]) => sheetIds?.includes(id) ?? true,
      );

    if (failure()) {
      this.request();
    }
    do {
      await this.inTurn(() => {});
    } while (this.isQueued || this.job);

    const [, error] = failure() ?? [];
    if (error) {
      throw error;
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.job?.controller.abort();
    await this.inTurn(() => {});
  }

  private interruptUpkeep(): void {
    if (this.job?.isUpkeep) {
      this.job.controller.abort();
    }
  }

  private async keepUp(): Promise<void> {
    const { library } = this.deps;
    const failures = new Map<string, unknown>();
    this.isQueued = false;

    for (const { id } of library.state
      .get()
      .sheets.filter(sheet => sheet.editRevision > 0)) {
      try {
        await this.run(id, true, pass => pass.refreshSheet(id));
      } catch (error) {
        if (error instanceof Cancelled) {
          return;
        }
        if (library.findSheet(id)) {
          failures.set(id, error);
        }
      }
    }

    this.state.patch({ failures });
  }

  private async run(
    sheetId: string,
    isUpkeep: boolean,
    work: (pass: Pass) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<void> {
    if (this.isClosed) {
      throw new Cancelled();
    }

    const controller = new AbortController();
    const unlink = onAbort(signal, () => controller.abort());
    const pass = new Pass(this.deps, this.inputs, {
      signal: controller.signal,
      onFill: (column, progress) =>
        this.state.patch({
          filling: progress === null ? null : { column, progress },
        }),
    });

    this.job = { sheetId, controller, isUpkeep, done: work(pass) };
    try {
      await this.job.done;
    } finally {
      this.job = null;
      unlink();
    }
  }
}
