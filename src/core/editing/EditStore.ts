import pLimit from 'p-limit';
import type { WorkingCopy } from '../../ports/records/edit';
import type { Foundation } from '../Foundation';
import { sharedWork } from '../sheets/sharedWork';
import type { Checksums } from '../storage/Checksums';
import type { ChunkIndex, StoredSheet } from '../storage/ChunkIndex';
import { ROW, textOf, valueOf } from '../storage/rowColumns';
import { storedRowsSql } from '../storage/storedRowsSql';
import { unusedEditFiles } from './editFiles';
import { layOver, type OverlaidSheet, type Overlay } from './Overlay';
import type { Patch } from './patchedSql';
import {
  NO_EDITS,
  placeFromKey,
  storeChanges,
  withChanges,
  type EditChanges,
  type SheetEdits,
} from './SheetEdits';

export type EditDeps = Foundation & {
  checksums: Checksums;
  chunks: ChunkIndex;
};

/** Every sheet's edits, cached. A change is stored before anyone sees it. */
export class EditStore {
  private readonly cache = new Map<string, () => Promise<SheetEdits>>();
  private readonly overlays = new WeakMap<
    SheetEdits,
    { dataRevision: number; overlay: Overlay }
  >();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly deps: EditDeps,
    private readonly onCopyLost: () => void,
  ) {
    deps.library.beforeSheetDeleted(({ id }) => {
      this.cache.delete(id);
    });
  }

  async open(sheetId: string): Promise<OverlaidSheet> {
    const stored = await this.deps.chunks.read(sheetId);
    return { ...stored, ...(await this.over(stored)) };
  }

  /** Null once the sheet has been deleted. */
  readonly find = async (sheetId: string): Promise<OverlaidSheet | null> =>
    this.deps.library.findSheet(sheetId) ? this.open(sheetId) : null;

  async over(stored: StoredSheet): Promise<Overlay> {
    const { id, dataRevision } = stored.sheet;
    const edits = await this.read(id);

    const known = this.overlays.get(edits);
    if (known?.dataRevision === dataRevision) {
      return known.overlay;
    }

    const overlay = layOver(
      stored,
      edits,
      await this.restoredCells(stored, edits),
    );
    this.overlays.set(edits, { dataRevision, overlay });
    return overlay;
  }

  /** `change` is given the edits as they stand, and the revision being made. */
  commit(
    sheetId: string,
    change: (edits: SheetEdits, revision: number) => EditChanges,
  ): Promise<void> {
    const { library, chunks, paths, ports } = this.deps;
    const pathOf = (copy: WorkingCopy) =>
      `${paths.sheet(sheetId)}/${copy.chunk.fileName}`;

    return this.inTurn(async () => {
      const before = await this.read(sheetId);
      const editRevision = library.sheet(sheetId).editRevision + 1;
      const changes = change(before, editRevision);
      const after = withChanges(before, changes);

      const saved = library.updateSheet(
        sheetId,
        { editRevision, edited: after.cells.size + after.columns.length > 0 },
        storeChanges(sheetId, changes),
      );
      // Whoever hears of the new revision must find the new edits.
      const outcome = saved.then(
        () => after,
        () => before,
      );
      this.cache.set(sheetId, () => outcome);
      await saved.catch(async error => {
        const unused = (changes.copies ?? []).map(pathOf);
        await Promise.all(unused.map(path => ports.files.remove(path)));
        throw error;
      });

      chunks.removeLater(
        [...before.copies.values()]
          .filter(copy => after.copies.get(copy.index) !== copy)
          .map(pathOf),
      );
    });
  }

  private read(sheetId: string): Promise<SheetEdits> {
    const read =
      this.cache.get(sheetId) ?? sharedWork(() => this.loadAndSweep(sheetId));

    this.cache.set(sheetId, read);
    return read();
  }

  private async loadAndSweep(sheetId: string): Promise<SheetEdits> {
    const { files, store } = this.deps.ports;
    const folder = this.deps.paths.sheet(sheetId);
    const [cells, columns, copies, names] = await Promise.all([
      store.list('cellEdits', { sheetId }),
      store.list('formulaColumns', { sheetId }),
      store.list('workingCopies', { sheetId }),
      files.list(folder),
    ]);

    const present = new Set(names);
    const edits = withChanges(NO_EDITS, {
      cells,
      columns,
      copies: copies.filter(copy => present.has(copy.chunk.fileName)),
    });

    edits.copies.forEach(copy =>
      this.deps.checksums.checkBeforeUse(copy.chunk, () => this.drop(copy)),
    );

    await Promise.all(
      unusedEditFiles(names, edits).map(name =>
        files.remove(`${folder}/${name}`),
      ),
    );
    return edits;
  }

  private async drop(damaged: WorkingCopy): Promise<void> {
    const { sheetId, index } = damaged;

    await this.commit(sheetId, ({ copies }) => ({
      removedCopies: copies.get(index) === damaged ? [index] : [],
    }));
    this.onCopyLost();
  }

  /** The imported cells under edits that a working copy holds, but that are gone. */
  private async restoredCells(
    stored: StoredSheet,
    edits: SheetEdits,
  ): Promise<Patch[]> {
    const places = [...edits.copies.values()]
      .flatMap(copy => copy.edits.filter(key => !edits.cells.has(key)))
      .map(placeFromKey);

    const columns = stored.sheet.columns.map(async ({ index: col }) => {
      const rows = places
        .filter(place => place.col === col)
        .map(({ row }) => row);
      if (rows.length === 0) {
        return [];
      }

      const found = await this.deps.database.rows<
        [number, string | null, string | null]
      >(
        `SELECT ${ROW}, ${textOf(col)}, ${valueOf(col)}::VARCHAR
         FROM (${storedRowsSql(stored, { columns: [col], rows })})`,
        { lane: 'page' },
      );
      return found.map(([row, text, value]) => ({ row, col, text, value }));
    });

    return (await Promise.all(columns)).flat();
  }
}
