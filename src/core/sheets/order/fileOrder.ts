import { ROW } from '../../storage/rowColumns';
import type { RowRange } from '../Table';
import { POSITION, type RowOrder } from './RowOrder';

/** Every row, as it stands in the file. Nothing needs building. */
export function fileOrder(rowCount: number): RowOrder {
  const within = ({ start, end }: RowRange): RowRange => ({
    start: Math.min(start, rowCount),
    end: Math.min(end, rowCount),
  });

  return {
    isFileOrder: true,
    count: async () => rowCount,

    async sourceRows(range) {
      const { start, end } = within(range);
      return Array.from({ length: end - start }, (_, at) => start + at);
    },

    async orderSql(range) {
      const { start, end } = within(range);
      return `SELECT range AS ${ROW} FROM range(${start}, ${end})`;
    },

    rangeSql: async (rows, range) =>
      rows.sql({ columns: range.columns, rows: within(range) }),

    placeSql: async select =>
      `SELECT *, ${ROW} AS ${POSITION} FROM (${select})`,

    close: async () => {},
  };
}
