import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { formatSize } from '../common/format';
import { sqlText } from '../engine/sql';
import type { Foundation } from '../Foundation';
import type { Workspace } from '../sheets/Workspace';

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

/** The size is only estimated, so the bar stops short of its end. */
const LAST_FRACTION = 0.99;

/** Has the engine write an export's files, and follows them as they grow. */
export class Output {
  /** For the parts of the export. It is removed at the end. */
  readonly folder: string;
  readonly work: Workspace;

  private expectedBytes = 1;
  private finishedBytes = 0;

  private constructor(private readonly deps: Deps) {
    this.folder = deps.paths.newScratch();
    this.work = deps.work;
  }

  static async during(
    deps: Deps,
    job: (output: Output) => Promise<void>,
  ): Promise<void> {
    const output = new Output(deps);
    await job(output).finally(() => deps.ports.files.remove(output.folder));
  }

  /** Sizes the export by a sample of its lines. Refuses what would not fit. */
  async expect(
    rowCount: number,
    lineSql: string,
    sampleSql: string,
  ): Promise<void> {
    const [[lineBytes]] = await this.work.rows<[number]>(
      `SELECT coalesce(avg(strlen(${lineSql})), 0) + 1 FROM (${sampleSql})`,
    );
    this.expectedBytes = Math.max(rowCount * lineBytes, 1);

    if (this.expectedBytes > (await this.deps.ports.files.freeBytes())) {
      throw new UserError(
        t('export.noRoom', { size: formatSize(this.expectedBytes) }),
      );
    }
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
        `COPY (${select}) TO ${sqlText(path)} (FORMAT csv, HEADER false, ${options})`,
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
