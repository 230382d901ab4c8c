import { formatTimestamp } from '../../format/dates';
import { resolveMarketState, type MarketState, type MarketStatus } from '../../market';
import type { Instant, TimeContext } from '../../time';
import type { WidgetColor } from '../tree';

export const MARKET_TITLE = 'US Market';

export const MARKET_STATES: Record<
  MarketState,
  { name: string; verb: string; color: WidgetColor }
> = {
  pre: { name: 'Pre-market', verb: 'Opens', color: 'accent' },
  open: { name: 'Open', verb: 'Closes', color: 'gain' },
  post: { name: 'After hours', verb: 'Ends', color: 'accent' },
  closed: { name: 'Closed', verb: 'Opens', color: 'muted' },
};

export interface MarketSummary {
  readonly state: MarketState;
  readonly changesAt: Instant;
  /** For example `Closes 4:00 PM`. */
  readonly nextChangeText: string;
}

/** Null when `status` is missing or its schedule has run out. */
export function summarizeMarket(
  status: MarketStatus | null,
  time: TimeContext,
): MarketSummary | null {
  const current = status && resolveMarketState(status, time.now);
  if (!current) return null;

  // Overnight, people wait for the opening bell rather than for pre-market trading.
  const { state } = current;
  const nextOpen = status.changes.find(
    (change) => change.state === 'open' && Date.parse(change.at) > time.now,
  );
  const changesAt = state === 'closed' && nextOpen ? nextOpen.at : current.nextChange;
  const verb = state === 'closed' && !nextOpen ? MARKET_STATES.pre.name : MARKET_STATES[state].verb;
  return { state, changesAt, nextChangeText: `${verb} ${formatTimestamp(changesAt, time)}` };
}
