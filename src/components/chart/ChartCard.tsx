import { CHART_RANGES, type ChartRange, type PricedListing } from '@tickpane/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Card,
  EmptyState,
  ErrorState,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { refetchMarketData, useBars } from '@/hooks/useMarketData';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { PriceChart } from './PriceChart';

const RANGE_CHOICES = CHART_RANGES.map((range) => ({ value: range, label: range }));

export function ChartCard({ symbol, currency }: PricedListing) {
  const { tw } = useTheme();
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const [showsCandles, setShowsCandles] = useState(false);
  const [width, setWidth] = useState(0);
  // Listings without intraday prices, such as mutual funds, open on a longer range.
  const isEmpty = useBars(symbol, chosenRange ?? '1D').data?.bars.length === 0;
  const range = chosenRange ?? (isEmpty ? '1Y' : '1D');
  const { data: series, error } = useBars(symbol, range);

  return (
    <Card className="gap-3 px-0 pb-1 pt-3">
      <View
        testID="chart-frame"
        style={tw('mx-3 min-h-[286px] justify-center')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {series && series.bars.length > 0 && width > 0 ? (
          <PriceChart
            key={range}
            series={series}
            listing={{ symbol, currency }}
            width={width}
            showsCandles={showsCandles}
            onToggleCandles={() => setShowsCandles(!showsCandles)}
          />
        ) : (
          <ChartFallback isEmpty={series?.bars.length === 0} error={error} />
        )}
      </View>
      <View style={tw('px-1')}>
        <SegmentedControl
          label={getText('chart.range')}
          choices={RANGE_CHOICES}
          value={range}
          onChange={setChosenRange}
        />
      </View>
    </Card>
  );
}

interface ChartFallbackProps {
  readonly isEmpty: boolean;
  readonly error: Error | null;
}

function ChartFallback({ isEmpty, error }: ChartFallbackProps) {
  if (isEmpty) {
    const text = { title: getText('chart.empty.title'), message: getText('chart.empty.message') };
    return <EmptyState icon={ChartLine} tone="neutral" isCompact {...text} />;
  }
  if (error) {
    const title = getText('chart.errorTitle');
    return <ErrorState error={error} title={title} onRetry={refetchMarketData} isCompact />;
  }
  return (
    <Skeleton>
      <SkeletonBlock className="w-2/5" />
      <SkeletonBlock className="h-3 w-1/4" />
      <SkeletonBlock className="h-56 rounded-xl" />
    </Skeleton>
  );
}
