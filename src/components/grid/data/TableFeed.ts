import { Watched } from '../../../core/common/Watched';
import type { Table } from '../../../core/sheets/Table';
import type { Column } from '../../../ports/records/sheet';
import { ContentLengths } from './ContentLengths';
import { PageCache } from './PageCache';
import { pageAt } from './pages';

// An import changes its table many times a second, and needs the cores itself.
const GROWTH_PAUSE_MS = 300;

export interface FeedState {
  columns: Column[];
  rowCount: number;
  /** The table's revision when it was last counted. */
  revision: number;
  error: unknown;
}

export interface FeedCell {
  sourceRow: number;
  text: string | null;
}

/** Keeps a grid supplied from a table, and follows the table's changes. */
export class TableFeed<T extends Table = Table> {
  readonly state: Watched<FeedState>;
  /** Grows with every page, since rows may be drawn before they are asked for. */
  readonly arrivals = new Watched(0);
  readonly pages: PageCache;

  private constructor(
    readonly table: T,
    readonly lengths: ContentLengths,
  ) {
    this.state = new Watched<FeedState>({
      columns: table.columns,
      rowCount: 0,
      revision: table.revision.get(),
      error: undefined,
    });

    this.pages = new PageCache(table, {
      onPage: (range, rows) => {
        lengths.measure(range.columns, rows);

        this.arrivals.set(this.arrivals.get() + 1);
      },
      onError: error => this.fail(error),
    });
  }

  /** Resolves once the rows are counted and the first page is in hand. */
  static async open<T extends Table>(
    table: T,
    signal: AbortSignal,
    lengths = new ContentLengths(),
  ): Promise<TableFeed<T>> {
    const feed = new TableFeed(table, lengths);
    const [rowCount] = await Promise.all([
      table.rowCount(signal),
      feed.pages.load(pageAt(0, 0), signal),
    ]);

    feed.state.patch({ rowCount });
    return feed;
  }

  /** Follows the table until the returned function is called. */
  follow(): () => void {
    const following = new AbortController();
    let isCatchingUp = false;

    const catchUp = async () => {
      if (isCatchingUp) {
        return;
      }

      isCatchingUp = true;
      while (this.isBehind() && !following.signal.aborted) {
        await this.reread(following.signal);
      }
      isCatchingUp = false;
    };

    const undos = [this.table.revision, this.state].map(watched =>
      watched.subscribe(catchUp),
    );
    void catchUp();

    return () => {
      undos.forEach(undo => undo());
      following.abort();
      this.pages.stop();
    };
  }

  readonly retry = (): void => {
    this.state.patch({ revision: -1, error: undefined });
  };

  /** The cell as it is now. Undefined past the last row. */
  async read(
    row: number,
    column: number,
    signal?: AbortSignal,
  ): Promise<FeedCell | undefined> {
    const id = pageAt(row, column);
    if (this.isBehind() || !this.pages.isFresh(id)) {
      await this.pages.load(id, signal);
    }

    const found = this.pages.row(row, [column]);
    return (
      found && {
        sourceRow: found.sourceRow,
        text: this.pages.text(row, column),
      }
    );
  }

  private isBehind(): boolean {
    return this.state.get().revision !== this.table.revision.get();
  }

  private async reread(signal: AbortSignal): Promise<void> {
    const revision = this.table.revision.get();
    const before = this.state.get().rowCount;
    this.state.patch({ error: undefined });
    this.pages.refresh();

    try {
      const rowCount = await this.table.rowCount(signal);
      this.state.patch({ columns: this.steadyColumns(), rowCount, revision });
    } catch (error) {
      this.state.patch({ revision, error: signal.aborted ? undefined : error });
    }

    if (this.state.get().rowCount > before) {
      await new Promise<void>(resolve => setTimeout(resolve, GROWTH_PAUSE_MS));
    }
  }

  /** The same array while nothing in it differs, which spares a new layout. */
  private steadyColumns(): Column[] {
    const known = this.state.get().columns;
    const { columns } = this.table;

    return JSON.stringify(known) === JSON.stringify(columns) ? known : columns;
  }

  private fail(error: unknown): void {
    if (!this.state.get().error) {
      this.state.patch({ error });
    }
  }
}
