import type { Sparkline } from '@tickpane/core';
import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { useTheme, type ColorToken } from '@/theme';

const STROKE_WIDTH = 1.6;

interface SparklineChartProps {
  readonly sparkline: Sparkline;
  readonly color: ColorToken;
  readonly width: number;
  readonly height: number;
}

export function SparklineChart({ sparkline, color, width, height }: SparklineChartProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { points, baseline } = sparkline;

  const getY = (value: number): number => STROKE_WIDTH + (1 - value) * (height - 2 * STROKE_WIDTH);
  const coordinates = points.map((value, index): [number, number] => [
    (index / (points.length - 1)) * width,
    getY(value),
  ]);

  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={
          area()
            .y0(height)
            .y1(([, y]) => y)
            .curve(curveMonotoneX)(coordinates) ?? ''
        }
        fill={`url(#${gradientId})`}
      />
      {baseline !== null && (
        <Line
          x2={width}
          y1={getY(baseline)}
          y2={getY(baseline)}
          stroke={colors['line-strong']}
          strokeDasharray="2 3"
        />
      )}
      <Path
        d={line().curve(curveMonotoneX)(coordinates) ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
