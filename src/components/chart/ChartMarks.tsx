import type { Bar } from '@tickpane/core';
import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getBarX, getPriceY, PLOT_HEIGHT, VOLUME_HEIGHT, type ChartGeometry } from './geometry';

const MAX_COLUMN_WIDTH = 10;
const MIN_BODY_HEIGHT = 1;

interface MarksProps {
  readonly bars: readonly Bar[];
  readonly geometry: ChartGeometry;
}

interface PriceLineProps {
  readonly values: readonly number[];
  readonly geometry: ChartGeometry;
  readonly color: string;
}

export function PriceLine({ values, geometry, color }: PriceLineProps) {
  const gradientId = useId();
  const points = values.map((value, index): [number, number] => [
    getBarX(geometry, index),
    getPriceY(geometry, value),
  ]);
  const [endX, endY] = points.at(-1) ?? [];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.2} />
          <Stop offset="0.9" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area().y0(PLOT_HEIGHT)(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={geometry.barWidth < 2 ? 1.5 : 2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={endX} cy={endY} r={7} fill={color} opacity={0.16} />
      <Circle cx={endX} cy={endY} r={3} fill={color} />
    </>
  );
}

/** All candles of one direction share two paths, since a native view per candle would be slow. */
export function Candles({ bars, geometry, tone }: MarksProps & { readonly tone: 'gain' | 'loss' }) {
  const { colors } = useTheme();
  const candles = bars
    .map((bar, index) => ({ ...bar, x: getBarX(geometry, index) }))
    .filter(({ o, c }) => (Number(c) >= Number(o) ? 'gain' : 'loss') === tone);
  const wicks = candles.map(({ x, h, l }) =>
    buildVerticalSegment(x, getPriceY(geometry, h), getPriceY(geometry, l)),
  );
  const bodies = candles.map(({ x, o, c }) => {
    const top = getPriceY(geometry, tone === 'gain' ? c : o);
    const bottom = getPriceY(geometry, tone === 'gain' ? o : c);
    return buildVerticalSegment(x, top, Math.max(bottom, top + MIN_BODY_HEIGHT));
  });
  const bodyWidth = getColumnWidth(geometry);
  return (
    <>
      <Path d={wicks.join('')} stroke={colors[tone]} strokeWidth={Math.min(bodyWidth / 2, 1)} />
      <Path d={bodies.join('')} stroke={colors[tone]} strokeWidth={bodyWidth} />
    </>
  );
}

export function VolumeColumns({ bars, geometry }: MarksProps) {
  const { colors } = useTheme();
  const maxVolume = Math.max(...bars.map((bar) => bar.v), 1);
  const columns = bars.map((bar, index) => {
    const top = PLOT_HEIGHT - (bar.v / maxVolume) * VOLUME_HEIGHT;
    return buildVerticalSegment(getBarX(geometry, index), top, PLOT_HEIGHT);
  });
  return (
    <Path
      d={columns.join('')}
      stroke={colors['line-strong']}
      strokeOpacity={0.55}
      strokeWidth={getColumnWidth(geometry)}
    />
  );
}

function getColumnWidth({ barWidth }: ChartGeometry): number {
  return Math.min(Math.max(barWidth * 0.66, 1), MAX_COLUMN_WIDTH);
}

function buildVerticalSegment(x: number, top: number, bottom: number): string {
  return `M${x.toFixed(2)},${top.toFixed(2)}V${bottom.toFixed(2)}`;
}
