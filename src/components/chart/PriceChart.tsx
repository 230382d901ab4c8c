import { formatPrice, type BarSeries, type PricedListing } from '@tickpane/core';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

import { AccessibleChart } from './AccessibleChart';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import { Crosshair } from './Crosshair';
import { computeSeriesGeometry } from './geometry';
import { RangeSummary } from './RangeSummary';
import { formatBarTime } from './timeAxis';

interface PriceChartProps {
  /** Must have at least one bar. */
  readonly series: BarSeries;
  readonly listing: PricedListing;
  readonly width: number;
  readonly showsCandles: boolean;
  readonly onToggleCandles: () => void;
}

export function PriceChart({
  series,
  listing,
  width,
  showsCandles,
  onToggleCandles,
}: PriceChartProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  // A shared value instead of state, so that a drag does not re-render this component or the plot.
  const sharedIndex = useSharedValue<number | null>(null);
  const geometry = computeSeriesGeometry(series, width);

  function describeBar(index: number): string {
    const bar = series.bars[index];
    if (!bar) return '';
    return getText('chart.spokenBar', {
      time: formatBarTime(series, bar, time),
      o: formatPrice(bar.o, listing),
      h: formatPrice(bar.h, listing),
      l: formatPrice(bar.l, listing),
      c: formatPrice(bar.c, listing),
    });
  }

  return (
    <View style={tw('gap-3')}>
      <ChartReadout series={series} listing={listing} sharedIndex={sharedIndex}>
        <View style={tw('flex-row items-center gap-3')}>
          <View style={tw('flex-1')}>
            <RangeSummary series={series} listing={listing} />
          </View>
          <IconButton
            icon={showsCandles ? ChartLine : ChartCandlestick}
            label={getText(showsCandles ? 'chart.showLine' : 'chart.showCandles')}
            variant="tinted"
            onPress={onToggleCandles}
          />
        </View>
      </ChartReadout>
      <AccessibleChart
        label={getText('chart.label', { symbol: listing.symbol })}
        pointCount={series.bars.length}
        describePoint={describeBar}
        sharedIndex={sharedIndex}
      >
        <ChartPlot series={series} geometry={geometry} width={width} showsCandles={showsCandles} />
        <Crosshair
          values={series.bars.map((bar) => Number(bar.c))}
          geometry={geometry}
          sharedIndex={sharedIndex}
        />
      </AccessibleChart>
    </View>
  );
}
