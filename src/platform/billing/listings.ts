import { sum } from 'd3-array';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductOrSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'react-native-iap';
import { PRODUCT_TIERS } from '../../core/plans/tiers';
import type { Product, ProductId } from '../../ports/Billing';

interface Listing extends Product {
  /** On Google Play, names the offer whose terms were shown. */
  offerToken?: string | null;
}

const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** The products that the store sells to this buyer, cheapest tier first. */
export async function loadListings(): Promise<Listing[]> {
  const skus = Object.keys(PRODUCT_TIERS);
  const products: ProductOrSubscription[] =
    (await fetchProducts({ skus, type: 'all' })) ?? [];

  // Google Play lists a product that it cannot sell, without a price.
  const onSale = products.filter(product => product.displayPrice !== '');

  return Promise.all(
    onSale
      .sort((a, b) => skus.indexOf(a.id) - skus.indexOf(b.id))
      .map(toListing),
  );
}

async function toListing(product: ProductOrSubscription): Promise<Listing> {
  const listing = {
    id: product.id as ProductId,
    price: product.displayPrice,
    trialDays: null,
  };

  if (product.type !== 'subs') {
    return listing;
  }
  if (product.platform === 'ios') {
    return { ...listing, trialDays: await appleTrialDays(product) };
  }
  return { ...listing, ...googleTerms(product) };
}

async function appleTrialDays(
  product: ProductSubscriptionIOS,
): Promise<number | null> {
  const {
    subscriptionGroupIdIOS: group,
    introductoryPriceSubscriptionPeriodIOS: unit,
  } = product;
  const hasTrial = product.introductoryPricePaymentModeIOS === 'free-trial';

  if (
    !hasTrial ||
    !group ||
    !unit ||
    !(await isEligibleForIntroOfferIOS(group))
  ) {
    return null;
  }
  return daysIn(
    `P${product.introductoryPriceNumberOfPeriodsIOS}${unit[0].toUpperCase()}`,
  );
}

/** Google Play lists only the offers that this buyer can have. */
function googleTerms({
  subscriptionOffers: offers,
  displayPrice,
}: ProductSubscriptionAndroid) {
  const offer = offers.find(freePhaseOf) ?? offers[0];
  const free = freePhaseOf(offer);

  return {
    // The product's own price is that of its first phase, which may be "Free".
    price: phasesOf(offer).at(-1)?.formattedPrice ?? displayPrice,
    trialDays: free ? daysIn(free.billingPeriod) : null,
    offerToken: offer?.offerTokenAndroid,
  };
}

function phasesOf(offer?: SubscriptionOffer) {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function freePhaseOf(offer?: SubscriptionOffer) {
  return phasesOf(offer).find(phase => Number(phase.priceAmountMicros) === 0);
}

/** Reads an ISO 8601 period such as `P1W` or `P1W3D`. */
function daysIn(period: string): number {
  return sum(
    period.matchAll(/(\d+)([DWMY])/g),
    ([, count, unit]) => Number(count) * DAYS_IN[unit],
  );
}
