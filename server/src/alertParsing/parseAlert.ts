import type { AlertRule } from '@tickpane/core';

import type { Condition } from './condition';
import { listReadings, type Reading } from './grammar';
import { KNOWN_NAMES } from './knownNames';
import { resolveSymbols, type ListingSource } from './listings';
import { buildRule, isTradingNearLevel, type Listing } from './rule';
import { getPhraseKey, joinTokens } from './tokens';

/** Returns null unless `sentence` states exactly one price or percent rule for one listing. */
export async function parseAlert(
  source: ListingSource,
  sentence: string,
): Promise<AlertRule | null> {
  for (const { subject, condition } of selectReadings(listReadings(sentence))) {
    const { symbols, isAmbiguous } = await resolveSymbols(source, joinTokens(subject));
    if (symbols.length === 0) continue;
    const quotes = await source.getQuotes(symbols);
    const listings = symbols.map((symbol) => ({ symbol, quote: quotes.get(symbol) }));
    const listing = selectListing(listings, condition, isAmbiguous);
    return listing ? buildRule(condition, listing) : null;
  }
  return null;
}

/** The few readings worth a symbol search, in the order in which to try them. */
function selectReadings(readings: readonly Reading[]): Reading[] {
  const knownReading = readings.findLast(({ subject }) => KNOWN_NAMES.has(getPhraseKey(subject)));
  if (knownReading) return [knownReading];

  const shortestSubject = readings[0]?.subject ?? [];
  const candidates = readings.filter(({ subject }) => subject.length <= shortestSubject.length + 1);
  const isUppercase = !/\p{Ll}/u.test(joinTokens(shortestSubject));
  // A name can start or end with a word of the vocabulary: "Trade Desk" is not the ticker DESK.
  // Beside an uppercase word, only a capitalized one can be part of the name: "USA Today".
  return candidates
    .filter(({ subject }) => !isUppercase || !subject.some(({ text }) => /^\p{Ll}/u.test(text)))
    .reverse();
}

/** A stated level selects the listing that trades near it. Otherwise the first is the default. */
function selectListing(
  listings: readonly Listing[],
  condition: Condition,
  isAmbiguous = false,
): Listing | undefined {
  const nearbyListings = listings.filter((listing) => isTradingNearLevel(listing, condition));
  if (!isAmbiguous) return nearbyListings[0] ?? listings[0];
  const isUnique = nearbyListings.length === 1 && listings.every(({ quote }) => quote);
  return isUnique ? nearbyListings[0] : undefined;
}
