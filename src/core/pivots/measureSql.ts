import type { Column, SqlType } from '../../ports/records/sheet';
import { straySql } from '../sheets/cellSql';
import { scaleOf } from '../sheets/figures';
import { valueOf } from '../storage/rowColumns';
import type { Measure } from './PivotPlan';

/** A figure that can be worked out for small groups and then merged, exactly. */
export interface MergeableSql {
  /** Aggregates over the sheet's rows, each with its alias. */
  parts: string[];
  /** The figure, as an aggregate over the parts that `pick` keeps. */
  merged(pick: (part: string) => string): string;
}

export function measureType({ agg, column }: Measure): SqlType {
  if (!column || agg === 'count' || agg === 'distinct') {
    return 'BIGINT';
  }
  if (agg === 'min' || agg === 'max') {
    return column.sqlType;
  }
  return agg === 'sum' ? sumType(column) : 'DOUBLE';
}

/** Null for a figure that needs every value, such as a median. */
export function mergeableSql(
  { agg, column }: Measure,
  name: string,
): MergeableSql | null {
  if (!column) {
    return { parts: [], merged: pick => `sum(${pick('amount')})::BIGINT` };
  }

  const [part, count] = [`${name}_part`, `${name}_count`];
  const value = valueOf(column.index);
  const total = `sum(${value})::${sumType(column)} AS ${part}`;

  switch (agg) {
    case 'count':
      return {
        parts: [`count(${value}) + count(${straySql(column)}) AS ${part}`],
        merged: pick => `sum(${pick(part)})::BIGINT`,
      };
    case 'sum':
      return { parts: [total], merged: pick => `sum(${pick(part)})` };
    case 'avg':
      return {
        parts: [total, `count(${value}) AS ${count}`],
        merged: pick => `sum(${pick(part)}) / sum(${pick(count)})`,
      };
    case 'min':
    case 'max':
      return {
        parts: [`${agg}(${value}) AS ${part}`],
        merged: pick => `${agg}(${pick(part)})`,
      };
    default:
      return null;
  }
}

/** Parquet would store the engine's own sum of whole numbers as a double. */
function sumType(column: Column): SqlType {
  return column.sqlType === 'DOUBLE'
    ? 'DOUBLE'
    : `DECIMAL(38,${scaleOf(column)})`;
}
