import type { BarSeries } from '@tickpane/core';
import { Line } from 'react-native-svg';

import { useTimeContext } from '@/stores/currentTime';
import { getChangeColor, useTheme } from '@/theme';

import { ChartFrame } from './ChartFrame';
import { Candles, PriceLine, VolumeColumns } from './ChartMarks';
import { getBaseline, getPriceY, type ChartGeometry } from './geometry';
import { computeRangeChange } from './rangeChange';
import { listTimeTicks } from './timeAxis';

interface ChartPlotProps {
  readonly series: BarSeries;
  readonly geometry: ChartGeometry;
  readonly width: number;
  readonly showsCandles: boolean;
}

export function ChartPlot({ series, geometry, width, showsCandles }: ChartPlotProps) {
  const { colors } = useTheme();
  const time = useTimeContext();
  const marks = { bars: series.bars, geometry };
  const baseline = getBaseline(series);
  const change = computeRangeChange(series);

  return (
    <ChartFrame
      geometry={geometry}
      width={width}
      timeTicks={listTimeTicks(series, time, geometry.barWidth)}
    >
      <VolumeColumns {...marks} />
      {baseline !== null && (
        <Line
          x2={geometry.plotWidth}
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
    </ChartFrame>
  );
}
