import { APPLICATION_ID } from '../applicationId';
import type { Tier } from '../tiers';

export const PAID_TIERS = ['live', 'ai'] as const satisfies readonly Tier[];
export type PaidTier = (typeof PAID_TIERS)[number];

/** The subscription product ids, which are the same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  live: `${APPLICATION_ID}.live`,
  ai: `${APPLICATION_ID}.ai`,
};

export function getProductTier(productId: string | undefined): PaidTier | null {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId) ?? null;
}
