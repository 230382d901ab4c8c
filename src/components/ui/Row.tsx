import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 p-3';

interface RowContentProps {
  readonly title: string;
  readonly caption?: string;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
}

interface RowProps extends RowContentProps {
  /** Makes the row a button. It shows a chevron unless `trailing` is given. */
  readonly onPress?: () => void;
  readonly trailing?: ReactNode;
}

interface OptionRowProps extends RowContentProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly role?: 'radio' | 'checkbox';
}

interface SwitchRowProps extends RowContentProps {
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Row({ onPress, trailing, ...content }: RowProps) {
  const { tw } = useTheme();
  if (!onPress) {
    return (
      <View style={tw(ROW_CLASSES)}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={getSpokenLabel(content)}
      onPress={onPress}
      className={ROW_CLASSES}
      pressedClassName="bg-muted"
    >
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} size={18} color="secondary" />}
    </Touchable>
  );
}

/** One choice in a sheet. The chosen row is tinted and ticked. */
export function OptionRow({ isSelected, onPress, role = 'radio', ...content }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={getSpokenLabel(content)}
      onPress={onPress}
      className={[ROW_CLASSES, 'rounded-xl', isSelected && 'bg-accent-tint']}
      pressedClassName="bg-muted"
    >
      <RowContent {...content} />
      {role === 'radio' && isSelected && <Icon icon={Check} color="accent" />}
      {role === 'checkbox' && (
        <Icon
          icon={isSelected ? SquareCheck : Square}
          size={24}
          color={isSelected ? 'accent' : 'secondary'}
        />
      )}
    </Touchable>
  );
}

/** The whole row is the switch, since the system control alone is under 44 points high. */
export function SwitchRow({ value, onValueChange, isDisabled, ...content }: SwitchRowProps) {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={getSpokenLabel(content)}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className={ROW_CLASSES}
      pressedClassName="bg-muted"
    >
      <RowContent {...content} />
      <View style={tw('w-13 rounded-full p-1', value ? 'bg-accent' : 'bg-line-strong')}>
        <Animated.View
          style={[
            tw('h-6 w-6 rounded-full depth-button', value ? 'bg-on-accent' : 'bg-on-header'),
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

function RowContent({ title, caption, icon, tone }: RowContentProps) {
  const { tw } = useTheme();
  return (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={tw('flex-1', !icon && 'pl-1')}>
        <AppText weight="semibold" color={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="small" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

function getSpokenLabel({ title, caption }: RowContentProps): string {
  return caption ? `${title}, ${caption}` : title;
}
