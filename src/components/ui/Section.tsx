import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  readonly title: string;
  readonly trailing?: ReactNode;
  readonly footnote?: string;
}

export function Section({ title, trailing, footnote, children }: SectionProps) {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      <View style={tw('flex-row items-center justify-between gap-3 px-1')}>
        <AppText role="heading" variant="overline" color="secondary" className="shrink">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
      {footnote ? (
        <AppText variant="caption" color="secondary" className="px-1">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
