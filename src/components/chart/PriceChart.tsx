import type { BarSeries, PricedListing } from '@tickpane/core';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { AccessibleChart } from './AccessibleChart';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import { Crosshair } from './Crosshair';
import { computeSeriesGeometry } from './geometry';
import { RangeSummary } from './RangeSummary';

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
  // A shared value instead of state, so that a drag does not re-render this component or the plot.
  const sharedIndex = useSharedValue<number | null>(null);
  const geometry = computeSeriesGeometry(series, width);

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
      <AccessibleChart series={series} listing={listing} sharedIndex={sharedIndex}>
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
