import { DAY_MS, PAID_TIERS, type PaidTier, type Receipt } from '@tickpane/core';
import { generateToken } from '@tickpane/server/accounts/secrets';
import {
  InvalidReceiptError,
  type StoreSubscription,
  type StoreVerifier,
} from '@tickpane/server/billing/storeVerifiers';
import { recordSubscription } from '@tickpane/server/billing/subscriptions';
import type { ServerContext } from '@tickpane/server/context';
import type { App } from '@tickpane/server/http/validation';
import * as v from 'valibot';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const PurchaseRequestSchema = v.object({ tier: v.picklist(PAID_TIERS) });

type LocalPurchase = Pick<
  StoreSubscription,
  'externalId' | 'tier' | 'purchasedAt' | 'replacedExternalId'
>;

interface LocalStore {
  readonly verifier: StoreVerifier;
  registerControls(control: App, context: ServerContext): void;
}

/**
 * An app store with one customer, whose subscription renews until it is refunded. The purchase is
 * held outside the app, so a fresh install can restore it.
 */
export function createLocalStore(): LocalStore {
  let purchase: LocalPurchase | null = null;

  function listPurchases(): { tier: PaidTier; receipt: Receipt }[] {
    if (!purchase) return [];
    return [{ tier: purchase.tier, receipt: { store: 'google', token: purchase.externalId } }];
  }

  return {
    verifier: {
      async verifyReceipt(token, now) {
        if (purchase?.externalId !== token) throw new InvalidReceiptError();
        return describePurchase(purchase, now);
      },
    },
    registerControls(control, context) {
      control.get('/purchases', listPurchases);
      control.post('/purchases', { schema: { body: PurchaseRequestSchema } }, ({ body }) => {
        purchase = {
          externalId: `local.${generateToken()}`,
          tier: body.tier,
          purchasedAt: context.clock.now(),
          replacedExternalId: purchase?.externalId,
        };
        return listPurchases()[0];
      });
      control.delete('/purchases', async () => {
        const refunded = purchase && describePurchase(purchase, context.clock.now());
        purchase = null;
        if (refunded) await recordSubscription(context, { ...refunded, state: 'inactive' });
        return listPurchases();
      });
    },
  };
}

function describePurchase(purchase: LocalPurchase, now: number): StoreSubscription {
  const periodCount = Math.floor((now - purchase.purchasedAt) / BILLING_PERIOD_MS) + 1;
  const expiresAt = purchase.purchasedAt + periodCount * BILLING_PERIOD_MS;
  return { ...purchase, store: 'google', state: 'renewing', expiresAt, observedAt: now };
}
