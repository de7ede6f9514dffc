import { format } from 'date-fns/format';
import type {
  CellEdit,
  FormulaColumn,
  PinnedRows,
  Reference,
} from '../../../ports/records/edit';
import {
  columnSpan,
  pinnedRowsSql,
} from '../../formulas/ranges/referencedRows';
import { ROW } from '../../storage/rowColumns';
import type { EditDeps, EditStore } from '../EditStore';
import type { OverlaidSheet, Piece } from '../Overlay';
import { latestRevision } from '../SheetEdits';

export type RecalculationDeps = EditDeps & { store: EditStore };

/** Anything with a formula. */
export type Dependent = CellEdit | FormulaColumn;

/** What one reference covers, apart from imported cells. */
interface Covered {
  sheet: OverlaidSheet;
  span: [number, number];
  cells: CellEdit[];
  columns: FormulaColumn[];
}

/**
 * Finds what formulas read. A stamp differs whenever any of that has changed,
 * so a stale result is noticed after a restart just as after an edit.
 */
export class Inputs {
  /** By file: for each row asked about so far, whether it is pinned. */
  private readonly pinned = new Map<string, Map<number, boolean>>();

  constructor(private readonly deps: RecalculationDeps) {}

  /** The formulas whose results this one reads. */
  async precedents({ references }: Dependent): Promise<Dependent[]> {
    const covered = await Promise.all(references.map(each => this.cover(each)));

    return covered.flatMap(each =>
      each ? [...each.cells.filter(cell => cell.formula), ...each.columns] : [],
    );
  }

  /** For all that a formula reads, except the row being filled. */
  async stamp({ formula, references }: Dependent): Promise<string> {
    const fixed = references.filter(({ rows }) => rows.kind !== 'current');
    const covered = await Promise.all(fixed.map(each => this.cover(each)));
    const readsClock = /\b(TODAY|NOW)\(/i.test(formula ?? '');

    return JSON.stringify([
      readsClock && format(new Date(), 'yyyy-MM-dd'),
      ...covered.map(
        each =>
          each && [
            dataStamp(each.sheet.sheet),
            each.span,
            cellsStamp(each.cells),
            each.columns.map(column => column.revision),
          ],
      ),
    ]);
  }

  /** For all that a formula column reads to fill one piece of its sheet. */
  async pieceStamps(column: FormulaColumn): Promise<(piece: Piece) => string> {
    const shared = await this.stamp(column);
    const own = column.references.filter(({ rows }) => rows.kind === 'current');
    const covered = await Promise.all(own.map(each => this.cover(each)));

    const cols = new Set(
      covered.flatMap(each => each?.cells.map(cell => cell.col) ?? []),
    );

    return ({ edits, copy }) =>
      JSON.stringify([
        shared,
        cellsStamp(edits.filter(edit => cols.has(edit.col))),
        ...covered.map(
          each =>
            each && [
              cellsStamp(each.cells.filter(cell => cell.col < 0)),
              each.columns.map(({ col }) => copy?.fills[col]?.revision),
            ],
        ),
      ]);
  }

  private async cover(reference: Reference): Promise<Covered | null> {
    const sheet = await this.deps.store.find(reference.sheetId);
    const span = sheet && columnSpan(reference, sheet.layout);
    if (!sheet || !span) {
      return null;
    }

    const { edits, layout } = sheet;
    const { rows } = reference;
    const isInSpan = ({ col }: Dependent) => {
      const index = layout.columnIndex(col) ?? -1;
      return index >= span[0] && index <= span[1];
    };

    const cells = [...edits.cells.values()].filter(isInSpan);
    const isInRows = await this.rowTest(sheet, reference, cells);
    const isAllMargin = rows.kind === 'span' && rows.first < 0;

    return {
      sheet,
      span,
      cells: cells.filter(cell => isInRows(cell.row)),
      columns: isAllMargin ? [] : edits.columns.filter(isInSpan),
    };
  }

  private async rowTest(
    sheet: OverlaidSheet,
    { rows }: Reference,
    cells: CellEdit[],
  ): Promise<(row: number) => boolean> {
    const sourceRow = (row: number) => sheet.layout.sourceRow(row);

    if (rows.kind === 'span') {
      return row =>
        sourceRow(row) >= sourceRow(rows.first) &&
        sourceRow(row) <= sourceRow(rows.last);
    }
    if (rows.kind === 'pinned') {
      const isPinned = await this.pinnedAmong(sheet, rows, cells);
      return row => (row < 0 ? -row <= rows.below : !!isPinned.get(row));
    }
    return row => row >= 0;
  }

  private async pinnedAmong(
    sheet: OverlaidSheet,
    rows: PinnedRows,
    cells: CellEdit[],
  ) {
    const known = this.pinned.get(rows.fileName) ?? new Map<number, boolean>();
    const unknown = cells
      .map(cell => cell.row)
      .filter(row => row >= 0 && !known.has(row));

    if (unknown.length > 0) {
      const found = await this.deps.database.rows<[number]>(
        `SELECT ${ROW} FROM (${pinnedRowsSql(sheet, rows)})
         WHERE ${ROW} IN (${unknown.join(', ')})`,
      );

      unknown.forEach(row => known.set(row, false));
      found.forEach(([row]) => known.set(row, true));
      this.pinned.set(rows.fileName, known);
    }
    return known;
  }
}

/** Holds still during an import, so that formulas catch up once, at its end. */
export function dataStamp({ status, dataRevision }: OverlaidSheet['sheet']) {
  return status === 'importing' ? status : dataRevision;
}

/** Revisions only grow, so any edit, removal or both changes one of the two. */
function cellsStamp(cells: CellEdit[]): [number, number] {
  return [cells.length, latestRevision(cells)];
}
