import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';
import { Touchable } from './Touchable';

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
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}

export function SwitchRow({ value, onValueChange, isDisabled, ...content }: SwitchRowProps) {
  const { colors } = useTheme();

  function handleValueChange(nextValue: boolean): void {
    playHaptic('tick');
    onValueChange(nextValue);
  }

  const toggle = (
    <Switch
      aria-label={content.title}
      value={value}
      disabled={isDisabled}
      onValueChange={handleValueChange}
      hitSlop={12}
      trackColor={{ false: colors['line-strong'], true: colors.accent }}
      thumbColor={colors['on-header']}
      // react-native-web reads the thumb's "on" color from this prop instead of `thumbColor`.
      {...{ activeThumbColor: colors['on-header'] }}
    />
  );
  return <Row {...content} trailing={toggle} />;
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
