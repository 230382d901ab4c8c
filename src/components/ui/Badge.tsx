import type { ClassValue } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  readonly className?: ClassValue;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { tw } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={tw('flex-row items-center gap-1 rounded-lg px-2 py-[3px]', `bg-${tint}`, className)}
    >
      {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.6} />}
      <AppText variant="caption" weight="bold" color={color} isNumeric>
        {label}
      </AppText>
    </View>
  );
}
