import pLimit from 'p-limit';
import { onAbort, throwIfCancelled } from '../../common/cancellation';
import { Cancelled, userMessage } from '../../common/errors';
import { Watched } from '../../common/Watched';
import type { ImportTools } from '../Format';
import { withTools } from '../pipeline/withTools';
import { Refused } from './admit';
import type { ImportDeps } from './fillSheets';
import type { ImportOutcome, ImportsState, StartedImport } from './ImportJob';
import { Job, type JobFields } from './Job';

export interface JobContext {
  job: Job;
  tools: ImportTools;
  /** Keeps a source until the job has ended. */
  hold(uri: string): void;
  /** Runs `work` when every job queued earlier has ended. */
  inQueue(work: () => Promise<void>): Promise<void>;
}

type JobWork = (context: JobContext) => Promise<void>;

type Ending = Pick<ImportOutcome, 'status' | 'message'>;

/** The list of imports: their queue, and how each one ends. */
export class JobRunner {
  readonly state = new Watched<ImportsState>({ jobs: [] });

  // One import already uses every core.
  private readonly queue = pLimit(1);
  private readonly active = new Map<
    string,
    { job: Job; finished: Promise<unknown> }
  >();
  private isClosing = false;

  constructor(private readonly deps: ImportDeps) {
    deps.library.beforeSheetDeleted(({ id }) => {
      for (const { job } of this.active.values()) {
        if (job.shown.sheetIds.join() === id) {
          job.stop();
        }
      }
    });
  }

  start(fields: JobFields, work: JobWork): StartedImport {
    const job = new Job(this.state, fields);
    const jobId = job.shown.id;
    const finished = this.run(job, work).finally(() =>
      this.active.delete(jobId),
    );

    this.active.set(jobId, { job, finished });
    return { jobId, finished };
  }

  choose(jobId: string, names: string[]): void {
    this.active.get(jobId)?.job.choose(names);
  }

  async cancel(jobId: string): Promise<void> {
    const running = this.active.get(jobId);

    running?.job.stop();
    await running?.finished;
  }

  dismiss(jobId: string): void {
    this.state.patch({
      jobs: this.state.get().jobs.filter(({ id }) => id !== jobId),
    });
  }

  async close(): Promise<void> {
    this.isClosing = true;
    await Promise.all([...this.active.keys()].map(jobId => this.cancel(jobId)));
  }

  private async run(job: Job, work: JobWork): Promise<ImportOutcome> {
    const releases: (() => Promise<void>)[] = [];

    const ending = await withTools(this.deps, job.signal, tools =>
      work({
        job,
        tools,
        hold: uri => releases.push(this.deps.keeper.hold(uri)),
        inQueue: queued => this.enqueue(job, queued),
      }),
    ).then((): Ending => ({ status: 'done', message: null }), endingOf);

    if (ending.status !== 'cancelled' || !this.isClosing) {
      await Promise.allSettled([
        ending.status === 'cancelled' && this.undo(job),
      ]);
      await Promise.allSettled(releases.map(release => release()));
    }

    return this.end(job, ending);
  }

  private enqueue(job: Job, work: () => Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      const stopWaiting = onAbort(job.signal, () => reject(new Cancelled()));

      this.queue(async () => {
        stopWaiting();
        throwIfCancelled(job.signal);

        job.show({ status: 'running' });
        await this.deps.ports.background.keepWorking(work);
      }).then(resolve, reject);
    });
  }

  private async undo({ shown: { sheetIds, newFolderId } }: Job): Promise<void> {
    const { library } = this.deps;

    for (const sheetId of sheetIds) {
      await library.deleteSheet(sheetId);
    }
    if (newFolderId && library.sheetsIn(newFolderId).length === 0) {
      await library.deleteFolder(newFolderId, 'keep');
    }
  }

  private end(job: Job, { status, message }: Ending): ImportOutcome {
    const { library } = this.deps;
    const sheetIds = job.shown.sheetIds.filter(id => library.findSheet(id));
    const newFolderId = library.findFolder(job.shown.newFolderId)?.id ?? null;

    if (status === 'done' || status === 'failed') {
      job.show({ status, message, sheetIds, progress: 1, secondsLeft: null });
    } else {
      this.dismiss(job.shown.id);
    }

    return { status, message, sheetIds, newFolderId };
  }
}

function endingOf(error: unknown): Ending {
  if (error instanceof Refused) {
    return { status: 'refused', message: null };
  }

  return error instanceof Cancelled
    ? { status: 'cancelled', message: null }
    : { status: 'failed', message: userMessage(error) };
}
