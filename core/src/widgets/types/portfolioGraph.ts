import { shortenCompanyName } from '../../format/companyNames';
import { formatMonthDay } from '../../format/dates';
import { formatPercent } from '../../format/numbers';
import type { Portfolio } from '../../portfolio';
import type { LayoutContext } from '../layout/context';
import { createBox, createColumn, createRow, SPACER, type Child } from '../layout/nodes';
import { createText } from '../layout/text';
import { createChangeText } from '../parts/change';
import { createHero } from '../parts/hero';
import {
  buildReturnSparkline,
  definePortfolioLayout,
  formatAmount,
  formatSessionDay,
  isPortfolioStale,
} from '../parts/portfolio';
import { createRule } from '../parts/rules';
import { describeTicker, type Ticker } from '../parts/ticker';
import { createTickerList } from '../parts/tickerList';

const CHART_RANGE = '1M';
const HOLDING_ROW_HEIGHT = 39;

/** The most of the body's height that the holdings may take. */
const HOLDINGS_SHARE = 0.5;

export const layOutPortfolioGraph = definePortfolioLayout('Portfolio', (context, portfolio) => {
  const day = formatSessionDay(context, portfolio);
  const total: Ticker = {
    title: day,
    value: formatAmount(context, portfolio.total),
    changePct: portfolio.dayGainPct,
    isStale: isPortfolioStale(context, portfolio),
    sparkline: buildReturnSparkline(portfolio, CHART_RANGE),
    chartChangePct: portfolio.performance?.[CHART_RANGE].returnPct,
  };
  const dayGain =
    portfolio.dayGain === null
      ? undefined
      : (formatAmount(context, portfolio.dayGain, { isSigned: true }) ?? day);
  const holdings = context.size === 'large' ? getLargestHoldings(context, portfolio) : [];
  const footer = [
    ...createChartCaption(context, portfolio),
    ...createHoldingList(context, holdings),
  ];
  const isIncomplete = portfolio.unpricedCount > 0 || portfolio.unconverted.length > 0;
  return {
    badge: isIncomplete ? 'Partial' : undefined,
    footnote: portfolio.performance?.[CHART_RANGE].isPartial === false ? CHART_RANGE : undefined,
    summary: [
      describeTicker(total),
      isIncomplete ? 'The total is incomplete' : '',
      ...holdings.map(describeTicker),
    ],
    body: createHero(context, total, dayGain, footer),
  };
});

function createChartCaption(context: LayoutContext, portfolio: Portfolio): Child[] {
  const { style, size } = context;
  const performance = portfolio.performance?.[CHART_RANGE];
  if (!performance?.returnPct || size === 'small') return [];

  const { isPartial, startDate, returnPct } = performance;
  const period = isPartial ? `Since ${formatMonthDay(startDate)}` : 'Past month';
  const change = { changePct: returnPct, isStale: isPortfolioStale(context, portfolio) };
  const caption = createRow([
    createText(style, period, { role: 'caption', size: 10 }),
    SPACER,
    createChangeText(style, change, { size: 10.5 }),
  ]);
  return [createBox({ height: 3 }), caption];
}

function getLargestHoldings(context: LayoutContext, portfolio: Portfolio): Ticker[] {
  const rowCount = Math.floor((context.area.height * HOLDINGS_SHARE) / HOLDING_ROW_HEIGHT);
  return portfolio.allocation.slice(0, rowCount).map((entry) => ({
    title: entry.symbol,
    name: [entry.percent && formatPercent(entry.percent, 1), shortenCompanyName(entry.name)]
      .filter(Boolean)
      .join(' · '),
    value: formatAmount(context, entry.marketValue),
    changePct: entry.dayGainPct,
    isStale: isPortfolioStale(context, portfolio),
  }));
}

function createHoldingList({ style, area }: LayoutContext, holdings: readonly Ticker[]): Child[] {
  if (holdings.length === 0) return [];
  const height = holdings.length * HOLDING_ROW_HEIGHT;
  const list = createTickerList(style, holdings, { width: area.width, height });
  return [createBox({ height: 7 }), createRule(style), createColumn([list], { height })];
}
