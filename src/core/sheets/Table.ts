import type { Column } from '../../ports/records/sheet';
import type { Watchable } from '../common/Watched';

export interface TableColumn extends Column {
  /** The name on two lines, for a header that would be too wide on one. */
  heading?: { above: string; name: string };
}

/** What a grid pages through: a view of a sheet, a pivot or an answer. */
export interface Table {
  readonly columns: TableColumn[];
  /** Grows when the columns, the row count or any cell may have changed. */
  readonly revision: Watchable<number>;
  rowCount(signal?: AbortSignal): Promise<number>;
  /** Short at the end of the table. */
  page(range: CellRange, signal?: AbortSignal): Promise<PageRow[]>;
  summarize(range: CellRange, signal?: AbortSignal): Promise<RangeSummary>;
  /** Stops its work and frees what it built. */
  close(): Promise<void>;
}

/** Positions in a table, from 0. `end` is excluded. */
export interface RowRange {
  start: number;
  end: number;
}

export interface CellRange extends RowRange {
  columns: readonly number[];
}

export interface PageRow {
  sourceRow: number;
  /** As shown, one for each column asked for. */
  cells: (string | null)[];
  flag?: { reason: string; line: number | null };
}

export interface RangeSummary {
  /** The cells that are not blank. */
  count: number;
  /** How many of them are numbers, and their sum. */
  numbers: number;
  sum: number;
}
