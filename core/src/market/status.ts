import type { Instant } from '../time';
import type { MarketState, MarketStatus } from './schemas';

interface CurrentMarketState {
  readonly state: MarketState;
  readonly nextState: MarketState;
  readonly nextChange: Instant;
}

/**
 * Advances a cached `status` to `now`. Returns null once its schedule has run out, so that an
 * outage is never reported as a closed market.
 */
export function resolveMarketState(status: MarketStatus, now: number): CurrentMarketState | null {
  const nextIndex = status.changes.findIndex((change) => Date.parse(change.at) > now);
  const next = status.changes[nextIndex];
  if (!next) return null;
  const state = status.changes[nextIndex - 1]?.state ?? status.state;
  return { state, nextState: next.state, nextChange: next.at };
}
