import { hasFeature, TIER_RULES, type Tier } from '../tiers';
import type { AlertDefinition } from './schemas';

/** The ids that `tier` leaves unlocked: the oldest within its limit. `alerts` is oldest first. */
export function getUnlockedAlertIds(
  alerts: readonly Pick<AlertDefinition, 'id' | 'type'>[],
  tier: Tier,
): string[] {
  return alerts
    .filter((alert) => alert.type !== 'nl' || hasFeature(tier, 'naturalLanguageAlerts'))
    .slice(0, TIER_RULES[tier].maxAlerts)
    .map((alert) => alert.id);
}
