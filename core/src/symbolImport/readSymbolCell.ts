import { normalizeSymbol } from '../symbols';
import { convertExchangeSymbol, INDEX_SYMBOLS } from './vendorSymbols';

export const SKIP_REASONS = [
  'cash',
  'option',
  'future',
  'cusip',
  'summary',
  'unsupported',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedEntry {
  readonly text: string;
  readonly reason: SkipReason;
}

export type ImportEntry = { readonly symbol: string } | SkippedEntry;

/** Stricter than `isValidSymbol`, so that words and numbers in a file are not taken for symbols. */
const LISTING_PATTERN = new RegExp(
  [
    /[A-Z]{1,5}(-[A-Z]{1,3})?/, // AAPL, BRK-B
    /[A-Z\d][A-Z\d&-]{0,14}\.[A-Z]{1,3}/, // VOD.L, 0700.HK
    /\^[A-Z\d.]{2,12}/, // ^GSPC
    /[A-Z]{2,6}=[XF]/, // EURUSD=X, GC=F
    /[A-Z\d]{2,12}-[A-Z]{3}/, // BTC-USD
  ]
    .map((pattern) => `^${pattern.source}$`)
    .join('|'),
);

/** In order of precedence. A bare CASH or TOTAL is a statement line far more often than a ticker. */
const SKIP_PATTERNS: readonly (readonly [SkipReason, RegExp])[] = [
  ['cash', /^[A-Z]+\*\*$|(^|\s)CASH($|\s)|MONEY MARKET/],
  ['summary', /(^|\s)(SUB)?TOTALS?($|[\s:])|^PENDING ACTIVITY$/],
  ['option', /\d{6}[CP]\d|\d\/\d\d\/\d{2,4} [\d.]+ [CP]$|\d (CALL|PUT)$/],
  ['future', /^\.?\/[A-Z\d]|\d!$/],
  ['cusip', /^\d{3}[A-Z\d]{5}\d$/],
];

/** Most cells match this, and need none of the other patterns. */
const PLAIN_TICKER_PATTERN = /^(?!CASH)[A-Z]{1,4}$/;

/** Converts one cell, in any supported vendor's notation, to the gateway's symbol. */
export function readSymbolCell(cell: string): ImportEntry {
  const text = cell.toUpperCase();
  if (PLAIN_TICKER_PATTERN.test(text)) return { symbol: INDEX_SYMBOLS[text] ?? text };

  const skipRule = SKIP_PATTERNS.find(([, pattern]) => pattern.test(text));
  if (skipRule) return { text: cell, reason: skipRule[0] };

  const symbol = normalizeSymbol(
    text.includes(':') ? convertExchangeSymbol(text) : convertBareSymbol(text),
  );
  return LISTING_PATTERN.test(symbol) ? { symbol } : { text: cell, reason: 'unsupported' };
}

/** Accepts cashtags (`$AAPL`), brokers' index names (`$SPX`, `.DJI`) and spaced classes (`BRK B`). */
function convertBareSymbol(text: string): string {
  if (text === 'N/A') return '';
  const ticker = text.replace(/^[$.]/, '');
  return INDEX_SYMBOLS[ticker] ?? ticker.replace(/ (?=[A-Z]$)/, '-');
}
