import type { EngineValue } from '../../../ports/Engine';
import type {
  Chunk,
  ImportRecipe,
  Sheet,
  SourcePosition,
} from '../../../ports/records/sheet';
import type { Change } from '../../../ports/SheetStore';
import type { Foundation } from '../../Foundation';
import type { Cells } from '../../storage/Cells';
import {
  chunkCopy,
  newChunkFileName,
  readFilesSql,
  sealFile,
} from '../../storage/chunkFiles';
import type { ChunkIndex } from '../../storage/ChunkIndex';
import { ChunkWriter, type ChunkFile } from '../../storage/ChunkWriter';
import { slotsOf } from '../../storage/layouts';
import { FLAG, ROW } from '../../storage/rowColumns';
import { settleChunks } from '../../storage/settleChunks';
import { storedRowsSql, type SheetPart } from '../../storage/storedRowsSql';
import { ColumnJudge } from '../../storage/typing/ColumnJudge';

export type StorageDeps = Foundation & { chunks: ChunkIndex };

/** Changes to one sheet's chunks, which nobody sees until they are published. */
export class SheetBuild {
  readonly writer: ChunkWriter;
  private readonly published = new Set<string>();

  private constructor(
    private readonly deps: StorageDeps,
    readonly recipe: ImportRecipe,
    public chunks: readonly Chunk[],
    readonly signal: AbortSignal,
  ) {
    const { database, ports, paths } = deps;
    const judge = new ColumnJudge(recipe.columns, recipe.plan.decimalPoint);
    const folder = paths.sheet(recipe.sheetId);

    this.writer = new ChunkWriter(judge, {
      database,
      files: ports.files,
      folder,
      signal,
    });
  }

  /** However `work` ends, the files that it did not publish are removed. */
  static async during<T>(
    deps: StorageDeps,
    sheetId: string,
    signal: AbortSignal,
    work: (build: SheetBuild) => Promise<T>,
  ): Promise<T> {
    const { sheet, chunks } = await deps.chunks.read(sheetId);
    const [recipe] = await deps.ports.store.list('importRecipes', { sheetId });

    // It has only a preview, or a full disk took its files before its failure was stored.
    const startsOver =
      sheet.status === 'importing' &&
      (!recipe.next || (await deps.chunks.lacksFiles(sheetId)));
    const build = startsOver
      ? new SheetBuild(deps, { ...recipe, next: null }, [], signal)
      : new SheetBuild(deps, recipe, chunks, signal);

    return work(build).finally(() => build.removeUnpublished());
  }

  get rowCount(): number {
    const last = this.chunks[this.chunks.length - 1];
    return last ? last.firstRow + last.rowCount : 0;
  }

  add(file: ChunkFile, start: SourcePosition): void {
    if (file.rowCount > 0) {
      this.chunks = [...this.chunks, this.nextChunk(file, start)];
    }
  }

  /** Runs a query over a SELECT of the rows so far. */
  query<Row extends EngineValue[]>(
    sqlOver: (stored: string) => string,
    part: SheetPart,
  ): Promise<Row[]> {
    const { chunks, deps, signal } = this;
    const sheet = { columns: this.writer.judge.columns() };
    const folder = deps.paths.sheet(this.recipe.sheetId);

    return deps.database.rows<Row>(
      sqlOver(storedRowsSql({ sheet, folder, chunks }, part)),
      { lane: 'chunk', signal },
    );
  }

  /** Writes the row's chunk again, so that no other row moves. */
  async replaceRow(row: number, cells: Cells): Promise<void> {
    const { database, paths, ports } = this.deps;
    const { writer, signal } = this;

    const single = { ...(await writer.write(cells)), firstRow: row };
    const [old] = this.chunks.filter(chunk => chunk.firstRow <= row).slice(-1);

    const sheet = { columns: writer.judge.columns() };
    const folder = paths.sheet(this.recipe.sheetId);
    const [before, added] = [old, single].map(chunk =>
      storedRowsSql({ sheet, folder, chunks: [chunk] }),
    );
    const rows = `SELECT * FROM (${before}) WHERE ${ROW} <> ${row}
      UNION ALL ${added} ORDER BY ${ROW}`;

    const fileName = newChunkFileName();
    const path = writer.pathOf({ fileName });
    const { sql, layout } = chunkCopy(rows, sheet.columns, path);

    writer.fileNames.push(fileName);
    await database.query(sql, { lane: 'chunk', signal });
    const checksum = await sealFile(ports.files, path);

    const [[flaggedCount]] = await database.rows<[number]>(
      `SELECT count(${FLAG}) FROM ${readFilesSql([path])}`,
      { lane: 'chunk', signal },
    );
    this.chunks = this.chunks.map(chunk =>
      chunk === old
        ? { ...old, fileName, layout, flaggedCount, checksum }
        : chunk,
    );
  }

  /** Shows a sheet's first rows before their types are known. */
  async preview(draft: ChunkFile, start: SourcePosition): Promise<void> {
    const { sheetId } = this.recipe;
    const columns = this.writer.judge.columns().slice(0, slotsOf(draft).length);

    await this.deps.chunks.commit(sheetId, [this.nextChunk(draft, start)], {
      columns,
    });
    this.published.add(draft.fileName);
  }

  /** Resolves with whether any chunk had to be rewritten. */
  async settle(): Promise<boolean> {
    const before = this.chunks;

    this.chunks = await settleChunks(
      before,
      this.writer,
      this.deps.ports.device.cores,
    );
    return this.chunks.some((chunk, index) => chunk !== before[index]);
  }

  /** `next` is where an import that is killed after this carries on. */
  async publish(
    next: SourcePosition | null,
    fields: Partial<Sheet> = {},
    also: Change[] = [],
  ): Promise<void> {
    const { judge } = this.writer;
    const { chunks } = this;
    const record = { ...this.recipe, next, columns: [...judge.evidence] };

    await this.deps.chunks.commit(
      record.sheetId,
      chunks,
      { ...fields, columns: judge.columns() },
      [{ put: 'importRecipes', record }, ...also],
    );
    chunks.forEach(({ fileName }) => this.published.add(fileName));
  }

  private nextChunk(file: ChunkFile, start: SourcePosition): Chunk {
    return {
      ...file,
      sheetId: this.recipe.sheetId,
      index: this.chunks.length,
      firstRow: this.rowCount,
      firstByte: start.offset,
      firstLine: start.line,
    };
  }

  private async removeUnpublished(): Promise<void> {
    await Promise.allSettled(
      this.writer.fileNames
        .filter(fileName => !this.published.has(fileName))
        .map(fileName =>
          this.deps.ports.files.remove(this.writer.pathOf({ fileName })),
        ),
    );
  }
}
