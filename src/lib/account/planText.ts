import {
  formatDate,
  getEffectiveTier,
  getLocalIsoDate,
  hasFeature,
  TIER_RULES,
  TIERS,
  type PaidFeature,
  type Store,
  type Tier,
  type TimeContext,
  type UserProfile,
} from '@tickpane/core';

import { getText, type TextKey } from '@/i18n';

const FEATURE_BENEFITS: Record<PaidFeature, readonly TextKey[]> = {
  portfolio: ['plans.brokerageSync', 'plans.portfolioWidgets'],
  naturalLanguageAlerts: ['plans.naturalLanguageAlerts'],
  portfolioDigest: ['plans.portfolioDigest', 'plans.performanceIntelligence'],
};

export function getPlanName(tier: Tier): string {
  return getText(`plans.name.${tier}`);
}

export function getStoreName(store: Store): string {
  return getText(`plans.store.${store}`);
}

/** What `tier` adds to the tier below it, according to `TIER_RULES`. */
export function listBenefits(tier: Tier): string[] {
  const lowerTier = TIERS[TIERS.indexOf(tier) - 1];
  if (!lowerTier) return [getText('plans.widgets'), ...listLimits(tier)];

  const addedFeatures = TIER_RULES[tier].features.filter((name) => !hasFeature(lowerTier, name));
  return [
    ...addedFeatures.flatMap((feature) => FEATURE_BENEFITS[feature]).map((key) => getText(key)),
    ...listLimits(tier).filter((limit) => !listLimits(lowerTier).includes(limit)),
    getText('plans.includes', { plan: getPlanName(lowerTier) }),
  ];
}

/** `Renews Feb 8, 2027` or `Ends Feb 8, 2027`. Undefined without a running subscription. */
export function describePlanTerm(
  { entitlement, renewsAt }: Pick<UserProfile, 'entitlement' | 'renewsAt'>,
  time: TimeContext,
): string | undefined {
  const instant = renewsAt ?? entitlement.expiresAt;
  if (!instant || getEffectiveTier(entitlement, time.now) === 'free') return undefined;
  const date = formatDate(getLocalIsoDate(instant, time));
  return getText(renewsAt ? 'plans.renewsOn' : 'plans.endsOn', { date });
}

function listLimits(tier: Tier): string[] {
  const { maxWatchlists, maxSymbolsPerWatchlist, maxAlerts } = TIER_RULES[tier];
  return [
    getText('plans.watchlistLimit', { lists: maxWatchlists, symbols: maxSymbolsPerWatchlist }),
    getText('plans.alertLimit', { alerts: maxAlerts }),
  ];
}
