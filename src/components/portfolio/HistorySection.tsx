import {
  formatDate,
  getRangeHistory,
  PERFORMANCE_RANGES,
  type Performance,
  type PerformanceRange,
  type Portfolio,
} from '@tickpane/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PLOT_HEIGHT, TIME_AXIS_HEIGHT } from '@/components/chart/geometry';
import { AppText, Card, ChipGroup, EmptyState, SegmentedControl } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { getText } from '@/i18n';
import { getChangeColor, useTheme } from '@/theme';

import { HistoryChart } from './HistoryChart';
import { HistoryReadout } from './HistoryReadout';
import { buildChartPoints, type HistoryMode } from './historySeries';
import { StatisticCard, StatisticGrid } from './StatisticCard';

const RANGE_CHOICES = PERFORMANCE_RANGES.map((range) => ({ value: range, label: range }));
const MODE_CHOICES = (['return', 'value'] as const).map((mode) => ({
  value: mode,
  label: getText(`portfolio.history.mode.${mode}`),
}));

interface RangeProps {
  readonly portfolio: Portfolio;
  readonly performance: Performance;
}

export function HistorySection({ portfolio }: { readonly portfolio: Portfolio }) {
  const { history, performance, estimatedDeposits, currency } = portfolio;
  const { tw } = useTheme();
  const { isHidden, formatAmount } = useAmountFormat();
  const [range, setRange] = useState<PerformanceRange>('3M');
  const linkDate = formatDate(history[0]?.date ?? portfolio.sessionDate);

  if (!performance || history.length < 2) {
    return (
      <Card className="p-0">
        <EmptyState
          icon={ChartLine}
          title={getText('portfolio.history.empty.title')}
          message={getText('portfolio.history.empty.message', { date: linkDate })}
          isCompact
        />
      </Card>
    );
  }

  return (
    <View style={tw('gap-2')}>
      <Card className="gap-3 p-1">
        <RangeChart range={range} portfolio={portfolio} performance={performance[range]} />
        <SegmentedControl
          label={getText('portfolio.history.range')}
          choices={RANGE_CHOICES}
          value={range}
          onChange={setRange}
        />
      </Card>
      {!isHidden && <RangeStatistics portfolio={portfolio} performance={performance[range]} />}
      {Number(estimatedDeposits) !== 0 && (
        <AppText variant="caption" color="warning" className="px-1">
          {getText('portfolio.history.estimated', {
            amount: formatAmount(estimatedDeposits, currency),
          })}
        </AppText>
      )}
      <AppText variant="caption" color="secondary" className="px-1">
        {getText('portfolio.history.footnote', { date: linkDate })}
      </AppText>
    </View>
  );
}

function RangeChart({
  portfolio,
  performance,
  range,
}: RangeProps & { readonly range: PerformanceRange }) {
  const { tw } = useTheme();
  const { isHidden } = useAmountFormat();
  const [width, setWidth] = useState(0);
  const [selectedMode, setSelectedMode] = useState<HistoryMode>('return');
  const sharedIndex = useSharedValue<number | null>(null);

  const mode = isHidden ? 'return' : selectedMode;
  const points = buildChartPoints(getRangeHistory(portfolio, range));
  const chartProps = { points, sharedIndex, currency: portfolio.currency };
  const startsAtLinking = performance.startDate === portfolio.history[0]?.date;
  const caption = getText(`portfolio.history.${startsAtLinking ? 'sinceLinking' : 'since'}`, {
    date: formatDate(performance.startDate),
  });

  useEffect(() => sharedIndex.set(null), [range, sharedIndex]);

  return (
    <View
      style={tw('mx-3 mt-3 gap-3')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {!isHidden && (
        <ChipGroup
          label={getText('portfolio.history.mode')}
          choices={MODE_CHOICES}
          value={mode}
          onChange={setSelectedMode}
        />
      )}
      <HistoryReadout {...chartProps} caption={caption} />
      <View style={{ height: PLOT_HEIGHT + TIME_AXIS_HEIGHT }}>
        {width > 0 && <HistoryChart {...chartProps} mode={mode} width={width} />}
      </View>
    </View>
  );
}

/** The four lines of a brokerage statement's summary. The first three add up to the last. */
function RangeStatistics({ portfolio: { history, currency }, performance }: RangeProps) {
  const { formatAmount, formatSignedAmount } = useAmountFormat();
  const { startValue, deposits, gain } = performance;
  return (
    <StatisticGrid>
      <StatisticCard
        label={getText('portfolio.history.startValue')}
        value={formatAmount(startValue, currency)}
      />
      <StatisticCard
        label={getText('portfolio.history.deposits')}
        value={formatSignedAmount(deposits, currency)}
      />
      <StatisticCard
        label={getText('portfolio.history.gain')}
        value={formatSignedAmount(gain, currency)}
        color={getChangeColor(gain)}
      />
      <StatisticCard
        label={getText('portfolio.history.endValue')}
        value={formatAmount(history.at(-1)?.value ?? null, currency)}
      />
    </StatisticGrid>
  );
}
