import type { WidgetDimensions } from '../catalog';
import { createBox } from '../layout/nodes';
import type { StyleTokens } from '../styles/tokens';
import type { BoxNode, ChartNode } from '../tree';
import { getChangeColor } from './change';
import type { Ticker } from './ticker';

export const MIN_CHART_HEIGHT = 12;

/** A lower chart is drawn with a finer stroke. */
const MIN_FULL_STROKE_HEIGHT = 34;

const MIN_POINT_SPACING = 2.4;
const DOT_PITCH_RATIO = 1.5;

/** iOS draws one chart mark per dot, within a tight memory limit. About half the cells have one. */
const MAX_DOT_CELL_COUNT = 900;

type Plot = Pick<ChartNode, 'points' | 'stroke' | 'baseline' | 'dotStep'>;

/** Returns empty space of the same size when there is nothing to plot, or no room to plot it. */
export function createChart(
  style: StyleTokens,
  ticker: Pick<Ticker, 'sparkline' | 'changePct' | 'chartChangePct' | 'isStale'>,
  area: WidgetDimensions,
): ChartNode | BoxNode {
  const size = { width: Math.floor(area.width), height: Math.max(0, Math.floor(area.height)) };
  const { points = [], baseline = null } = ticker.sparkline ?? {};
  if (points.length < 2 || size.height < MIN_CHART_HEIGHT) return createBox(size);

  const stroke = style.chartStroke * (size.height < MIN_FULL_STROKE_HEIGHT ? 0.75 : 1);
  const { isStale, chartChangePct: changePct = ticker.changePct } = ticker;
  const color = isStale ? 'muted' : (style.chartColor ?? getChangeColor({ changePct, isStale }));
  const plot =
    style.chart === 'dots'
      ? plotDots(points, size, stroke)
      : plotLine(points, baseline, size, stroke);
  return { kind: 'chart', variant: style.chart, color, ...size, ...plot };
}

/** A chart that takes the rest of its column. */
export function createGrowingChart(...args: Parameters<typeof createChart>): ChartNode | BoxNode {
  return { ...createChart(...args), grow: true };
}

function plotLine(
  values: readonly number[],
  baseline: number | null,
  { width }: WidgetDimensions,
  stroke: number,
): Plot {
  const pointCount = Math.min(values.length, Math.ceil(width / MIN_POINT_SPACING));
  const points = resampleValues(values, pointCount).map((value) => Math.round(value * 100));
  return { points, stroke, ...(baseline !== null && { baseline: Math.round(baseline * 100) }) };
}

function plotDots(
  values: readonly number[],
  { width, height }: WidgetDimensions,
  minDiameter: number,
): Plot {
  const pitch = Math.max(
    minDiameter * DOT_PITCH_RATIO,
    Math.sqrt((width * height) / MAX_DOT_CELL_COUNT),
  );
  const stroke = pitch / DOT_PITCH_RATIO;
  const stepCount = Math.round((height - stroke) / pitch);
  const points = resampleValues(values, Math.round((width - stroke) / pitch) + 1).map((value) =>
    Math.round((100 * Math.round(value * stepCount)) / stepCount),
  );
  return { points, stroke, dotStep: Number((100 / stepCount).toFixed(2)) };
}

/** Interpolates `values` at `count` evenly spaced positions, keeping both ends. */
function resampleValues(values: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const position = (index * (values.length - 1)) / (count - 1);
    const before = values[Math.floor(position)] ?? 0;
    const after = values[Math.ceil(position)] ?? before;
    return before + (after - before) * (position % 1);
  });
}
