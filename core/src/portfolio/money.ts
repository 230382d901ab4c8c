import { Big, type BigSource } from 'big.js';

import { roundDecimal, sumDecimals, type Decimal } from '../decimal';
import { isPence } from '../format/numbers';
import type { Money } from './schemas';

/** Units of each currency per US dollar. */
export type ExchangeRates = Readonly<Record<string, Decimal>>;

/** big.js divides to 20 places by default, which is several times slower. */
const TwoPlaceBig = Object.assign(Big(), { DP: 2 });

/** Rounds half away from zero to two decimals. */
export function divideAmount(dividend: Big, divisor: BigSource): Decimal {
  return roundMoney(new TwoPlaceBig(dividend).div(divisor));
}

export function roundMoney(amount: BigSource): Decimal {
  return roundDecimal(amount, 2);
}

/** Converts pence to pounds and leaves every other currency unchanged. */
export function toMajorUnit(money: Money): Money {
  if (!isPence(money.currency)) return money;
  return { currency: 'GBP', amount: new Big(money.amount).div(100).toFixed() };
}

/** Rounds to cents. Returns null when `amount` is null or either rate is unknown. */
export function convertAmount(
  amount: BigSource | null,
  fromCurrency: string,
  toCurrency: string,
  rates: ExchangeRates,
): Decimal | null {
  if (amount === null) return null;
  if (fromCurrency === toCurrency) return roundMoney(amount);
  const fromRate = fromCurrency === 'USD' ? '1' : rates[fromCurrency];
  const toRate = toCurrency === 'USD' ? '1' : rates[toCurrency];
  return fromRate && toRate ? divideAmount(new Big(amount).times(toRate), fromRate) : null;
}

/** Rounds each amount before adding, so that `total` equals the sum of the displayed rows. */
export function sumMoney(
  amounts: readonly Money[],
  currency: string,
  rates: ExchangeRates,
): { total: Decimal; unconverted: Money[] } {
  let total = new Big(0);
  const unconvertedSums = new Map<string, Big>();
  for (const money of amounts) {
    const converted = convertAmount(money.amount, money.currency, currency, rates);
    if (converted === null) {
      const sum = new Big(money.amount).plus(unconvertedSums.get(money.currency) ?? 0);
      unconvertedSums.set(money.currency, sum);
    } else {
      total = total.plus(converted);
    }
  }
  const unconverted = [...unconvertedSums]
    .filter(([, sum]) => !sum.eq(0))
    .map(([code, sum]) => ({ currency: code, amount: roundMoney(sum) }));
  return { total: roundMoney(total), unconverted };
}

/** The sum of `amounts`, or null when any of them is unknown. */
export function sumIfComplete(amounts: readonly (Decimal | null)[]): Decimal | null {
  return amounts.includes(null) ? null : sumKnownAmounts(amounts);
}

/** The sum of the known `amounts`, or null when none is known. */
export function sumKnownAmounts(amounts: readonly (Decimal | null)[]): Decimal | null {
  const knownAmounts = amounts.filter((amount) => amount !== null);
  return knownAmounts.length > 0 ? roundMoney(sumDecimals(knownAmounts)) : null;
}

/**
 * Splits `amount` in proportion to `weights`, whose sum must not be zero. The shares have two
 * decimals and sum to exactly `amount`: the largest remainders take the leftover hundredths.
 */
export function apportionAmount(amount: BigSource, weights: readonly BigSource[]): Decimal[] {
  const hundredthCount = new Big(amount).times(100).round().toNumber();
  const weightSum = sumDecimals(weights).toNumber();
  const shares = weights.map((weight) => {
    const exactShare = hundredthCount * (Number(weight) / weightSum);
    return { count: Math.floor(exactShare), remainder: exactShare - Math.floor(exactShare) };
  });
  const leftoverCount = shares.reduce((rest, { count }) => rest - count, hundredthCount);
  const sortedShares = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of sortedShares.slice(0, leftoverCount)) share.count++;
  return shares.map(({ count }) => roundMoney(new Big(count).times('0.01')));
}
