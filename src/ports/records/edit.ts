import type { Chunk, SqlType } from './sheet';
import type { View } from './view';

/**
 * A cell's lasting identity, which holds as rows and columns are added. The
 * margins count down from -1, so they always follow the last row or column.
 */
export interface Place {
  /** The source row, from 0, whatever view the cell was seen in. */
  row: number;
  /** An imported column's index, or a formula column's `col`. */
  col: number;
}

export type ErrorCode =
  '#DIV/0!' | '#N/A' | '#NAME?' | '#NULL!' | '#NUM!' | '#REF!' | '#VALUE!';

/** How a number is shown when it counts days, as Excel's dates do. */
export type DateFormat = 'date' | 'datetime' | 'time';

export type CellValue =
  | { kind: 'blank' }
  /** `written` is set for a number that stands in a text column. */
  | { kind: 'number'; value: number; format?: DateFormat; written?: string }
  | { kind: 'text'; value: string }
  | { kind: 'bool'; value: boolean }
  | { kind: 'error'; code: ErrorCode; reason: string };

/** The cells that one reference meant when it was written. */
export interface Reference {
  sheetId: string;
  /** The first and last column, as in `Place`. */
  cols: [number, number];
  rows: ReferencedRows;
}

export type ReferencedRows =
  /** The first and last row in file order, as in `Place`. */
  | { kind: 'span'; first: number; last: number }
  /** Every row of data, those added later too. */
  | { kind: 'all' }
  /** In a formula column, the row being filled. */
  | { kind: 'current' }
  | PinnedRows;

/** The rows of a sorted or filtered view, listed in a file in the sheet's folder. */
export interface PinnedRows {
  kind: 'pinned';
  fileName: string;
  count: number;
  /** How many rows of the margin follow them. */
  below: number;
  view: View;
}

/** A formula as typed, with what each reference in it meant, in order. */
export interface BoundFormula {
  formula: string;
  references: Reference[];
}

export interface CellEdit extends Place {
  sheetId: string;
  /** As shown: what was typed, or the formula's result. */
  value: string;
  typed: CellValue;
  /** The value in plain digits or as an ISO date, however it was spelled. */
  canonical: string;
  formula: string | null;
  references: Reference[];
  /** Stands for the inputs of a formula's result. Null until it has one. */
  stamp: string | null;
  /** The sheet's `editRevision` when the value last changed. */
  revision: number;
}

/** One formula that fills a whole added column. */
export interface FormulaColumn extends BoundFormula {
  sheetId: string;
  /** Never reused, and larger than any imported column's index. */
  col: number;
  name: string;
  sqlType: SqlType;
  /** Its position in working copies, counted from the last imported column. */
  slot: number;
  /** The sheet's `editRevision` when any of its values last changed. */
  revision: number;
}

/** A chunk rewritten with its edits and formula columns. It can be rebuilt. */
export interface WorkingCopy {
  sheetId: string;
  index: number;
  /** Read in place of the imported chunk. */
  chunk: Chunk;
  /** Stands for the imported chunk and columns that it was made from. */
  origin: string;
  /** The places of the edits in it, and the latest of their revisions. */
  edits: string[];
  revision: number;
  /** By each formula column's `col`. */
  fills: Partial<Record<number, ColumnFill>>;
}

/** A formula column's values in one working copy. */
export interface ColumnFill {
  /** Stands for the inputs that they came from. */
  stamp: string;
  revision: number;
  census: ResultCensus;
}

/** What the column's type is judged by. */
export type ResultCensus = [
  numbers: number,
  texts: number,
  logicals: number,
  decimalPlaces: number,
  largest: number,
];
