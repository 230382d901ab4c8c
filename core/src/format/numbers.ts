import { Big, type BigSource } from 'big.js';

import { roundDecimal, type Decimal } from '../decimal';

// Hermes on iOS lacks Intl's compact notation and signDisplay, so numbers are formatted here.

/** Shown wherever a value is unknown. */
export const NO_VALUE = '—';

const MINUS_SIGN = '−';
const MAX_PRICE_DECIMALS = 12;

const CURRENCY_SIGNS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹' };

const COMPACT_UNITS = [
  { suffix: 'T', size: 1e12 },
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'K', size: 1e3 },
];

export interface PricedListing {
  readonly symbol: string;
  readonly currency: string | null;
}

type OptionalDecimal = Decimal | null | undefined;

/** Case matters: `GBp` is pence and `GBP` is pounds. */
export function isPence(currency: string | null): boolean {
  return currency === 'GBp' || currency === 'GBX';
}

/** Fixed decimals with thousands separators and a typographic minus: `−1,234.50`. */
export function formatNumber(value: BigSource, decimalPlaces: number): string {
  const [whole = '', fraction] = roundDecimal(value, decimalPlaces).split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ',').replace('-', MINUS_SIGN);
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

/** Two decimals; four for a currency pair; up to four significant digits below 1. */
export function getPriceDecimals(price: BigSource, symbol: string): number {
  const magnitude = new Big(price).abs();
  const minDecimals = symbol.endsWith('=X') && magnitude.lt(100) ? 4 : 2;
  if (magnitude.gte(1)) return minDecimals;
  const fraction = magnitude.prec(4, Big.roundHalfUp).toFixed().split('.')[1] ?? '';
  return Math.min(Math.max(fraction.length, minDecimals), MAX_PRICE_DECIMALS);
}

/** `244.60`, `1.0912`, `0.00001234`, `308.80p`. */
export function formatPrice(price: OptionalDecimal, listing: PricedListing): string {
  if (price === null || price === undefined) return NO_VALUE;
  return formatNumber(price, getPriceDecimals(price, listing.symbol)) + getUnitSuffix(listing);
}

/** The signed difference `price − base`, at the precision of `price`: `+3.07`. */
export function formatPriceChange(
  price: Decimal,
  base: Decimal | null,
  listing: PricedListing,
): string {
  if (base === null || new Big(base).eq(0)) return NO_VALUE;
  const change = formatNumber(new Big(price).minus(base), getPriceDecimals(price, listing.symbol));
  return addPlusSign(change) + getUnitSuffix(listing);
}

/** `+1.27%`, `−2.03%`, and an unsigned `0.00%`. */
export function formatSignedPercent(percent: OptionalDecimal): string {
  return addPlusSign(formatPercent(percent));
}

export function formatPercent(percent: OptionalDecimal, decimalPlaces = 2): string {
  if (percent === null || percent === undefined) return NO_VALUE;
  return `${formatNumber(percent, decimalPlaces)}%`;
}

/** `$1,250.50`, `−£20.00`, `CHF 300.00`. */
export function formatMoney(
  amount: OptionalDecimal,
  currency: string,
  decimalPlaces = currency === 'JPY' ? 0 : 2,
): string {
  if (amount === null || amount === undefined) return NO_VALUE;
  const prefix = CURRENCY_SIGNS[currency] ?? `${currency} `;
  const digits = formatNumber(amount, decimalPlaces);
  return digits.startsWith(MINUS_SIGN) ? MINUS_SIGN + prefix + digits.slice(1) : prefix + digits;
}

export function formatSignedMoney(
  amount: OptionalDecimal,
  currency: string,
  decimalPlaces?: number,
): string {
  return addPlusSign(formatMoney(amount, currency, decimalPlaces));
}

/** Three significant digits with a unit: `3.67T`, `40.9M`, `950`. */
export function formatCompact(value: OptionalDecimal | number): string {
  if (value === null || value === undefined) return NO_VALUE;
  const rounded = new Big(value).prec(3, Big.roundHalfUp);
  const unit = COMPACT_UNITS.find(({ size }) => rounded.abs().gte(size));
  const text = unit ? rounded.div(unit.size).toFixed() + unit.suffix : rounded.toFixed();
  return text.replace('-', MINUS_SIGN);
}

function getUnitSuffix(listing: PricedListing): string {
  return isPence(listing.currency) ? 'p' : '';
}

function addPlusSign(formatted: string): string {
  const isPositive = !formatted.startsWith(MINUS_SIGN) && /[1-9]/.test(formatted);
  return isPositive ? `+${formatted}` : formatted;
}
