import type { Column, Sheet } from '../../ports/records/sheet';
import type { View } from '../../ports/records/view';
import { Watched } from '../common/Watched';
import type { Foundation } from '../Foundation';
import { fileOrder } from './order/fileOrder';
import type { RowOrder } from './order/RowOrder';
import { ViewOrder } from './order/ViewOrder';
import type { SheetSnapshot } from './SheetSnapshot';
import { Workspace } from './Workspace';

const MIN_PAUSE_MS = 250;

// Sorting a growing sheet again and again must leave the cores to its import.
const PAUSE_PER_MS_WORKED = 3;

const ignore = () => {};

/**
 * Keeps a view in step with its sheet. New rows join the order; edits only
 * change cells, so that a row never moves from under the finger editing it.
 */
export class LiveView {
  readonly revision = new Watched(0);

  private order: ViewOrder | null;
  private readonly openOrders = new Set<ViewOrder>();
  /** The sheet as it stood when its rows, and its edits, were last announced. */
  private announced: { data: string; edits: number };
  private isCatchingUp = false;
  private pause?: ReturnType<typeof setTimeout>;
  private isClosed = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly deps: Foundation,
    readonly view: View,
    private snapshot: SheetSnapshot,
    private readonly takeSnapshot: () => Promise<SheetSnapshot>,
  ) {
    const { sheet } = snapshot;

    this.announced = { data: dataStamp(sheet), edits: sheet.editRevision };
    this.order = this.startOrder(snapshot);
    this.unsubscribe = deps.library.state.subscribe(() => this.follow());
    this.follow();
  }

  get columns(): Column[] {
    return this.snapshot.columns;
  }

  get coveredRows(): number {
    return (this.order?.snapshot ?? this.snapshot).sheet.rowCount;
  }

  /** The latest cells, in the order that is on screen. */
  async current(): Promise<{ rows: SheetSnapshot; order: RowOrder }> {
    const rows = await this.takeSnapshot();
    this.snapshot = rows;

    return { rows, order: this.order ?? fileOrder(rows.sheet.rowCount) };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribe();
    clearTimeout(this.pause);
    await this.closeOrders([]);
  }

  private follow(): void {
    const sheet = this.deps.library.findSheet(this.snapshot.sheet.id);
    if (!sheet || this.isClosed) {
      return;
    }

    if (sheet.editRevision !== this.announced.edits) {
      this.announced.edits = sheet.editRevision;
      void this.announce();
    }

    if (dataStamp(sheet) !== this.announced.data && !this.isCatchingUp) {
      this.announced.data = dataStamp(sheet);
      void this.catchUp();
    }
  }

  /** A failure here is met again, and shown, by whoever reads next. */
  private async announce(): Promise<void> {
    await this.current().catch(ignore);

    if (!this.isClosed) {
      this.revision.set(this.revision.get() + 1);
    }
  }

  private async catchUp(): Promise<void> {
    const startedAt = Date.now();

    this.isCatchingUp = true;
    await this.replaceOrder().catch(ignore);
    await this.announce();

    const worked = Date.now() - startedAt;
    const isGrowing = this.snapshot.sheet.status === 'importing';
    const pause = isGrowing ? worked * PAUSE_PER_MS_WORKED : 0;

    if (!this.isClosed) {
      this.pause = setTimeout(
        () => {
          this.isCatchingUp = false;
          this.follow();
        },
        Math.max(MIN_PAUSE_MS, pause),
      );
    }
  }

  /** The old order stays on screen until the new one is whole. */
  private async replaceOrder(): Promise<void> {
    const previous = this.order;
    const next = this.startOrder(await this.takeSnapshot());

    await next?.positions().catch(ignore);
    this.order = next;

    // Pages that are on their way still read the previous order.
    await this.closeOrders(this.isClosed ? [] : [previous, next]);
  }

  private startOrder(snapshot: SheetSnapshot): ViewOrder | null {
    const { sort, filters } = this.view;
    if (this.isClosed || sort.length + filters.length === 0) {
      return null;
    }

    const order = new ViewOrder(new Workspace(this.deps), snapshot, this.view);
    this.openOrders.add(order);
    order.positions().catch(ignore);

    return order;
  }

  private async closeOrders(kept: (ViewOrder | null)[]): Promise<void> {
    const closing = [...this.openOrders].filter(order => !kept.includes(order));

    closing.forEach(order => this.openOrders.delete(order));
    await Promise.all(closing.map(order => order.close()));
  }
}

function dataStamp({ dataRevision, rowCount }: Sheet): string {
  return `${dataRevision}.${rowCount}`;
}
