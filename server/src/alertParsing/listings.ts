import {
  isValidSymbol,
  normalizeSymbol,
  shortenCompanyName,
  type SymbolMatch,
} from '@tickpane/core';

import type { MarketService } from '../market/marketService';
import { KNOWN_NAMES } from './knownNames';
import { getPhraseKey, tokenizeText } from './tokens';

export type ListingSource = Pick<MarketService, 'getQuotes' | 'searchSymbols'>;

const EXCHANGE_PREFIX_PATTERN = /^(nasdaq|nyse|amex): ?\$?/i;
const PARENTHETICAL_PATTERN = /^(.+?) ?\((.+)$/;

const CURRENCY_CODES = 'USD|EUR|GBP|JPY|CAD|AUD|NZD|CHF|CNY|HKD|INR|MXN';
const CURRENCY_PAIR_PATTERN = new RegExp(`^(${CURRENCY_CODES})[/ -]?(${CURRENCY_CODES})$`);

/** Securities that carry a company's name without being its shares. */
const DERIVED_SECURITY_PATTERN =
  /\b(etf|etn|fund|warrants?|rights?|units?|preferred|pfd|notes?|debentures?|adrhedged)\b|%/i;
const MAX_TICKER_ROOT_LENGTH = 4;

interface Candidates {
  /** Most likely first. Empty when the name is unknown. */
  readonly symbols: readonly string[];
  /** The symbols belong to different companies, and none of them is the default. */
  readonly isAmbiguous?: boolean;
}

export async function resolveSymbols(source: ListingSource, subject: string): Promise<Candidates> {
  const [, name, parenthetical] = PARENTHETICAL_PATTERN.exec(subject) ?? [];
  if (!name || !parenthetical) {
    return resolveName(source, subject.replace(EXCHANGE_PREFIX_PATTERN, '$$'));
  }
  // In "Apple (AAPL)", both parts must name the same listing.
  const outer = await resolveName(source, name);
  const inner = await resolveSymbols(source, parenthetical);
  return {
    symbols: inner.symbols.filter((symbol) => outer.symbols.includes(symbol)),
    isAmbiguous: outer.isAmbiguous && inner.isAmbiguous,
  };
}

async function resolveName(source: ListingSource, text: string): Promise<Candidates> {
  const name = shortenCompanyName(text);
  const knownSymbols = findKnownSymbols(text) ?? findKnownSymbols(name);
  if (knownSymbols) return { symbols: knownSymbols };

  const ticker = normalizeSymbol(text.replace(/^\$/, '')).replace(CURRENCY_PAIR_PATTERN, '$1$2=X');
  const isQuoted = isValidSymbol(ticker) && (await source.getQuotes([ticker])).has(ticker);
  const canBeName = !text.startsWith('$') && /^[A-Z]+$/.test(ticker);
  if (isQuoted && !canBeName) return { symbols: [ticker] };

  // The query stops before "and", which a listing may spell "&".
  const matches = await source.searchSymbols(name.replace(/^\$| and .*/gi, ''));
  const companies = matches.filter((match) => !DERIVED_SECURITY_PATTERN.test(match.name));
  const nameMatches = companies.filter((match) => isSameName(match.name, name));
  if (isQuoted || matches.some(({ symbol }) => symbol === ticker)) {
    return resolveTicker(ticker, text, canBeName ? nameMatches : []);
  }
  const selected = nameMatches.length > 0 ? nameMatches : findByLeadingWords(companies, name);
  return { symbols: listSymbols(selected), isAmbiguous: !isSingleCompany(selected) };
}

/** A ticker can also be another company's name: "team" is Atlassian's TEAM or Team, Inc. */
function resolveTicker(
  ticker: string,
  text: string,
  nameMatches: readonly SymbolMatch[],
): Candidates {
  if (nameMatches.some(({ symbol }) => symbol === ticker)) return { symbols: [ticker] };
  // Uppercase `text` conflicts only with a name that is also uppercase, such as UWM Holdings.
  const conflicts = nameMatches.filter(
    (match) => text !== ticker || (hasUsSymbol(match) && shortenCompanyName(match.name) === text),
  );
  return { symbols: [ticker, ...listSymbols(conflicts)], isAmbiguous: conflicts.length > 0 };
}

/**
 * The US share classes of one company have a common root: GOOG and GOOGL, HEI and HEI-A. Its
 * over-the-counter and foreign listings do not, so they are ignored.
 */
function isSingleCompany(matches: readonly SymbolMatch[]): boolean {
  const [firstRoot = '', ...otherRoots] = matches
    .filter((match) => hasUsSymbol(match) && match.exchange !== 'OTC')
    .map(({ symbol }) => symbol.replace(/-.$/, '').slice(0, MAX_TICKER_ROOT_LENGTH))
    .sort();
  return otherRoots.every((root) => root.startsWith(firstRoot));
}

function findKnownSymbols(name: string): string[] | undefined {
  return KNOWN_NAMES.get(getPhraseKey(tokenizeText(name)));
}

/** "Palantir" means Palantir Technologies only because no other company's name starts with it. */
function findByLeadingWords(companies: readonly SymbolMatch[], name: string): SymbolMatch[] {
  const prefix = `${normalizeName(name)} `;
  const matches = companies.filter((company) => normalizeName(company.name).startsWith(prefix));
  const usMatches = matches.filter(hasUsSymbol);
  const names = (usMatches.length > 0 ? usMatches : matches).map((match) => match.name);
  const [firstName = ''] = names;
  if (!names.every((otherName) => isSameName(otherName, firstName))) return [];
  return matches.filter((match) => isSameName(match.name, firstName));
}

/** US listings first, otherwise in the provider's order. */
function listSymbols(matches: readonly SymbolMatch[]): string[] {
  return matches
    .toSorted((a, b) => Number(hasUsSymbol(b)) - Number(hasUsSymbol(a)))
    .map(({ symbol }) => symbol);
}

function hasUsSymbol({ symbol }: SymbolMatch): boolean {
  return /^[A-Z]+(-[A-Z])?$/.test(symbol);
}

function isSameName(listingName: string, text: string): boolean {
  // The grammar reads the end of "Macy's" as a possessive, so it can be absent from `text`.
  const spellings = [listingName, listingName.replace(/['’]s\b/i, '')];
  const getKey = (name: string): string => normalizeName(name).replaceAll(' ', '');
  return spellings.some((spelling) => getKey(spelling) === getKey(text));
}

/** Lowercase words without accents, punctuation, legal form or "and". */
function normalizeName(name: string): string {
  return shortenCompanyName(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’.]|\band\b/gu, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
