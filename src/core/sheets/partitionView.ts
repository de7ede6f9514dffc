import { range } from 'd3-array';
import type { View } from '../../ports/records/view';
import { ROW } from '../storage/rowColumns';
import type { Rows } from './SheetSnapshot';
import { buildSortKeySql, filteredSql, viewSql } from './viewSql';
import type { Workspace } from './Workspace';

const SAMPLES_PER_PARTITION = 100;

/** A partition size that sorts without spilling. Long rows cannot be merged from disk. */
export const IN_MEMORY_SORT_BYTES = 60_000_000;

interface PartitionRequest {
  view: View;
  columns: readonly number[];
  /** The number of rows that pass the view's filters. */
  rowCount: number;
  partitionCount: number;
}

/**
 * Splits `viewSql` into at most `partitionCount` SELECTs of similar size, by
 * ranges of the sort key. Concatenated, they return the view's rows in order.
 */
export async function partitionView(
  work: Workspace,
  rows: Rows,
  request: PartitionRequest,
): Promise<string[]> {
  const { view, columns, partitionCount } = request;
  const sortKey = buildSortKeySql(view, rows.columns);
  const boundaries =
    partitionCount > 1 ? await sampleBoundaries(work, rows, request) : [];

  return range(boundaries.length + 1).map(index => {
    const [lowerBound, upperBound] = [boundaries[index - 1], boundaries[index]];
    const conditions = [
      lowerBound ? `${sortKey} > ${lowerBound}` : 'true',
      upperBound ? `${sortKey} <= ${upperBound}` : 'true',
    ];

    return viewSql(rows, view, columns, conditions.join(' AND '));
  });
}

/** Returns evenly spaced quantiles of the sort key, as BLOB expressions. */
async function sampleBoundaries(
  work: Workspace,
  rows: Rows,
  { view, rowCount, partitionCount }: PartitionRequest,
): Promise<string[]> {
  const sortKey = buildSortKeySql(view, rows.columns);
  const fractions = range(1, partitionCount).map(
    index => index / partitionCount,
  );
  const stride = Math.ceil(rowCount / (partitionCount * SAMPLES_PER_PARTITION));

  const boundaries = await work.rows<[string]>(
    `SELECT hex(unnest(quantile_disc(${sortKey}, [${fractions.join(', ')}]::DOUBLE[])))
    FROM (${filteredSql(rows, view.filters)}) WHERE hash(${ROW}) % ${stride} = 0`,
  );
  return boundaries.map(([hex]) => `unhex('${hex}')`);
}
