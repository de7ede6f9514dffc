import { onAbort } from '../../common/cancellation';
import { Cancelled, userMessage } from '../../common/errors';
import { newId } from '../../common/ids';
import type { Watched } from '../../common/Watched';
import type { SkippedFile } from '../Format';
import type { ImportJob, ImportsState } from './ImportJob';

export type JobFields = Pick<ImportJob, 'name' | 'byteSize' | 'folderId'> &
  Partial<ImportJob>;

/** The first moments say little about the pace. */
const SECONDS_BEFORE_ESTIMATE = 1;
const WARM_UP_CHUNKS = 4;

/** The running side of one entry in the list of imports. */
export class Job {
  shown: ImportJob;
  private readonly controller = new AbortController();
  private warmedUp = { at: 0, progress: 0 };
  private reports = 0;
  private onChosen?: (names: string[]) => void;

  constructor(
    private readonly list: Watched<ImportsState>,
    fields: JobFields,
  ) {
    this.shown = {
      id: newId(),
      status: 'queued',
      progress: 0,
      rowCount: 0,
      secondsLeft: null,
      sheetIds: [],
      newFolderId: null,
      message: null,
      skipped: [],
      choices: null,
      ...fields,
    };
    list.patch({ jobs: [...list.get().jobs, this.shown] });
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  stop(): void {
    this.controller.abort();
  }

  show(changes: Partial<ImportJob>): void {
    const shown = { ...this.shown, ...changes };

    this.shown = shown;
    this.list.patch({
      jobs: this.list
        .get()
        .jobs.map(job => (job.id === shown.id ? shown : job)),
    });
  }

  showProgress(progress: number, rowCount: number): void {
    if (this.reports++ < WARM_UP_CHUNKS) {
      this.warmedUp = { at: Date.now(), progress };
    }

    const seconds = (Date.now() - this.warmedUp.at) / 1000;
    const gained = progress - this.warmedUp.progress;
    const canEstimate = seconds >= SECONDS_BEFORE_ESTIMATE && gained > 0;

    this.show({
      progress,
      rowCount,
      secondsLeft: canEstimate
        ? Math.ceil((seconds / gained) * (1 - progress))
        : null,
    });
  }

  skip(files: SkippedFile[]): void {
    if (files.length > 0) {
      this.show({ skipped: [...this.shown.skipped, ...files] });
    }
  }

  /** Waits for `choose`. */
  ask(choices: NonNullable<ImportJob['choices']>): Promise<string[]> {
    return new Promise((resolve, reject) => {
      onAbort(this.signal, () => reject(new Cancelled()));
      this.onChosen = resolve;
      this.show({ status: 'asking', choices });
    });
  }

  choose(names: string[]): void {
    if (this.shown.status === 'asking') {
      this.show({ status: 'queued', choices: null });
      this.onChosen?.(names);
    }
  }
}

/** One bad file among several is passed over, and the rest carry on. */
export function passedOver(name: string, error: unknown): SkippedFile {
  if (error instanceof Cancelled) {
    throw error;
  }
  return { name, reason: userMessage(error) };
}
