import type { Amount } from './amounts';
import { hasRole, isSignificant, type Term } from './terms';
import type { Trend } from './vocabulary';

/**
 * - `percent`: the day's change reaches `amount`.
 * - `level`: the price reaches `amount`. With a null `trend`, the current price decides the side.
 * - `change`: the price moves by `amount` ("falls by $5").
 * - `smallChange`: a change only if `amount` is small beside the price ("falls $5").
 * - `levelOrChange`: the size of `amount` decides ("rises over $5", "rises over $250").
 */
type ConditionKind = 'percent' | 'level' | 'change' | 'smallChange' | 'levelOrChange';

export interface Condition {
  readonly kind: ConditionKind;
  readonly trend: Trend | null;
  readonly amount: Amount;
}

interface Clause {
  readonly amount: Amount;
  readonly terms: readonly Term[];
  readonly termsBefore: readonly Term[];
  readonly termsAfter: readonly Term[];
  /** The direction on which every verb, bound and sign agrees. */
  readonly trend: Trend | null;
  /** `up` for "more than" and `down` for "less than". */
  readonly degree: Trend | null;
}

/** A number this large, with no unit, cannot be a percentage. */
const MIN_UNITLESS_CHANGE = 100;

/** Returns null unless `sentenceTerms` state exactly one consistent condition. */
export function readCondition(sentenceTerms: readonly Term[]): Condition | null {
  const clause = readClause(sentenceTerms);
  if (!clause) return null;
  return clause.amount.unit === 'percent'
    ? readPercentCondition(clause)
    : readPriceCondition(clause);
}

function readClause(sentenceTerms: readonly Term[]): Clause | null {
  const terms = sentenceTerms.filter(isSignificant).filter(isNotStrayPreposition);
  const [amountTerm, ...extraAmounts] = terms.filter((term) => term.role === 'amount');
  if (!amountTerm || extraAmounts.length > 0 || hasRole(terms, 'unknown', 'unsupported')) {
    return null;
  }

  const { amount } = amountTerm;
  const trends = listTrends(terms, 'move', 'bound');
  if (amount.sign) trends.add(amount.sign);
  const degrees = listTrends(terms, 'degree');
  if (trends.size > 1 || degrees.size > 1) return null;

  const amountIndex = terms.indexOf(amountTerm);
  return {
    amount,
    terms,
    termsBefore: terms.slice(0, amountIndex),
    termsAfter: terms.slice(amountIndex + 1),
    trend: [...trends][0] ?? null,
    degree: [...degrees][0] ?? null,
  };
}

/** "to" is significant in "falls to 90" but not in "I want to know". */
function isNotStrayPreposition(term: Term, index: number, terms: readonly Term[]): boolean {
  if (!hasRole([term], 'to', 'by')) return true;
  return hasRole(terms.slice(index + 1, index + 2), 'amount', 'bound', 'degree');
}

function listTrends(terms: readonly Term[], ...roles: Term['role'][]): Set<Trend> {
  return new Set(
    terms.flatMap((term) => (roles.includes(term.role) && 'trend' in term && term.trend) || []),
  );
}

function readPercentCondition({
  amount,
  terms,
  termsBefore,
  trend,
  degree,
}: Clause): Condition | null {
  // A percent rule measures from the previous close, which "5% from here" does not.
  if (!trend || amount.isScaleImplied || hasRole(terms, 'currentPrice')) return null;
  if (trend === 'down' && amount.value.gte(100)) return null;

  // "down less than 5%" and "more than -5%" describe a move that stays small.
  const isUpperLimit =
    amount.sign === 'down' ? degree === 'up' && hasRole(termsBefore, 'degree') : degree === 'down';
  // "falls to 5%" describes a gain that shrinks.
  const isShrinkingGain =
    trend === 'down' && !amount.sign && hasRole(terms, 'to') && hasRole(termsBefore, 'move');
  return isUpperLimit || isShrinkingGain ? null : { kind: 'percent', trend, amount };
}

function readPriceCondition(clause: Clause): Condition | null {
  const { amount, terms, termsAfter, trend, degree } = clause;
  const kind = getPriceKind(clause);
  if (kind === 'level') {
    const isContradictory = trend !== null && degree !== null && trend !== degree;
    // A verb after the level is a second event: "hits 200 then drops".
    const hasSecondEvent = hasRole(termsAfter, 'move');
    if (isContradictory || hasSecondEvent || amount.sign || hasRole(terms, 'by', 'currentPrice')) {
      return null;
    }
    return { kind, trend: trend ?? degree, amount };
  }
  if (kind === 'levelOrChange') return { kind, trend, amount };

  // "falls by 5" could be 5%, and "down $5 today" is not measured from the current price.
  const isUnitAmbiguous = !amount.unit && amount.value.lt(MIN_UNITLESS_CHANGE);
  if (!kind || !trend || degree === 'down' || isUnitAmbiguous || hasRole(terms, 'previousClose')) {
    return null;
  }
  return { kind, trend, amount };
}

function getPriceKind({ amount, terms, termsAfter, trend, degree }: Clause): ConditionKind | null {
  const isOffset =
    hasRole(termsAfter, 'bound') && hasRole(termsAfter, 'currentPrice', 'previousClose');
  if (hasRole(terms, 'reach')) return 'level';
  if (isOffset) return 'change';
  if (hasRole(terms, 'to', 'bound')) return 'level';
  if (hasRole(terms, 'by', 'currentPrice')) return 'change';
  if (amount.sign) return 'smallChange';
  if (!hasRole(terms, 'move')) return degree ? 'level' : null;
  if (trend === 'down' && degree === 'down') return 'level';
  return trend === 'up' && degree === 'up' ? 'levelOrChange' : 'smallChange';
}
