import { isPossibleSplit, isQuoteStale, type Decimal, type IsoDate } from '@tickpane/core';

import type { ServerContext } from '../context';
import { getExchangeDate } from '../market/calendar';
import type { MarketQuote } from '../market/marketData';
import type { Tick } from './tick';

/** What the previous check saw. */
interface SeenQuote {
  readonly symbol: string;
  readonly last: Decimal;
  readonly asOfMs: number;
  readonly splitSession: IsoDate | null;
}

/** The quotes to check now: those of open markets, and closing prints that no check has seen. */
export async function collectTicks(context: ServerContext): Promise<Tick[]> {
  const { rows: seenQuotes } = await context.database.query<SeenQuote>(
    `SELECT symbol, last_price AS last, split_session AS "splitSession",
            (extract(epoch FROM quote_as_of) * 1000)::float8 AS "asOfMs"
     FROM alert_symbols`,
  );
  const quotes = await context.market.getQuotes(seenQuotes.map(({ symbol }) => symbol));
  const now = context.clock.now();
  const timeZones = new Set([...quotes.values()].map((quote) => quote.timeZone));
  const todayByZone = new Map([...timeZones].map((zone) => [zone, getExchangeDate(now, zone)]));

  const ticks: Tick[] = [];
  const splitLookups: Promise<Tick[]>[] = [];
  for (const seen of seenQuotes) {
    const quote = quotes.get(seen.symbol);
    // Until a listing first trades, its quote still carries the previous session's change.
    if (!quote || quote.sessionDate !== todayByZone.get(quote.timeZone)) continue;
    if (!isLive(quote, now) && !hasChanged(quote, seen)) continue;

    if (isPossibleSplit(seen.last, quote.last)) {
      splitLookups.push(buildTickAfterSplitLookup(context, quote, seen));
    } else {
      ticks.push(buildTick(quote, seen.splitSession === quote.sessionDate));
    }
  }
  return ticks.concat(...(await Promise.all(splitLookups)));
}

function isLive(quote: MarketQuote, now: number): boolean {
  return quote.marketState === 'open' && !isQuoteStale(quote, now, false);
}

function hasChanged(quote: MarketQuote, seen: SeenQuote): boolean {
  return quote.last !== seen.last || Date.parse(quote.asOf) > seen.asOfMs;
}

/** Returns no tick when the lookup fails, which defers the symbol to the next check. */
async function buildTickAfterSplitLookup(
  { market, clock, logger }: ServerContext,
  quote: MarketQuote,
  seen: SeenQuote,
): Promise<Tick[]> {
  try {
    const split = (await market.getSplits(quote.symbol)).find(
      ({ at }) => Date.parse(at) >= seen.asOfMs && Date.parse(at) <= clock.now(),
    );
    if (!split) return [buildTick(quote, seen.splitSession === quote.sessionDate)];
    const ratio = `${split.numerator}-for-${split.denominator}`;
    return [{ ...buildTick(quote, true), split: { ratio, effectiveAt: split.at } }];
  } catch (err) {
    logger.warn({ err, symbol: quote.symbol }, 'Split lookup failed; alert check deferred');
    return [];
  }
}

function buildTick(quote: MarketQuote, isSplitSession: boolean): Tick {
  const { symbol, last, prevClose, currency, asOf, sessionDate } = quote;
  // A provider can be late to adjust the previous close, which makes a split look like a crash.
  const isUnadjusted = isSplitSession && prevClose !== null && isPossibleSplit(prevClose, last);
  const changePct = isUnadjusted ? null : quote.changePct;
  return { symbol, last, changePct, currency, asOf, sessionDate };
}
