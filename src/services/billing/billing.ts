import type { PaidTier, Receipt, Store } from '@tickpane/core';

export interface BillingPeriod {
  readonly unit: 'day' | 'week' | 'month' | 'year';
  readonly count: number;
}

export interface Product {
  readonly id: string;
  readonly tier: PaidTier;
  /** The recurring price, formatted by the store. */
  readonly displayPrice: string;
  readonly period: BillingPeriod;
  /** Null unless this customer is eligible for a free trial. */
  readonly trial: BillingPeriod | null;
}

export interface StorePurchase {
  readonly receipt: Receipt;
  /** Call once the server has verified `receipt`. Google refunds an unfinished purchase. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly purchase: StorePurchase }
  | { readonly status: 'pending' | 'canceled' };

export interface Billing {
  readonly store: Store;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** The customer's active purchases. The store may ask them to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Reports purchases that arrive outside `purchase`, like renewals. Returns an unsubscriber. */
  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(productId: string): Promise<void>;
}
