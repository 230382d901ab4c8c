import type { BarSeries } from '@tickpane/core';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { getChangeColor, useTheme } from '@/theme';

import { Candles, PriceLine, VolumeColumns } from './ChartMarks';
import { getBaseline, getPriceY, PLOT_HEIGHT, type ChartGeometry } from './geometry';
import { computeRangeChange } from './rangeChange';
import { listTimeTicks } from './timeAxis';

const MAX_TIME_LABEL_WIDTH = 40;
const AXIS_LABEL_PROPS = {
  variant: 'tab',
  weight: 'medium',
  color: 'secondary',
  isNumeric: true,
  allowFontScaling: false,
  className: 'absolute',
} as const;

interface ChartPlotProps {
  readonly series: BarSeries;
  readonly geometry: ChartGeometry;
  readonly width: number;
  readonly showsCandles: boolean;
}

export function ChartPlot({ series, geometry, width, showsCandles }: ChartPlotProps) {
  const { tw, colors } = useTheme();
  const getUtcOffsetMinutes = useCurrentTimeStore((time) => time.getUtcOffsetMinutes);
  const { plotWidth, barWidth } = geometry;
  const marks = { bars: series.bars, geometry };
  const baseline = getBaseline(series);
  const change = computeRangeChange(series);

  const priceTicks = geometry.priceTicks.map((tick) => ({
    ...tick,
    y: getPriceY(geometry, tick.price),
  }));
  const timeTicks = listTimeTicks(series, { now: 0, getUtcOffsetMinutes }, barWidth)
    .map((tick) => ({ ...tick, x: tick.index * barWidth }))
    .filter(({ x }) => x + MAX_TIME_LABEL_WIDTH <= width);

  return (
    <View aria-hidden style={tw('absolute inset-0')}>
      <Svg width={width} height={PLOT_HEIGHT + 4} testID="chart-plot">
        {priceTicks.map(({ price, y }) => (
          <Line key={price} x2={plotWidth} y1={y} y2={y} stroke={colors.line} />
        ))}
        {timeTicks.map(({ index, x }) => (
          <Line key={index} x1={x} x2={x} y2={PLOT_HEIGHT + 4} stroke={colors.line} />
        ))}
        <Line x2={plotWidth} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.line} />
        <VolumeColumns {...marks} />
        {baseline !== null && (
          <Line
            x2={plotWidth}
            y1={getPriceY(geometry, baseline)}
            y2={getPriceY(geometry, baseline)}
            stroke={colors.secondary}
            strokeDasharray="2 4"
          />
        )}
        {showsCandles ? (
          <>
            <Candles {...marks} tone="gain" />
            <Candles {...marks} tone="loss" />
          </>
        ) : (
          <PriceLine
            values={series.bars.map((bar) => Number(bar.c))}
            geometry={geometry}
            color={colors[change ? getChangeColor(change.percent) : 'accent']}
          />
        )}
      </Svg>
      {priceTicks.map(({ price, label, y }) => (
        <AppText key={price} {...AXIS_LABEL_PROPS} style={{ right: 0, top: y - 7 }}>
          {label}
        </AppText>
      ))}
      {timeTicks.map(({ index, label, x }) => (
        <AppText key={index} {...AXIS_LABEL_PROPS} style={{ left: x, bottom: 0 }}>
          {label}
        </AppText>
      ))}
    </View>
  );
}
