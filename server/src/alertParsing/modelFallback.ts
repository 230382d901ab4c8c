import type { AlertRule } from '@tickpane/core';
import * as v from 'valibot';

import type { LanguageModel } from '../languageModel/languageModel';
import type { ListingSource } from './listings';
import { parseAlert } from './parseAlert';
import { hasRole, readTerms } from './terms';
import { joinTokens, tokenizeText, type Token } from './tokens';

const MEANINGS = ['rises', 'falls', 'above', 'below', 'reaches'] as const;

const ReplySchema = v.strictObject({ meaning: v.picklist([...MEANINGS, 'none']) });

const INSTRUCTIONS = `The user's message is JSON: {"sentence": string, "word": string}.
The sentence may ask for a stock price alert. Reply with JSON: {"meaning": string}.
"meaning" is whichever of these can replace the word without changing the sentence's sense: ${MEANINGS.join(', ')}.
If none can, or if the sentence asks for anything but a price alert, "meaning" is "none".`;

const MAX_UNKNOWN_WORD_COUNT = 3;

/**
 * Handles a sentence that lacks only its direction ("TSLA faceplants 5%"). The grammar derives a
 * rule for each possible meaning of the one unknown word, and `model` only chooses among them. It
 * therefore sees a sentence only when the grammar has accounted for all of its other words.
 */
export async function parseAlertWithModel(
  model: LanguageModel,
  source: ListingSource,
  sentence: string,
): Promise<AlertRule | null> {
  const tokens = tokenizeText(sentence);
  const parseWithReplacement = (word: Token, text: string): Promise<AlertRule | null> =>
    parseAlert(source, joinTokens(tokens.with(tokens.indexOf(word), { ...word, text })));

  for (const word of tokens.filter(isUnknownWord).slice(0, MAX_UNKNOWN_WORD_COUNT)) {
    // If the sentence is complete without the word, the word qualifies it: "TSLA sales drop 5%".
    if (await parseWithReplacement(word, '')) return null;
    const rules = await Promise.all(MEANINGS.map((meaning) => parseWithReplacement(word, meaning)));
    if (rules.every((rule) => rule === null)) continue;

    const reply = await model.requestCompletion({
      instructions: INSTRUCTIONS,
      input: JSON.stringify({ sentence, word: word.text }),
      replySchema: ReplySchema,
    });
    return rules[MEANINGS.findIndex((meaning) => meaning === reply.meaning)] ?? null;
  }
  return null;
}

function isUnknownWord(token: Token): boolean {
  return /^[a-z]+$/.test(token.text) && hasRole(readTerms([token]), 'unknown');
}
