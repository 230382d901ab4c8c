import type { Tier } from '../tiers';

export const PAID_TIERS = ['live', 'ai'] as const satisfies readonly Tier[];
export type PaidTier = (typeof PAID_TIERS)[number];

/** The subscription product ids, which are the same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  live: 'app.tickpane.live',
  ai: 'app.tickpane.ai',
};

export function getProductTier(productId: string | undefined): PaidTier | null {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId) ?? null;
}
