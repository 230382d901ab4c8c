import { matchAmount, type Amount } from './amounts';
import { matchPhrase, type Match, type Token } from './tokens';
import { VOCABULARY, type Meaning } from './vocabulary';

export type Term =
  Meaning | { readonly role: 'amount'; readonly amount: Amount } | { readonly role: 'unknown' };

const EMOJI_PATTERN = /\p{Emoji_Presentation}/u;

/** Assigns every token to exactly one term. */
export function readTerms(tokens: readonly Token[]): Term[] {
  const [token] = tokens;
  if (!token) return [];
  const { value, tokenCount } = matchTerm(tokens) ?? {
    value: { role: EMOJI_PATTERN.test(token.text) ? 'filler' : 'unknown' },
    tokenCount: 1,
  };
  return [value, ...readTerms(tokens.slice(tokenCount))];
}

export function hasRole(terms: readonly Term[], ...roles: Term['role'][]): boolean {
  return terms.some(({ role }) => roles.includes(role));
}

/** False for the words of the request itself: "please tell me when". */
export function isSignificant(term: Term): boolean {
  return !hasRole([term], 'filler', 'link', 'introducer');
}

function matchTerm(tokens: readonly Token[]): Match<Term> | null {
  const phrase = matchPhrase(tokens, VOCABULARY);
  const amount = matchAmount(tokens);
  if (!amount || (phrase && phrase.tokenCount > amount.tokenCount)) return phrase;
  return { value: { role: 'amount', amount: amount.value }, tokenCount: amount.tokenCount };
}
