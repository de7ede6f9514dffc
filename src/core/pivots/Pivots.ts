import pLimit from 'p-limit';
import type { PivotLayout, PivotSpec } from '../../ports/records/pivot';
import type { Sheet } from '../../ports/records/sheet';
import type { Change } from '../../ports/SheetStore';
import { onAbort, throwIfCancelled } from '../common/cancellation';
import type { Overlays } from '../editing/Overlays';
import type { Foundation } from '../Foundation';
import type { Importer } from '../importing/Importer';
import { checkStrays } from '../sheets/checkStrays';
import type { Sheets } from '../sheets/Sheets';
import { filteredSql } from '../sheets/viewSql';
import { Workspace } from '../sheets/Workspace';
import { computePivot } from './computePivot';
import { isEmptyLayout, isSameLayout, usableLayout } from './layout';
import {
  columnsRead,
  planPivot,
  type PivotInput,
  type PivotRequest,
} from './PivotPlan';
import { PivotTable } from './PivotTable';
import { savedRowsSql } from './savedRowsSql';

const MAX_REMEMBERED = 20;

type Deps = Foundation & {
  imports: Importer;
  overlays: Overlays;
  sheets: Sheets;
};

/** Computes pivots, remembers them and saves them as sheets. */
export class Pivots {
  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: Deps) {}

  async prepare(
    work: Workspace,
    { sheetId, filters, layout }: PivotRequest,
  ): Promise<PivotInput> {
    await this.deps.overlays.settled(work.signal, [sheetId]);

    const snapshot = await this.deps.sheets.snapshot(sheetId);
    const { rows, cols, measures } = planPivot(layout, snapshot.columns);

    const distinct = measures.flatMap(
      ({ agg, column }) => (agg === 'distinct' && column) || [],
    );
    const grouped = [...rows, ...cols, ...distinct].map(({ index }) => index);

    const { columns } = await checkStrays(work, snapshot, grouped);
    const plan = planPivot(layout, columns);

    return {
      plan,
      rowsSql: filteredSql(snapshot, filters, columnsRead(plan)),
      rowCount: snapshot.sheet.rowCount,
    };
  }

  /** The table is the caller's to close. */
  async open(request: PivotRequest, signal?: AbortSignal): Promise<PivotTable> {
    const work = new Workspace(this.deps);
    const unlink = onAbort(signal, () => work.close());

    try {
      const input = await this.prepare(work, request);
      const pivot = await computePivot(work, input);
      throwIfCancelled(signal);
      return new PivotTable(work, pivot, request.filters);
    } catch (error) {
      await work.close();
      throw error;
    } finally {
      unlink();
    }
  }

  saveAsSheet(
    table: PivotTable,
    sheet: Pick<Sheet, 'name' | 'folderId'>,
    signal?: AbortSignal,
  ): Promise<Sheet> {
    return Workspace.during(this.deps, signal, async work => {
      const file = await work.write(await savedRowsSql(work, table.pivot));
      const result = { ...sheet, parquetPath: file.path };

      return this.deps.imports.saveResult(result, signal);
    });
  }

  /** A sheet's pivots, the latest first. */
  async remembered(sheetId: string): Promise<PivotSpec[]> {
    const { columns } = await this.deps.sheets.snapshot(sheetId);

    return (await this.stored(sheetId))
      .map(spec => ({ ...spec, ...usableLayout(spec, columns) }))
      .filter(spec => !isEmptyLayout(spec));
  }

  /** Keeps a pivot as the sheet's latest. An emptied one is forgotten. */
  remember(sheetId: string, id: string, layout: PivotLayout): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.stored(sheetId);
      const recency = (stored[0]?.recency ?? 0) + 1;
      const record = { ...layout, id, sheetId, recency };

      const kept = stored
        .filter(spec => spec.id !== id && !isSameLayout(spec, layout))
        .slice(0, MAX_REMEMBERED - 1);
      const changes = stored
        .filter(spec => !kept.includes(spec))
        .map((spec): Change => ({
          remove: 'pivotSpecs',
          where: { sheetId, id: spec.id },
        }));

      if (!isEmptyLayout(layout)) {
        changes.push({ put: 'pivotSpecs', record });
      }
      await this.deps.ports.store.commit(changes);
    });
  }

  private async stored(sheetId: string): Promise<PivotSpec[]> {
    const specs = await this.deps.ports.store.list('pivotSpecs', { sheetId });
    return specs.sort((a, b) => b.recency - a.recency);
  }
}
