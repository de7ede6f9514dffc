import type { Column } from '../../ports/records/sheet';

/** The first column is the X axis, and every other numeric one is a series. */
export function seriesColumns(columns: Column[]): Column[] {
  return columns.slice(1).filter(column => column.type === 'number');
}

export function canChart(columns: Column[]): boolean {
  return seriesColumns(columns).length > 0;
}
