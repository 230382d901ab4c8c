import {
  formatNumber,
  formatPercent,
  getDirection,
  type AllocationEntry,
  type AttributionNote,
  type Decimal,
  type Direction,
  type Portfolio,
} from '@tickpane/core';
import { Big } from 'big.js';

import { getHoldingName, type Contribution } from './attribution';
import type { Draft, Passage } from './draft';
import { createHeadlineSelector } from './headlines';
import type { NewsBySymbol } from './marketFacts';
import {
  capitalizeFirst,
  describeMoment,
  describeMove,
  formatCount,
  formatMagnitude,
} from './prose';
import type { SessionMoment } from './schedule';

interface PortfolioFacts {
  readonly portfolio: Portfolio;
  readonly leaders: readonly Contribution[];
  readonly notes: readonly AttributionNote[];
  readonly companyNews: NewsBySymbol;
}

const MAX_LEADER_COUNT = 3;

const VALUE_CHANGES: Record<Direction, string> = {
  up: 'gained value',
  down: 'lost value',
  flat: 'was unchanged',
};

/** The largest contribution in the direction of `dayGain`, then the largest of the rest. */
export function selectLeaders(
  contributions: readonly Contribution[],
  dayGain: Decimal,
): Contribution[] {
  // Only public listings are named in prose: a private asset's name can identify its owner.
  const candidates = contributions.filter(
    ({ entry, amount, points }) => entry.quoteSymbol && Number(points ?? amount) !== 0,
  );
  const first = candidates.find(({ amount }) => getDirection(amount) === getDirection(dayGain));
  return [...new Set(first ? [first, ...candidates] : candidates)].slice(0, MAX_LEADER_COUNT);
}

/** States percentages only. See `PortfolioDigestSchema`. */
export function composePortfolioDraft(facts: PortfolioFacts, moment: SessionMoment): Draft {
  const { portfolio, leaders, notes, companyNews } = facts;
  const selector = createHeadlineSelector(moment);
  const leaderParagraphs = leaders.map((leader, index): Passage[] => {
    const { entry } = leader;
    const changePct = isShortPosition(entry) ? null : entry.dayGainPct;
    const company = { symbol: entry.quoteSymbol ?? '', name: getHoldingName(entry), changePct };
    const headline = selector.takeCompanyHeadline(company, companyNews.get(company.symbol) ?? []);
    return [{ text: describeContribution(leader, index), headline }];
  });
  const remarks = notes.flatMap((note) => describeNote(note, portfolio) ?? []);
  return {
    title: composeTitle(facts),
    paragraphs: [
      [{ text: describeDay(facts, moment) }],
      ...leaderParagraphs,
      remarks.map((text) => ({ text })),
    ],
    otherHeadlines: [],
  };
}

function composeTitle({ portfolio: { dayGain, dayGainPct }, leaders }: PortfolioFacts): string {
  const direction = getDirection(dayGainPct ?? dayGain);
  if (direction === 'flat') return 'A flat day for your portfolio';
  const size = dayGainPct ? `${formatMagnitude(dayGainPct)} ` : '';
  const outcome = `${size}${direction === 'up' ? 'gain' : 'decline'}`;
  const leader = leaders.find(({ amount }) => getDirection(amount) === direction);
  return leader
    ? `${getHoldingName(leader.entry)} leads your ${outcome}`
    : `Your portfolio’s ${outcome}`;
}

function describeDay(
  { portfolio: { dayGain, dayGainPct }, notes }: PortfolioFacts,
  moment: SessionMoment,
): string {
  const move = dayGainPct ? describeMove(dayGainPct) : VALUE_CHANGES[getDirection(dayGain)];
  const opening = `Your portfolio ${move} ${describeMoment(moment)}`;
  const benchmark = notes.find((note) => note.kind === 'benchmark');
  if (!benchmark) return `${opening}.`;
  const standing = { up: 'outperforming', down: 'trailing', flat: 'matching' }[
    getDirection(benchmark.points)
  ];
  return `${opening}, ${standing} the S&P 500, which ${describeMove(benchmark.changePct, 1)}.`;
}

function describeContribution({ entry, amount, points }: Contribution, index: number): string {
  const name = getHoldingName(entry);
  const subject = isShortPosition(entry) ? `Your short position in ${name}` : name;
  const direction = getDirection(amount);
  // The third verb for a rise is "added", which would collide with "adding".
  const move = entry.dayGainPct
    ? describeMove(entry.dayGainPct, (index + 1) % 2)
    : VALUE_CHANGES[direction];
  if (!points) return `${subject} ${move}.`;

  const size = formatNumber(new Big(points).abs(), 2);
  const [verb, preposition] = direction === 'up' ? ['adding', 'to'] : ['subtracting', 'from'];
  const unit = index === 0 ? `percentage points ${preposition} your return` : 'points';
  return `${subject} ${move}, ${verb} ${size} ${unit}.`;
}

function isShortPosition({ marketValue }: AllocationEntry): boolean {
  return Number(marketValue) < 0;
}

function describeNote(
  note: AttributionNote,
  { allocation: [largest], groups }: Portfolio,
): string | null {
  switch (note.kind) {
    case 'concentration': {
      const isBox = groups.some(({ id }) => id === largest?.id);
      const name = isBox || largest?.quoteSymbol ? `, ${isBox ? 'the ' : ''}${note.name},` : '';
      return `Your largest position${name} is ${formatPercent(note.percent)} of your holdings.`;
    }
    case 'netDeposits':
      return getDirection(note.amount) === 'up'
        ? 'Money that came in is not counted as a gain.'
        : 'Money that went out is not counted as a loss.';
    case 'excludedBoxes': {
      const subject = note.groupCount === 1 ? 'box trade is' : 'box trades are';
      return `${capitalizeFirst(formatCount(note.groupCount))} ${subject} left out of these figures.`;
    }
    default:
      return null;
  }
}
