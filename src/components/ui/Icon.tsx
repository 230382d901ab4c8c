import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, useTheme, type ColorToken, type Tone } from '@/theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly color?: ColorToken;
  readonly strokeWidth?: number;
}

interface IconDiscProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly size?: number;
  readonly strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'ink', strokeWidth = 2.2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconDisc({ icon, tone = 'accent', size = 40, strokeWidth }: IconDiscProps) {
  const { tw } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        tw('items-center justify-center rounded-full', `bg-${tint}`),
        { width: size, height: size },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
