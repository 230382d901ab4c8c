import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps) {
  const { tw } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw('min-h-11 flex-row items-center gap-2.5 rounded-[22px] px-4', `bg-${tint}`)}
    >
      <Icon icon={icon} size={16} color={color} />
      <View style={tw('flex-1 flex-row flex-wrap gap-x-2 py-2.5')}>
        <AppText variant="small" weight="bold" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color={color}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable {...action} className="items-end justify-center">
          <AppText variant="small" weight="bold" color={color} className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
