import type { PaidTier, Store } from '@tickpane/core';

import { HttpError } from '../http/errors';

/** A subscription as its store describes it. Times are epoch milliseconds. */
export interface StoreSubscription {
  readonly store: Store;
  /** Stable across renewals. */
  readonly externalId: string;
  readonly tier: PaidTier;
  /** `renewing` and `ending` grant the tier until `expiresAt`. `replaced` is final. */
  readonly state: 'renewing' | 'ending' | 'inactive' | 'replaced';
  readonly expiresAt: number;
  /** Reports about one subscription are ordered by `purchasedAt`, then by `observedAt`. */
  readonly purchasedAt: number;
  readonly observedAt: number;
  /** The `externalId` of the subscription that this one upgrades or downgrades. */
  readonly replacedExternalId?: string;
}

/** The store did not issue this receipt for our app. Any other rejection means an outage. */
export class InvalidReceiptError extends HttpError {
  constructor() {
    super(422, 'receipt_invalid', 'The store couldn’t confirm this purchase.');
  }
}

export interface StoreVerifier {
  verifyReceipt(token: string, now: number): Promise<StoreSubscription>;
}

export interface AppleVerifier extends StoreVerifier {
  /** Resolves to null for a genuine notification that concerns none of our subscriptions. */
  verifyNotification(signedPayload: string): Promise<StoreSubscription | null>;
}

/** Null means that the store's credentials are not configured. */
export interface StoreVerifiers {
  readonly apple: AppleVerifier | null;
  readonly google: StoreVerifier | null;
}

export function isSubscriptionActive(
  { state, expiresAt }: StoreSubscription,
  now: number,
): boolean {
  return (state === 'renewing' || state === 'ending') && expiresAt > now;
}
