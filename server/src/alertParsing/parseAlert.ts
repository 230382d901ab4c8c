import type { AlertRule } from '@tickpane/core';

import { listReadings, type Reading } from './grammar';
import { KNOWN_NAMES } from './knownNames';
import { resolveSymbols, type ListingSource } from './listings';
import { buildRule } from './rule';
import { getPhraseKey, joinTokens } from './tokens';

/** Returns null unless `sentence` states exactly one price or percent rule for one listing. */
export async function parseAlert(
  source: ListingSource,
  sentence: string,
): Promise<AlertRule | null> {
  for (const { subject, condition } of selectReadings(listReadings(sentence))) {
    const symbols = await resolveSymbols(source, joinTokens(subject));
    if (symbols.length === 0) continue;
    const quotes = await source.getQuotes(symbols);
    return buildRule(
      condition,
      symbols.map((symbol) => ({ symbol, quote: quotes.get(symbol) })),
    );
  }
  return null;
}

/** The few readings worth a symbol search, in the order in which to try them. */
function selectReadings(readings: readonly Reading[]): Reading[] {
  const knownReading = readings.findLast(({ subject }) => KNOWN_NAMES.has(getPhraseKey(subject)));
  if (knownReading) return [knownReading];

  const shortestSubject = readings[0]?.subject ?? [];
  const candidates = readings.filter(({ subject }) => subject.length <= shortestSubject.length + 1);
  // A name can start or end with a word of the vocabulary: "Trade Desk" is not the ticker DESK.
  return /\p{Ll}/u.test(joinTokens(shortestSubject)) ? candidates.reverse() : candidates;
}
