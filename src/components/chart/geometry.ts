import { formatNumber, type BarSeries, type Decimal } from '@tickpane/core';
import { ticks, tickStep } from 'd3-array';

export const PLOT_HEIGHT = 208;
export const TIME_AXIS_HEIGHT = 22;
export const VOLUME_HEIGHT = 24;

const PRICE_TOP = 10;
const PRICE_BOTTOM = PLOT_HEIGHT - VOLUME_HEIGHT - 6;
const PRICE_TICK_COUNT = 5;
const PRICE_LABEL_DIGIT_WIDTH = 7;
const PRICE_LABEL_MARGIN = 10;

/** A session's first bars start at the left edge instead of spreading over the whole plot. */
const MIN_BAR_SLOT_COUNT = 18;

/** A flat series is drawn in a band of this share of its price. */
const FLAT_SERIES_PADDING = 0.005;

/** Plain data, so that worklets can copy it to the UI thread. */
export interface ChartGeometry {
  readonly plotWidth: number;
  /** Every bar has the same width, so closed hours take none. */
  readonly barWidth: number;
  readonly barCount: number;
  readonly minPrice: number;
  readonly maxPrice: number;
  readonly priceTicks: readonly { readonly price: number; readonly label: string }[];
}

/** The previous close, which only the one-day chart draws. */
export function getBaseline(series: BarSeries): Decimal | null {
  return series.range === '1D' ? series.prevClose : null;
}

/** `series` must have at least one bar. */
export function computeSeriesGeometry(series: BarSeries, width: number): ChartGeometry {
  const prices = series.bars.flatMap((bar) => [bar.l, bar.h]).concat(getBaseline(series) ?? []);
  const barCount = series.bars.length;
  const slotCount = Math.max(barCount, MIN_BAR_SLOT_COUNT);
  return { ...computeGeometry(prices.map(Number), slotCount, width), barCount };
}

/** Fits the vertical scale to `prices`, and leaves room within `width` for its labels. */
export function computeGeometry(
  prices: readonly number[],
  barCount: number,
  width: number,
  formatTick: (price: number, decimalPlaces: number) => string = formatNumber,
): ChartGeometry {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const padding = low === high ? Math.abs(low) * FLAT_SERIES_PADDING || 1 : 0;
  const minPrice = low - padding;
  const maxPrice = high + padding;

  const step = tickStep(minPrice, maxPrice, PRICE_TICK_COUNT);
  const decimalPlaces = step >= 1 ? 0 : Math.max(Math.ceil(-Math.log10(step)), 2);
  const priceTicks = ticks(minPrice, maxPrice, PRICE_TICK_COUNT).map((price) => ({
    price,
    label: formatTick(price, decimalPlaces),
  }));

  const labelLength = Math.max(...priceTicks.map(({ label }) => label.length));
  const plotWidth = width - labelLength * PRICE_LABEL_DIGIT_WIDTH - PRICE_LABEL_MARGIN;
  return { plotWidth, barWidth: plotWidth / barCount, barCount, minPrice, maxPrice, priceTicks };
}

export function getBarX(geometry: ChartGeometry, index: number): number {
  'worklet';
  return (index + 0.5) * geometry.barWidth;
}

export function getPriceY({ minPrice, maxPrice }: ChartGeometry, price: Decimal | number): number {
  'worklet';
  const share = (Number(price) - minPrice) / (maxPrice - minPrice);
  return PRICE_BOTTOM - share * (PRICE_BOTTOM - PRICE_TOP);
}

/** The index of the bar under `x`, or of the nearest bar when `x` is outside the plot. */
export function getBarIndex({ barWidth, barCount }: ChartGeometry, x: number): number {
  'worklet';
  return Math.min(Math.max(Math.floor(x / barWidth), 0), barCount - 1);
}
