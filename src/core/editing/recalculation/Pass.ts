import type { CellEdit, FormulaColumn } from '../../../ports/records/edit';
import { throwIfCancelled } from '../../common/cancellation';
import { Calculation } from '../../formulas/Calculation';
import { cellResult, evaluate } from '../../formulas/evaluate';
import { fault } from '../../formulas/faults';
import { constant, type Operand } from '../../formulas/Operand';
import { Workspace } from '../../sheets/Workspace';
import type { OverlaidSheet } from '../Overlay';
import { placeKey } from '../SheetEdits';
import { fillColumn } from './fillColumn';
import type { Dependent, Inputs, RecalculationDeps } from './Inputs';
import { tidyCopies } from './tidyCopies';

interface PassOptions {
  signal: AbortSignal;
  /** Null when the fill has ended. */
  onFill(column: FormulaColumn, progress: number | null): void;
}

const CYCLE_STAMP = 'cycle';

/** Brings stale formulas up to date, each after those that it reads. */
export class Pass {
  private readonly visited = new Set<string>();
  private readonly path: string[] = [];
  private readonly inCycle = new Set<string>();

  constructor(
    private readonly deps: RecalculationDeps,
    private readonly inputs: Inputs,
    private readonly options: PassOptions,
  ) {}

  async refreshSheet(sheetId: string): Promise<void> {
    const { store } = this.deps;
    const { edits, layout } = await store.open(sheetId);
    const cells = [...edits.cells.values()].filter(
      cell => cell.formula && layout.addressOf(cell),
    );

    for (const dependent of [...cells, ...edits.columns]) {
      await this.refresh(dependent);
    }
    await tidyCopies(this.deps, await store.open(sheetId), this.options.signal);
  }

  /** With `isNew`, fills a column that is not stored yet, or not with this formula. */
  async refresh(dependent: Dependent, isNew = false): Promise<void> {
    const key = `${dependent.sheetId} ${'row' in dependent ? placeKey(dependent) : dependent.col}`;
    throwIfCancelled(this.options.signal);

    if (this.visited.has(key)) {
      const start = this.path.indexOf(key);
      if (start >= 0) {
        this.path.slice(start).forEach(member => this.inCycle.add(member));
      }
      return;
    }

    this.visited.add(key);
    this.path.push(key);
    for (const precedent of await this.inputs.precedents(dependent)) {
      await this.refresh(precedent);
    }
    this.path.pop();

    const isCircular = this.inCycle.has(key);
    await Workspace.during(this.deps, this.options.signal, work =>
      'row' in dependent
        ? this.refreshCell(work, dependent, isCircular)
        : this.refreshColumn(work, dependent, isCircular, isNew),
    );
  }

  private async refreshCell(
    work: Workspace,
    cell: CellEdit,
    isCircular: boolean,
  ) {
    const stamp = isCircular ? CYCLE_STAMP : await this.inputs.stamp(cell);
    if (stamp === cell.stamp) {
      return;
    }

    const sheet = await this.deps.store.open(cell.sheetId);
    const result = await cellResult(
      work,
      this.evaluate(work, sheet, cell, isCircular),
    );

    await this.deps.store.commit(cell.sheetId, ({ cells }, revision) => {
      // A change made meanwhile stops the pass, and this result may have missed it.
      throwIfCancelled(this.options.signal);

      const current = cells.get(placeKey(cell));
      const isSame =
        JSON.stringify(result.typed) === JSON.stringify(cell.typed);
      const updated = {
        ...cell,
        ...result,
        stamp,
        revision: isSame ? cell.revision : revision,
      };

      return { cells: current === cell ? [updated] : [] };
    });
  }

  private async refreshColumn(
    work: Workspace,
    column: FormulaColumn,
    isCircular: boolean,
    isNew: boolean,
  ) {
    const stampOf = isCircular
      ? () => CYCLE_STAMP
      : await this.inputs.pieceStamps(column);
    const sheet = await this.deps.store.open(column.sheetId);

    const stale = sheet.pieces
      .map(piece => [piece, stampOf(piece)] as const)
      .filter(
        ([{ copy }, stamp]) =>
          isNew || copy?.fills[column.col]?.stamp !== stamp,
      );
    if (stale.length === 0 && !isNew) {
      return;
    }

    const { signal, onFill } = this.options;
    const onProgress = (progress: number) => {
      onFill(column, progress);
      throwIfCancelled(signal);
    };

    try {
      onProgress(0);
      const formula = await this.evaluate(work, sheet, column, isCircular);
      await fillColumn(this.deps, work, {
        sheet,
        column,
        formula,
        stamps: new Map(stale),
        onProgress,
      });
    } finally {
      onFill(column, null);
    }
  }

  private async evaluate(
    work: Workspace,
    { layout }: OverlaidSheet,
    dependent: Dependent,
    isCircular: boolean,
  ): Promise<Operand> {
    const { formula, references, col } = dependent;
    if (isCircular || !formula) {
      return constant(fault('cycle'));
    }

    const home = {
      row: 'row' in dependent ? layout.sourceRow(dependent.row) : null,
      col: layout.columnIndex(col) ?? layout.columnCount,
    };
    return evaluate(
      { formula, references },
      new Calculation(work, home),
      this.deps.store.find,
    );
  }
}
