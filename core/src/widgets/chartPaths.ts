import type { ChartNode, WidgetPalette } from './tree';

export const CHART_AREA_OPACITY = 0.13;
export const CHART_BASELINE_WIDTH = 0.75;
export const CHART_BASELINE_DASH = [1.5, 3];

/** The attributes of an SVG path. Strokes have round joins. */
interface ChartPath {
  readonly d: string;
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
}

/** The paths of `chart` from back to front, for the renderers that draw SVG. */
export function buildChartPaths(chart: ChartNode, palette: WidgetPalette): ChartPath[] {
  if (chart.variant === 'dots') return buildDotPaths(chart, palette);

  const color = palette[chart.color];
  const vertices = chart.points.map(
    (level, index) => `${getX(chart, index)} ${getY(chart, level)}`,
  );
  const line = `M${vertices.join('L')}`;
  const paths: ChartPath[] = [];
  if (chart.variant === 'area') {
    const d = `${line}V${chart.height}H${getX(chart, 0)}Z`;
    paths.push({ d, fill: color, fillOpacity: CHART_AREA_OPACITY });
  }
  if (chart.baseline !== undefined) {
    paths.push({
      d: `M0 ${getY(chart, chart.baseline)}H${chart.width}`,
      fill: 'none',
      stroke: palette.muted,
      strokeWidth: CHART_BASELINE_WIDTH,
      strokeDasharray: CHART_BASELINE_DASH.join(' '),
    });
  }
  return [...paths, { d: line, fill: 'none', stroke: color, strokeWidth: chart.stroke }];
}

function buildDotPaths(chart: ChartNode, palette: WidgetPalette): ChartPath[] {
  const { points, stroke, dotStep = Infinity } = chart;
  const arc = `a${stroke / 2} ${stroke / 2} 0 1 0`;
  const drawDot = (index: number, level: number): string =>
    `M${getX(chart, index)} ${getY(chart, level)}m${-stroke / 2} 0${arc} ${stroke} 0${arc} ${-stroke} 0`;

  const lowerDots = points.flatMap((level, index) =>
    Array.from({ length: Math.round(level / dotStep) }, (_, row) => drawDot(index, row * dotStep)),
  );
  return [
    { d: lowerDots.join(''), fill: palette.rule },
    { d: points.map((level, index) => drawDot(index, level)).join(''), fill: palette[chart.color] },
  ].filter((path) => path.d !== '');
}

function getX({ width, stroke, points }: ChartNode, index: number): string {
  return (stroke / 2 + (index / (points.length - 1)) * (width - stroke)).toFixed(1);
}

function getY({ height, stroke }: ChartNode, level: number): string {
  return (stroke / 2 + (1 - level / 100) * (height - stroke)).toFixed(1);
}
