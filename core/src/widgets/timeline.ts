import { DAY_MS, MINUTE_MS, type Instant, type TimeContext } from '../time';
import type { WidgetData } from './data';
import { getWidgetNeeds } from './needs';
import type { WidgetOptions } from './setup';

/** iOS stores a copy of every tree in each entry. */
const MAX_ENTRY_COUNT = 8;

/** Prices that go stale this close together share one entry. */
const DIMMING_WINDOW_MS = 2 * MINUTE_MS;

/**
 * The epoch milliseconds at which to draw `widgets` if `data` is never refreshed: `time.now`, then
 * each instant at which a price dims, the market changes state, the day changes or the plan lapses.
 */
export function getWidgetTimeline(
  widgets: readonly WidgetOptions[],
  data: WidgetData,
  time: TimeContext,
): number[] {
  const needs = getWidgetNeeds(widgets, data);
  const dimmingTimes = mergeDimmingTimes(
    listFutureTimes(time, [
      ...needs.symbols.map((symbol) => data.quotes[symbol]?.staleAt),
      needs.portfolio ? data.portfolio?.staleAt : null,
    ]),
  );
  const statusChanges = needs.marketStatus ? (data.marketStatus?.changes ?? []) : [];
  const statusTimes = listFutureTimes(
    time,
    statusChanges.map(({ at }) => at),
  );
  const showsPaidData = needs.portfolio || (needs.portfolioDigest && data.portfolioDigest !== null);

  // After a week, a weekday no longer identifies the as-of day, and every price is stale.
  const requiredTimes = [
    time.now,
    ...listFutureTimes(time, [showsPaidData ? data.entitlement.expiresAt : null]),
    getMidnight(time, 7),
  ];
  const optionalTimes = sortTimes([...dimmingTimes, ...statusTimes, getMidnight(time, 1)]);
  return sortTimes([...requiredTimes, ...optionalTimes].slice(0, MAX_ENTRY_COUNT));
}

function listFutureTimes(time: TimeContext, instants: (Instant | null | undefined)[]): number[] {
  const times = instants.flatMap((instant) => (instant ? [Date.parse(instant)] : []));
  return sortTimes(times.filter((epochMs) => epochMs > time.now));
}

/** Keeps the last of each window of `sortedTimes`, by which all of that window's prices are stale. */
function mergeDimmingTimes(sortedTimes: readonly number[]): number[] {
  const mergedTimes: number[] = [];
  let windowEnd = -Infinity;
  for (const epochMs of sortedTimes) {
    if (epochMs <= windowEnd) mergedTimes.pop();
    else windowEnd = epochMs + DIMMING_WINDOW_MS;
    mergedTimes.push(epochMs);
  }
  return mergedTimes;
}

/** The start of the local day that is `dayCount` days after today. */
function getMidnight({ now, getUtcOffsetMinutes }: TimeContext, dayCount: number): number {
  const offsetMs = getUtcOffsetMinutes(now) * MINUTE_MS;
  const localMidnight = (Math.floor((now + offsetMs) / DAY_MS) + dayCount) * DAY_MS;
  return localMidnight - getUtcOffsetMinutes(localMidnight - offsetMs) * MINUTE_MS;
}

function sortTimes(times: readonly number[]): number[] {
  return [...new Set(times)].sort((a, b) => a - b);
}
