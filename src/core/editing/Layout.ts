import type { FormulaColumn, Place } from '../../ports/records/edit';
import type { Sheet } from '../../ports/records/sheet';
import type { CellAddress } from './address';

export const FIRST_FORMULA_COL = 1_000_000;

/** Turns lasting places into where they are in the sheet now, and back. */
export class Layout {
  readonly rowCount: number;
  readonly importedCount: number;
  readonly columnCount: number;

  constructor(
    sheet: Sheet,
    private readonly formulaColumns: readonly FormulaColumn[],
  ) {
    this.rowCount = sheet.rowCount;
    this.importedCount = sheet.columns.length;
    this.columnCount = this.importedCount + formulaColumns.length;
  }

  placeOf({ row, col }: CellAddress): Place {
    return { row: this.lastingRow(row), col: this.lastingCol(col) };
  }

  /** Null once its formula column has been removed. */
  addressOf(place: Place): CellAddress | null {
    const col = this.columnIndex(place.col);
    return col === null ? null : { row: this.sourceRow(place.row), col };
  }

  lastingRow(row: number): number {
    return row < this.rowCount ? row : this.rowCount - 1 - row;
  }

  sourceRow(row: number): number {
    return row < 0 ? this.rowCount - 1 - row : row;
  }

  lastingCol(index: number): number {
    return index < this.columnCount
      ? (this.formulaColumnAt(index)?.col ?? index)
      : this.columnCount - 1 - index;
  }

  columnIndex(col: number): number | null {
    if (col < FIRST_FORMULA_COL) {
      return col < 0 ? this.columnCount - 1 - col : col;
    }

    const position = this.formulaColumns.findIndex(each => each.col === col);
    return position < 0 ? null : this.importedCount + position;
  }

  formulaColumnAt(index: number): FormulaColumn | undefined {
    return this.formulaColumns[index - this.importedCount];
  }

  isInMargin({ row, col }: Place): boolean {
    return (
      row < 0 || row >= this.rowCount || col < 0 || col >= this.importedCount
    );
  }
}
