import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'react-native-iap';
import { FREE, PRODUCT_TIERS } from '../../core/plans/tiers';
import type { ProductId } from '../../ports/Billing';
import type { Entitlement } from '../../ports/records/plan';

/** Each store fills in only its own fields. */
type StorePurchase = PurchaseAndroid &
  Partial<Omit<PurchaseIOS, 'transactionId'>>;

const BEST_FIRST: ProductId[] = ['unlimited', 'pro_lifetime', 'pro_yearly'];

/** The best that the store's current purchases give. */
export function entitlementOf(purchases: Purchase[], now: number): Entitlement {
  for (const id of BEST_FIRST) {
    const purchase = purchases.find(
      other => other.productId === id && isInForce(other, now),
    );

    if (purchase) {
      const end = endOf(purchase);
      return {
        tier: PRODUCT_TIERS[id],
        source: sourceOf(purchase),
        expiresAt: end ? new Date(end).toISOString() : null,
      };
    }
  }

  return FREE;
}

function isInForce(purchase: StorePurchase, now: number): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    !purchase.revocationDateIOS &&
    !purchase.isSuspendedAndroid &&
    (endOf(purchase) ?? Infinity) > now
  );
}

/** Google Play gives no date: it stops listing a subscription that has ended. */
function endOf({
  expirationDateIOS,
  renewalInfoIOS,
}: StorePurchase): number | null {
  return expirationDateIOS
    ? Math.max(
        expirationDateIOS,
        renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
      )
    : null;
}

function sourceOf(purchase: StorePurchase): Entitlement['source'] {
  if (purchase.ownershipTypeIOS === 'family_shared') {
    return 'family';
  }
  if (purchase.productId !== 'pro_yearly') {
    return 'lifetime';
  }
  return purchase.offerIOS?.paymentMode === 'free-trial' ? 'trial' : 'yearly';
}
