import { t } from '../../i18n';
import type { Product, ProductId, PurchaseOutcome } from '../../ports/Billing';
import type { Ports } from '../../ports';
import type { Entitlement } from '../../ports/records/plan';
import { Cancelled, UserError, userMessage } from '../common/errors';
import { Watched } from '../common/Watched';
import type { Foundation, Service } from '../Foundation';
import { FREE, isUpgrade, tierAllows, type PlanNeed } from './tiers';

export interface PlanState {
  entitlement: Entitlement;
  /** What the user is waiting to do. Upgrade is open while this is set. */
  blocked: PlanNeed | null;
  /** A purchase that the store has yet to approve. */
  pending: ProductId | null;
  /** Why the last call to the store failed. */
  storeError: string | null;
}

interface Waiter {
  need: PlanNeed;
  resolve(allowed: boolean): void;
}

/** The user's plan, and the work that waits for a better one. */
export class Plans implements Service {
  readonly state = new Watched<PlanState>({
    entitlement: FREE,
    blocked: null,
    pending: null,
    storeError: null,
  });

  private readonly ports: Ports;
  private waiters: Waiter[] = [];
  private stopListening?: () => void;
  private closed = false;

  /**
   * Why the last purchase or restore failed. It outlasts a recheck, since the
   * closing of the store's own sheet sets one off.
   */
  private checkoutError: string | null = null;

  constructor({ ports }: Foundation) {
    this.ports = ports;
  }

  /** Starts on the last known entitlement, without waiting for the store. */
  async load(): Promise<void> {
    const [entitlement = FREE] = await this.ports.store.list('entitlement');
    this.state.patch({ entitlement });

    this.stopListening = this.ports.billing.onChanged(() => this.recheck());
    void this.refresh();
  }

  async close(): Promise<void> {
    this.closed = true;
    this.stopListening?.();
    this.decline();
  }

  allows(need: PlanNeed): boolean {
    return tierAllows(this.state.get().entitlement.tier, need);
  }

  /**
   * True at once when the plan allows it. Otherwise Upgrade opens: true after
   * a purchase that covers the need, false when the user leaves.
   */
  async require(need: PlanNeed): Promise<boolean> {
    return (
      this.allows(need) ||
      new Promise(resolve =>
        this.setWaiters([...this.waiters, { need, resolve }]),
      )
    );
  }

  /** The user left Upgrade, so everything that waits is refused. */
  decline(): void {
    this.checkoutError = null;
    this.waiters.forEach(waiter => waiter.resolve(false));
    this.setWaiters([]);
  }

  async products(): Promise<Product[]> {
    const products = await this.ports.billing.loadProducts();
    if (products.length === 0) {
      throw new UserError(t('plans.store.notSold'));
    }
    return products;
  }

  /** Null when the store failed; `storeError` then says why. */
  purchase(id: ProductId): Promise<PurchaseOutcome | null> {
    return this.checkOut(async () => {
      const outcome = await this.ports.billing.purchase(id);

      if (outcome === 'purchased') {
        await this.adopt(await this.ports.billing.currentEntitlement());
      } else if (outcome === 'pending') {
        this.state.patch({ pending: id });
      }
      return outcome;
    });
  }

  restore(): Promise<Entitlement | null> {
    return this.checkOut(async () =>
      this.adopt(await this.ports.billing.restore()),
    );
  }

  refresh(): Promise<Entitlement | null> {
    this.checkoutError = null;
    return this.recheck();
  }

  private recheck(): Promise<Entitlement | null> {
    return this.askStore(async () =>
      this.adopt(await this.ports.billing.currentEntitlement()),
    );
  }

  private async checkOut<T>(call: () => Promise<T>): Promise<T | null> {
    this.checkoutError = null;
    const result = await this.askStore(call);

    this.checkoutError = this.state.get().storeError;
    return result;
  }

  /** A failure leaves the last known entitlement in place. */
  private async askStore<T>(call: () => Promise<T>): Promise<T | null> {
    this.state.patch({ storeError: this.checkoutError });

    try {
      return await call();
    } catch (error) {
      this.state.patch({
        storeError: error instanceof Cancelled ? null : userMessage(error),
      });
      return null;
    }
  }

  private async adopt(entitlement: Entitlement): Promise<Entitlement> {
    const { pending } = this.state.get();
    this.state.patch({
      entitlement,
      pending: pending && isUpgrade(pending, entitlement) ? pending : null,
    });

    const freed = this.waiters.filter(({ need }) => this.allows(need));
    this.setWaiters(this.waiters.filter(waiter => !freed.includes(waiter)));
    freed.forEach(waiter => waiter.resolve(true));

    if (!this.closed) {
      await this.ports.store.commit([
        { put: 'entitlement', record: entitlement },
      ]);
    }
    return entitlement;
  }

  private setWaiters(waiters: Waiter[]): void {
    this.waiters = waiters;

    // Show the need whose plan would cover all the others too.
    const hardest =
      waiters.find(({ need }) => !tierAllows('pro', need)) ?? waiters[0];
    this.state.patch({ blocked: hardest?.need ?? null });
  }
}
