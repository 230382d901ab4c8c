import { computeChangePercent, type Decimal } from '../../decimal';
import { formatPrice, formatPriceChange } from '../../format/numbers';
import {
  buildSparkline,
  hasSplitBetween,
  type BarSeries,
  type ChartRange,
  type Quote,
} from '../../market';
import { DAY_MS } from '../../time';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { createBox, createColumn, createRow, SPACER, type Child } from '../layout/nodes';
import { createNumber, createText } from '../layout/text';
import { buildLink } from '../links';
import { getChangeColor } from '../parts/change';
import { createHeadline } from '../parts/headlines';
import { createHero } from '../parts/hero';
import { createMeter } from '../parts/meter';
import { createNoDataNotice } from '../parts/notice';
import { createDivider } from '../parts/rules';
import { describeTicker, getQuoteTicker, type Ticker } from '../parts/ticker';
import { resolveSymbol } from '../sources';
import type { TextNode } from '../tree';

const MAX_CHART_POINT_COUNT = 60;

/** Bars that end longer before the quote would misstate their range's change. */
const MAX_LAG_DAYS = { '5D': 4, '1M': 5, '6M': 10, '1Y': 10, '5Y': 35 };

interface RangeChange {
  readonly ticker: Ticker;
  /** The price that the change is measured from. */
  readonly base: Decimal | null;
  /** Absent for 1D, which is also shown while the chosen range has no current bars. */
  readonly range?: ChartRange;
}

export function layOutSingleStock(context: LayoutContext): WidgetContent {
  const { options, data, size } = context;
  const symbol = resolveSymbol(options.sourceRef, data.watchlists);
  const link = buildLink('stock', symbol);
  const quote = data.quotes[symbol];
  if (!quote) return { title: symbol, link, ...createNoDataNotice(context) };

  const { ticker, base, range } = getRangeChange(context, quote);
  const change = ticker.changePct === null ? undefined : formatPriceChange(quote.last, base, quote);
  const footer = size === 'large' ? createDetails(context, quote) : [];
  return {
    title: ticker.title,
    subtitle: ticker.name,
    badge: range,
    link,
    summary: [describeTicker({ ...ticker, title: quote.name }) + (range ? `, over ${range}` : '')],
    asOf: ticker.asOf,
    body: createHero(context, ticker, change, footer),
  };
}

function getRangeChange(context: LayoutContext, quote: Quote): RangeChange {
  const range = context.options.chartRange;
  const ticker = getQuoteTicker(context, quote.symbol);
  const series = context.data.bars.find(
    (bars) => bars.symbol === quote.symbol && bars.range === range,
  );
  const firstBar = series?.bars[0];
  if (
    range === '1D' ||
    !firstBar ||
    getLagMs(series, quote) > MAX_LAG_DAYS[range] * DAY_MS ||
    hasSplitBetween(series, quote)
  ) {
    return { ticker, base: quote.prevClose };
  }

  const base = series.prevClose ?? firstBar.o;
  const closes = [...series.bars.map(({ c }) => Number(c)), Number(quote.last)];
  const sparkline = buildSparkline(closes, Number(base), MAX_CHART_POINT_COUNT);
  const changePct = computeChangePercent(quote.last, base);
  return { ticker: { ...ticker, sparkline, changePct }, base, range };
}

function getLagMs({ bars }: BarSeries, quote: Quote): number {
  const lastBar = bars.at(-1);
  return lastBar ? Date.parse(quote.asOf) - Date.parse(lastBar.t) : Infinity;
}

function createDetails(context: LayoutContext, quote: Quote): Child[] {
  const { style, data } = context;
  const newsItem = data.companyNews[quote.symbol]?.[0];
  return [
    createDayRange(context, quote),
    !!newsItem && createDivider(style, 8),
    !!newsItem && createHeadline(context, { ...newsItem, symbol: null }),
  ];
}

function createDayRange(context: LayoutContext, quote: Quote): Child {
  const { style, area } = context;
  const { dayLow, dayHigh, last } = quote;
  const spread = Number(dayHigh) - Number(dayLow);
  if (dayLow === null || dayHigh === null || spread <= 0) return null;

  const createBound = (price: Decimal): TextNode =>
    createNumber(style, formatPrice(price, quote), {
      role: 'caption',
      size: 11,
      maxWidth: area.width / 3,
    });
  const label = createText(style, 'Day range', { role: 'caption', size: 11 });
  const meter = createMeter(style, {
    width: area.width,
    fraction: (Number(last) - Number(dayLow)) / spread,
    color: getChangeColor(getQuoteTicker(context, quote.symbol)),
  });
  const bounds = createRow([createBound(dayLow), SPACER, label, SPACER, createBound(dayHigh)]);
  return createColumn([createBox({ height: 9 }), meter, bounds], { gap: 5 });
}
