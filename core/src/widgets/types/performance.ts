import { formatMonthDay } from '../../format/dates';
import { NO_VALUE } from '../../format/numbers';
import type { Portfolio } from '../../portfolio';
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
import { createGrowingChart, MIN_CHART_HEIGHT } from '../parts/chart';
import { createContributors } from '../parts/contributors';
import { createCardGrid } from '../parts/grid';
import { createEmptyPanel } from '../parts/notice';
import {
  buildReturnSparkline,
  definePortfolioLayout,
  formatAmount,
  formatSessionDay,
  isPortfolioStale,
} from '../parts/portfolio';
import { createRule, insertBetween } from '../parts/rules';
import { describeTicker, type Ticker } from '../parts/ticker';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';

const RANGES = [
  { range: '1M', title: 'Month' },
  { range: '3M', title: '3 months' },
  { range: '1Y', title: 'Year' },
] as const;

const PERIOD_BLOCK_HEIGHT = 52;
const MIN_CARD_HEIGHT_FOR_GAIN = 70;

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
      const shown = [day, ...periods].slice(
        0,
        Math.max(2, Math.floor(area.height / PERIOD_BLOCK_HEIGHT)),
      );
      const blocks = shown.map((period) =>
        createPeriodBlock(style, period, { ...area, height: area.height / shown.length }),
      );
      return { summary: shown.map(describeTicker), body: insertBetween(blocks, createRule(style)) };
    }

    const dayRow = createDayRow(context, day);
    const contributors = size === 'large' && createContributors(context, portfolio);
    const height = area.height - measureHeight(dayRow, contributors);
    const cards =
      periods.length === 0
        ? createEmptyPanel(style, 'No history yet', height)
        : createCardGrid(style, {
            items: periods,
            columnCount: periods.length,
            area: { width: area.width, height },
            createCard: (period, cardArea) => createPeriodCard(style, period, cardArea),
          });
    return { summary: [day, ...periods].map(describeTicker), body: [dayRow, cards, contributors] };
  },
);

/** The first range that exceeds the history runs from linking. Longer ones are left out. */
function getPeriods(context: LayoutContext, portfolio: Portfolio): Ticker[] {
  const periods: Ticker[] = [];
  for (const { range, title } of RANGES) {
    const performance = portfolio.performance?.[range];
    if (!performance?.returnPct) break;
    periods.push({
      title: performance.isPartial ? `Since ${formatMonthDay(performance.startDate)}` : title,
      value: formatAmount(context, performance.gain, { isSigned: true }),
      changePct: performance.returnPct,
      isStale: isPortfolioStale(context, portfolio),
      sparkline: buildReturnSparkline(portfolio, range),
    });
    if (performance.isPartial) break;
  }
  return periods;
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

function createDayRow({ style, size, area }: LayoutContext, day: Ticker): StackNode {
  const isLarge = size === 'large';
  const change = createChangeText(style, day, {
    role: 'display',
    size: isLarge ? 34 : 24,
    maxWidth: area.width / 2,
  });
  const title = createText(style, day.title, { role: 'symbol', size: 13 });
  const gain = createGainText(style, day, 13, area.width - measureWidth(change, title) - 18);
  const row = createRow([change, SPACER, gain, title], { gap: 6 });
  return createColumn([row, createBox({ height: isLarge ? 8 : 4 })]);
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
    area.height >= MIN_CARD_HEIGHT_FOR_GAIN && createGainText(style, period, 10.5, area.width),
  ];
  const margin = createBox({ height: 2 });
  const height = area.height - measureHeight(...figures, margin);
  if (height < MIN_CHART_HEIGHT) return createColumn([SPACER, ...figures, SPACER]);
  return createColumn([...figures, margin, createGrowingChart(style, period, { ...area, height })]);
}
