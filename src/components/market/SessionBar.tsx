import { formatClockTime, type TradingSession } from '@tickpane/core';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

/** The day's pre-market, regular and after-hours periods, filled up to the current time. */
export function SessionBar({ session }: { readonly session: TradingSession }) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const periods = [
    { start: session.preOpen, end: session.open, isRegular: false },
    { start: session.open, end: session.close, isRegular: true },
    { start: session.close, end: session.postClose, isRegular: false },
  ];

  return (
    <View aria-hidden style={tw('flex-row gap-1')}>
      {periods.map(({ start, end, isRegular }) => {
        const progress = (time.now - Date.parse(start)) / (Date.parse(end) - Date.parse(start));
        return (
          <View key={start} style={[tw('gap-1.5'), { flex: isRegular ? 3 : 1 }]}>
            <View style={tw('h-1.5 overflow-hidden rounded-full bg-line')}>
              <View
                style={[
                  tw('h-full rounded-full', progress < 1 ? 'bg-accent' : 'bg-line-strong'),
                  { width: `${Math.min(Math.max(progress, 0), 1) * 100}%` },
                ]}
              />
            </View>
            {isRegular && (
              <View style={tw('flex-row justify-between')}>
                {[start, end].map((instant) => (
                  <AppText
                    key={instant}
                    variant="tab"
                    weight="medium"
                    color="secondary"
                    maxFontSizeMultiplier={1.3}
                  >
                    {formatClockTime(instant, time)}
                  </AppText>
                ))}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
