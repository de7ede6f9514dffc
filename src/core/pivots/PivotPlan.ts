import { t } from '../../i18n';
import type {
  Aggregation,
  DateBucket,
  PivotLayout,
} from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import type { Filter } from '../../ports/records/view';
import { UserError } from '../common/errors';
import { columnNamed } from '../sheets/columnNamed';
import { aggregationsFor } from './layout';

export interface PivotRequest {
  sheetId: string;
  filters: Filter[];
  layout: PivotLayout;
}

/** A figure for each group. Without a column, it counts rows. */
export interface Measure {
  column: Column | null;
  agg: Aggregation;
}

/** A layout, with its fields found in the sheet. */
export interface PivotPlan {
  rows: Column[];
  cols: Column[];
  measures: Measure[];
  dateBucket: DateBucket;
  largestFirst: boolean;
}

/** A plan, and the rows that it covers. */
export interface PivotInput {
  plan: PivotPlan;
  /** A SELECT of `rowColumns`. */
  rowsSql: string;
  /** The most rows that it can have. */
  rowCount: number;
}

export function planPivot(layout: PivotLayout, columns: Column[]): PivotPlan {
  const find = (name: string) => columnNamed(columns, name);

  const measures = layout.values.map(({ field, agg }) => {
    const column = find(field);
    if (!aggregationsFor(column).includes(agg)) {
      throw new UserError(t('pivot.notNumbers', { field }));
    }
    return { column, agg };
  });

  return {
    rows: layout.rows.map(find),
    cols: layout.cols.map(find),
    measures: measures.length > 0 ? measures : [{ column: null, agg: 'count' }],
    dateBucket: layout.dateBucket,
    largestFirst: layout.largestFirst ?? false,
  };
}

export function columnsRead({ rows, cols, measures }: PivotPlan): number[] {
  const measured = measures.flatMap(({ column }) => column ?? []);
  return [...rows, ...cols, ...measured].map(({ index }) => index);
}

/** The column that a figure is in the units of. A count has none. */
export function measuredColumn({ agg, column }: Measure): Column | null {
  return agg === 'count' || agg === 'distinct' ? null : column;
}
