import { formatDate, formatSignedPercent, type Decimal } from '@tickpane/core';
import { View } from 'react-native';

import { useActiveIndex, type SharedBarIndex } from '@/components/chart/useActiveIndex';
import { AppText } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { getText } from '@/i18n';
import { getChangeColor, useTheme } from '@/theme';

import type { ChartPoint } from './historySeries';

interface HistoryReadoutProps {
  readonly points: readonly ChartPoint[];
  readonly currency: string;
  /** Describes the range while the crosshair is hidden. */
  readonly caption: string;
  readonly sharedIndex: SharedBarIndex;
}

/** The chart's legend. It follows the crosshair, and otherwise shows the whole range. */
export function HistoryReadout({ points, currency, caption, sharedIndex }: HistoryReadoutProps) {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormat();
  const activePoint = points[useActiveIndex(sharedIndex) ?? -1];
  const point = activePoint ?? points.at(-1);

  return (
    <View style={tw('gap-1.5')}>
      <View style={tw('flex-row gap-x-4')}>
        <LegendItem
          label={getText('portfolio.history.return')}
          percent={point?.returnPct}
          swatchClassName="bg-accent"
        />
        <LegendItem
          label={getText('portfolio.history.benchmark')}
          percent={point?.benchmarkPct}
          swatchClassName="h-0.5 bg-secondary opacity-70"
        />
      </View>
      <AppText variant="caption" color={activePoint ? 'ink' : 'secondary'} isNumeric>
        {activePoint
          ? `${formatDate(activePoint.date)} · ${formatAmount(activePoint.value, currency)}`
          : caption}
      </AppText>
    </View>
  );
}

interface LegendItemProps {
  readonly label: string;
  readonly percent: Decimal | null | undefined;
  readonly swatchClassName: string;
}

function LegendItem({ label, percent, swatchClassName }: LegendItemProps) {
  const { tw } = useTheme();
  return (
    <View accessible style={tw('shrink')}>
      <View style={tw('flex-row items-center gap-1.5')}>
        <View style={tw('h-[3px] w-3 rounded-full', swatchClassName)} />
        <AppText variant="caption" color="secondary" className="shrink">
          {label}
        </AppText>
      </View>
      <AppText
        variant="heading"
        color={getChangeColor(percent)}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatSignedPercent(percent)}
      </AppText>
    </View>
  );
}
