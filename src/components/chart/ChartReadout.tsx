import {
  formatCompact,
  formatPrice,
  type Bar,
  type BarSeries,
  type PricedListing,
} from '@tickpane/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

import { formatBarTime } from './timeAxis';
import { useActiveIndex, type SharedBarIndex } from './useActiveIndex';

const PRICE_COLUMNS = [
  ['o', 'l'],
  ['h', 'c'],
] as const;

/** The readout keeps the height of the summary that it covers, so that the plot never moves. */
const READOUT_TEXT_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  isNumeric: true,
} as const;

interface BarReadoutProps {
  readonly series: BarSeries;
  readonly listing: PricedListing;
  readonly bar: Bar;
}

interface ChartReadoutProps extends PropsWithChildren, Omit<BarReadoutProps, 'bar'> {
  readonly sharedIndex: SharedBarIndex;
}

/** Shows `children`, and covers them with the touched bar's values while the crosshair is up. */
export function ChartReadout({ series, listing, sharedIndex, children }: ChartReadoutProps) {
  const { tw } = useTheme();
  const activeIndex = useActiveIndex(sharedIndex);
  const bar = activeIndex === null ? undefined : series.bars[activeIndex];
  return (
    <View>
      {children}
      {bar && (
        <View
          testID="chart-readout"
          style={tw('absolute -inset-px flex-row items-center gap-1.5 bg-surface')}
        >
          <BarReadout series={series} listing={listing} bar={bar} />
        </View>
      )}
    </View>
  );
}

function BarReadout({ series, listing, bar }: BarReadoutProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const isWeekly = series.range === '5Y';
  return (
    <>
      <View style={tw('flex-1 gap-1')}>
        {isWeekly && (
          <AppText {...READOUT_TEXT_PROPS} color="secondary">
            {getText('chart.weekOf')}
          </AppText>
        )}
        <AppText {...READOUT_TEXT_PROPS} weight="bold">
          {formatBarTime(series, bar, time)}
        </AppText>
        {!isWeekly && bar.v > 0 && (
          <AppText {...READOUT_TEXT_PROPS} color="secondary">
            {getText('chart.volume', { volume: formatCompact(bar.v) })}
          </AppText>
        )}
      </View>
      {PRICE_COLUMNS.map((fields) => (
        <View key={fields[0]} style={tw('gap-1')}>
          {fields.map((field) => (
            <View key={field} style={tw('flex-row justify-between gap-0.5')}>
              <AppText {...READOUT_TEXT_PROPS} color="secondary">
                {getText(`chart.${field}`)}
              </AppText>
              <AppText {...READOUT_TEXT_PROPS} weight="semibold">
                {formatPrice(bar[field], listing)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
