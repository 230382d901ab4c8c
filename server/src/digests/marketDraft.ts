import { formatNumber, getDirection } from '@tickpane/core';

import type { Draft, Passage } from './draft';
import { createHeadlineSelector, type HeadlineSelector } from './headlines';
import type { MarketFacts, Move } from './marketFacts';
import {
  capitalizeFirst,
  describeChange,
  describeMoment,
  describeMoves,
  formatCount,
} from './prose';
import type { SessionMoment } from './schedule';

type MarketTrend = 'rally' | 'rise' | 'flat' | 'mixed' | 'fall' | 'slump';

const TREND_PHRASES: Record<MarketTrend, { lead: string; intraday: string; close: string }> = {
  rally: { lead: 'rallied', intraday: 'rally', close: 'close sharply higher' },
  rise: { lead: 'rose', intraday: 'rise', close: 'close higher' },
  flat: { lead: 'were little changed', intraday: 'are flat', close: 'end flat' },
  mixed: { lead: 'were mixed', intraday: 'are mixed', close: 'end mixed' },
  fall: { lead: 'fell', intraday: 'fall', close: 'close lower' },
  slump: { lead: 'fell sharply', intraday: 'slide', close: 'close sharply lower' },
};

const MAX_FLAT_PERCENT = 0.15;
const MIN_SHARP_PERCENT = 1.5;

export function composeMarketDraft(facts: MarketFacts, moment: SessionMoment): Draft {
  const trend = getMarketTrend(facts);
  const selector = createHeadlineSelector(moment);
  const paragraphs = [
    [describeIndexes(facts, trend, moment)],
    describeSectors(facts.sectors),
    ...describeMovers(facts, selector).map((passage) => [passage]),
    describeOtherMarkets(facts),
  ];
  const otherHeadlines = selector.takeMarketHeadlines(facts.marketNews, facts.benchmark.changePct);
  return { title: composeTitle(facts, trend, moment), paragraphs, otherHeadlines };
}

function getMarketTrend({ benchmark, otherIndexes }: MarketFacts): MarketTrend {
  const changes = [benchmark, ...otherIndexes].map(({ changePct }) => Number(changePct));
  if (changes.every((change) => Math.abs(change) < MAX_FLAT_PERCENT)) return 'flat';
  const isSharp = Math.abs(Number(benchmark.changePct)) >= MIN_SHARP_PERCENT;
  if (changes.every((change) => change > 0)) return isSharp ? 'rally' : 'rise';
  if (changes.every((change) => change < 0)) return isSharp ? 'slump' : 'fall';
  return 'mixed';
}

function composeTitle(
  { sectors }: MarketFacts,
  trend: MarketTrend,
  { phase }: SessionMoment,
): string {
  const title = `Stocks ${TREND_PHRASES[trend][phase === 'close' ? 'close' : 'intraday']}`;
  const [best, worst] = [sectors[0], sectors.at(-1)];
  if (!best || !worst) return title;
  if (trend === 'fall' || trend === 'slump') return `${title}, with ${worst.name} weakest`;
  if (trend === 'rise' || trend === 'rally') return `${title}, led by ${best.name}`;
  return `${title}, with ${best.name} strongest`;
}

function describeIndexes(
  { benchmark, otherIndexes }: MarketFacts,
  trend: MarketTrend,
  moment: SessionMoment,
): Passage {
  const level = `the ${benchmark.name} ${describeChange(benchmark.changePct)} at ${formatNumber(benchmark.last, 2)}`;
  const lead = `Stocks ${TREND_PHRASES[trend].lead} ${describeMoment(moment)}, with ${level}.`;
  const others = describeMoves(
    otherIndexes.map((move) => ({ ...move, name: `the ${move.name}` })),
    1,
  );
  return { text: others ? `${lead} ${capitalizeFirst(others)}.` : lead };
}

function describeSectors(sectors: readonly Move[]): Passage[] {
  const [best, worst] = [sectors[0], sectors.at(-1)];
  if (!best || !worst) return [];

  const directions = sectors.map(({ changePct }) => getDirection(changePct));
  const upCount = directions.filter((direction) => direction === 'up').length;
  const downCount = directions.filter((direction) => direction === 'down').length;
  const count = Math.max(upCount, downCount);
  const share = count === sectors.length ? 'All' : `${capitalizeFirst(formatCount(count))} of the`;
  const breadth = `${share} ${sectors.length} sectors ${upCount >= downCount ? 'rose' : 'fell'}.`;
  const leaderVerb = downCount === sectors.length ? 'lost the least' : 'did best';
  const leader = `${capitalizeFirst(best.name)} ${leaderVerb}, ${describeChange(best.changePct)}`;
  return [
    {
      text: `${breadth} ${leader}, while ${worst.name} trailed, ${describeChange(worst.changePct)}.`,
    },
  ];
}

function describeMovers(
  { gainers, losers, companyNews }: MarketFacts,
  selector: HeadlineSelector,
): Passage[] {
  const groups = [gainers, losers].filter((moves) => moves.length > 0);
  return groups.map((moves, index) => {
    const opening = index === 0 ? 'Among large companies' : 'On the other side';
    let headline: Passage['headline'];
    for (const move of moves) {
      headline ??= selector.takeCompanyHeadline(move, companyNews.get(move.symbol) ?? []);
    }
    return { text: `${opening}, ${describeMoves(moves)}.`, headline };
  });
}

function describeOtherMarkets({ overseasIndexes, commodities }: MarketFacts): Passage[] {
  return Object.entries({ Overseas: overseasIndexes, 'In commodities': commodities })
    .filter(([, moves]) => moves.length > 0)
    .map(([opening, moves]) => ({ text: `${opening}, ${describeMoves(moves)}.` }));
}
