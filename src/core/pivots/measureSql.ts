import type { Column, SqlType } from '../../ports/records/sheet';
import { straySql } from '../sheets/cellSql';
import { scaleOf } from '../sheets/figures';
import { valueOf } from '../storage/rowColumns';
import type { Measure } from './PivotPlan';

/** A figure that can be worked out for small groups and then merged, exactly. */
export interface MergeableSql {
  /** Aggregates over the sheet's rows, each with its alias. */
  parts: string[];
  /** The figure, as an aggregate over the parts. */
  merged: string;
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
    return { parts: [], merged: 'sum(amount)::BIGINT' };
  }

  const value = valueOf(column.index);
  const total = `sum(${value})::${sumType(column)} AS ${name}_part`;

  switch (agg) {
    case 'count':
      return {
        parts: [`count(${value}) + count(${straySql(column)}) AS ${name}_part`],
        merged: `sum(${name}_part)::BIGINT`,
      };
    case 'sum':
      return { parts: [total], merged: `sum(${name}_part)` };
    case 'avg':
      return {
        parts: [total, `count(${value}) AS ${name}_count`],
        merged: `sum(${name}_part) / sum(${name}_count)`,
      };
    case 'min':
    case 'max':
      return {
        parts: [`${agg}(${value}) AS ${name}_part`],
        merged: `${agg}(${name}_part)`,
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
