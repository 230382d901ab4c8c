import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { buildSpokenLabel } from '@/hooks/useAmountFormat';
import { useTheme, type ColorToken } from '@/theme';

interface StatisticCardProps {
  readonly label: string;
  readonly value: string;
  readonly detail?: string;
  readonly color?: ColorToken;
}

/** Lays out its cards two abreast. */
export function StatisticGrid({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  return <View style={tw('flex-row flex-wrap gap-2')}>{children}</View>;
}

export function StatisticCard({ label, value, detail, color }: StatisticCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={buildSpokenLabel(label, value, detail)}
      className="grow basis-2/5 gap-0.5 px-3.5 py-3"
    >
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="subheading" color={color} isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {detail ? (
        <AppText variant="caption" color={color} isNumeric>
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}
