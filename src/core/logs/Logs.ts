import type { LogSource } from '../../ports/records/log';
import type { Sheet } from '../../ports/records/sheet';
import type { Change } from '../../ports/SheetStore';
import { Cancelled, userMessage } from '../common/errors';
import { Watched } from '../common/Watched';
import type { Overlays } from '../editing/Overlays';
import type { Foundation } from '../Foundation';
import type { ImportTools, SkippedFile } from '../importing/Format';
import type { Importer } from '../importing/Importer';
import { damagedFiles } from '../importing/logs/LogReader';
import type { Plans } from '../plans/Plans';
import type { ChunkIndex } from '../storage/ChunkIndex';
import { planRescan, type RescanPlan } from './planRescan';
import { shiftView } from './shiftView';

export interface RescanReport {
  status: 'done';
  addedRows: number;
  /** Rows whose entries were half written at the scan before. */
  completedRows: number;
  newFiles: string[];
  grownFiles: string[];
  passedOver: SkippedFile[];
}

export type RescanOutcome =
  | RescanReport
  | { status: 'overPlan'; bytes: number }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' };

/** `progress` is null until there proves to be something to read. */
export type RescanState =
  RescanOutcome | { status: 'running'; progress: number | null };

type Deps = Foundation & {
  chunks: ChunkIndex;
  imports: Importer;
  overlays: Overlays;
  plans: Plans;
};

interface Run {
  controller: AbortController;
  outcome: Promise<RescanOutcome>;
}

export function canRescan({ sourceType, status }: Sheet): boolean {
  return sourceType === 'folder_logs' && status === 'ready';
}

/** Keeps the sheets that came from folders of logs up to date. */
export class Logs {
  /** The latest rescan of each sheet, by its id. */
  readonly rescans = new Watched<Record<string, RescanState | undefined>>({});

  private readonly runs = new Map<string, Run>();

  constructor(private readonly deps: Deps) {}

  /** Adds all that is new, or nothing. Joins a rescan under way, and never rejects. */
  rescan(sheetId: string): Promise<RescanOutcome> {
    const run = this.runs.get(sheetId) ?? this.start(sheetId);

    this.runs.set(sheetId, run);
    return run.outcome;
  }

  cancel(sheetId: string): void {
    this.runs.get(sheetId)?.controller.abort();
  }

  private start(sheetId: string): Run {
    const controller = new AbortController();

    this.show(sheetId, { status: 'running', progress: null });
    const outcome = this.append(sheetId, controller.signal)
      .catch(asOutcome)
      .then(ended => {
        this.runs.delete(sheetId);
        this.show(sheetId, ended);
        return ended;
      });

    return { controller, outcome };
  }

  private async append(
    sheetId: string,
    signal: AbortSignal,
  ): Promise<RescanOutcome> {
    const { chunks, imports, library, overlays, plans } = this.deps;
    const found: { plan?: RescanPlan | null; isOverPlan?: boolean } = {};

    const planWithinLimit = async (tools: ImportTools) => {
      const stored = await chunks.read(sheetId);
      const plan = await planRescan(stored, await this.source(sheetId), tools);

      found.plan = plan;
      found.isOverPlan =
        !!plan?.updates.length &&
        !plans.allows({ bytes: plan.byteSize, name: stored.sheet.name });

      if (!plan || found.isOverPlan) {
        return null;
      }
      return {
        ...plan,
        getChanges: (columnCount: number) =>
          this.getViewChanges(stored.sheet, columnCount),
      };
    };

    const addedRows = await imports.append(sheetId, planWithinLimit, {
      signal,
      onProgress: progress =>
        this.show(sheetId, { status: 'running', progress }),
    });

    // The rows are stored by now, and the Sheet screen reports a failed formula.
    if (found.plan && library.sheet(sheetId).edited) {
      await overlays.settled(signal, [sheetId]).catch(() => {});
    }

    return found.plan && found.isOverPlan
      ? { status: 'overPlan', bytes: found.plan.byteSize }
      : this.report(sheetId, addedRows, found.plan);
  }

  private async getViewChanges(
    { id: sheetId, columns }: Sheet,
    newColumnCount: number,
  ): Promise<Change[]> {
    if (newColumnCount === columns.length) {
      return [];
    }

    const views = await this.deps.ports.store.list('savedViews', { sheetId });
    return views.map(saved => ({
      put: 'savedViews',
      record: shiftView(saved, columns.length, newColumnCount),
    }));
  }

  private async report(
    sheetId: string,
    addedRows: number,
    plan?: RescanPlan | null,
  ): Promise<RescanReport> {
    const { updates = [], passedOver = [] } = plan ?? {};
    const names = (isNew: boolean) =>
      updates.filter(own => own.isNew === isNew).map(({ log }) => log.name);

    const read = new Set(updates.map(({ log }) => log.name));
    const logs = read.size > 0 ? (await this.source(sheetId)).logs : [];

    return {
      status: 'done',
      addedRows,
      completedRows: updates.filter(({ completed }) => completed).length,
      newFiles: names(true),
      grownFiles: names(false),
      passedOver: [
        ...passedOver,
        ...damagedFiles(logs.filter(({ name }) => read.has(name))),
      ],
    };
  }

  private async source(sheetId: string): Promise<LogSource> {
    return (await this.deps.ports.store.list('logSources', { sheetId }))[0];
  }

  private show(sheetId: string, state: RescanState): void {
    this.rescans.patch({ [sheetId]: state });
  }
}

function asOutcome(error: unknown): RescanOutcome {
  return error instanceof Cancelled
    ? { status: 'cancelled' }
    : { status: 'failed', message: userMessage(error) };
}
