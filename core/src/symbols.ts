import * as v from 'valibot';

const SYMBOL_PATTERN = /^\^?[A-Z0-9][A-Z0-9&.=_-]{0,19}$/;

// A trailing .F, .L, .T or .V names an exchange (Frankfurt, London, Tokyo, TSX Venture).
const SHARE_CLASS_PATTERN = /^([A-Z]{1,5})(?:\/|\.(?![FLTV]$))([A-Z])(\.[A-Z]{1,3})?$/;

/** Converts `text` to the gateway's spelling: `brk.b` and `BRK/B` both become `BRK-B`. */
export function normalizeSymbol(text: string): string {
  return text.trim().toUpperCase().replace(SHARE_CLASS_PATTERN, '$1-$2$3');
}

export function isValidSymbol(symbol: string): boolean {
  return SYMBOL_PATTERN.test(symbol);
}

export const SymbolSchema = v.pipe(
  v.string(),
  v.transform(normalizeSymbol),
  v.check(isValidSymbol, (issue) => `"${issue.input.slice(0, 40)}" is not a valid symbol`),
);
