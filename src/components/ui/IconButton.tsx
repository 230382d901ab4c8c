import type { LucideIcon } from 'lucide-react-native';

import type { ColorToken } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'header' | 'danger';

const VARIANTS: Record<IconButtonVariant, { container: string; color: ColorToken }> = {
  plain: { container: '', color: 'ink' },
  tinted: { container: 'bg-accent-tint', color: 'accent' },
  header: { container: 'bg-header-control', color: 'on-header' },
  danger: { container: '', color: 'danger' },
};

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: IconButtonVariant;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={['h-11 w-11 items-center justify-center rounded-full', container]}
      pressedClassName="scale-90 opacity-70"
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
