import {
  decodeSparkline,
  formatPrice,
  formatSignedPercent,
  formatTimestamp,
  NO_VALUE,
  type IndexSetMember,
} from '@tickpane/core';
import { useState } from 'react';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import { SparklineChart } from '@/components/quotes/SparklineChart';
import { AppText, Skeleton, SkeletonBlock, TouchableCard } from '@/components/ui';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getText } from '@/i18n';
import { openStock } from '@/lib/navigation';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { useQuote } from '@/stores/quotes';
import { getChangeColor, useTheme } from '@/theme';

const SPARKLINE_HEIGHT = 28;

interface IndexCardProps extends IndexSetMember {
  readonly isPending: boolean;
}

export function IndexCard({ symbol, name, isPending }: IndexCardProps) {
  const { tw } = useTheme();
  const [sparklineWidth, setSparklineWidth] = useState(0);
  const quote = useQuote(symbol);
  const isStale = useIsQuoteStale(quote);
  const time = useCurrentTimeStore((context) => quote && formatTimestamp(quote.asOf, context));

  const price = quote ? formatPrice(quote.last, quote) : NO_VALUE;
  const note = [time ?? getText('quote.unavailable'), quote?.delayed && getText('quote.delayed')]
    .filter(Boolean)
    .join(' · ');
  const spokenNumbers = quote ? [price, formatSignedPercent(quote.changePct)] : [];

  return (
    <TouchableCard
      label={[name, ...spokenNumbers, note].join(', ')}
      onPress={() => openStock(symbol)}
      className="flex-1 p-3"
    >
      <AppText variant="small" weight="semibold" color="secondary">
        {name}
      </AppText>
      {!quote && isPending ? (
        <Skeleton className="gap-2 pt-1.5">
          <SkeletonBlock className="h-5 w-24" />
          <SkeletonBlock className="h-10" />
        </Skeleton>
      ) : (
        <>
          <AppText variant="heading" color={isStale ? 'secondary' : 'ink'} isNumeric>
            {price}
          </AppText>
          <View style={tw('flex-row items-center gap-2 py-1')}>
            {quote && <ChangeBadge changePct={quote.changePct} isStale={isStale} />}
            <View
              style={[tw('flex-1'), { height: SPARKLINE_HEIGHT }]}
              onLayout={({ nativeEvent }) => setSparklineWidth(nativeEvent.layout.width)}
            >
              {quote?.sparkline ? (
                <SparklineChart
                  sparkline={decodeSparkline(quote.sparkline)}
                  color={isStale ? 'line-strong' : getChangeColor(quote.changePct)}
                  width={sparklineWidth}
                  height={SPARKLINE_HEIGHT}
                />
              ) : null}
            </View>
          </View>
          <AppText variant="tab" weight="medium" color={isStale ? 'warning' : 'secondary'}>
            {note}
          </AppText>
        </>
      )}
    </TouchableCard>
  );
}
