import { t } from '../../i18n';
import type { CellValue, FormulaColumn } from '../../ports/records/edit';
import { UserError } from '../common/errors';
import { Calculation } from '../formulas/Calculation';
import { evaluate } from '../formulas/evaluate';
import { Scope } from '../formulas/sql/Scope';
import { shownSql } from '../formulas/sql/shown';
import { cellColumns, cellFrom, finite } from '../formulas/sql/Value';
import { bindFormula, type Writing } from '../formulas/writing/bindFormula';
import { Workspace } from '../sheets/Workspace';
import { ROW } from '../storage/rowColumns';
import { pinnedFiles } from './editFiles';
import type { EditDeps } from './EditStore';
import type { History } from './History';
import { FIRST_FORMULA_COL } from './Layout';
import type { Overlays } from './Overlays';

interface ColumnDraft {
  /** Set to change a column that exists. */
  col?: number;
  name: string;
  formula: string;
}

interface SampleResult {
  row: number;
  text: string;
  typed: CellValue;
}

/** Adds, changes and removes formula columns. A cancelled change leaves no trace. */
export class FormulaColumns {
  constructor(
    private readonly deps: EditDeps & { overlays: Overlays },
    private readonly history: (sheetId: string) => History,
  ) {}

  /** Resolves once every row has its value. */
  async save(
    sheetId: string,
    draft: ColumnDraft,
    writing: Writing = {},
  ): Promise<void> {
    if (this.deps.library.sheet(sheetId).status === 'importing') {
      throw new UserError(t('editing.column.stillImporting'));
    }

    const before = await this.find(sheetId, draft.col);
    const after = await this.bind(sheetId, draft, writing);
    await this.fill(after, writing.signal);

    this.history(sheetId).record({
      undo: () => (before ? this.fill(before) : this.drop(after)),
      redo: () => this.fill(after),
    });
  }

  async rename(sheetId: string, col: number, name: string): Promise<void> {
    const { store, recalculator } = this.deps.overlays;
    const before = await this.find(sheetId, col);
    const setName = (newName: string) =>
      recalculator.change(sheetId, () =>
        store.commit(sheetId, ({ columns }) => ({
          columns: columns
            .filter(each => each.col === col)
            .map(each => ({ ...each, name: newName })),
        })),
      );

    if (before && before.name !== name) {
      await setName(name);
      this.history(sheetId).record({
        undo: () => setName(before.name),
        redo: () => setName(name),
      });
    }
  }

  async remove(sheetId: string, col: number): Promise<void> {
    const column = await this.find(sheetId, col);

    if (column) {
      await this.drop(column);
      this.history(sheetId).record({
        undo: () => this.fill(column),
        redo: () => this.drop(column),
      });
    }
  }

  /** What a draft would give in some rows. Refuses one that cannot fill a column. */
  async preview(
    sheetId: string,
    draft: ColumnDraft,
    rows: number[],
    writing: Writing = {},
  ) {
    const { paths, ports } = this.deps;
    const column = await this.bind(sheetId, draft, writing);

    try {
      return await this.sample(column, rows, writing.signal);
    } finally {
      const folder = paths.sheet(sheetId);
      await Promise.all(
        pinnedFiles(column).map(name =>
          ports.files.remove(`${folder}/${name}`),
        ),
      );
    }
  }

  /** Works rows out afresh. A stored error has only its code; these have their reasons. */
  async sample(
    column: FormulaColumn,
    rows: number[],
    signal?: AbortSignal,
  ): Promise<SampleResult[]> {
    const { store } = this.deps.overlays;
    const { layout, sql } = await store.open(column.sheetId);
    const home = {
      row: null,
      col: layout.columnIndex(column.col) ?? layout.columnCount,
    };

    return Workspace.during(this.deps, signal, async work => {
      const result = await evaluate(
        column,
        new Calculation(work, home),
        store.find,
      );
      const scope = new Scope(sql({ rows }));
      const value = finite(result.read(scope, 0), scope);

      const list = [ROW, shownSql(value, scope), ...cellColumns(value)];
      const found = await work.rows<[number, string | null]>(
        scope.select(list.join(', ')),
      );

      return found
        .map(([row, text, ...slots]) => ({
          row,
          text: text ?? '',
          typed: cellFrom(slots),
        }))
        .sort((a, b) => rows.indexOf(a.row) - rows.indexOf(b.row));
    });
  }

  private async find(sheetId: string, col: number | undefined) {
    const { edits } = await this.deps.overlays.store.open(sheetId);
    return edits.columns.find(column => column.col === col);
  }

  private async bind(
    sheetId: string,
    draft: ColumnDraft,
    writing: Writing,
  ): Promise<FormulaColumn> {
    const sheet = await this.deps.overlays.store.open(sheetId);

    return {
      ...(await bindFormula(
        this.deps,
        sheet,
        draft.formula,
        'column',
        writing,
      )),
      sheetId,
      col: draft.col ?? FIRST_FORMULA_COL + sheet.sheet.editRevision,
      name: draft.name,
      // Filling settles these.
      sqlType: 'VARCHAR',
      slot: 0,
      revision: 0,
    };
  }

  private fill(column: FormulaColumn, signal?: AbortSignal): Promise<void> {
    const { store, recalculator } = this.deps.overlays;

    return recalculator.change(
      column.sheetId,
      async pass => {
        const { edits } = await store.open(column.sheetId);
        const others = edits.columns.filter(({ col }) => col !== column.col);
        const taken = new Set(others.map(other => other.slot));

        let slot = 0;
        while (taken.has(slot)) {
          slot++;
        }
        await pass.refresh({ ...column, slot }, true);
      },
      signal,
    );
  }

  private drop({ sheetId, col }: FormulaColumn): Promise<void> {
    const { store, recalculator } = this.deps.overlays;

    return recalculator.change(sheetId, () =>
      store.commit(sheetId, () => ({ removedColumns: [col] })),
    );
  }
}
