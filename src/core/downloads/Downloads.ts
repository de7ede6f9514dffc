import pLimit from 'p-limit';
import { t } from '../../i18n';
import { throwIfCancelled } from '../common/cancellation';
import { OfflineError, UserError, userMessage } from '../common/errors';
import { formatSize } from '../common/format';
import { hashText } from '../common/hashText';
import { Watched } from '../common/Watched';
import type { Foundation, Service } from '../Foundation';
import type { Download, DownloadTask } from './Download';
import { PartialFile } from './PartialFile';
import { transfer } from './transfer';

const SPACE_MARGIN = 1.2;
const FULL_DISK_BYTES = 1_000_000;
const KEEP_PARTIAL_MS = 3 * 24 * 60 * 60 * 1000;

class LowSpace extends UserError {}

class OverLimit extends Error {
  constructor(readonly bytes: number) {
    super();
  }
}

interface Entry {
  task: DownloadTask;
  file: PartialFile;
  controller: AbortController;
  /** The user has seen the low-space warning and wants to go on. */
  warned: boolean;
  running?: Promise<unknown>;
}

/** The one download queue. It runs one download at a time, straight to disk. */
export class Downloads implements Service {
  readonly state = new Watched<Download[]>([]);

  private readonly entries = new Map<string, Entry>();
  private readonly inTurn = pLimit(1);
  private readonly partialFolder: string;

  constructor(private readonly deps: Foundation) {
    this.partialFolder = `${deps.paths.root}/partial`;
  }

  /** What a kill left is kept a while, in case the user asks for it again. */
  async load(): Promise<void> {
    const { files } = this.deps.ports;

    for (const name of await files.list(this.partialFolder)) {
      const file = new PartialFile(files, `${this.partialFolder}/${name}`);
      if ((await file.lastTried()) < Date.now() - KEEP_PARTIAL_MS) {
        await file.discard();
      }
    }
  }

  add(task: DownloadTask): void {
    const { id, name, size } = task;

    const queued = this.entries.get(id);
    if (queued) {
      queued.task = task;
      return this.retry(id);
    }

    const folder = `${this.partialFolder}/${hashText(id)}`;
    const file = new PartialFile(this.deps.ports.files, folder);
    const entry = {
      task,
      file,
      controller: new AbortController(),
      warned: false,
    };

    this.entries.set(id, entry);
    this.state.set([
      ...this.state.get(),
      { id, name, size, status: 'queued', receivedBytes: 0, message: null },
    ]);
    this.enqueue(entry);
  }

  /** Downloads that lost the connection together are retried together. */
  retry(id: string): void {
    const queue = this.state.get();
    const status = queue.find(download => download.id === id)?.status;
    if (status === 'queued' || status === 'running') {
      return;
    }

    const retried = queue.filter(download =>
      status === 'offline' ? download.status === status : download.id === id,
    );

    for (const entry of retried.flatMap(
      download => this.entries.get(download.id) ?? [],
    )) {
      entry.warned ||= status === 'lowSpace';
      this.enqueue(entry);
    }
  }

  async cancel(id: string): Promise<void> {
    const entry = this.entries.get(id);
    if (!entry) {
      return;
    }

    await this.stop(entry);
    await this.remove(entry);
    entry.task.onCancelled?.();
  }

  async close(): Promise<void> {
    await Promise.all(
      [...this.entries.values()].map(entry => this.stop(entry)),
    );
  }

  private enqueue(entry: Entry): void {
    const { background } = this.deps.ports;
    this.update(entry, { status: 'queued', message: null });

    this.inTurn(() => {
      entry.running = background.keepWorking(() => this.run(entry));
      return entry.running;
    }).catch(error => this.handleFailure(entry, error));
  }

  private async run(entry: Entry): Promise<void> {
    const { ports, paths } = this.deps;
    const { task, file, controller } = entry;

    throwIfCancelled(controller.signal);
    if (!(await ports.network.isOnline())) {
      throw new OfflineError();
    }
    this.update(entry, { status: 'running' });

    const whole = await transfer({
      ports,
      task,
      file,
      signal: controller.signal,
      onSize: async (size, keptBytes) => {
        this.update(entry, { size });
        checkLimit(task, size);
        await this.checkSpace(entry, size * SPACE_MARGIN - keptBytes);
      },
      onProgress: receivedBytes => {
        this.update(entry, { receivedBytes });
        checkLimit(task, receivedBytes);
      },
    }).finally(() => this.checkDiskNotFull());

    checkLimit(task, whole.size);
    throwIfCancelled(controller.signal);

    const uri = paths.newScratch();
    await ports.files.move(file.kept, uri);
    try {
      await entry.task.deliver({
        ...whole,
        uri,
        mtime: (await ports.files.stat(uri))?.mtime ?? 0,
      });
    } catch (error) {
      await ports.files.remove(uri);
      throw error;
    }

    await this.remove(entry);
  }

  private async handleFailure(entry: Entry, error: unknown): Promise<void> {
    const { task, controller } = entry;
    if (controller.signal.aborted) {
      return;
    }

    if (error instanceof OverLimit) {
      const raised = await task.limit?.raise(error.bytes);
      return raised ? this.enqueue(entry) : this.cancel(task.id);
    }

    this.update(entry, {
      status: statusAfter(error),
      message: userMessage(error),
    });
  }

  private async checkSpace(
    { warned, file }: Entry,
    needed: number,
  ): Promise<void> {
    const free =
      (await this.deps.ports.files.freeBytes()) + (await file.incomingSize());

    if (!warned && free < needed) {
      throw new LowSpace(
        t('downloads.lowSpace', {
          needed: formatSize(needed),
          free: formatSize(free),
        }),
      );
    }
  }

  /** On iOS a failed write goes unreported, and on Android it looks like a cut. */
  private async checkDiskNotFull(): Promise<void> {
    if ((await this.deps.ports.files.freeBytes()) < FULL_DISK_BYTES) {
      throw new UserError(t('errors.diskFull'));
    }
  }

  private async stop({ controller, running }: Entry): Promise<void> {
    controller.abort();
    await Promise.allSettled([running]);
  }

  private async remove({ task, file }: Entry): Promise<void> {
    await file.discard();
    this.entries.delete(task.id);
    this.state.set(this.state.get().filter(({ id }) => id !== task.id));
  }

  private update({ task }: Entry, changes: Partial<Download>): void {
    this.state.set(
      this.state
        .get()
        .map(download =>
          download.id === task.id ? { ...download, ...changes } : download,
        ),
    );
  }
}

function checkLimit({ limit }: DownloadTask, bytes: number): void {
  if (limit && !limit.allows(bytes)) {
    throw new OverLimit(bytes);
  }
}

function statusAfter(error: unknown): Download['status'] {
  if (error instanceof LowSpace) {
    return 'lowSpace';
  }
  return error instanceof OfflineError ? 'offline' : 'failed';
}
