import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, FieldLabel, SegmentedControl, type Choice } from '@/components/ui';
import { useTheme } from '@/theme';

interface OptionFieldProps {
  readonly label: string;
  readonly hint?: string;
}

interface SegmentedFieldProps<Value> extends OptionFieldProps {
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function OptionField({ label, hint, children }: PropsWithChildren<OptionFieldProps>) {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-1.5')}>
      <FieldLabel label={label} />
      {children}
      {hint ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function SegmentedField<Value>({ hint, ...controlProps }: SegmentedFieldProps<Value>) {
  return (
    <OptionField label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </OptionField>
  );
}
