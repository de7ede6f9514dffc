import type { Entitlement } from './records/plan';

/** As registered with both stores. */
export type ProductId = 'pro_yearly' | 'pro_lifetime' | 'unlimited';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** Null unless this buyer can have a free trial. */
  trialDays: number | null;
}

/** A pending purchase awaits a parent's approval or a slow payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The app store. A call rejects when the store is unreachable or refuses. */
export interface Billing {
  loadProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Called when the entitlement may have changed outside the app. */
  onChanged(listener: () => void): () => void;
  /** Opens the store's own page for cancelling the yearly plan. */
  manageSubscription(): Promise<void>;
}
