import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createStoreBilling } from '@/services/billing/storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: async () => true,
  restorePurchases: async () => {},
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  requestPurchase: jest.fn(),
}));

const AI_ID = 'app.tickpane.ai';
const PURCHASE = { productId: AI_ID, purchaseState: 'purchased', purchaseToken: 'store-token' };
const RECEIPT = {
  store: Platform.select({ ios: 'apple', android: 'google' }),
  token: 'store-token',
};

const APPLE_PRODUCT = {
  id: AI_ID,
  type: 'subs',
  platform: 'ios',
  displayPrice: '9,99 €',
  subscriptionGroupIdIOS: 'group',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionPeriodNumberIOS: '1',
  subscriptionOffers: [
    {
      type: 'introductory',
      paymentMode: 'free-trial',
      period: { unit: 'week', value: 2 },
      periodCount: 1,
    },
  ],
};

const PAID_PHASE = {
  billingPeriod: 'P1M',
  billingCycleCount: 0,
  recurrenceMode: 1,
  priceAmountMicros: '9990000',
  formattedPrice: '9,99 €',
};
const FREE_PHASE = {
  billingPeriod: 'P2W',
  billingCycleCount: 1,
  recurrenceMode: 2,
  priceAmountMicros: '0',
  formattedPrice: 'Free',
};

function buildGoogleOffer(offerTokenAndroid, pricingPhaseList) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

function setStoreProduct({ isEligibleForTrial }) {
  const subscriptionOffers = [buildGoogleOffer('base', [PAID_PHASE])];
  if (isEligibleForTrial)
    subscriptionOffers.push(buildGoogleOffer('trial', [FREE_PHASE, PAID_PHASE]));
  const googleProduct = { id: AI_ID, type: 'subs', platform: 'android', subscriptionOffers };
  iap.fetchProducts.mockResolvedValue([
    Platform.select({ ios: APPLE_PRODUCT, android: googleProduct }),
  ]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligibleForTrial);
}

function emitEvent(addListener, event) {
  for (const [listener] of addListener.mock.calls) listener(event);
}

function setPurchaseOutcome(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => emitEvent(addListener, event));
}

const billing = createStoreBilling();

beforeEach(() => {
  jest.clearAllMocks();
  setStoreProduct({ isEligibleForTrial: true });
  setPurchaseOutcome(iap.purchaseUpdatedListener, PURCHASE);
  iap.getAvailablePurchases.mockResolvedValue([]);
});

it('lists the recurring price with its trial', async () => {
  expect(await billing.getProducts()).toEqual([
    {
      id: AI_ID,
      tier: 'ai',
      displayPrice: '9,99 €',
      period: { unit: 'month', count: 1 },
      trial: { unit: 'week', count: 2 },
    },
  ]);
});

it('hides the trial from a customer who has used it', async () => {
  setStoreProduct({ isEligibleForTrial: false });
  expect(await billing.getProducts()).toMatchObject([{ trial: null }]);
});

it('returns a purchase unfinished', async () => {
  expect(await billing.purchase(AI_ID)).toMatchObject({ purchase: { receipt: RECEIPT } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it.each([
  [{ code: 'user-cancelled' }, 'canceled', iap.purchaseErrorListener],
  [{ code: 'deferred-payment' }, 'pending', iap.purchaseErrorListener],
  [{ purchaseState: 'pending', purchaseToken: 'unpaid' }, 'pending', iap.purchaseUpdatedListener],
])('reports %j as %s', async (event, status, addListener) => {
  setPurchaseOutcome(addListener, event);
  expect(await billing.purchase(AI_ID)).toEqual({ status });
});

it('rejects when the store fails', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'network-error' });
  await expect(billing.purchase(AI_ID)).rejects.toEqual({ code: 'network-error' });
});

it('requests an upgrade as a replacement of the current subscription', async () => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'app.tickpane.live' }]);
  await billing.purchase(AI_ID);
  const google = {
    skus: [AI_ID],
    subscriptionOffers: [{ sku: AI_ID, offerToken: 'trial' }],
    purchaseToken: 'store-token',
    subscriptionProductReplacementParams: {
      oldProductId: 'app.tickpane.live',
      replacementMode: 'charge-prorated-price',
    },
  };
  const request = Platform.select({ ios: { apple: { sku: AI_ID } }, android: { google } });
  expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request });
});

it('restores only paid purchases', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    PURCHASE,
    { ...PURCHASE, purchaseState: 'pending' },
  ]);
  expect(await billing.restore()).toMatchObject([{ receipt: RECEIPT }]);
});

it('reports a purchase that completed while the app was closed', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expect(await new Promise(billing.onEntitlementChange)).toMatchObject({ receipt: RECEIPT });
});

it('reports a renewal, but not the result of purchase()', async () => {
  const reportedTokens = [];
  billing.onEntitlementChange(({ receipt }) => reportedTokens.push(receipt.token));
  await billing.purchase(AI_ID);
  emitEvent(iap.purchaseUpdatedListener, { ...PURCHASE, purchaseToken: 'renewal' });
  expect(reportedTokens).toEqual(['renewal']);
});
