import type { Aggregation } from '../../ports/records/pivot';
import { groupDigits } from '../sheets/figures';
import type { Table } from '../sheets/Table';

const NUMBER_TYPES = /^(BIGINT|DECIMAL|DOUBLE)/;

/** The same table, with its counts, sums and averages written for reading. */
export function withFigures(
  table: Table,
  aggregations: (Aggregation | null)[] = [],
): Table {
  const shown = (text: string | null, column: number) =>
    text && isWorkedOut(aggregations[column])
      ? figureText(text, table.columns[column].sqlType)
      : text;

  return {
    columns: table.columns,
    revision: table.revision,
    rowCount: signal => table.rowCount(signal),
    summarize: (range, signal) => table.summarize(range, signal),
    close: () => table.close(),

    page: async (range, signal) =>
      (await table.page(range, signal)).map(row => ({
        ...row,
        cells: row.cells.map((text, at) => shown(text, range.columns[at])),
      })),
  };
}

/** The lowest or highest value may be a year or an id, which is no figure. */
export function isWorkedOut(aggregation?: Aggregation | null): boolean {
  return !!aggregation && aggregation !== 'min' && aggregation !== 'max';
}

export function figureText(text: string, sqlType: string): string {
  if (!NUMBER_TYPES.test(sqlType)) {
    return text;
  }
  return groupDigits(sqlType === 'DOUBLE' ? withoutNoise(text) : text);
}

function withoutNoise(digits: string): string {
  const value = Number(digits);
  const rounded = Math.abs(value) < 1 ? value.toPrecision(6) : value.toFixed(4);

  return Number.isFinite(value) ? String(Number(rounded)) : digits;
}
