import { formatSignedPercent, type Decimal } from '@tickpane/core';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { getChangeTone, TONES, useTheme } from '@/theme';

export interface MoveTile {
  readonly name: string;
  readonly changePct: Decimal | null;
}

export function MoveTiles({ moves }: { readonly moves: readonly MoveTile[] }) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {moves.map(({ name, changePct }) => {
        const { color, tint } = TONES[getChangeTone(changePct)];
        return (
          <View
            key={name}
            accessible
            style={tw('min-w-[31%] grow rounded-xl px-3 py-2.5', `bg-${tint}`)}
          >
            <AppText variant="caption">{name}</AppText>
            <AppText variant="subheading" color={color} isNumeric>
              {formatSignedPercent(changePct)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
