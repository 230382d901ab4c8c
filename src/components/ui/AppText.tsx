import type { ClassValue } from 'clsx';
import { Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface AppTextProps extends Omit<TextProps, 'className'> {
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
  /** Overrides the variant's weight. */
  readonly weight?: FontWeight;
  /** Uses tabular digits, so that numbers align and keep their width as they change. */
  readonly isNumeric?: boolean;
  readonly className?: ClassValue;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  weight,
  isNumeric = false,
  className,
  style,
  ...textProps
}: AppTextProps) {
  const { tw, colors } = useTheme();
  const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { ...metrics, color: colors[color], fontFamily: FONT_FAMILIES[weight ?? defaultWeight] },
        tw(variant === 'overline' && 'uppercase', isNumeric && 'tabular-nums', className),
        style,
      ]}
      {...textProps}
    />
  );
}
