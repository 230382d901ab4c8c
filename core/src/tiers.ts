import * as v from 'valibot';

import { InstantSchema } from './time';

/** In ascending order: each tier includes the ones before it. */
export const TIERS = ['free', 'live', 'ai'] as const;
export const TierSchema = v.picklist(TIERS);
export type Tier = (typeof TIERS)[number];

export type PaidFeature = 'portfolio' | 'naturalLanguageAlerts' | 'portfolioDigest';

export interface TierRules {
  readonly maxWatchlists: number;
  readonly maxSymbolsPerWatchlist: number;
  readonly maxAlerts: number;
  readonly features: readonly PaidFeature[];
}

const PAID_LIMITS = { maxWatchlists: 25, maxSymbolsPerWatchlist: 200, maxAlerts: 100 };

/** Drives the server's checks, the screens' locks and the widgets. */
export const TIER_RULES: Record<Tier, TierRules> = {
  free: { maxWatchlists: 5, maxSymbolsPerWatchlist: 50, maxAlerts: 10, features: [] },
  live: { ...PAID_LIMITS, features: ['portfolio'] },
  ai: { ...PAID_LIMITS, features: ['portfolio', 'naturalLanguageAlerts', 'portfolioDigest'] },
};

export function hasFeature(tier: Tier, feature: PaidFeature): boolean {
  return TIER_RULES[tier].features.includes(feature);
}

export const StoreSchema = v.picklist(['apple', 'google']);
export type Store = v.InferOutput<typeof StoreSchema>;

export const EntitlementSchema = v.object({
  tier: TierSchema,
  expiresAt: v.nullable(InstantSchema),
  source: v.nullable(StoreSchema),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null, source: null };

/** The tier in force at `now`. An expired entitlement is free, with no server round trip. */
export function getEffectiveTier(entitlement: Entitlement, now: number): Tier {
  const isExpired = entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= now;
  return isExpired ? 'free' : entitlement.tier;
}
