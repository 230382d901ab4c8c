import type { ClassValue } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { getText } from '@/i18n';
import { useTheme, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'bare' | 'danger';
type ButtonSize = 'small' | 'medium' | 'large';

const VARIANTS: Record<ButtonVariant, { container: string; color: ColorToken }> = {
  filled: { container: 'bg-accent depth-button', color: 'on-accent' },
  tinted: { container: 'bg-accent-tint', color: 'accent' },
  outlined: { container: 'border border-line-strong', color: 'ink' },
  bare: { container: '', color: 'accent' },
  danger: { container: 'bg-danger-tint', color: 'danger' },
};

const SIZES: Record<ButtonSize, string> = {
  small: 'min-h-11 px-3',
  medium: 'min-h-12 px-4',
  large: 'min-h-14 rounded-2xl px-6',
};

interface ButtonProps {
  readonly label: string;
  /** Replaces `label` for screen readers when the visible text needs context. */
  readonly spokenLabel?: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly size?: ButtonSize;
  readonly icon?: LucideIcon;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  readonly className?: ClassValue;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      haptic="light"
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={[
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        container,
        SIZES[size],
        className,
      ]}
      pressedClassName="scale-[0.97] opacity-90"
    >
      {isLoading && (
        <ActivityIndicator aria-label={getText('common.loading')} color={colors[color]} />
      )}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} strokeWidth={2.4} />}
      <AppText
        variant={size === 'small' ? 'small' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
