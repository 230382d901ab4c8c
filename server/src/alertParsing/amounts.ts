import { Big } from 'big.js';

import { matchNumber, type ParsedNumber } from './numbers';
import { buildPhraseTable, matchPhrase, type Match, type Token } from './tokens';
import type { Trend } from './vocabulary';

/** `dollars` is whichever dollar the listing trades in, and `points` is the listing's own unit. */
type UnitName = 'percent' | 'points' | 'dollars' | 'USD' | 'CAD' | 'EUR' | 'GBP' | 'JPY' | 'INR';

export interface Amount extends ParsedNumber {
  readonly unit: UnitName | null;
  readonly sign: Trend | null;
}

interface Unit {
  readonly name: UnitName;
  readonly isHundredth?: boolean;
}

const SIGNS = buildPhraseTable<Trend>([
  ['up', '+, plus, positive'],
  ['down', '-, minus, negative'],
]);

const UNITS = buildPhraseTable<Unit>([
  [{ name: 'percent' }, '%, percent, percents, per cent, precent, pct, pc, percentage points'],
  [{ name: 'percent', isHundredth: true }, 'basis points, bps'],
  [{ name: 'points' }, 'point, points, pt, pts'],
  [{ name: 'dollars' }, '$, dollar, dollars, buck, bucks'],
  [{ name: 'dollars', isHundredth: true }, '¢, cent, cents, c'],
  [{ name: 'USD' }, 'usd, us$, us dollars'],
  [{ name: 'CAD' }, 'cad, c$, canadian dollars'],
  [{ name: 'EUR' }, '€, eur, euro, euros'],
  [{ name: 'GBP' }, '£, pound, pounds, quid'],
  [{ name: 'GBP', isHundredth: true }, 'p, pence, gbx'],
  [{ name: 'JPY' }, '¥, jpy, yen'],
  [{ name: 'INR' }, '₹, inr, rs, rupee, rupees'],
]);

const PREFIX_UNITS = new Map(
  [...UNITS].filter(([phrase]) => /\p{Sc}|^(%|usd|cad|eur|jpy|inr|rs)$/u.test(phrase)),
);

const ARTICLES = buildPhraseTable([[true, 'a, of a']]);

/** A number before one of these is not a price: "50 million shares", "its 200-day". */
const COUNTED_NOUNS = ['shares', 'day', 'session'];

const ONE: ParsedNumber = { value: new Big(1), isScaleImplied: false };

/** Matches `[sign] [unit] number [unit]`: `-5%`, `$1,250`, `250p`, `half a percent`, `a dollar`. */
export function matchAmount(tokens: readonly Token[]): Match<Amount> | null {
  let tokenCount = 0;
  function consumeMatch<Value>(match: Match<Value> | null): Value | null {
    tokenCount += match?.tokenCount ?? 0;
    return match?.value ?? null;
  }

  const sign = consumeMatch(matchPhrase(tokens, SIGNS));
  const prefix = consumeMatch(matchPhrase(tokens.slice(tokenCount), PREFIX_UNITS));
  const statedNumber = consumeMatch(matchNumber(tokens.slice(tokenCount)));
  const suffix = consumeMatch(matchUnitSuffix(tokens.slice(tokenCount)));
  const number = statedNumber ?? (suffix && tokens[0]?.lowercase === 'a' ? ONE : null);
  const isCount = !suffix && COUNTED_NOUNS.includes(tokens[tokenCount]?.lowercase ?? '');
  if (!number || isCount || !areUnitsCompatible(prefix, suffix)) return null;

  const unit = suffix ?? prefix;
  const cents =
    suffix?.name === 'dollars' ? consumeMatch(matchCents(tokens.slice(tokenCount))) : null;
  const value = number.value.div(unit?.isHundredth ? 100 : 1).plus(cents ?? 0);
  return { value: { ...number, value, unit: unit?.name ?? null, sign }, tokenCount };
}

function matchUnitSuffix(tokens: readonly Token[]): Match<Unit> | null {
  const articleLength = matchPhrase(tokens, ARTICLES)?.tokenCount ?? 0;
  const unit = matchPhrase(tokens.slice(articleLength), UNITS);
  return unit && { value: unit.value, tokenCount: articleLength + unit.tokenCount };
}

/** The second half of `ten dollars and fifty cents`, in dollars. */
function matchCents(tokens: readonly Token[]): Match<Big> | null {
  const numberIndex = tokens[0]?.lowercase === 'and' ? 1 : 0;
  const number = matchNumber(tokens.slice(numberIndex));
  const unitIndex = numberIndex + (number?.tokenCount ?? 0);
  if (!number || tokens[unitIndex]?.lowercase !== 'cents') return null;
  return { value: number.value.value.div(100), tokenCount: unitIndex + 1 };
}

/** Accepts `$5 dollars` and `$5 USD`; rejects `$5%` and `$5 cents`. */
function areUnitsCompatible(prefix: Unit | null, suffix: Unit | null): boolean {
  if (!prefix) return true;
  if (prefix.isHundredth || suffix?.isHundredth) return false;
  return (
    !suffix || suffix.name === prefix.name || (prefix.name === 'dollars' && suffix.name === 'USD')
  );
}
