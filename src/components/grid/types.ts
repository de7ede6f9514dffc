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
  mark?: 'edited' | 'error' | 'total' | 'faded';
  align?: 'left' | 'right';
}

/** `sourceRow` is null in the room below the last row. */
export type CellLookup = (
  cell: CellPosition & { sourceRow: number | null },
) => CellLook | undefined;

/** Where a search matches in a text, in order. `end` is excluded. */
export type MatchFinder = (
  text: string,
  column: number,
) => { start: number; end: number }[];

/** Empty cells past the table's last row and column. */
export interface Margins {
  rows: number;
  columns: number;
}

/** The top row on screen, and how many columns have scrolled past. */
export interface ScrollPosition {
  row: number;
  x: number;
}

export interface ScrollTarget extends Partial<CellPosition> {
  /**
   * `nearest`, the default, moves as little as shows the cell. `middle` centres
   * a row that is out of sight.
   */
  align?: 'nearest' | 'top' | 'middle';
}

export interface GridHandle {
  scrollTo(target: ScrollTarget): void;
  widthOf(column: number): number;
  /** Takes the keys of a hardware keyboard. */
  focus(): void;
}

export interface KeyPress {
  key: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
}
