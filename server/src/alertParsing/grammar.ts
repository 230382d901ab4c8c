import { readCondition, type Condition } from './condition';
import { KNOWN_NAMES } from './knownNames';
import { hasRole, readTerms, type Term } from './terms';
import { getPhraseKey, tokenizeText, type Token } from './tokens';

/** One way to divide a sentence into the words that name a listing and a complete condition. */
export interface Reading {
  readonly subject: readonly Token[];
  readonly condition: Condition;
}

interface Division {
  readonly tokensBefore: readonly Token[];
  readonly subject: readonly Token[];
  readonly tokensAfter: readonly Token[];
}

const MAX_SENTENCE_TOKEN_COUNT = 50;
const MAX_SUBJECT_TOKEN_COUNT = 7;

/** A question or an order that is made entirely of words that an alert can also use. */
const OTHER_REQUEST_PATTERN =
  /^(is(?! it possible)|are|has|have|when is|when 's|trade(?! desk)|get me) /;

/** "my AAPL gain hits 20%" and "I'm up 20% on AAPL" are about the user's position, not the price. */
const POSITION_PATTERN =
  /\bmy\b.*\b(gain|loss|losses|return|worth|value)\b|\b(i|we)(['’]?m| are| go)? (up|down|gain|lose|make)\b/i;

/** In "AAPL, NOW down 5%", the second ticker would otherwise pass as filler. */
const TICKER_LIST_PATTERN = /\b(?!OK)[A-Z]{2,5}, ?[A-Z]{2,5}\b.*[a-z]/;

/** What follows a word that is being used in its everyday sense: "ALL my shares". */
const DETERMINER_PATTERN = /^(my|the|of|an?)$/;

/** Tickers that are never a sentence's subject in their everyday sense, unlike "it" and "all". */
const NON_PRONOUN_PATTERN = /^(now|on|so|low|well|fast)$/i;

/** What follows a sentence's subject: "A drops 5%", as opposed to "A drop of 5%". */
const PREDICATE_PATTERN = /^(\p{L}+[^s]s|is|above|below|over|under|up|down|at|[<>+-]=?)$/u;

/**
 * Tries each run of words as the listing's name, and keeps the divisions in which the grammar
 * accounts for every other word. Shorter names come first.
 */
export function listReadings(sentence: string): Reading[] {
  const tokens = tokenizeText(sentence);
  if (tokens.length > MAX_SENTENCE_TOKEN_COUNT) return [];
  if (OTHER_REQUEST_PATTERN.test(getPhraseKey(tokens))) return [];
  if (POSITION_PATTERN.test(sentence) || TICKER_LIST_PATTERN.test(sentence)) return [];

  const prefixTerms = tokens.map((_, index) => readTerms(tokens.slice(0, index)));
  const suffixTerms = tokens.map((_, index) => readTerms(tokens.slice(index)));
  return listDivisions(tokens).flatMap((division) => {
    const termsBefore = prefixTerms[division.tokensBefore.length] ?? [];
    const termsAfter = suffixTerms[tokens.length - division.tokensAfter.length] ?? [];
    const condition = readCondition([...termsBefore, ...termsAfter]);
    const isValid =
      condition && canPrecedeSubject(termsBefore) && canNameListing(division, termsBefore);
    return isValid ? [{ subject: division.subject, condition }] : [];
  });
}

function listDivisions(tokens: readonly Token[]): Division[] {
  const divisions: Division[] = [];
  for (let length = 1; length <= MAX_SUBJECT_TOKEN_COUNT; length++) {
    for (let start = 0, end = length; end <= tokens.length; start++, end++) {
      const splitsWord = tokens[start]?.isAttached || tokens[end]?.isAttached;
      if (splitsWord || !canBoundName(tokens[start]) || !canBoundName(tokens[end - 1])) continue;
      divisions.push({
        tokensBefore: tokens.slice(0, start),
        subject: tokens.slice(start, end),
        tokensAfter: tokens.slice(end),
      });
    }
  }
  return divisions;
}

/** Names are compared without punctuation or "and", so at either end those would go unread. */
function canBoundName(token: Token | undefined): boolean {
  return token !== undefined && /[\p{L}\d]/u.test(token.text) && token.lowercase !== 'and';
}

/** Part of the condition may come first only with a link: "a 5% drop in AAPL". */
function canPrecedeSubject(terms: readonly Term[]): boolean {
  const lastIndex = terms.findLastIndex((term) =>
    hasRole([term], 'move', 'bound', 'degree', 'reach', 'amount'),
  );
  return lastIndex < 0 || hasRole(terms.slice(lastIndex), 'link');
}

function canNameListing(division: Division, termsBefore: readonly Term[]): boolean {
  const { subject } = division;
  if (KNOWN_NAMES.has(getPhraseKey(subject)) || hasRole(readTerms(subject), 'unknown')) return true;
  const isIntroduced =
    termsBefore.length === 0 || hasRole(termsBefore.slice(-1), 'introducer', 'link');
  return subject.length === 1 && isIntroduced && isWrittenAsTicker(division);
}

/** Decides whether a word of the vocabulary, such as NOW, IT or ALL, is meant as a ticker. */
function isWrittenAsTicker({ tokensBefore, subject, tokensAfter }: Division): boolean {
  const word = subject[0]?.text ?? '';
  const nextWord = tokensAfter[0]?.lowercase ?? '';
  const hasPredicate = PREDICATE_PATTERN.test(nextWord);
  // Uppercase marks a ticker only in contrast to the adjacent words: "WHEN IT", "FAST TRACK".
  const isInUppercasePhrase =
    isUppercaseWord(tokensBefore.at(-1)) || (isUppercaseWord(tokensAfter[0]) && !hasPredicate);
  const hasPronounSubject =
    tokensBefore.length === 0 && tokensAfter.some(({ lowercase }) => lowercase === 'it');
  const isClauseSubject = tokensBefore.length > 0 && hasPredicate;
  if (isClauseSubject && NON_PRONOUN_PATTERN.test(word)) return true;
  if (!/^[A-Z]{1,5}$/.test(word) || isInUppercasePhrase || hasPronounSubject) return false;
  return word === 'A' && tokensBefore.length === 0
    ? hasPredicate
    : !DETERMINER_PATTERN.test(nextWord);
}

function isUppercaseWord(token: Token | undefined): boolean {
  return /^[A-Z]{2,}$/.test(token?.text ?? '');
}
