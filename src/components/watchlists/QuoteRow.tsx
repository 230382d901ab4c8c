import {
  decodeSparkline,
  formatPrice,
  formatSignedPercent,
  formatTimestamp,
  NO_VALUE,
} from '@tickpane/core';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import { SparklineChart } from '@/components/quotes/SparklineChart';
import { AppText, Touchable } from '@/components/ui';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getText } from '@/i18n';
import { openStock } from '@/lib/navigation';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { useQuote } from '@/stores/quotes';
import { getChangeColor, useTheme } from '@/theme';

import { getListRowClasses } from './listRowClasses';

/** Above this text size the numbers need the sparkline's width. */
const MAX_SPARKLINE_FONT_SCALE = 1.2;
const MIN_REGULAR_SCREEN_WIDTH = 360;

interface QuoteRowProps {
  readonly symbol: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  /** The quote is older than the as-of time shown for the whole list. */
  readonly isLagging: boolean;
}

// FlatList calls renderItem outside React Compiler's memoization.
export const QuoteRow = memo(function QuoteRow({
  symbol,
  isFirst,
  isLast,
  isLagging,
}: QuoteRowProps) {
  const { tw } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_SCREEN_WIDTH;
  const quote = useQuote(symbol);
  const isStale = useIsQuoteStale(quote);
  const time = useCurrentTimeStore((timeContext) =>
    quote && (isStale || isLagging) ? formatTimestamp(quote.asOf, timeContext) : null,
  );

  const price = quote ? formatPrice(quote.last, quote) : NO_VALUE;
  const name = quote?.name ?? getText('quote.unavailable');
  const notes = [
    quote?.delayed && getText('quote.delayed'),
    time && getText('quote.asOf', { time }),
  ].filter(Boolean);
  const spokenNumbers = quote ? [price, formatSignedPercent(quote.changePct)] : [];

  return (
    <Touchable
      testID="quote-row"
      label={[symbol, name, ...notes, ...spokenNumbers].join(', ')}
      onPress={() => openStock(symbol)}
      className={[
        getListRowClasses(isFirst, isLast),
        'min-h-18 py-2',
        isNarrow ? 'gap-2 px-3' : 'gap-2.5 px-4',
      ]}
      pressedClassName="bg-muted"
    >
      <View style={tw('flex-1')}>
        <AppText variant="subheading">{symbol}</AppText>
        <AppText variant="small" color="secondary" numberOfLines={1}>
          {name}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="caption" color={isStale ? 'warning' : 'secondary'}>
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      {quote?.sparkline && fontScale <= MAX_SPARKLINE_FONT_SCALE ? (
        <SparklineChart
          sparkline={decodeSparkline(quote.sparkline)}
          color={isStale ? 'line-strong' : getChangeColor(quote.changePct)}
          width={isNarrow ? 40 : 56}
          height={32}
        />
      ) : null}
      <View style={tw('items-end gap-1', isNarrow ? 'min-w-18' : 'min-w-22')}>
        <AppText
          variant="subheading"
          weight="semibold"
          color={isStale ? 'secondary' : 'ink'}
          isNumeric
        >
          {price}
        </AppText>
        {quote && <ChangeBadge changePct={quote.changePct} isStale={isStale} />}
      </View>
    </Touchable>
  );
});
