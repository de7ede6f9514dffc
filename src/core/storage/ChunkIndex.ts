import { sum } from 'd3-array';
import type { Chunk, Sheet } from '../../ports/records/sheet';
import type { Change } from '../../ports/SheetStore';
import type { Foundation, Service } from '../Foundation';
import type { Checksums } from './Checksums';
import { isChunkFileName } from './chunkFiles';

/** A sheet's record and its chunks, as they stood at one moment. */
export interface StoredSheet {
  sheet: Sheet;
  chunks: readonly Chunk[];
  folder: string;
}

/** A query that began before a chunk was replaced may still open its old file. */
const KEEP_REPLACED_MS = 120_000;

/** The row-offset index of every sheet, cached. */
export class ChunkIndex implements Service {
  private readonly cache = new Map<string, Promise<readonly Chunk[]>>();
  private readonly replaced = new Map<
    ReturnType<typeof setTimeout>,
    string[]
  >();

  constructor(private readonly deps: Foundation & { checksums: Checksums }) {
    deps.library.state.subscribe(() => this.forgetDeleted());
  }

  async read(sheetId: string): Promise<StoredSheet> {
    const { library, paths } = this.deps;

    for (;;) {
      const cached = this.chunksOf(sheetId);
      const chunks = await cached;
      const sheet = library.sheet(sheetId);

      if (this.cache.get(sheetId) === cached) {
        return { sheet, chunks, folder: paths.sheet(sheetId) };
      }
    }
  }

  /** Makes `chunks` the sheet's rows, in one transaction with the rest. */
  async commit(
    sheetId: string,
    chunks: readonly Chunk[],
    fields: Partial<Sheet>,
    also: Change[] = [],
  ): Promise<void> {
    const before = await this.chunksOf(sheetId);
    const total = (count: 'rowCount' | 'flaggedCount') =>
      sum(chunks, chunk => chunk[count]);

    const saved = this.deps.library.updateSheet(
      sheetId,
      ({ dataRevision }) => ({
        ...fields,
        rowCount: total('rowCount'),
        flaggedCount: total('flaggedCount'),
        dataRevision: dataRevision + 1,
      }),
      [...indexChanges(before, chunks), ...also],
    );

    this.cache.set(
      sheetId,
      saved.then(
        () => chunks,
        () => before,
      ),
    );
    await saved;

    this.removeLater(
      before
        .filter(({ index, fileName }) => chunks[index]?.fileName !== fileName)
        .map(({ fileName }) => `${this.deps.paths.sheet(sheetId)}/${fileName}`),
    );
  }

  /** Drops every row. The files go first, since the disk may be full. */
  async clear(sheetId: string, fields: Partial<Sheet>): Promise<void> {
    await this.sweep(sheetId, []);
    await this.commit(sheetId, [], fields);
  }

  async lacksFiles(sheetId: string): Promise<boolean> {
    const { chunks, folder } = await this.read(sheetId);
    const present = new Set(await this.deps.ports.files.list(folder));

    return chunks.some(({ fileName }) => !present.has(fileName));
  }

  /** Removes replaced files once no query can still need them. */
  removeLater(paths: string[]): void {
    if (paths.length > 0) {
      const timer = setTimeout(() => this.removeNow(timer), KEEP_REPLACED_MS);
      this.replaced.set(timer, paths);
    }
  }

  async close(): Promise<void> {
    await Promise.all(
      [...this.replaced.keys()].map(timer => this.removeNow(timer)),
    );
  }

  private chunksOf(sheetId: string): Promise<readonly Chunk[]> {
    let chunks = this.cache.get(sheetId);

    if (!chunks) {
      chunks = this.loadAndSweep(sheetId);
      chunks.catch(() => this.cache.delete(sheetId));
      this.cache.set(sheetId, chunks);
    }
    return chunks;
  }

  /** A kill can leave files that the index never gained, or no longer has. */
  private async loadAndSweep(sheetId: string): Promise<Chunk[]> {
    const chunks = await this.deps.ports.store.list('chunks', { sheetId });

    chunks.forEach(chunk => this.deps.checksums.checkBeforeUse(chunk));
    await this.sweep(sheetId, chunks);
    return chunks;
  }

  private async sweep(sheetId: string, kept: readonly Chunk[]): Promise<void> {
    const { files } = this.deps.ports;
    const folder = this.deps.paths.sheet(sheetId);
    const indexed = new Set(kept.map(chunk => chunk.fileName));

    const names = await files.list(folder);
    const strays = names.filter(
      name => isChunkFileName(name) && !indexed.has(name),
    );
    await Promise.all(strays.map(name => files.remove(`${folder}/${name}`)));
  }

  private async removeNow(timer: ReturnType<typeof setTimeout>): Promise<void> {
    const paths = this.replaced.get(timer) ?? [];

    clearTimeout(timer);
    this.replaced.delete(timer);
    await Promise.allSettled(
      paths.map(path => this.deps.ports.files.remove(path)),
    );
  }

  private forgetDeleted(): void {
    for (const sheetId of this.cache.keys()) {
      if (!this.deps.library.findSheet(sheetId)) {
        this.cache.delete(sheetId);
      }
    }
  }
}

function indexChanges(
  before: readonly Chunk[],
  after: readonly Chunk[],
): Change[] {
  const changed = after.filter(
    ({ index, fileName }) => before[index]?.fileName !== fileName,
  );

  return [
    ...changed.map((record): Change => ({ put: 'chunks', record })),
    ...before.slice(after.length).map(({ sheetId, index }): Change => ({
      remove: 'chunks',
      where: { sheetId, index },
    })),
  ];
}
