import { formatCompact, formatPrice, NO_VALUE, type Quote, type QuoteDetail } from '@tickpane/core';
import { View } from 'react-native';

import { AppText, Card, Section } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { PriceRangeBar } from './PriceRangeBar';

interface KeyStatsProps {
  readonly quote: Quote;
  readonly detail: QuoteDetail | undefined;
}

export function KeyStats({ quote, detail }: KeyStatsProps) {
  const { tw } = useTheme();
  const stats = [
    { label: getText('stock.stats.open'), value: formatPrice(detail?.open, quote) },
    { label: getText('stock.stats.prevClose'), value: formatPrice(quote.prevClose, quote) },
    // Indexes and currencies have no volume or market cap, which is not the same as a missing one.
    ...[
      { label: getText('stock.stats.volume'), value: formatCompact(detail?.volume) },
      { label: getText('stock.stats.marketCap'), value: formatCompact(detail?.marketCap) },
    ].filter(({ value }) => value !== NO_VALUE),
  ];

  return (
    <Section title={getText('stock.stats')}>
      <Card className="gap-4">
        <PriceRangeBar
          label={getText('stock.stats.dayRange')}
          quote={quote}
          low={quote.dayLow}
          high={quote.dayHigh}
        />
        <PriceRangeBar
          label={getText('stock.stats.yearRange')}
          quote={quote}
          low={detail?.yearLow}
          high={detail?.yearHigh}
        />
        <View style={tw('flex-row flex-wrap gap-2')}>
          {stats.map(({ label, value }) => (
            <View
              key={label}
              accessible
              style={tw('min-w-[48%] grow rounded-xl bg-muted px-3 py-2.5')}
            >
              <AppText variant="caption" color="secondary">
                {label}
              </AppText>
              <AppText weight="semibold" isNumeric>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
