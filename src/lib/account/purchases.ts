import { UserProfileSchema } from '@tickpane/core';

import type { PurchaseResult, StorePurchase } from '@/services/billing/billing';
import { getServices } from '@/services/registry';
import { saveProfile } from '@/stores/session';

import { requestWithSession } from './requestWithSession';

/** A purchase that the server did not accept stays unfinished, and is retried at the next launch. */
export async function submitPurchase(purchase: StorePurchase): Promise<void> {
  const config = { method: 'POST', url: '/billing/receipts', data: purchase.receipt };
  saveProfile(await requestWithSession(UserProfileSchema, config));
  await purchase.finish();
}

export async function buyProduct(productId: string): Promise<PurchaseResult['status']> {
  const result = await getServices().billing.purchase(productId);
  if (result.status === 'purchased') await submitPurchase(result.purchase);
  return result.status;
}

/** Resolves to false if the store has no purchase. Rejects if the server accepts none. */
export async function restorePurchases(): Promise<boolean> {
  const purchases = await getServices().billing.restore();
  if (purchases.length === 0) return false;

  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await submitPurchase(purchase).catch((error) => errors.push(error));
  }
  if (errors.length === purchases.length) throw errors[0];
  return true;
}
