import pLimit from 'p-limit';
import { t } from '../../i18n';
import type { CellEdit, Place } from '../../ports/records/edit';
import { UserError } from '../common/errors';
import { Calculation } from '../formulas/Calculation';
import { cellResult, evaluate } from '../formulas/evaluate';
import { isFormula } from '../formulas/syntax/parseFormula';
import { bindFormula, type Writing } from '../formulas/writing/bindFormula';
import { Workspace } from '../sheets/Workspace';
import type { CellAddress } from './address';
import type { EditDeps } from './EditStore';
import { FormulaColumns } from './FormulaColumns';
import { History } from './History';
import type { OverlaidSheet } from './Overlay';
import type { Overlays } from './Overlays';
import { placeKey } from './SheetEdits';
import { readInputs, type TypedInput } from './typedInput';

export interface CellInput extends CellAddress {
  /** Null puts the imported cell back. */
  input: string | null;
}

/** What a place is to hold. Null is no edit. */
interface Content {
  place: Place;
  edit: Omit<CellEdit, keyof Place | 'sheetId' | 'revision'> | null;
}

const NO_RESULT: TypedInput = {
  value: '',
  typed: { kind: 'blank' },
  canonical: '',
};
const NO_FORMULA = { formula: null, references: [] };

/** Changes cells. Each change is stored when it resolves; formulas follow in the background. */
export class Editor {
  readonly columns: FormulaColumns;

  private readonly histories = new Map<string, History>();
  // Reading an input takes a query, and edits must land in the order made.
  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: EditDeps & { overlays: Overlays }) {
    this.columns = new FormulaColumns(deps, sheetId => this.history(sheetId));
  }

  history(sheetId: string): History {
    const history = this.histories.get(sheetId) ?? new History();

    this.histories.set(sheetId, history);
    return history;
  }

  setCell(
    sheetId: string,
    cell: CellAddress,
    input: string,
    writing?: Writing,
  ): Promise<void> {
    return this.setCells(sheetId, [{ ...cell, input }], writing);
  }

  putBack(sheetId: string, cell: CellAddress): Promise<void> {
    return this.setCells(sheetId, [{ ...cell, input: null }]);
  }

  /** One step to undo. Nothing changes if any input is refused. */
  setCells(
    sheetId: string,
    cells: CellInput[],
    writing?: Writing,
  ): Promise<void> {
    return this.inTurn(async () => {
      const sheet = await this.deps.overlays.store.open(sheetId);
      await this.change(sheetId, await this.read(sheet, cells, writing));
    });
  }

  /** Rewords a cell's formula. Its references stay, in the same order. */
  reword(edit: CellEdit, formula: string): Promise<void> {
    const place = { row: edit.row, col: edit.col };
    const reworded = { ...edit, ...NO_RESULT, formula, stamp: null };

    return this.inTurn(() =>
      this.change(edit.sheetId, [{ place, edit: reworded }]),
    );
  }

  /** Gives the place that changed, if it was a cell. */
  async undo(sheetId: string): Promise<Place | undefined> {
    return (await this.inTurn(() => this.history(sheetId).take('undo')))?.place;
  }

  async redo(sheetId: string): Promise<Place | undefined> {
    return (await this.inTurn(() => this.history(sheetId).take('redo')))?.place;
  }

  /** What a formula would give in a cell, by default the first below the data. */
  async calculate(
    sheetId: string,
    formula: string,
    cell?: CellAddress,
  ): Promise<TypedInput> {
    const { store, recalculator } = this.deps.overlays;
    await recalculator.settled([sheetId]);

    const sheet = await store.open(sheetId);
    const bound = await bindFormula(this.deps, sheet, formula, 'cell');
    const home = cell ?? { row: sheet.layout.rowCount, col: 0 };

    return Workspace.during(this.deps, undefined, work =>
      cellResult(
        work,
        evaluate(bound, new Calculation(work, home), store.find),
      ),
    );
  }

  private async read(
    sheet: OverlaidSheet,
    cells: CellInput[],
    writing?: Writing,
  ): Promise<Content[]> {
    const { layout } = sheet;
    const contents = new Map<string, Content>();

    for (const col of new Set(cells.map(cell => cell.col))) {
      const inColumn = cells.filter(cell => cell.col === col);
      if (
        layout.formulaColumnAt(col) &&
        inColumn.some(({ row }) => row < layout.rowCount)
      ) {
        throw new UserError(t('editing.filledByFormula'));
      }

      const texts = inColumn.map(({ input }) =>
        input && !isFormula(input) ? input : '',
      );
      const values = await readInputs(
        this.deps.database,
        texts,
        sheet.sheet.columns[col],
      );

      for (const [at, { input, ...address }] of inColumn.entries()) {
        const place = layout.placeOf(address);
        const isRemoval =
          input === null || (input === '' && layout.isInMargin(place));
        const content =
          input && isFormula(input)
            ? {
                ...NO_RESULT,
                ...(await bindFormula(
                  this.deps,
                  sheet,
                  input,
                  'cell',
                  writing,
                )),
              }
            : { ...values[at], ...NO_FORMULA };

        contents.set(placeKey(place), {
          place,
          edit: isRemoval ? null : { ...content, stamp: null },
        });
      }
    }

    return [...contents.values()];
  }

  private async change(sheetId: string, after: Content[]): Promise<void> {
    const before = await this.write(sheetId, after);

    this.history(sheetId).record({
      undo: () => this.write(sheetId, before),
      redo: () => this.write(sheetId, after),
      place: after[0]?.place,
    });
  }

  /** Gives what the places held before. */
  private async write(
    sheetId: string,
    contents: Content[],
  ): Promise<Content[]> {
    const { store, recalculator } = this.deps.overlays;
    let before: Content[] = [];

    await store.commit(sheetId, ({ cells }, revision) => {
      before = contents.map(({ place }) => ({
        place,
        edit: cells.get(placeKey(place)) ?? null,
      }));

      return {
        cells: contents.flatMap(({ place, edit }) =>
          edit ? { ...edit, ...place, sheetId, revision } : [],
        ),
        removedCells: contents
          .filter(({ edit }) => !edit)
          .map(({ place }) => place),
      };
    });

    recalculator.request();
    return before;
  }
}
