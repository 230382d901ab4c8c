import { UserProfileSchema } from '@tickpane/core';

import { ApiError } from '@/lib/api/errors';
import type { PurchaseResult, StorePurchase } from '@/services/billing/billing';
import { getServices } from '@/services/registry';
import { saveProfile } from '@/stores/session';

import { requestWithSession } from './requestWithSession';

/** A purchase that the server could not verify stays unfinished, and is retried at the next launch. */
export async function submitPurchase(purchase: StorePurchase): Promise<void> {
  const config = { method: 'POST', url: '/billing/receipts', data: purchase.receipt };
  try {
    saveProfile(await requestWithSession(UserProfileSchema, config));
  } catch (error) {
    // StoreKit can answer Buy with an unfinished expired transaction instead of a payment sheet.
    if (error instanceof ApiError && error.code === 'receipt_inactive') await purchase.finish();
    throw error;
  }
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
