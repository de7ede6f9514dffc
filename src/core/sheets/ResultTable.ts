import type { Column } from '../../ports/records/sheet';
import { Watched } from '../common/Watched';
import { fileOrder } from './order/fileOrder';
import { readPage, summarizeRange, type OrderedRows } from './readCells';
import type { ResultRows } from './resultRows';
import type { CellRange, PageRow, RangeSummary, Table } from './Table';
import type { Workspace } from './Workspace';

/** Pages through a file of results, which never changes. */
export class ResultTable implements Table {
  readonly columns: Column[];
  readonly revision = new Watched(0);

  private readonly ordered: OrderedRows;

  constructor(
    protected readonly work: Workspace,
    rows: ResultRows,
  ) {
    this.columns = rows.columns;
    this.ordered = { rows, order: fileOrder(rows.rowCount) };
  }

  rowCount(): Promise<number> {
    return this.ordered.order.count();
  }

  page(range: CellRange, signal?: AbortSignal): Promise<PageRow[]> {
    return readPage(this.work, this.ordered, range, signal);
  }

  summarize(range: CellRange, signal?: AbortSignal): Promise<RangeSummary> {
    return summarizeRange(this.work, this.ordered, range, signal);
  }

  close(): Promise<void> {
    return this.work.close();
  }
}
