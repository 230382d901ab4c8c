import { Big } from 'big.js';

import type { Decimal } from '../decimal';
import { isPossibleSplit } from '../market/splits';
import { roundMoney, toMajorUnit } from './money';
import { computePositionValue } from './positions';
import type { Money } from './schemas';
import type { MarketPrices, Position, SessionQuote } from './types';

/** Just under a 2-for-1 split, which a quote with an unadjusted previous close shows as a move. */
const MAX_DAILY_PRICE_RATIO = 1.9;

export interface PricedPosition extends Position {
  /** The quote that replaced the brokerage's price. */
  readonly quote: SessionQuote | null;
  readonly dayGain: Decimal | null;
}

export interface HeldPosition extends PricedPosition {
  readonly accountId: string;
  readonly excluded: boolean;
}

export function listValues(positions: readonly PricedPosition[]): Money[] {
  return positions.flatMap(({ currency, value }) => (value ? [{ currency, amount: value }] : []));
}

/** Applies the current session's quote if it matches the position's listing and currency. */
export function repricePosition(position: Position, market: MarketPrices): PricedPosition {
  const quote = market.quotes.get(position.quoteSymbol ?? '');
  const currency = quote?.currency ?? '';
  const last = quote && toMajorUnit({ currency, amount: quote.last });
  if (!quote || last?.currency !== position.currency) {
    return { ...position, quoteSymbol: null, quote: null, dayGain: null };
  }

  const prevClose = quote.prevClose && toMajorUnit({ currency, amount: quote.prevClose }).amount;
  const isCurrent = quote.sessionDate >= market.sessionDate;
  const value = computePositionValue(position, last.amount);
  if (!isCurrent || value === null || !isSamePriceScale(position.price, last.amount, prevClose)) {
    return { ...position, quote: null, dayGain: null };
  }

  const previousValue = Number(prevClose) > 0 ? computePositionValue(position, prevClose) : null;
  const dayGain = previousValue && roundMoney(new Big(value).minus(previousValue));
  return { ...position, price: last.amount, value, lastKnownValue: value, quote, dayGain };
}

/** False after a split that the synced quantity does not reflect, and for a different security. */
function isSamePriceScale(
  brokerPrice: Decimal | null,
  last: Decimal,
  prevClose: Decimal | null,
): boolean {
  if (brokerPrice === null) return false;
  if (!isPossibleSplit(brokerPrice, last)) return true;
  if (prevClose === null || isPossibleSplit(brokerPrice, prevClose)) return false;
  const dailyRatio = Number(last) / Number(prevClose);
  return Math.max(dailyRatio, 1 / dailyRatio) < MAX_DAILY_PRICE_RATIO;
}
