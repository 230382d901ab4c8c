import { formatDate, formatPercent, formatSignedPercent } from '@tickpane/core';
import { line } from 'd3-shape';
import { Path } from 'react-native-svg';

import { AccessibleChart } from '@/components/chart/AccessibleChart';
import { ChartFrame } from '@/components/chart/ChartFrame';
import { PriceLine } from '@/components/chart/ChartMarks';
import { Crosshair } from '@/components/chart/Crosshair';
import { computeGeometry, getBarX, getPriceY } from '@/components/chart/geometry';
import { selectTimeTicks } from '@/components/chart/timeAxis';
import type { SharedBarIndex } from '@/components/chart/useActiveIndex';
import { buildSpokenLabel, useAmountFormat } from '@/hooks/useAmountFormat';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { isLabeledByDay, listAxisLabels, type ChartPoint, type HistoryMode } from './historySeries';

interface HistoryChartProps {
  readonly points: readonly ChartPoint[];
  readonly currency: string;
  readonly mode: HistoryMode;
  readonly width: number;
  readonly sharedIndex: SharedBarIndex;
}

export function HistoryChart({ points, currency, mode, width, sharedIndex }: HistoryChartProps) {
  const { colors } = useTheme();
  const { formatAmount } = useAmountFormat();
  const isReturn = mode === 'return';

  const values = points.map((point) => Number(isReturn ? point.returnPct : point.value));
  const hasBenchmark = isReturn && points.every(({ benchmarkPct }) => benchmarkPct !== null);
  const benchmarkValues = hasBenchmark
    ? points.map(({ benchmarkPct }) => Number(benchmarkPct))
    : [];
  const geometry = computeGeometry(
    [...values, ...benchmarkValues],
    points.length,
    width,
    isReturn ? formatPercentTick : undefined,
  );
  const buildPath = line<number>()
    .x((_value, index) => getBarX(geometry, index))
    .y((value) => getPriceY(geometry, value));

  function describePoint(index: number): string {
    const point = points[index];
    if (!point) return '';
    return buildSpokenLabel(
      formatDate(point.date),
      formatAmount(point.value, currency),
      `${getText('portfolio.history.return')} ${formatSignedPercent(point.returnPct)}`,
      `${getText('portfolio.history.benchmark')} ${formatSignedPercent(point.benchmarkPct)}`,
    );
  }

  return (
    <AccessibleChart
      label={getText('portfolio.history.chart')}
      pointCount={points.length}
      describePoint={describePoint}
      sharedIndex={sharedIndex}
    >
      <ChartFrame
        geometry={geometry}
        width={width}
        timeTicks={selectTimeTicks(
          listAxisLabels(points),
          geometry.barWidth,
          isLabeledByDay(points),
        )}
      >
        {hasBenchmark && (
          <Path
            d={buildPath(benchmarkValues) ?? ''}
            fill="none"
            stroke={colors.secondary}
            strokeOpacity={0.7}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        )}
        <PriceLine values={values} geometry={geometry} color={colors.accent} />
      </ChartFrame>
      <Crosshair values={values} geometry={geometry} sharedIndex={sharedIndex} />
    </AccessibleChart>
  );
}

function formatPercentTick(percent: number, decimalPlaces: number): string {
  return formatPercent(String(percent), decimalPlaces);
}
