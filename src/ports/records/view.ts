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

export type Filter =
  ValueFilter | ConditionFilter | GroupFilter | { kind: 'flagged' };

export interface ValueFilter {
  kind: 'values';
  column: number;
  /** `except` keeps every value that is not listed, known or not. */
  mode: 'only' | 'except';
  /** As shown in the grid. Null stands for blank cells. */
  values: (string | null)[];
}

export interface ConditionFilter {
  kind: 'condition';
  column: number;
  test: 'contains' | 'startsWith' | 'between' | 'before' | 'after' | 'empty';
  negated: boolean;
  /** As the user typed them. */
  operands: string[];
}

/** The rows of a pivot's groups, which join all the spellings of a value. */
export interface GroupFilter {
  kind: 'groups';
  columns: number[];
  mode: 'only' | 'except';
  /** Each has a label for every column, such as `2025-03-14 09:00` for an hour. */
  groups: (string | null)[][];
  dateBucket: DateBucket;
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
