import * as v from 'valibot';

import type { ServerContext } from '../context';
import type { Draft } from './draft';
import { MOVE_VERBS } from './prose';

const RISING_WORDS = `${MOVE_VERBS.flatMap(({ up }) => up).join(' ')} higher`.split(' ');
const FALLING_WORDS =
  `${MOVE_VERBS.flatMap(({ down }) => down).join(' ')} down lower shed dipped retreated`.split(' ');

/** Words that state no fact, cause, forecast or advice in any combination. */
const NEUTRAL_WORDS =
  `a an the and but while with meanwhile elsewhere also in on at of by its it was
  were moved traded trading edged inched shares separately overall`.split(/\s+/);

const WORD_PATTERN = /[+−.-]?\d+(?:[.,]\d+)*%?|[\p{L}&’']+|[^\s.,;:]/gu;

const MAX_LENGTH_RATIO = 1.5;

const ReplySchema = v.strictObject({ passages: v.array(v.string()) });

const INSTRUCTIONS = `You copy-edit a short market note. The user's message is JSON: {"passages": string[]}.
Reply in the same form, with each passage reworded to read more smoothly.
Keep every name, number and other word, in the same order, with three exceptions.
You may add or remove: ${NEUTRAL_WORDS.join(', ')}.
You may exchange any of these for another: ${RISING_WORDS.filter(isFactWord).join(', ')}.
You may exchange any of these for another: ${FALLING_WORDS.join(', ')}.`;

/** Returns `draft` itself when there is no model, the model fails or its reply changes a fact. */
export async function rewordDraft(
  { languageModel, logger }: Pick<ServerContext, 'languageModel' | 'logger'>,
  draft: Draft,
): Promise<Draft> {
  if (!languageModel) return draft;
  const originals = draft.paragraphs.flat();
  const texts = originals.map(({ text }) => text);
  try {
    const { passages } = await languageModel.requestCompletion({
      instructions: INSTRUCTIONS,
      input: JSON.stringify({ passages: texts }),
      replySchema: ReplySchema,
    });
    const paragraphs = draft.paragraphs.map((paragraph) =>
      paragraph.map((passage) => ({
        ...passage,
        text: verifyRewording(passage.text, passages[originals.indexOf(passage)] ?? ''),
      })),
    );
    return { ...draft, paragraphs };
  } catch (err) {
    logger.warn({ err }, 'The language model could not reword a digest');
    return draft;
  }
}

/** Returns `rewording` on one line. Throws unless it states the facts of `original`, in order. */
function verifyRewording(original: string, rewording: string): string {
  const text = rewording.replace(/\s+/g, ' ').replaceAll("'", '’').trim();
  const isWellFormed = text.endsWith('.') && text.length <= original.length * MAX_LENGTH_RATIO;
  if (!isWellFormed || getFactSequence(text) !== getFactSequence(original)) {
    throw new Error('The reworded passage does not match the facts of the original');
  }
  return text;
}

/**
 * Every word that is not neutral, with synonyms for a direction reduced to one tag. An allow-list
 * rejects an invented cause or advice in any wording, and the order ties a number to its name.
 */
function getFactSequence(text: string): string {
  const words = text.toLowerCase().match(WORD_PATTERN) ?? [];
  return words.filter(isFactWord).map(normalizeDirection).join(' ');
}

function isFactWord(word: string): boolean {
  return !NEUTRAL_WORDS.includes(word);
}

function normalizeDirection(word: string): string {
  if (RISING_WORDS.includes(word)) return '<up>';
  return FALLING_WORDS.includes(word) ? '<down>' : word;
}
