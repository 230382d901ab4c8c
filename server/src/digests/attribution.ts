import {
  roundDecimal,
  roundMoney,
  shortenCompanyName,
  sumDecimals,
  type AllocationEntry,
  type AttributionNote,
  type Decimal,
  type Portfolio,
} from '@tickpane/core';
import { Big } from 'big.js';

import { sanitizeText } from './prose';

/** One holding's part in the day's gain. */
export interface Contribution {
  readonly entry: AllocationEntry;
  readonly amount: Decimal;
  /** Percentage points of the day's return. Null when the portfolio has no such return. */
  readonly points: Decimal | null;
}

const MAX_HOLDING_NOTE_COUNT = 5;
const MAX_NAME_LENGTH = 24;

/** `Apple` for a company; the symbol for an option, a box or a fund with a long name. */
export function getHoldingName({ symbol, name, quoteSymbol }: AllocationEntry): string {
  const shortName = quoteSymbol ? shortenCompanyName(name) : '';
  return sanitizeText(shortName && shortName.length <= MAX_NAME_LENGTH ? shortName : symbol);
}

/** Largest effect first. The amounts sum to `dayGain` and the points to `dayGainPct`. */
export function listContributions(portfolio: Portfolio): Contribution[] {
  const startValue = new Big(portfolio.total).minus(portfolio.dayGain ?? 0);
  let runningGain = new Big(0);

  // Rounding the running total, not each term, makes the rounded terms sum exactly.
  function takePoints(amount: Decimal): Decimal {
    const pointsBefore = roundDecimal(runningGain.times(100).div(startValue), 2);
    runningGain = runningGain.plus(amount);
    const pointsAfter = roundDecimal(runningGain.times(100).div(startValue), 2);
    return roundDecimal(new Big(pointsAfter).minus(pointsBefore), 2);
  }

  return portfolio.allocation
    .flatMap((entry) => (entry.dayGain === null ? [] : [{ entry, amount: entry.dayGain }]))
    .sort((a, b) => Math.abs(Number(b.amount)) - Math.abs(Number(a.amount)))
    .map((gain) => ({ ...gain, points: portfolio.dayGainPct && takePoints(gain.amount) }));
}

export function buildAttributionNotes(
  portfolio: Portfolio,
  contributions: readonly Contribution[],
  benchmarkPct: Decimal,
): AttributionNote[] {
  const { allocation, dayGainPct } = portfolio;
  const notes = buildContributionNotes(contributions);

  if (dayGainPct !== null) {
    const points = roundDecimal(new Big(dayGainPct).minus(benchmarkPct), 2);
    notes.push({ kind: 'benchmark', changePct: benchmarkPct, points });
  }
  const [largest] = allocation;
  if (largest?.percent && allocation.length > 1) {
    notes.push({ kind: 'concentration', name: getHoldingName(largest), percent: largest.percent });
  }
  const amount = getNetDeposits(portfolio);
  if (Number(amount) !== 0) notes.push({ kind: 'netDeposits', amount });

  const holdingCount = allocation.length - contributions.length;
  if (holdingCount > 0) notes.push({ kind: 'unpriced', holdingCount });

  const groupCount = portfolio.groups.filter(({ excluded }) => excluded).length;
  if (groupCount > 0) notes.push({ kind: 'excludedBoxes', groupCount });
  return notes;
}

function buildContributionNotes(contributions: readonly Contribution[]): AttributionNote[] {
  // A remainder of one holding takes a row anyway, so it is named instead.
  const namedCount =
    MAX_HOLDING_NOTE_COUNT + Number(contributions.length === MAX_HOLDING_NOTE_COUNT + 1);
  const notes = contributions
    .slice(0, namedCount)
    .map(({ entry, amount, points }): AttributionNote => ({
      kind: 'holding',
      symbol: sanitizeText(entry.symbol),
      name: getHoldingName(entry),
      changePct: entry.dayGainPct,
      amount,
      points,
    }));
  const others = contributions.slice(namedCount);
  if (!others[0]) return notes;

  const amount = roundMoney(sumDecimals(others.map((other) => other.amount)));
  const points =
    others[0].points && roundDecimal(sumDecimals(others.map((other) => other.points ?? 0)), 2);
  return [...notes, { kind: 'otherHoldings', holdingCount: others.length, amount, points }];
}

/** The first history point's flow is the opening value, which is not a deposit. */
function getNetDeposits({ history, sessionDate }: Portfolio): Decimal {
  return history.slice(1).findLast(({ date }) => date === sessionDate)?.flow ?? '0';
}
