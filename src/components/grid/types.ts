export interface CellPosition {
  /** The place in the table as shown, from 0. */
  row: number;
  /** The column's own index, wherever it is shown. */
  column: number;
}

/** A rectangle of cells. The anchor is the active cell. */
export interface Selection {
  anchor: CellPosition;
  focus: CellPosition;
}

/** How one cell differs from what its table gives. */
export interface CellLook {
  /** Shown instead of the table's text. */
  text?: string | null;
  mark?: 'edited' | 'error' | 'total';
  align?: 'left' | 'right';
}

/** `sourceRow` is null in the room below the last row. */
export type CellLookup = (
  cell: CellPosition & { sourceRow: number | null },
) => CellLook | undefined;

/** Where a search matches in a text, as `[start, end)` pairs in order. */
export type MatchFinder = (text: string, column: number) => [number, number][];

/** Empty cells past the table's last row and column. */
export interface Margins {
  rows: number;
  columns: number;
}

/** The top row on screen, and how far the columns are scrolled. */
export interface ScrollPosition {
  row: number;
  x: number;
}

export interface ScrollTarget extends Partial<CellPosition> {
  /** `nearest`, the default, moves as little as shows the cell. */
  align?: 'nearest' | 'top' | 'middle';
}

export interface GridHandle {
  scrollTo(target: ScrollTarget): void;
  /** Takes the keys of a hardware keyboard. */
  focus(): void;
}
