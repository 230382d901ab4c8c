import type { LucideIcon } from 'lucide-react-native';

import { AppText, FieldLabel, Icon, Touchable } from '@/components/ui';

interface PickerButtonProps {
  readonly label: string;
  readonly value: string;
  readonly icon: LucideIcon;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

/** Shows an option's current value on one line, and opens its choices. */
export function PickerButton({ label, value, icon, isExpanded, onPress }: PickerButtonProps) {
  return (
    <Touchable
      label={`${label}, ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-xl bg-muted px-3.5 py-2"
    >
      <FieldLabel label={label} />
      <AppText weight="semibold" className="flex-1 text-right">
        {value}
      </AppText>
      <Icon icon={icon} size={18} color="accent" />
    </Touchable>
  );
}
