import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTypedText } from './useTypedText';

// BottomSheetTextInput lifts the sheet above the keyboard, but throws on blur in a browser.
const SheetTextInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only. */
  readonly isLabelHidden?: boolean;
  readonly icon?: LucideIcon;
  /** A unit shown after the value. */
  readonly suffix?: string;
  readonly hint?: string;
  readonly error?: string | null;
}

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  icon,
  suffix,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, recordEdit] = useTypedText(value);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : TextInput;
  const note = error ?? hint;

  function handleChangeText(typedText: string): void {
    recordEdit(typedText);
    onChangeText(typedText);
  }

  return (
    <View style={tw('gap-1.5')}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        style={tw(
          'flex-row items-center gap-2 rounded-xl border-[1.5px] border-muted bg-muted px-3.5',
          isFocused && 'border-accent bg-surface',
          error && 'border-danger',
        )}
      >
        {icon && <Icon icon={icon} size={18} color="secondary" />}
        <Input
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            tw(
              'min-h-[49px] min-w-0 flex-1 text-ink',
              inputProps.multiline && 'max-h-48 min-h-24 py-3',
            ),
            {
              fontFamily: FONT_FAMILIES.medium,
              fontSize: 16,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
          ]}
          {...inputProps}
        />
        {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
      </View>
      {note ? (
        <AppText
          variant="small"
          color={error ? 'danger' : 'secondary'}
          accessibilityLiveRegion="polite"
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldLabel({ label }: { readonly label: string }) {
  return (
    <AppText variant="small" weight="semibold" color="secondary">
      {label}
    </AppText>
  );
}
