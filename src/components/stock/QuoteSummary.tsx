import {
  formatPrice,
  formatPriceChange,
  formatSignedPercent,
  formatTimestamp,
  isPence,
  NO_VALUE,
  type Quote,
  type QuoteDetail,
} from '@tickpane/core';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import { AppText, Skeleton, SkeletonBlock } from '@/components/ui';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { getChangeColor, useTheme } from '@/theme';

interface QuoteSummaryProps {
  readonly quote: Quote | undefined;
  readonly detail: QuoteDetail | undefined;
  readonly isPending: boolean;
}

export function QuoteSummary({ quote, detail, isPending }: QuoteSummaryProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const isStale = useIsQuoteStale(quote);
  if (!quote) return isPending ? <QuoteSkeleton /> : <MissingQuote />;

  const hasCurrencyLabel = !isPence(quote.currency) && !quote.symbol.startsWith('^');
  const notes = [
    detail?.exchange,
    quote.delayed && getText('quote.delayed'),
    getText('quote.asOf', { time: formatTimestamp(quote.asOf, time) }),
  ].filter(Boolean);

  return (
    <View style={tw('gap-1 px-1')}>
      <View style={tw('flex-row flex-wrap items-baseline gap-x-2')}>
        <AppText
          variant="display"
          color={isStale ? 'secondary' : 'ink'}
          maxFontSizeMultiplier={1.3}
          isNumeric
        >
          {formatPrice(quote.last, quote)}
        </AppText>
        {hasCurrencyLabel && (
          <AppText variant="small" weight="semibold" color="secondary">
            {quote.currency}
          </AppText>
        )}
      </View>
      <View style={tw('flex-row flex-wrap items-center gap-x-2')}>
        {quote.changePct !== null && (
          <AppText
            variant="subheading"
            weight="semibold"
            color={isStale ? 'secondary' : getChangeColor(quote.changePct)}
            isNumeric
          >
            {formatPriceChange(quote.last, quote.prevClose, quote)}
          </AppText>
        )}
        <ChangeBadge changePct={quote.changePct} isStale={isStale} />
      </View>
      <AppText variant="small" color={isStale ? 'warning' : 'secondary'} className="pt-0.5">
        {notes.join(' · ')}
      </AppText>
      <ExtendedHoursPrice quote={quote} trade={detail?.extendedHours} isStale={isStale} />
    </View>
  );
}

interface ExtendedHoursPriceProps {
  readonly quote: Quote;
  readonly trade: QuoteDetail['extendedHours'] | undefined;
  readonly isStale: boolean;
}

function ExtendedHoursPrice({ quote, trade, isStale }: ExtendedHoursPriceProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  // The detail is cached apart from the quote, so it can be from before the latest session.
  if (!trade || Date.parse(trade.asOf ?? quote.asOf) < Date.parse(quote.asOf)) return null;

  return (
    <View style={tw('mt-1.5 flex-row flex-wrap gap-x-2 self-start rounded-xl bg-muted px-3 py-2')}>
      <AppText variant="small" color="secondary" isNumeric>
        {getText(`stock.extended.${trade.state}`)}{' '}
        <AppText variant="small" weight="bold" color={isStale ? 'secondary' : 'ink'}>
          {formatPrice(trade.price, quote)}
        </AppText>{' '}
        <AppText
          variant="small"
          weight="bold"
          color={isStale ? 'secondary' : getChangeColor(trade.changePct)}
        >
          {formatSignedPercent(trade.changePct)}
        </AppText>
      </AppText>
      {trade.asOf !== null && (
        <AppText variant="small" color="secondary">
          {formatTimestamp(trade.asOf, time)}
        </AppText>
      )}
    </View>
  );
}

function QuoteSkeleton() {
  return (
    <Skeleton className="px-1">
      <SkeletonBlock className="h-9 w-40" />
      <SkeletonBlock className="h-[18px] w-32" />
      <SkeletonBlock className="h-3 w-44" />
    </Skeleton>
  );
}

function MissingQuote() {
  const { tw } = useTheme();
  return (
    <View style={tw('px-1')}>
      <AppText variant="display" color="secondary">
        {NO_VALUE}
      </AppText>
      <AppText variant="small" color="secondary">
        {getText('quote.unavailable')}
      </AppText>
    </View>
  );
}
