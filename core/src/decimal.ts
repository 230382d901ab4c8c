import { Big, type BigSource } from 'big.js';
import * as v from 'valibot';

/** A decimal number in plain notation. Prices and amounts are never stored or sent as floats. */
export type Decimal = string;

export const DecimalSchema = v.pipe(
  v.string(),
  v.maxLength(60),
  v.regex(/^-?\d+(\.\d+)?$/, 'Expected a decimal string such as "12.50"'),
);

/** Rounds half away from zero to exactly `decimalPlaces`, and never returns negative zero. */
export function roundDecimal(value: BigSource, decimalPlaces: number): Decimal {
  const rounded = new Big(value).round(decimalPlaces, Big.roundHalfUp);
  return (rounded.eq(0) ? rounded.abs() : rounded).toFixed(decimalPlaces);
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

/** Percent change to two decimals, or null when `base` is missing or zero. */
export function computeChangePercent(value: Decimal, base: Decimal | null): Decimal | null {
  if (base === null || new Big(base).eq(0)) return null;
  return roundDecimal(new Big(value).minus(base).times(100).div(new Big(base).abs()), 2);
}

export type Direction = 'up' | 'down' | 'flat';

export function getDirection(change: Decimal | null | undefined): Direction {
  const value = Number(change ?? 0);
  if (value === 0) return 'flat';
  return value > 0 ? 'up' : 'down';
}
