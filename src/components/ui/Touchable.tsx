import type { ClassValue } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

import { playHaptic, type Haptic } from '@/lib/haptics';
import { useTheme } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'className'> {
  /** The spoken label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly haptic?: Haptic;
  readonly className?: ClassValue;
  readonly pressedClassName?: ClassValue;
}

/** The base of every control: a spoken label, a 44-point target, a pressed state and a haptic. */
export function Touchable({
  label,
  onPress,
  haptic = 'tick',
  className,
  pressedClassName = 'opacity-70',
  ...pressableProps
}: TouchableProps) {
  const { tw } = useTheme();

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) =>
        tw(
          'min-h-11 min-w-11',
          className,
          pressed && pressedClassName,
          pressableProps.disabled && 'opacity-40',
        )
      }
      {...pressableProps}
    />
  );
}
