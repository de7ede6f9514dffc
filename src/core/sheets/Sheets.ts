import type { Sheet } from '../../ports/records/sheet';
import type { SavedView, View } from '../../ports/records/view';
import type { Overlays } from '../editing/Overlays';
import type { Foundation } from '../Foundation';
import type { ChunkIndex } from '../storage/ChunkIndex';
import {
  profileColumn,
  type ColumnProfile,
  type ProfileRequest,
} from './columnProfile';
import { LiveView } from './LiveView';
import { PercentColumns } from './PercentColumns';
import { describeResult } from './resultRows';
import { ResultTable } from './ResultTable';
import { sharedWork } from './sharedWork';
import type { SheetSnapshot } from './SheetSnapshot';
import { SheetTable } from './SheetTable';
import type { Table } from './Table';
import { listValues, type ValueList, type ValueListRequest } from './valueList';
import { PLAIN_VIEW, usableView } from './viewSql';
import { Workspace } from './Workspace';

type Deps = Foundation & { chunks: ChunkIndex; overlays: Overlays };

/** Reads sheets: their rows through a view, and what their columns hold. */
export class Sheets {
  // A sheet's record is replaced at every change, so it keys its own snapshot.
  private readonly snapshots = new WeakMap<
    Sheet,
    () => Promise<SheetSnapshot>
  >();
  private readonly percents: PercentColumns;

  constructor(private readonly deps: Deps) {
    this.percents = new PercentColumns(deps.database);
  }

  async snapshot(sheetId: string): Promise<SheetSnapshot> {
    const sheet = this.deps.library.sheet(sheetId);
    const take =
      this.snapshots.get(sheet) ?? sharedWork(() => this.takeSnapshot(sheetId));

    this.snapshots.set(sheet, take);
    return take();
  }

  async open(sheetId: string, view: View): Promise<SheetTable> {
    const take = () => this.snapshot(sheetId);
    const live = new LiveView(this.deps, view, await take(), take);

    return new SheetTable(this.deps, live);
  }

  /** Pages through a Parquet file of results, such as an answer. */
  async openResult(parquetPath: string): Promise<Table> {
    const work = new Workspace(this.deps);
    return new ResultTable(work, await describeResult(work, parquetPath));
  }

  valueList(
    sheetId: string,
    request: ValueListRequest,
    signal?: AbortSignal,
  ): Promise<ValueList> {
    return Workspace.during(this.deps, signal, async work =>
      listValues(work, await this.snapshot(sheetId), request),
    );
  }

  profile(
    sheetId: string,
    request: ProfileRequest,
    signal?: AbortSignal,
  ): Promise<ColumnProfile> {
    return Workspace.during(this.deps, signal, async work =>
      profileColumn(work, await this.snapshot(sheetId), request),
    );
  }

  /** How the sheet was left, or how it first opens. */
  async savedView(sheetId: string): Promise<SavedView> {
    const [saved] = await this.deps.ports.store.list('savedViews', { sheetId });

    if (saved) {
      const { columns } = await this.snapshot(sheetId);
      return { ...saved, view: usableView(saved.view, columns) };
    }

    return {
      sheetId,
      view: PLAIN_VIEW,
      widths: {},
      hiddenColumns: [],
      frozenColumns: [],
      position: { row: 0, x: 0 },
    };
  }

  async saveView(record: SavedView): Promise<void> {
    // A screen saves as it closes, which may be because its sheet was deleted.
    if (this.deps.library.findSheet(record.sheetId)) {
      await this.deps.ports.store.commit([{ put: 'savedViews', record }]);
    }
  }

  private async takeSnapshot(sheetId: string): Promise<SheetSnapshot> {
    const stored = await this.deps.chunks.read(sheetId);
    const overlay = await this.deps.overlays.over(stored);
    const { dataRevision, editRevision } = stored.sheet;

    const snapshot = {
      ...stored,
      ...overlay,
      revision: `${dataRevision}.${editRevision}`,
    };
    return { ...snapshot, columns: await this.percents.mark(snapshot) };
  }
}
