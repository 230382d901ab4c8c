import {
  isValidSymbol,
  normalizeSymbol,
  shortenCompanyName,
  type SymbolMatch,
} from '@tickpane/core';

import type { MarketService } from '../market/marketService';
import { KNOWN_NAMES } from './knownNames';
import { getPhraseKey, tokenize } from './tokens';

export type ListingSource = Pick<MarketService, 'getQuotes' | 'searchSymbols'>;

const EXCHANGE_PREFIX_PATTERN = /^(nasdaq|nyse|amex): ?/i;
const PARENTHETICAL_PATTERN = /^(.+?) ?\((.+)$/;

const CURRENCY_CODES = 'USD|EUR|GBP|JPY|CAD|AUD|NZD|CHF|CNY|HKD|INR|MXN';
const CURRENCY_PAIR_PATTERN = new RegExp(`^(${CURRENCY_CODES})[/ -]?(${CURRENCY_CODES})$`);

/** Securities that carry a company's name without being its shares. */
const DERIVED_SECURITY_PATTERN =
  /\b(etf|etn|fund|warrants?|rights?|units?|preferred|pfd|notes?|debentures?|adrhedged)\b|%/i;

/** The symbols that `subject` can mean, most likely first. Empty when it is unknown or ambiguous. */
export async function resolveSymbols(source: ListingSource, subject: string): Promise<string[]> {
  const [, name, parenthetical] = PARENTHETICAL_PATTERN.exec(subject) ?? [];
  if (!name || !parenthetical) {
    return resolveName(source, subject.replace(EXCHANGE_PREFIX_PATTERN, ''));
  }
  // In "Apple (AAPL)", both parts must name the same listing.
  const symbols = await resolveName(source, name);
  return (await resolveSymbols(source, parenthetical)).filter((symbol) => symbols.includes(symbol));
}

async function resolveName(source: ListingSource, text: string): Promise<string[]> {
  const name = shortenCompanyName(text);
  const knownSymbols = findKnownSymbols(text) ?? findKnownSymbols(name);
  if (knownSymbols) return knownSymbols;

  const ticker = normalizeSymbol(text.replace(/^\$/, '')).replace(CURRENCY_PAIR_PATTERN, '$1$2=X');
  const isQuoted = isValidSymbol(ticker) && (await source.getQuotes([ticker])).has(ticker);
  const isWrittenAsTicker = text.startsWith('$') || text === text.toUpperCase();
  if (isQuoted && isWrittenAsTicker) return [ticker];

  // The query stops before "and", which a listing may spell "&".
  const matches = await source.searchSymbols(name.replace(/^\$| and .*/gi, ''));
  const companies = matches.filter((match) => !DERIVED_SECURITY_PATTERN.test(match.name));
  const exactSymbols = listSymbols(companies.filter((match) => isSameName(match.name, name)));
  if (isQuoted || matches.some(({ symbol }) => symbol === ticker)) {
    return isWrittenAsTicker || exactSymbols.includes(ticker)
      ? [ticker]
      : [...exactSymbols, ticker];
  }
  return exactSymbols.length > 0 ? exactSymbols : findByLeadingWords(companies, name);
}

function findKnownSymbols(name: string): string[] | undefined {
  return KNOWN_NAMES.get(getPhraseKey(tokenize(name)));
}

/** "Palantir" means Palantir Technologies only because no other company's name starts with it. */
function findByLeadingWords(companies: readonly SymbolMatch[], name: string): string[] {
  const prefix = `${normalizeName(name)} `;
  const matches = companies.filter((company) => normalizeName(company.name).startsWith(prefix));
  const usMatches = matches.filter(isUsListing);
  const names = (usMatches.length > 0 ? usMatches : matches).map((match) => match.name);
  const [firstName = ''] = names;
  if (!names.every((otherName) => isSameName(otherName, firstName))) return [];
  return listSymbols(matches.filter((match) => isSameName(match.name, firstName)));
}

/** US listings first, otherwise in the provider's order. */
function listSymbols(matches: readonly SymbolMatch[]): string[] {
  return matches
    .toSorted((a, b) => Number(isUsListing(b)) - Number(isUsListing(a)))
    .map(({ symbol }) => symbol);
}

function isUsListing({ symbol }: SymbolMatch): boolean {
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
