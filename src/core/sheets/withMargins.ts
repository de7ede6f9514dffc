import type { SheetSnapshot } from './SheetSnapshot';
import type { SheetTable } from './SheetTable';
import type { CellRange, PageRow, RangeSummary, Table } from './Table';

/** Reads ranges that may reach past a view's last row or column, as a selection can. */
export function withMargins(
  table: SheetTable,
  takeSnapshot: () => Promise<SheetSnapshot>,
): Pick<Table, 'page' | 'summarize'> {
  async function divide(range: CellRange, signal?: AbortSignal) {
    const { sheet, margin } = await takeSnapshot();
    const shown = await table.rowCount(signal);

    const firstBelow = Math.max(range.start, shown);
    return {
      data: {
        ...range,
        start: Math.min(range.start, shown),
        end: Math.min(range.end, shown),
      },
      rowsBelow: Array.from(
        { length: range.end - firstBelow },
        (_, step) => sheet.rowCount + firstBelow - shown + step,
      ),
      inColumns: margin.filter(({ col }) => range.columns.includes(col)),
    };
  }

  return {
    async page(range, signal) {
      const { data, rowsBelow, inColumns } = await divide(range, signal);
      const texts = new Map(
        inColumns.map(({ row, col, text }) => [`${row} ${col}`, text]),
      );

      const rows: PageRow[] = [
        ...(await table.page(data, signal)),
        ...rowsBelow.map(sourceRow => ({ sourceRow, cells: [] })),
      ];
      return rows.map(({ sourceRow, cells }) => ({
        sourceRow,
        cells: range.columns.map(
          (col, at) => cells[at] ?? texts.get(`${sourceRow} ${col}`) ?? null,
        ),
      }));
    },

    async summarize(range, signal) {
      const { data, rowsBelow, inColumns } = await divide(range, signal);
      let summary = await table.summarize(data, signal);

      for (const { row, value } of inColumns) {
        const position = (await table.positionOf(row, signal)) ?? -1;
        const isBeside = position >= data.start && position < data.end;

        if (isBeside || rowsBelow.includes(row)) {
          summary = including(summary, value);
        }
      }
      return summary;
    },
  };
}

function including(
  { count, numbers, sum }: RangeSummary,
  value: unknown,
): RangeSummary {
  return typeof value === 'number'
    ? { count: count + 1, numbers: numbers + 1, sum: sum + value }
    : { count: count + 1, numbers, sum };
}
