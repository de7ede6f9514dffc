import type { DateBucket } from './pivot';

/** Which rows of a sheet are shown, and in what order. */
export interface View {
  sort: SortKey[];
  filters: Filter[];
}

export interface SortKey {
  column: number;
  descending: boolean;
}

export type Filter = ValueFilter | ConditionFilter | { kind: 'flagged' };

export interface ValueFilter {
  kind: 'values';
  column: number;
  /** `except` keeps every value that is not listed, known or not. */
  mode: 'only' | 'except';
  /** As shown in the grid. Null stands for blank cells. */
  values: (string | null)[];
  /** Set when `values` are a pivot's labels, which join a value's spellings. */
  groupedBy?: DateBucket;
}

export interface ConditionFilter {
  kind: 'condition';
  column: number;
  test: 'contains' | 'startsWith' | 'between' | 'before' | 'after' | 'empty';
  negated: boolean;
  /** As the user typed them. */
  operands: string[];
}

/** How a sheet was left, so that it reopens the same. */
export interface SavedView {
  sheetId: string;
  view: View;
  widths: Record<number, number>;
  hiddenColumns: number[];
  frozenColumns: number[];
  position: { row: number; x: number };
}
