import { addDays } from 'date-fns/addDays';
import { OfflineError, UserError } from '../../src/core/common/errors';
import { Watched } from '../../src/core/common/Watched';
import { FREE, PRODUCT_TIERS } from '../../src/core/plans/tiers';
import { t } from '../../src/i18n';
import type { Billing, Product, ProductId } from '../../src/ports/Billing';
import type { Entitlement, Tier } from '../../src/ports/records/plan';

const TRIAL_DAYS = 7;
const APPROVAL_MS = 4000;

const PRODUCTS: Product[] = [
  { id: 'pro_yearly', price: '$29.99', trialDays: TRIAL_DAYS },
  { id: 'pro_lifetime', price: '$69.99', trialDays: null },
  { id: 'unlimited', price: '$119.99', trialDays: null },
];

interface Options {
  tier: Tier;
  isOnline(): Promise<boolean>;
  /**
   * How the store answers: `refuse`, `cancel`, `pending` (approved a few
   * seconds later) or `unreachable`. Otherwise it sells.
   */
  store?: string | null;
}

/** A store that charges nothing. Runs in the browser and in Node. */
export function createStandInBilling({
  tier,
  isOnline,
  store,
}: Options): Billing {
  const owned = new Watched<Entitlement>(
    tier === 'free' ? FREE : { tier, source: 'lifetime', expiresAt: null },
  );

  async function reach(): Promise<void> {
    if (store === 'unreachable' || !(await isOnline())) {
      throw new OfflineError();
    }
  }

  return {
    onChanged: owned.subscribe,
    loadProducts: () => reach().then(() => PRODUCTS),
    restore: () => reach().then(owned.get),

    // Both real stores answer this from the device, even with no network.
    async currentEntitlement() {
      if (store === 'unreachable') {
        throw new OfflineError();
      }
      return owned.get();
    },

    async purchase(id) {
      await reach();

      switch (store) {
        case 'refuse':
          throw new UserError(t('plans.store.refused'));
        case 'cancel':
          return 'cancelled';
        case 'pending':
          setTimeout(() => owned.set(entitlementFor(id)), APPROVAL_MS);
          return 'pending';
        default:
          owned.set(entitlementFor(id));
          return 'purchased';
      }
    },

    async manageSubscription() {
      throw new UserError(
        'On a phone, this opens the store’s subscriptions page.',
      );
    },
  };
}

function entitlementFor(id: ProductId): Entitlement {
  const tier = PRODUCT_TIERS[id];

  return id === 'pro_yearly'
    ? {
        tier,
        source: 'trial',
        expiresAt: addDays(new Date(), TRIAL_DAYS).toISOString(),
      }
    : { tier, source: 'lifetime', expiresAt: null };
}
