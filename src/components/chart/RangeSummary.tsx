import {
  formatDate,
  formatPrice,
  formatPriceChange,
  formatSignedPercent,
  formatWeekday,
  hasSplitBetween,
  type BarSeries,
  type PricedListing,
} from '@tickpane/core';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { useQuote } from '@/stores/quotes';
import { getChangeColor } from '@/theme';

import { computeRangeChange } from './rangeChange';
import { getBarDate } from './timeAxis';

interface RangeSummaryProps {
  readonly series: BarSeries;
  readonly listing: PricedListing;
}

export function RangeSummary({ series, listing }: RangeSummaryProps) {
  const quote = useQuote(series.symbol);
  const [firstBar] = series.bars;
  if (!firstBar) return null;
  const startDate = getBarDate(series, firstBar);
  const change = computeRangeChange(series);

  // The quote above the chart already states the day's change.
  if (series.range === '1D' || !change) {
    return (
      <>
        <AppText weight="bold">{`${formatWeekday(startDate)}, ${formatDate(startDate)}`}</AppText>
        {change && (
          <AppText variant="caption" color="secondary" isNumeric>
            {getText('chart.prevClose', { price: formatPrice(change.base, listing) })}
          </AppText>
        )}
      </>
    );
  }
  const percent = formatSignedPercent(change.percent);
  const amount = formatPriceChange(change.last, change.base, listing);
  // A split changes the amount per share, but not the percentage.
  const isAmountValid = !quote || !hasSplitBetween(series, quote);
  return (
    <>
      <AppText weight="bold" color={getChangeColor(change.percent)} isNumeric>
        {isAmountValid ? `${amount} (${percent})` : percent}
      </AppText>
      <AppText variant="caption" color="secondary">
        {getText('chart.since', { date: formatDate(startDate) })}
      </AppText>
    </>
  );
}
