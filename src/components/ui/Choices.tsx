import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHAPES = {
  chip: {
    group: 'gap-x-2',
    target: 'max-w-full',
    face: 'rounded-full border border-line-strong px-3',
  },
  segment: { group: 'rounded-xl bg-muted px-1', target: 'shrink grow', face: 'rounded-lg px-1.5' },
};
type Shape = keyof typeof SHAPES;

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
export function ChipGroup<Value>(props: ChoiceGroupProps<Value>) {
  return <ChoiceGroup {...props} shape="chip" />;
}

/** A single choice among a few short labels that share one line, unless large text wraps them. */
export function SegmentedControl<Value>(props: ChoiceGroupProps<Value>) {
  return <ChoiceGroup {...props} shape="segment" />;
}

function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  shape,
}: ChoiceGroupProps<Value> & { readonly shape: Shape }) {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw('flex-row flex-wrap', SHAPES[shape].group)}
    >
      {choices.map((choice) => (
        <ChoiceButton
          key={String(choice.value)}
          choice={choice}
          isSelected={choice.value === value}
          onChange={onChange}
          shape={shape}
        />
      ))}
    </View>
  );
}

interface ChoiceButtonProps<Value> {
  readonly choice: Choice<Value>;
  readonly isSelected: boolean;
  readonly onChange: (value: Value) => void;
  readonly shape: Shape;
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
