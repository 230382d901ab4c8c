import { getProductTier, PRODUCT_IDS, type Store } from '@tickpane/core';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, PurchaseResult, StorePurchase } from './billing';
import { convertProduct, selectGoogleOffer } from './storeProducts';

const STORE: Store = Platform.OS === 'ios' ? 'apple' : 'google';

export function createStoreBilling(): Billing {
  let isPurchasing = false;

  // `initConnection` returns at once while connected, and Google Play can disconnect at any time.
  return {
    store: STORE,
    async getProducts() {
      await initConnection();
      const subscriptions = await fetchSubscriptions(Object.values(PRODUCT_IDS));
      const products = await Promise.all(subscriptions.map(convertProduct));
      return products.filter((product) => product !== null);
    },
    async purchase(productId) {
      await initConnection();
      const request =
        STORE === 'apple'
          ? { apple: { sku: productId } }
          : { google: await buildGoogleRequest(productId) };
      isPurchasing = true;
      return runPurchaseFlow(request).finally(() => (isPurchasing = false));
    },
    async restore() {
      await initConnection();
      await restorePurchases();
      return listPurchases();
    },
    onEntitlementChange(listener) {
      const subscription = purchaseUpdatedListener((update) => {
        const purchase = convertPurchase(update);
        if (purchase && !isPurchasing) listener(purchase);
      });
      // Google Play sends no event for a purchase that completed while the app was closed.
      initConnection()
        .then(listPurchases)
        .then((purchases) => purchases.forEach((purchase) => listener(purchase)))
        .catch((error) => console.warn('Could not list store purchases', error));
      return () => subscription.remove();
    },
    async openSubscriptionSettings(productId) {
      await initConnection();
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

async function listPurchases(): Promise<StorePurchase[]> {
  const purchases = await getAvailablePurchases();
  return purchases.map(convertPurchase).filter((purchase) => purchase !== null);
}

/** Returns null while the payment is pending. */
function convertPurchase(purchase: Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    receipt: { store: STORE, token: purchase.purchaseToken },
    async finish() {
      if (!isFinished) await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

/** A plan change must name the old purchase, or Google Play starts a second subscription. */
async function buildGoogleRequest(sku: string): Promise<RequestSubscriptionAndroidProps> {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken =
    product?.platform === 'android' && selectGoogleOffer(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for product ${sku}`);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };

  const oldPurchase = (await getAvailablePurchases()).find(
    ({ productId, purchaseState }) => productId !== sku && purchaseState === 'purchased',
  );
  if (!oldPurchase) return request;
  return {
    ...request,
    purchaseToken: oldPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: oldPurchase.productId,
      replacementMode: getProductTier(sku) === 'ai' ? 'charge-prorated-price' : 'deferred',
    },
  };
}

/** The outcome arrives through the listeners, not as the value of `requestPurchase`. */
function runPurchaseFlow(request: RequestSubscriptionPropsByPlatforms): Promise<PurchaseResult> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    function handleUpdate(update: Purchase): void {
      const purchase = convertPurchase(update);
      resolve(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
    }
    function handleError(error: { code?: string }): void {
      if (error.code === ErrorCode.UserCancelled) resolve({ status: 'canceled' });
      else if (error.code === ErrorCode.DeferredPayment) resolve({ status: 'pending' });
      else reject(error);
    }
    subscriptions.push(
      // An App Store downgrade returns the current transaction, which deduplication would drop.
      purchaseUpdatedListener(handleUpdate, { dedupeTransactionIOS: false }),
      purchaseErrorListener(handleError),
    );
    requestPurchase({ type: 'subs', request }).catch(handleError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}
