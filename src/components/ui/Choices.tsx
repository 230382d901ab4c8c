import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly spokenLabel?: string;
  readonly icon?: LucideIcon;
}

interface ChoiceGroupProps<Value> {
  /** The spoken name of the group. */
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A single choice among pills that wrap onto more lines. */
export function ChipGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw('flex-row flex-wrap gap-x-2')}>
      {choices.map((choice) => (
        <ChoiceButton
          key={String(choice.value)}
          choice={choice}
          isSelected={choice.value === value}
          onChange={onChange}
          shape="chip"
        />
      ))}
    </View>
  );
}

/** A single choice among a few short labels that share one line, unless large text wraps them. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw('flex-row flex-wrap rounded-xl bg-muted px-1')}
    >
      {choices.map((choice) => (
        <ChoiceButton
          key={String(choice.value)}
          choice={choice}
          isSelected={choice.value === value}
          onChange={onChange}
          shape="segment"
        />
      ))}
    </View>
  );
}

const SHAPES = {
  chip: { target: 'max-w-full', face: 'rounded-full border border-line-strong px-3' },
  segment: { target: 'shrink grow', face: 'rounded-lg px-1.5' },
};

interface ChoiceButtonProps<Value> {
  readonly choice: Choice<Value>;
  readonly isSelected: boolean;
  readonly onChange: (value: Value) => void;
  readonly shape: keyof typeof SHAPES;
}

function ChoiceButton<Value>({ choice, isSelected, onChange, shape }: ChoiceButtonProps<Value>) {
  const { tw } = useTheme();
  const color = isSelected ? 'on-accent' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={choice.spokenLabel ?? choice.label}
      onPress={() => onChange(choice.value)}
      className={['justify-center py-1', SHAPES[shape].target]}
    >
      <View
        style={tw(
          'min-h-9 flex-row items-center justify-center gap-1.5',
          SHAPES[shape].face,
          isSelected && 'border-accent bg-accent',
        )}
      >
        {choice.icon && <Icon icon={choice.icon} size={14} color={color} />}
        <AppText
          variant="small"
          weight="bold"
          color={color}
          maxFontSizeMultiplier={1.4}
          className="min-w-0 shrink text-center"
        >
          {choice.label}
        </AppText>
      </View>
    </Touchable>
  );
}
