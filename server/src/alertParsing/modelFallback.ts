import type { AlertRule } from '@tickpane/core';
import * as v from 'valibot';

import type { LanguageModel } from '../languageModel/languageModel';
import { KNOWN_NAMES } from './knownNames';
import type { ListingSource } from './listings';
import { parseAlert } from './parseAlert';
import { hasRole, isSignificant, readTerms } from './terms';
import { getPhraseKey, joinTokens, tokenize, type Token } from './tokens';

const MEANINGS = ['rises', 'falls', 'above', 'below', 'reaches'] as const;
const NOT_UNDERSTOOD = 'not_understood';

const ReplySchema = v.strictObject({
  phrase: v.string(),
  meaning: v.picklist([...MEANINGS, NOT_UNDERSTOOD]),
});

const INSTRUCTIONS = `The user's message asks for a stock price alert in unusual words.
Reply with JSON: {"phrase": string, "meaning": string}.
"phrase" is the verb or idiom that says how the price moves, copied exactly from the message. Leave out the company, the number, and any "to" or "by" before the number.
"meaning" is the word that could replace it: ${MEANINGS.join(', ')}.
If the message asks for anything but one price or one day's percent change of one listing, set "meaning" to "${NOT_UNDERSTOOD}".`;

const MAX_PHRASE_TOKEN_COUNT = 4;

/** An email address, or enough digits for a phone or account number. */
const PERSONAL_DATA_PATTERN = /\S@\S+\.\p{L}|\d{7}/u;

/**
 * Asks `model` for the meaning of one unfamiliar phrase, substitutes it and parses again. The
 * listing, the number and every other word are still read by the grammar.
 */
export async function parseAlertWithModel(
  model: LanguageModel,
  source: ListingSource,
  sentence: string,
): Promise<AlertRule | null> {
  const tokens = tokenize(sentence);
  const terms = readTerms(tokens);
  const amountCount = terms.filter(({ role }) => role === 'amount').length;
  if (amountCount !== 1 || hasRole(terms, 'unsupported') || PERSONAL_DATA_PATTERN.test(sentence)) {
    return null;
  }

  const request = { instructions: INSTRUCTIONS, input: sentence, replySchema: ReplySchema };
  const { phrase, meaning } = await model.requestCompletion(request);
  const rewritten =
    meaning === NOT_UNDERSTOOD ? null : replacePhrase(tokens, tokenize(phrase), meaning);
  return rewritten === null ? null : parseAlert(source, rewritten);
}

function replacePhrase(
  tokens: readonly Token[],
  phrase: readonly Token[],
  word: string,
): string | null {
  const getRunAt = (index: number): Token[] => tokens.slice(index, index + phrase.length);
  const index = tokens.findIndex(
    (_, start) => getPhraseKey(getRunAt(start)) === getPhraseKey(phrase),
  );
  if (index < 0 || !isReplaceable(getRunAt(index))) return null;
  return `${joinTokens(tokens.slice(0, index))} ${word} ${joinTokens(tokens.slice(index + phrase.length))}`;
}

/** The model may not replace a name, or a word whose meaning the grammar knows. */
function isReplaceable(phrase: readonly Token[]): boolean {
  const terms = readTerms(phrase).filter(isSignificant);
  return (
    phrase.length <= MAX_PHRASE_TOKEN_COUNT &&
    phrase.every(({ text }) => /^\p{Ll}+$/u.test(text) && !KNOWN_NAMES.has(text)) &&
    terms.length === 1 &&
    hasRole(terms, 'unknown')
  );
}
