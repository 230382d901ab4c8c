import { formatPrice, type BarSeries, type PricedListing } from '@tickpane/core';
import type { PropsWithChildren } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';

import { PLOT_HEIGHT, TIME_AXIS_HEIGHT } from './geometry';
import { formatBarTime } from './timeAxis';
import { useActiveIndex, type SharedBarIndex } from './useActiveIndex';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AccessibleChartProps extends PropsWithChildren {
  readonly series: BarSeries;
  readonly listing: PricedListing;
  readonly sharedIndex: SharedBarIndex;
}

/** Lets a screen reader step the crosshair through the bars and hear each one. */
export function AccessibleChart({ series, listing, sharedIndex, children }: AccessibleChartProps) {
  const time = useTimeContext();
  const lastIndex = series.bars.length - 1;
  const index = useActiveIndex(sharedIndex) ?? lastIndex;
  const bar = series.bars[index];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (series.bars[nextIndex]) sharedIndex.set(nextIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={getText('chart.label', { symbol: listing.symbol })}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={
        bar &&
        getText('chart.spokenBar', {
          time: formatBarTime(series, bar, time),
          o: formatPrice(bar.o, listing),
          h: formatPrice(bar.h, listing),
          l: formatPrice(bar.l, listing),
          c: formatPrice(bar.c, listing),
        })
      }
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={{ height: PLOT_HEIGHT + TIME_AXIS_HEIGHT }}
    >
      {children}
    </View>
  );
}
