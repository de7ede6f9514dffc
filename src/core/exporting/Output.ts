import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { formatSize } from '../common/format';
import { buildStreamedSql } from '../engine/buildStreamedSql';
import { isOutOfMemory } from '../engine/isOutOfMemory';
import { sqlText } from '../engine/sql';
import type { Foundation } from '../Foundation';
import { IN_MEMORY_SORT_BYTES, partitionView } from '../sheets/partitionView';
import type { Workspace } from '../sheets/Workspace';
import { ROWS_PER_GROUP } from '../storage/chunkFiles';
import { ROW } from '../storage/rowColumns';
import type { ExportedTable } from './ExportedTable';

export interface ExportProgress {
  stage: 'preparing' | 'writing' | 'compressing';
  /** From 0 to 1. Null when it cannot be told. */
  fraction: number | null;
}

interface Deps extends Foundation {
  work: Workspace;
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

const MEASURE_EVERY_MS = 150;

const LARGEST_BATCH_BYTES = 25_000_000;
const BYTES_PER_HELD_CELL = 16;

/** Merging pins a block of every spilled run, so a larger sort runs out of memory. */
const MAX_SORT_BYTES = 1_500_000_000;

/** The size is only estimated, so the bar stops short of its end. */
const LAST_FRACTION = 0.99;

/** Has the engine write an export's files, and follows them as they grow. */
export class Output {
  /** For the parts of the export. It is removed at the end. */
  readonly folder: string;
  readonly work: Workspace;

  private expectedBytes = 1;
  private finishedBytes = 0;
  private isStreamed = false;
  private sortBytes = 0;

  private constructor(
    private readonly deps: Deps,
    private readonly partitionBytes: number,
  ) {
    this.folder = deps.paths.newScratch();
    this.work = deps.work;
  }

  /** Runs `job` again with smaller partitions if its sort runs out of memory. */
  static async during(
    deps: Deps,
    job: (output: Output) => Promise<void>,
  ): Promise<void> {
    function runJob(partitionBytes: number): Promise<void> {
      const output = new Output(deps, partitionBytes);
      return job(output).finally(() => deps.ports.files.remove(output.folder));
    }

    try {
      await runJob(MAX_SORT_BYTES);
    } catch (error) {
      if (!isOutOfMemory(error)) {
        throw error;
      }
      await runJob(IN_MEMORY_SORT_BYTES);
    }
  }

  /** Sizes the export by what the table's sample becomes. Refuses what would not fit. */
  async expect(table: ExportedTable, writtenSample: string): Promise<void> {
    const [[bytes]] = await this.work.rows<[number]>(
      `SELECT coalesce(sum(strlen(line) + 1), 0) FROM (${writtenSample}) AS lines(line)`,
    );
    const rowBytes = bytes / (table.sampleCount || 1);
    this.expectedBytes = Math.max(table.rowCount * rowBytes, 1);

    this.sortBytes = table.isSorted
      ? table.rowCount * estimateRowMemory(table, rowBytes)
      : 0;

    // A large sort leaves the engine no memory for batches.
    this.isStreamed =
      table.isSorted ||
      estimateBatchBytes(table, rowBytes) > LARGEST_BATCH_BYTES;

    if (this.expectedBytes > (await this.deps.ports.files.freeBytes())) {
      throw new UserError(
        t('export.noRoom', { size: formatSize(this.expectedBytes) }),
      );
    }
  }

  /** SELECTs that return the table's rows when concatenated. Call `expect` first. */
  partitionRows({
    snapshot,
    view,
    columns,
    rowCount,
  }: ExportedTable): Promise<string[]> {
    return partitionView(this.work, snapshot, {
      view,
      columns: columns.map(({ index }) => index),
      rowCount,
      partitionCount: Math.max(
        Math.ceil(this.sortBytes / this.partitionBytes),
        1,
      ),
    });
  }

  /** `options` are those of the engine's CSV writer. */
  async write(select: string, path: string, options: string): Promise<void> {
    await this.makeFolderFor(path);

    let isWriting = true;
    const timer = setInterval(async () => {
      const bytes = await this.sizeOf(path);
      if (isWriting) {
        this.report(bytes);
      }
    }, MEASURE_EVERY_MS);

    try {
      await this.work.rows(
        `COPY (${this.isStreamed ? streamed(select) : select}) TO ${sqlText(path)} (FORMAT csv, HEADER false, ${options})`,
        { isLargeSort: this.sortBytes > 0 },
      );
    } finally {
      isWriting = false;
      clearInterval(timer);
    }

    this.finishedBytes += await this.sizeOf(path);
    this.report(0);
  }

  async append(select: string, path: string, options: string): Promise<void> {
    const { files } = this.deps.ports;
    const addition = `${this.folder}/addition`;

    await this.write(select, addition, options);
    await files.appendFile(path, addition);
    await files.remove(addition);
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.makeFolderFor(path);
    await this.deps.ports.files.writeText(path, text);
  }

  /** Packs the whole folder. */
  async zip(path: string): Promise<void> {
    const { onProgress, ports, signal } = this.deps;

    onProgress?.({ stage: 'compressing', fraction: null });
    await ports.archives.zipFolder(this.folder, path, signal);
  }

  private makeFolderFor(path: string): Promise<void> {
    return this.deps.ports.files.makeFolder(
      path.slice(0, path.lastIndexOf('/')),
    );
  }

  private async sizeOf(path: string): Promise<number> {
    const found = await this.deps.ports.files.stat(path).catch(() => null);
    return found?.size ?? 0;
  }

  /** A sort writes nothing until it ends, so that time counts as preparing. */
  private report(bytes: number): void {
    const fraction = Math.min(
      (this.finishedBytes + bytes) / this.expectedBytes,
      LAST_FRACTION,
    );

    if (fraction >= 0.001) {
      this.deps.onProgress?.({ stage: 'writing', fraction });
    }
  }
}

/** To write in order on every core, the engine holds a batch of rows on each. */
function estimateBatchBytes(table: ExportedTable, rowBytes: number): number {
  const chunkRows = table.snapshot.chunks.reduce(
    (most, chunk) => Math.max(most, chunk.rowCount),
    0,
  );
  const rows = Math.min(chunkRows, ROWS_PER_GROUP);

  return rows * estimateRowMemory(table, rowBytes);
}

function estimateRowMemory(
  { columns }: ExportedTable,
  rowBytes: number,
): number {
  return rowBytes + columns.length * BYTES_PER_HELD_CELL;
}

/** `buildStreamedSql` for any SELECT. The first column takes the name ROW. */
export function streamed(select: string): string {
  return buildStreamedSql(`FROM (${select}) AS written(${ROW})`, ROW);
}
