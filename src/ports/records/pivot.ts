export type Aggregation =
  'count' | 'sum' | 'avg' | 'min' | 'max' | 'distinct' | 'median' | 'p95';

export type DateBucket = 'none' | 'hour' | 'day' | 'month';

/** Fields are column names. */
export interface PivotSpec {
  id: string;
  sheetId: string;
  rows: string[];
  cols: string[];
  values: { field: string; agg: Aggregation }[];
  dateBucket: DateBucket;
  /** Orders the rows by their total of the first value, not by their labels. */
  largestFirst?: boolean;
  /** The highest among a sheet's pivots is the one used last. */
  recency: number;
}

export type PivotLayout = Omit<PivotSpec, 'id' | 'sheetId' | 'recency'>;
