import { getProductTier, InstantSchema } from '@tickpane/core';
import * as v from 'valibot';

import { InvalidReceiptError, type StoreSubscription, type StoreVerifier } from './storeVerifiers';

interface GoogleVerifierOptions {
  readonly apiUrl: string;
  readonly packageName: string;
  readonly getAuthHeaders: () => Promise<Headers>;
}

export const GOOGLE_TIMEOUT_MS = 10_000;

/** A malformed token or another app's, an unknown token, and one that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A canceled subscription stays in force until it expires. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Pending purchases and deferred plan changes have no times yet. */
const OptionalTimeSchema = v.pipe(
  v.nullish(InstantSchema, null),
  v.transform((instant) => (instant ? Date.parse(instant) : 0)),
);

const PurchaseSchema = v.object({
  subscriptionState: v.string(),
  startTime: OptionalTimeSchema,
  linkedPurchaseToken: v.optional(v.string()),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: OptionalTimeSchema,
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
    }),
  ),
});
type Purchase = v.InferOutput<typeof PurchaseSchema>;

export function createGoogleVerifier(options: GoogleVerifierOptions): StoreVerifier {
  const tokensUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases/subscriptionsv2/tokens`;
  return {
    async verifyReceipt(token, now) {
      const response = await fetch(`${tokensUrl}/${encodeURIComponent(token)}`, {
        headers: await options.getAuthHeaders(),
        signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
      });
      if (INVALID_TOKEN_STATUSES.includes(response.status)) throw new InvalidReceiptError();
      if (!response.ok) throw new Error(`Google Play answered with status ${response.status}`);
      return convertPurchase(v.parse(PurchaseSchema, await response.json()), token, now);
    },
  };
}

function convertPurchase(purchase: Purchase, token: string, now: number): StoreSubscription {
  // After a deferred downgrade both products are listed, and the one in force expires last.
  const [lineItem] = purchase.lineItems.toSorted((a, b) => b.expiryTime - a.expiryTime);
  const tier = getProductTier(lineItem?.productId);
  if (!lineItem || !tier) throw new InvalidReceiptError();

  const isRenewing = purchase.lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled);
  const activeState = isRenewing ? 'renewing' : 'ending';
  return {
    store: 'google',
    externalId: token,
    tier,
    state: ACTIVE_STATES.includes(purchase.subscriptionState) ? activeState : 'inactive',
    expiresAt: lineItem.expiryTime,
    purchasedAt: purchase.startTime,
    observedAt: now,
    replacedExternalId: purchase.linkedPurchaseToken,
  };
}
