import { LRUCache } from 'lru-cache';
import { Watched } from '../../../core/common/Watched';
import type { CellRange, PageRow, Table } from '../../../core/sheets/Table';
import { pageAt, pagesAround, pagesIn, rangeOf, type PageId } from './pages';

const MOST_PAGES = 60;
const MOST_REQUESTS = 2;

interface Page {
  range: CellRange;
  rows: PageRow[];
  generation: number;
  /** Higher for a page that arrived later. */
  stamp: number;
}

export interface PageListener {
  onPage(range: CellRange, rows: PageRow[]): void;
  onError(error: unknown): void;
}

/** The pages around what is on screen, for reading without waiting. */
export class PageCache {
  /** A page that is on screen and has yet to arrive, if there is one. */
  readonly awaited = new Watched<PageId | undefined>(undefined);

  private readonly pages = new LRUCache<PageId, Page>({ max: MOST_PAGES });
  private readonly requests = new Map<PageId, AbortController>();
  private readonly failures = new Map<PageId, unknown>();
  private shown: PageId[] = [];
  private wanted: PageId[] = [];
  private generation = 0;
  private arrivals = 0;

  constructor(
    private readonly table: Pick<Table, 'columns' | 'page'>,
    private readonly listener: PageListener,
  ) {}

  /** Null for a blank cell, and for one whose page has not arrived. */
  text(row: number, column: number): string | null {
    const page = this.pages.peek(pageAt(row, column));
    if (!page) {
      return null;
    }

    const { start, columns } = page.range;
    return page.rows[row - start]?.cells[column - columns[0]] ?? null;
  }

  /** A row as the newest page among these columns' has it, if any has come. */
  row(row: number, columns: readonly number[]) {
    let newest: Page | undefined;
    for (const column of columns) {
      const page = this.pages.peek(pageAt(row, column));
      if (page && page.stamp > (newest?.stamp ?? 0)) {
        newest = page;
      }
    }

    const found = newest?.rows[row - newest.range.start];
    return (
      newest &&
      found && {
        sourceRow: found.sourceRow,
        flag: found.flag,
        stamp: newest.stamp,
      }
    );
  }

  /** Loads these cells, then their neighbours, and gives up on any others. */
  show(range: CellRange, rowCount: number): void {
    this.shown = pagesIn(range);
    this.want([
      ...this.shown,
      ...pagesAround(range, rowCount, this.table.columns.length),
    ]);
  }

  /** Reads every page again. The old cells stay until the new ones come. */
  refresh(): void {
    this.generation++;
    this.failures.clear();
    this.requestNext();
  }

  stop(): void {
    this.want([]);
  }

  async load(id: PageId, signal: AbortSignal | undefined): Promise<void> {
    const { generation } = this;
    const range = rangeOf(id, this.table.columns.length);
    const rows = await this.table.page(range, signal);

    // A slow read from before a change must not replace one from after it.
    if (generation < (this.pages.peek(id)?.generation ?? 0)) {
      return;
    }

    this.pages.set(id, { range, rows, generation, stamp: ++this.arrivals });
    this.listener.onPage(range, rows);
  }

  isFresh(id: PageId): boolean {
    return this.pages.get(id)?.generation === this.generation;
  }

  private want(ids: PageId[]): void {
    this.wanted = ids;

    for (const [id, request] of this.requests) {
      if (!ids.includes(id)) {
        request.abort();
      }
    }
    this.requestNext();
  }

  private requestNext(): void {
    for (const id of this.wanted) {
      if (this.failures.has(id)) {
        this.reportIfShown(id);
      } else if (
        !this.isFresh(id) &&
        !this.requests.has(id) &&
        this.requests.size < MOST_REQUESTS
      ) {
        void this.request(id);
      }
    }

    this.awaited.set(
      this.shown.find(id => !this.pages.has(id) && !this.failures.has(id)),
    );
  }

  private reportIfShown(id: PageId): void {
    if (this.shown.includes(id)) {
      this.listener.onError(this.failures.get(id));
    }
  }

  private async request(id: PageId): Promise<void> {
    const { generation } = this;
    const request = new AbortController();
    this.requests.set(id, request);

    try {
      await this.load(id, request.signal);
    } catch (error) {
      // A table that changed under the request deserves another try.
      if (!request.signal.aborted && generation === this.generation) {
        this.failures.set(id, error);
      }
    }

    this.requests.delete(id);
    this.requestNext();
  }
}
