import { formatPrice, type Decimal, type Quote } from '@tickpane/core';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

interface PriceRangeBarProps {
  readonly label: string;
  readonly quote: Quote;
  readonly low: Decimal | null | undefined;
  readonly high: Decimal | null | undefined;
}

/** Marks the last price between `low` and `high`. Renders nothing if either is unknown. */
export function PriceRangeBar({ label, quote, low, high }: PriceRangeBarProps) {
  const { tw } = useTheme();
  if (!low || !high) return null;

  const span = Number(high) - Number(low);
  const share = span > 0 ? (Number(quote.last) - Number(low)) / span : 0.5;
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  const prices = { low: formatPrice(low, quote), high: formatPrice(high, quote) };

  return (
    <View
      accessible
      role="img"
      aria-label={getText('stock.stats.spokenRange', { label, ...prices })}
      style={tw('gap-2')}
    >
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={tw('h-1.5 justify-center rounded-full bg-accent-line px-0.5')}>
        <View
          style={[
            tw('-ml-1 h-5 w-2 rounded-full border-2 border-surface bg-accent'),
            { left: `${percent}%` },
          ]}
        />
      </View>
      <View style={tw('flex-row flex-wrap justify-between gap-x-3')}>
        <AppText weight="semibold" isNumeric>
          {prices.low}
        </AppText>
        <AppText weight="semibold" isNumeric>
          {prices.high}
        </AppText>
      </View>
    </View>
  );
}
