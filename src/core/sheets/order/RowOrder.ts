import type { Rows } from '../SheetSnapshot';
import type { CellRange, RowRange } from '../Table';

/** BIGINT: a row's place in a view, from 0. */
export const POSITION = '_position';

/** Which source row stands at each position of a view. */
export interface RowOrder {
  /** Whether every row stands at its own number. */
  readonly isFileOrder: boolean;
  count(signal?: AbortSignal): Promise<number>;
  /** The source rows at these positions, in order. */
  sourceRows(range: RowRange, signal?: AbortSignal): Promise<number[]>;
  /** The same as a SELECT of ROW, for a range of any size. */
  orderSql(range: RowRange, signal?: AbortSignal): Promise<string>;
  /** A SELECT of the cells in a range of any size, in no given order. */
  rangeSql(rows: Rows, range: CellRange, signal?: AbortSignal): Promise<string>;
  /** Keeps the rows of a SELECT that are in the view, and adds their POSITION. */
  placeSql(select: string, signal?: AbortSignal): Promise<string>;
  close(): Promise<void>;
}
