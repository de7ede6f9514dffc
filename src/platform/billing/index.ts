import { AppState } from 'react-native';
import {
  deepLinkToSubscriptions,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type Purchase,
  type RequestPurchaseProps,
} from 'react-native-iap';
import { UserError } from '../../core/common/errors';
import { t } from '../../i18n';
import type { Billing, ProductId, PurchaseOutcome } from '../../ports/Billing';
import type { Entitlement } from '../../ports/records/plan';
import { entitlementOf } from './entitlementOf';
import { loadListings } from './listings';
import { explainStoreError, outcomeOf } from './storeErrors';

const SUBSCRIPTION_PAGE = {
  skuAndroid: 'pro_yearly',
  packageNameAndroid: 'app.longsheet',
};

/** The App Store or Google Play. */
export function createStoreBilling(): Billing {
  let connection: Promise<boolean> | undefined;

  async function withStore<T>(call: () => Promise<T>): Promise<T> {
    try {
      connection ??= initConnection();
      if (!(await connection)) {
        throw new UserError(t('plans.store.unavailable'));
      }
      return await call();
    } catch (error) {
      connection = undefined;
      throw explainStoreError(error);
    }
  }

  return {
    loadProducts: () => withStore(loadListings),
    purchase: id => withStore(() => buy(id).catch(outcomeOf)),
    restore: () => withStore(() => restorePurchases().then(readEntitlement)),
    currentEntitlement: () => withStore(readEntitlement),
    manageSubscription: () =>
      withStore(() => deepLinkToSubscriptions(SUBSCRIPTION_PAGE)),

    // A refund or expiry raises no event, so look again on each return to the app.
    onChanged(listener) {
      const subscriptions = [
        purchaseUpdatedListener(() => listener()),
        AppState.addEventListener(
          'change',
          state => state === 'active' && listener(),
        ),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}

async function readEntitlement(): Promise<Entitlement> {
  const purchases = await getAvailablePurchases();

  // Google refunds what is not finished in three days. A failure here is tried
  // again at the next look.
  await Promise.allSettled(
    purchases
      .filter(needsFinishing)
      .map(purchase => finishTransaction({ purchase, isConsumable: false })),
  );

  return entitlementOf(purchases, Date.now());
}

function needsFinishing(purchase: Purchase): boolean {
  const acknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === 'purchased' && !acknowledged;
}

/** The outcome arrives as an event, not as the request's result. */
async function buy(id: ProductId): Promise<PurchaseOutcome> {
  const request = await requestFor(id);
  const subscriptions: EventSubscription[] = [];

  return new Promise<PurchaseOutcome>((resolve, reject) => {
    subscriptions.push(
      purchaseErrorListener(reject),
      purchaseUpdatedListener(
        ({ productId, purchaseState }) => {
          if (productId === id) {
            resolve(purchaseState === 'purchased' ? 'purchased' : 'pending');
          }
        },
        // Buying what is already owned repeats its transaction.
        { dedupeTransactionIOS: false },
      ),
    );

    requestPurchase(request).catch(reject);
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

async function requestFor(sku: ProductId): Promise<RequestPurchaseProps> {
  const listing = (await loadListings()).find(({ id }) => id === sku);
  if (!listing) {
    throw new UserError(t('plans.store.notSold'));
  }

  if (sku !== 'pro_yearly') {
    return {
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    };
  }

  const { offerToken } = listing;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return {
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  };
}
