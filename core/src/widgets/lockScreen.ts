import { formatTimestamp } from '../format/dates';
import { formatSignedPercent, NO_VALUE } from '../format/numbers';
import type { TimeContext } from '../time';
import type { LockScreenFamily, WidgetDimensions } from './catalog';
import type { WidgetData } from './data';
import type { LayoutContext, WidgetContent } from './layout/context';
import { replaceDotMatrixPunctuation } from './layout/dotMatrix';
import { createColumn, createRow, measureWidth, SPACER } from './layout/nodes';
import { scaleNode } from './layout/scale';
import { createNumber, createText } from './layout/text';
import { buildLink, LINKS } from './links';
import { createChart } from './parts/chart';
import { createAsOfText, describeContent } from './parts/frame';
import { MARKET_STATES, MARKET_TITLE, summarizeMarket } from './parts/marketState';
import { describeTicker, getQuoteTicker, type Ticker } from './parts/ticker';
import type { WidgetOptions } from './setup';
import { resolveSymbol } from './sources';
import { STYLE_TOKENS } from './styles/tokens';
import type { StackNode, WidgetPalette, WidgetTree } from './tree';

/** The smallest size of each family on any iPhone. */
const LOCK_SCREEN_DIMENSIONS: Record<LockScreenFamily, WidgetDimensions> = {
  inline: { width: 225, height: 26 },
  circular: { width: 68, height: 68 },
  rectangular: { width: 153, height: 68 },
};

/** The lock screen keeps only the brightness of a color. */
const PALETTE: WidgetPalette = {
  background: '#00000000',
  ink: '#FFFFFF',
  muted: '#FFFFFFB3',
  accent: '#FFFFFF',
  rule: '#FFFFFF40',
  panel: '#FFFFFF26',
  gain: '#FFFFFF',
  loss: '#FFFFFF',
  onFill: '#000000',
};

const MIN_CHART_WIDTH = 30;

type GlanceContext = Pick<LayoutContext, 'options' | 'data' | 'time' | 'style' | 'area'>;

/** What the three families show, each in its own arrangement. */
interface Glance extends Pick<WidgetContent, 'title' | 'link' | 'summary' | 'asOf'> {
  readonly value: string;
  readonly detail?: string;
  /** Replaces `detail` in the circular family. */
  readonly shortDetail?: string;
  readonly ticker?: Ticker;
}

const ARRANGEMENTS = {
  inline: arrangeInline,
  circular: arrangeCircular,
  rectangular: arrangeRectangular,
};

/** For the types whose catalog entry has `supportsLockScreen`. */
export function buildLockScreenTree(
  options: WidgetOptions,
  data: WidgetData,
  family: LockScreenFamily,
  time: TimeContext,
): WidgetTree {
  const area = LOCK_SCREEN_DIMENSIONS[family];
  // iOS draws the inline family in its own font.
  const style = STYLE_TOKENS[family === 'inline' ? 'ios' : options.style];
  const context = { options, data, time, style, area };
  const glance =
    options.type === 'marketStatus' ? getMarketGlance(context) : getStockGlance(context);
  return {
    ...area,
    palettes: { light: PALETTE, dark: PALETTE },
    radius: 0,
    link: glance.link,
    label: describeContent(glance, time),
    root: scaleNode(replaceDotMatrixPunctuation(ARRANGEMENTS[family](context, glance)), 1),
  };
}

function getStockGlance(context: GlanceContext): Glance {
  const symbol = resolveSymbol(context.options.sourceRef, context.data.watchlists);
  const ticker = getQuoteTicker(context, symbol);
  return {
    title: ticker.title,
    link: buildLink('stock', symbol),
    summary: [describeTicker({ ...ticker, title: 'Price' })],
    asOf: ticker.asOf,
    value: ticker.value ?? NO_VALUE,
    detail: ticker.changePct === null ? undefined : formatSignedPercent(ticker.changePct),
    ticker,
  };
}

function getMarketGlance({ data, time }: GlanceContext): Glance {
  const market = summarizeMarket(data.marketStatus, time);
  const heading = { title: MARKET_TITLE, link: LINKS.market };
  if (!market) return { ...heading, summary: ['No data'], value: NO_VALUE };
  const value = MARKET_STATES[market.state].name;
  const detail = market.nextChangeText;
  const shortDetail = formatTimestamp(market.changesAt, time);
  return { ...heading, summary: [value, detail], value, detail, shortDetail };
}

function arrangeInline(
  { style, time, area }: GlanceContext,
  { title, value, detail, ticker }: Glance,
): StackNode {
  // Inline text cannot be dimmed, so a stale price gives its time in place of its change.
  const ending =
    ticker?.isStale && ticker.asOf ? `· ${formatTimestamp(ticker.asOf.instant, time)}` : detail;
  const text =
    ticker || !detail ? [title, value, ending].filter(Boolean).join(' ') : `${value} · ${detail}`;
  return createRow([createNumber(style, text, { role: 'title', size: 15, maxWidth: area.width })]);
}

function arrangeCircular({ style, area }: GlanceContext, glance: Glance): StackNode {
  const { title, value, detail, shortDetail = detail, ticker } = glance;
  const color = ticker?.isStale ? 'muted' : 'ink';
  // The first and last lines sit where the circle is narrower.
  const edge = { size: 10.5, color, align: 'center', maxWidth: area.width * 0.7 } as const;
  return createColumn(
    [
      SPACER,
      createText(style, title, { ...edge, role: 'symbol' }),
      createNumber(style, value, { ...edge, role: 'price', size: 15, maxWidth: area.width - 10 }),
      !!shortDetail && createNumber(style, shortDetail, { ...edge, role: 'change' }),
      SPACER,
    ],
    { fill: 'panel', radius: area.width / 2 },
  );
}

function arrangeRectangular(
  context: GlanceContext,
  { title, value, detail, asOf, ticker }: Glance,
): StackNode {
  const { style, area } = context;
  const color = ticker?.isStale ? 'muted' : 'ink';
  const detailText =
    !!detail &&
    createNumber(style, detail, { role: 'change', size: 13, color, maxWidth: area.width });
  const change = !!ticker && detailText;
  const maxWidth = area.width - measureWidth(change) - 6;
  const valueText = createNumber(style, value, {
    role: 'display',
    size: 25,
    color,
    maxWidth: area.width,
  });
  const chartArea = { width: area.width - measureWidth(valueText) - 6, height: 22 };
  const chart =
    !!ticker && chartArea.width >= MIN_CHART_WIDTH && createChart(style, ticker, chartArea);
  return createColumn([
    SPACER,
    createRow([createText(style, title, { role: 'title', size: 14, maxWidth }), SPACER, change]),
    createRow([valueText, SPACER, chart]),
    asOf ? createAsOfText(context, asOf, area.width) : detailText,
    SPACER,
  ]);
}
