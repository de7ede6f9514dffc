import type { Aggregation } from '../../ports/records/pivot';
import type { PivotRequest } from '../pivots/PivotPlan';

/** A plain value, since it travels as a route parameter. */
export type ChartSource = ResultSource | ({ kind: 'pivot' } & PivotRequest);

export interface ResultSource {
  kind: 'result';
  parquetPath: string;
  /** How each column was aggregated, by position, where that is known. */
  aggregations: (Aggregation | null)[];
}
