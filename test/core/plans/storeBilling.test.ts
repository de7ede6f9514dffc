import { EventEmitter } from 'node:events';
import * as iap from 'react-native-iap';
import { createStoreBilling } from '../../../src/platform/billing';

const mockEvents = new EventEmitter();

jest.mock('react-native', () => ({
  AppState: { addEventListener: mockListen('appState', 1) },
}));
jest.mock('react-native-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    AlreadyOwned: 'already-owned',
    NetworkError: 'network-error',
    PurchaseError: 'purchase-error',
  },
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  purchaseErrorListener: mockListen('failure'),
  purchaseUpdatedListener: mockListen('purchase'),
}));

function mockListen(event: string, listenerAt = 0) {
  return (...args: (() => void)[]) => {
    mockEvents.on(event, args[listenerAt]);
    return { remove: () => mockEvents.off(event, args[listenerAt]) };
  };
}

const store = iap as unknown as Record<keyof typeof iap, jest.Mock>;

const PAST = Date.UTC(2020, 0);
const FUTURE = Date.UTC(2100, 0);

const YEAR = {
  billingPeriod: 'P1Y',
  formattedPrice: '€30',
  priceAmountMicros: '30000000',
};
const FREE_WEEK = {
  billingPeriod: 'P1W',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
};

const GOOGLE_YEARLY = {
  id: 'pro_yearly',
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [YEAR] },
    },
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [FREE_WEEK, YEAR] },
    },
  ],
};

const APPLE_YEARLY = {
  id: 'pro_yearly',
  type: 'subs',
  platform: 'ios',
  displayPrice: '€30',
  subscriptionGroupIdIOS: '1',
  introductoryPricePaymentModeIOS: 'free-trial',
  introductoryPriceNumberOfPeriodsIOS: '1',
  introductoryPriceSubscriptionPeriodIOS: 'week',
};

const bought = (productId: string, fields = {}) => ({
  productId,
  purchaseState: 'purchased',
  ...fields,
});

function answerPurchaseWith(event: string, payload: object) {
  store.fetchProducts.mockResolvedValue([GOOGLE_YEARLY]);
  store.requestPurchase.mockImplementation(async () =>
    setImmediate(() => mockEvents.emit(event, payload)),
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['nothing', [], 'free', null],
  ['a subscription', [bought('pro_yearly')], 'pro', 'yearly'],
  [
    'a trial',
    [bought('pro_yearly', { offerIOS: { paymentMode: 'free-trial' } })],
    'pro',
    'trial',
  ],
  [
    'two purchases',
    [bought('pro_yearly'), bought('unlimited')],
    'unlimited',
    'lifetime',
  ],
  [
    'a family purchase',
    [bought('unlimited', { ownershipTypeIOS: 'family_shared' })],
    'unlimited',
    'family',
  ],
  [
    'a pending purchase',
    [bought('unlimited', { purchaseState: 'pending' })],
    'free',
    null,
  ],
  [
    'a refund',
    [bought('unlimited', { revocationDateIOS: PAST })],
    'free',
    null,
  ],
  [
    'an expired year',
    [bought('pro_yearly', { expirationDateIOS: PAST })],
    'free',
    null,
  ],
  [
    'a grace period',
    [
      bought('pro_yearly', {
        expirationDateIOS: PAST,
        renewalInfoIOS: { gracePeriodExpirationDate: FUTURE },
      }),
    ],
    'pro',
    'yearly',
  ],
])('reads the entitlement from %s', async (_, purchases, tier, source) => {
  store.getAvailablePurchases.mockResolvedValue(purchases);

  expect(await createStoreBilling().currentEntitlement()).toMatchObject({
    tier,
    source,
  });
});

test('finishes only what is paid and not yet acknowledged', async () => {
  const purchase = bought('unlimited', { isAcknowledgedAndroid: false });
  store.getAvailablePurchases.mockResolvedValue([
    purchase,
    bought('pro_yearly', { isAcknowledgedAndroid: true }),
    bought('pro_lifetime', { purchaseState: 'pending' }),
  ]);

  await createStoreBilling().currentEntitlement();

  expect(store.finishTransaction.mock.calls).toEqual([
    [{ purchase, isConsumable: false }],
  ]);
});

test.each([
  ['Google', GOOGLE_YEARLY, true, 7],
  ['Apple', APPLE_YEARLY, true, 7],
  ['Apple, for someone who has had it', APPLE_YEARLY, false, null],
])(
  'reads the yearly price and trial from %s',
  async (_, product, eligible, trialDays) => {
    store.fetchProducts.mockResolvedValue([product]);
    store.isEligibleForIntroOfferIOS.mockResolvedValue(eligible);

    expect(await createStoreBilling().loadProducts()).toMatchObject([
      { id: 'pro_yearly', price: '€30', trialDays },
    ]);
  },
);

test('buys the trial offer on Google Play', async () => {
  answerPurchaseWith('purchase', bought('pro_yearly'));

  expect(await createStoreBilling().purchase('pro_yearly')).toBe('purchased');
  expect(
    store.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers,
  ).toEqual([{ sku: 'pro_yearly', offerToken: 'trial' }]);
  expect(mockEvents.eventNames()).toEqual([]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
  ['network-error', 'No connection'],
  ['purchase-error', 'The store refused'],
])('a purchase that ends in %s gives "%s"', async (code, expected) => {
  answerPurchaseWith('failure', { code, message: 'native detail' });

  expect(
    await createStoreBilling()
      .purchase('pro_yearly')
      .catch(error => error.message),
  ).toContain(expected);
});

test('connects again after a failed connection', async () => {
  const billing = createStoreBilling();
  store.initConnection.mockResolvedValueOnce(false);
  store.getAvailablePurchases.mockResolvedValue([bought('pro_lifetime')]);

  await expect(billing.currentEntitlement()).rejects.toThrow(
    'Purchases aren’t available',
  );
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'pro' });
});
