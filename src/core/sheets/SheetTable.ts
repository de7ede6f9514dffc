import type { Column } from '../../ports/records/sheet';
import type { Filter, View } from '../../ports/records/view';
import type { Watchable } from '../common/Watched';
import type { Foundation } from '../Foundation';
import { ROW } from '../storage/rowColumns';
import type { LiveView } from './LiveView';
import { POSITION } from './order/RowOrder';
import { readPage, summarizeRange } from './readCells';
import { Search, type SearchQuery } from './search/Search';
import type { CellRange, RowRange, Table } from './Table';
import { filteredSql } from './viewSql';
import { Workspace } from './Workspace';

/** A view of a sheet. It follows the sheet's growth and edits until closed. */
export class SheetTable implements Table {
  readonly view: View;
  readonly revision: Watchable<number>;

  private readonly work: Workspace;

  constructor(
    private readonly deps: Foundation,
    private readonly live: LiveView,
  ) {
    this.view = live.view;
    this.revision = live.revision;
    this.work = new Workspace(deps);
  }

  get columns(): Column[] {
    return this.live.columns;
  }

  /** The source rows that the order covers. It lags behind a growing sheet. */
  get coveredRows(): number {
    return this.live.coveredRows;
  }

  async rowCount(signal?: AbortSignal): Promise<number> {
    const { order } = await this.live.current();
    return order.count(signal);
  }

  async page(range: CellRange, signal?: AbortSignal) {
    return readPage(this.work, await this.live.current(), range, signal);
  }

  async summarize(range: CellRange, signal?: AbortSignal) {
    return summarizeRange(this.work, await this.live.current(), range, signal);
  }

  async sourceRows(range: RowRange, signal?: AbortSignal): Promise<number[]> {
    const { order } = await this.live.current();
    return order.sourceRows(range, signal);
  }

  /** A SELECT of the source rows at these positions, in order. */
  async orderSql(range: RowRange, signal?: AbortSignal): Promise<string> {
    const { order } = await this.live.current();
    return order.orderSql(range, signal);
  }

  /** A SELECT of the `rowColumns` at these positions, in no given order. */
  async rangeSql(range: CellRange, signal?: AbortSignal): Promise<string> {
    const { rows, order } = await this.live.current();
    return order.rangeSql(rows, range, signal);
  }

  /** Null when the view does not show the row. */
  async positionOf(
    sourceRow: number,
    signal?: AbortSignal,
  ): Promise<number | null> {
    const { rows, order } = await this.live.current();
    if (sourceRow >= rows.sheet.rowCount) {
      return null;
    }

    const row = `SELECT ${sourceRow}::BIGINT AS ${ROW}`;
    const [found] = await this.work.rows<[number]>(
      `SELECT ${POSITION} FROM (${await order.placeSql(row, signal)})`,
      { lane: 'page', signal },
    );
    return found?.[0] ?? null;
  }

  /** The next position whose row also passes `filters`, wrapping at the end. */
  async nextMatching(
    filters: Filter[],
    afterPosition: number,
    signal?: AbortSignal,
  ): Promise<number | null> {
    const { rows, order } = await this.live.current();
    const matching = filteredSql(rows, filters, []);

    const [[next, first]] = await this.work.rows<(number | null)[]>(
      `SELECT min(${POSITION}) FILTER (${POSITION} > ${afterPosition}), min(${POSITION})
      FROM (${await order.placeSql(matching, signal)})`,
      { signal },
    );
    return next ?? first;
  }

  /** Searches the cells as they are now. Make another when `revision` changes. */
  search(query: SearchQuery): Search {
    return new Search(new Workspace(this.deps), this.live, query);
  }

  async close(): Promise<void> {
    await Promise.all([this.work.close(), this.live.close()]);
  }
}
