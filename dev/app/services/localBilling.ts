import { getProductTier, PRODUCT_IDS, type Receipt } from '@tickpane/core';

import { refreshAccount } from '@/lib/account/refreshAccount';
import type { Billing, Product, StorePurchase } from '@/services/billing/billing';
import { showToast } from '@/stores/toast';

import { controlClient } from '../control';

const MONTH = { unit: 'month', count: 1 } as const;
const TRIAL = { unit: 'day', count: 7 } as const;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.live, tier: 'live', displayPrice: '$4.99', period: MONTH, trial: TRIAL },
  { id: PRODUCT_IDS.ai, tier: 'ai', displayPrice: '$9.99', period: MONTH, trial: null },
];

type LocalPurchase = { readonly receipt: Receipt };

/** Buys from the control server's store, which charges nothing and outlives the app's storage. */
export function createLocalBilling(): Billing {
  return {
    store: 'google',
    async getProducts() {
      const isEligibleForTrial = (await listPurchases()).length === 0;
      return isEligibleForTrial
        ? PRODUCTS
        : PRODUCTS.map((product) => ({ ...product, trial: null }));
    },
    async purchase(productId) {
      const tier = getProductTier(productId);
      const { data } = await controlClient.post<LocalPurchase>('/purchases', { tier });
      return { status: 'purchased', purchase: toStorePurchase(data) };
    },
    restore: listPurchases,
    onEntitlementChange: () => () => {},
    async openSubscriptionSettings() {
      const action = { label: 'Refund', onPress: () => void refundPurchase() };
      showToast({ kind: 'warning', message: 'This store is simulated.', action });
    },
  };
}

async function listPurchases(): Promise<StorePurchase[]> {
  return (await controlClient.get<LocalPurchase[]>('/purchases')).data.map(toStorePurchase);
}

async function refundPurchase(): Promise<void> {
  await controlClient.delete('/purchases');
  await refreshAccount();
}

function toStorePurchase({ receipt }: LocalPurchase): StorePurchase {
  return { receipt, finish: async () => {} };
}
