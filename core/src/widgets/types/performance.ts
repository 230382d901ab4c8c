import { getDirection } from '../../decimal';
import { formatMonthDay } from '../../format/dates';
import { NO_VALUE } from '../../format/numbers';
import type { AllocationEntry, Portfolio } from '../../portfolio';
import { WIDGET_CATALOG, type WidgetDimensions } from '../catalog';
import type { LayoutContext } from '../layout/context';
import {
  createBox,
  createColumn,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createNumber, createText, createWholeText } from '../layout/text';
import { createChangeText } from '../parts/change';
import { createGrowingChart } from '../parts/chart';
import { createCardGrid, createRuledColumns, getRuledColumnWidth } from '../parts/grid';
import {
  buildReturnSparkline,
  definePortfolioLayout,
  formatAmount,
  formatSessionDay,
  isPortfolioStale,
} from '../parts/portfolio';
import { createRule, insertBetween } from '../parts/rules';
import { describeTicker, type Ticker } from '../parts/ticker';
import { createTickerList, getRowCapacity } from '../parts/tickerList';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';

const RANGES = [
  { range: '1M', title: 'Month' },
  { range: '3M', title: '3 months' },
  { range: '1Y', title: 'Year' },
] as const;

const CONTRIBUTOR_GROUPS = [
  { title: 'Helped most', direction: 'up' },
  { title: 'Hurt most', direction: 'down' },
];

const DAY_ROW_HEIGHT = 34;
const LARGE_CARDS_SHARE = 0.32;

export const layOutPerformance = definePortfolioLayout(
  WIDGET_CATALOG.performance.title,
  (context, portfolio) => {
    const { style, size, area } = context;
    const day: Ticker = {
      title: formatSessionDay(context, portfolio),
      value: formatAmount(context, portfolio.dayGain, { isSigned: true }),
      changePct: portfolio.dayGainPct,
      isStale: isPortfolioStale(context, portfolio),
    };
    const periods = getPeriods(context, portfolio);

    if (size === 'small') {
      const shown = [day, ...periods].slice(0, Math.max(2, Math.floor(area.height / 52)));
      const blocks = shown.map((period) =>
        createPeriodBlock(style, period, { ...area, height: area.height / shown.length }),
      );
      return { summary: shown.map(describeTicker), body: insertBetween(blocks, createRule(style)) };
    }

    const height = Math.floor(
      size === 'large' ? area.height * LARGE_CARDS_SHARE : area.height - DAY_ROW_HEIGHT,
    );
    const cards = createCardGrid(style, {
      items: periods,
      columnCount: periods.length,
      area: { width: area.width, height },
      createCard: (period, cardArea) => createPeriodCard(style, period, cardArea),
    });
    const summary = [day, ...periods].map(describeTicker);
    const dayRow = createDayRow(context, day);
    if (size === 'medium') return { summary, body: [dayRow, cards] };

    const top = [dayRow, createColumn([cards], { height }), createBox({ height: 12 })];
    return {
      summary,
      body: [...top, createContributors(context, portfolio, area.height - measureHeight(...top))],
    };
  },
);

/** The first range that is longer than the history runs from linking. Longer ones have no figure. */
function getPeriods(context: LayoutContext, portfolio: Portfolio): Ticker[] {
  const isStale = isPortfolioStale(context, portfolio);
  const firstPartial = RANGES.find(({ range }) => portfolio.performance?.[range].isPartial);
  return RANGES.map(({ range, title }) => {
    const performance = portfolio.performance?.[range];
    if (!performance?.returnPct || (performance.isPartial && range !== firstPartial?.range)) {
      return { title, changePct: null, isStale };
    }
    return {
      title: performance.isPartial ? `Since ${formatMonthDay(performance.startDate)}` : title,
      value: formatAmount(context, performance.gain, { isSigned: true }),
      changePct: performance.returnPct,
      isStale,
      sparkline: buildReturnSparkline(portfolio, range),
    };
  });
}

function createGainText(
  style: StyleTokens,
  { value }: Ticker,
  size: number,
  maxWidth: number,
): Child {
  return (
    !!value && value !== NO_VALUE && createNumber(style, value, { role: 'caption', size, maxWidth })
  );
}

function createPeriodBlock(
  style: StyleTokens,
  period: Ticker,
  { width, height }: WidgetDimensions,
): StackNode {
  const title = createWholeText(style, period.title, {
    role: 'symbol',
    size: 11,
    maxWidth: width * 0.55,
  });
  const gain = createGainText(style, period, 11, width - measureWidth(title) - 4);
  const size = Math.min(23, Math.floor((height - title.height - 2) / 1.3));
  const change = createChangeText(style, period, { role: 'display', size, maxWidth: width });
  return createColumn([SPACER, createRow([title, SPACER, gain]), change, SPACER], { grow: true });
}

function createDayRow({ style, area }: LayoutContext, day: Ticker): StackNode {
  const change = createChangeText(style, day, {
    role: 'display',
    size: 25,
    maxWidth: area.width / 2,
  });
  const title = createText(style, day.title, { role: 'symbol', size: 13 });
  const gain = createGainText(style, day, 13, area.width - measureWidth(change, title) - 18);
  return createRow([change, SPACER, gain, title], { height: DAY_ROW_HEIGHT, gap: 6 });
}

function createPeriodCard(style: StyleTokens, period: Ticker, area: WidgetDimensions): StackNode {
  const size = Math.min(15, Math.floor(area.height / 2.2));
  const figures: Child[] = [
    createWholeText(style, period.title, {
      role: 'caption',
      size: Math.min(size, 10.5),
      maxWidth: area.width,
    }),
    createChangeText(style, period, { size, maxWidth: area.width }),
    area.height >= 66 && createGainText(style, period, 10.5, area.width),
  ];
  const height = area.height - measureHeight(...figures);
  return createColumn([...figures, createGrowingChart(style, period, { ...area, height })]);
}

/** The holdings that added the most to the day's gain, beside those that took the most from it. */
function createContributors(
  context: LayoutContext,
  portfolio: Portfolio,
  height: number,
): StackNode {
  const { style, area } = context;
  const bySize = [...portfolio.allocation].sort(
    (a, b) => Math.abs(Number(b.dayGain)) - Math.abs(Number(a.dayGain)),
  );
  const toTicker = (entry: AllocationEntry): Ticker => ({
    title: entry.symbol,
    value: formatAmount(context, entry.dayGain, { isSigned: true }),
    changePct: entry.dayGainPct,
    isStale: isPortfolioStale(context, portfolio),
  });
  const listArea = { width: getRuledColumnWidth(area.width, 2), height: height - 16 };
  const groups = CONTRIBUTOR_GROUPS.map(({ title, direction }) => ({
    title,
    tickers: bySize
      .filter(({ dayGain }) => getDirection(dayGain) === direction)
      .slice(0, getRowCapacity(listArea))
      .map(toTicker),
  }));

  const columns = groups.map(({ title, tickers }) =>
    createColumn([
      { ...createText(style, title, { role: 'caption', size: 10.5 }), height: 16 },
      tickers.length > 0
        ? createTickerList(style, tickers, listArea, getRowCapacity(listArea))
        : createText(style, 'None', { role: 'body', size: 12.5, color: 'muted' }),
    ]),
  );
  return createRuledColumns(style, columns);
}
