import { AlertRuleSchema, isPence, type AlertRule, type Quote } from '@tickpane/core';
import { Big, type BigSource } from 'big.js';
import * as v from 'valibot';

import type { Amount } from './amounts';
import type { Condition } from './condition';
import type { Trend } from './vocabulary';

export interface Listing {
  readonly symbol: string;
  readonly quote: Pick<Quote, 'last' | 'currency'> | undefined;
}

interface Target {
  readonly trend: Trend | null;
  readonly threshold: Big;
}

const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD'];

// Each ratio is an amount divided by the current price.
const MAX_SMALL_CHANGE_RATIO = 0.25;
const MIN_IMPLIED_LEVEL_RATIO = 0.75;
const MIN_UNITLESS_LEVEL_RATIO = 0.02;
const MAX_NEARBY_RATIO = 10;

/** A listing with no quote counts as near any level in its currency. */
export function isTradingNearLevel(listing: Listing, { kind, amount }: Condition): boolean {
  const level = kind === 'level' ? convertToListingUnit(amount, listing) : null;
  return level !== null && (!listing.quote || isNearPrice(level, listing.quote.last));
}

export function buildRule(condition: Condition, listing: Listing): AlertRule | null {
  const target = getTarget(condition, listing);
  if (!target?.trend) return null;

  const result = v.safeParse(AlertRuleSchema, {
    type: condition.kind === 'percent' ? 'percent' : 'price',
    symbol: listing.symbol,
    comparator: target.trend === 'up' ? 'above' : 'below',
    threshold: target.threshold.toFixed(),
  });
  return result.success ? result.output : null;
}

function getTarget({ kind, trend, amount }: Condition, listing: Listing): Target | null {
  if (kind === 'percent') return { trend, threshold: amount.value };

  const value = convertToListingUnit(amount, listing);
  if (!value) return null;
  if (!listing.quote) {
    return kind === 'level' && !amount.isScaleImplied ? { trend, threshold: value } : null;
  }

  const last = new Big(listing.quote.last);
  const isLevel =
    kind === 'level' ||
    (kind === 'levelOrChange' && value.gte(last.times(MIN_IMPLIED_LEVEL_RATIO)));
  if (isLevel) {
    // The number is in another unit: "bitcoin above 100" means 100k, "Ocado below 2.50" pounds.
    if (!amount.unit && value.lt(last.times(MIN_UNITLESS_LEVEL_RATIO))) return null;
    const level = amount.isScaleImplied
      ? [value, value.div(100)].find((candidate) => isNearPrice(candidate, last))
      : value;
    return level ? { trend: trend ?? inferTrend(level, last), threshold: level } : null;
  }

  const isChange = kind === 'change' || value.lte(last.times(MAX_SMALL_CHANGE_RATIO));
  if (!isChange || amount.isScaleImplied) return null;
  return { trend, threshold: trend === 'up' ? last.plus(value) : last.minus(value) };
}

/** Null at the current price, and far below it: "AAPL at 10" is more likely a time than a level. */
function inferTrend(level: Big, last: Big): Trend | null {
  if (level.gt(last)) return 'up';
  return level.lt(last) && isNearPrice(level, last) ? 'down' : null;
}

function isNearPrice(level: Big, last: BigSource): boolean {
  return level.times(MAX_NEARBY_RATIO).gt(last) && level.div(MAX_NEARBY_RATIO).lt(last);
}

/** Null when `amount` is in a currency other than the listing's. */
function convertToListingUnit({ value, unit }: Amount, { symbol, quote }: Listing): Big | null {
  if (unit === null || unit === 'points') return value;
  const currency = quote?.currency ?? (symbol.includes('.') ? '' : 'USD');
  if (unit === 'GBP' && isPence(currency)) return value.times(100);
  const isSameCurrency =
    unit === 'dollars' ? DOLLAR_CURRENCIES.includes(currency) : unit === currency;
  return isSameCurrency ? value : null;
}
