import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { buildSpokenLabel } from '@/hooks/useAmountFormat';
import { useTheme } from '@/theme';

const ROW_CLASSES = 'flex-row items-center gap-2.5 px-4 py-3';

interface ValueRowProps {
  readonly title: string;
  readonly caption: string;
  readonly value: string;
  readonly valueCaption?: string;
  readonly trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  readonly trailingLabel?: string;
  readonly onPress?: () => void;
}

export function ValueRow(props: ValueRowProps) {
  const { title, caption, value, valueCaption, trailing, trailingLabel, onPress } = props;
  const { tw } = useTheme();
  const label = buildSpokenLabel(title, value, caption, valueCaption, trailingLabel);
  const content = (
    <>
      <View style={tw('flex-1 gap-0.5')}>
        <View style={tw('flex-row flex-wrap justify-between gap-x-2')}>
          <AppText weight="semibold">{title}</AppText>
          <AppText weight="semibold" isNumeric className="ml-auto">
            {value}
          </AppText>
        </View>
        <View style={tw('flex-row justify-between gap-2')}>
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={onPress && 1}
            className="flex-1"
          >
            {caption}
          </AppText>
          <AppText variant="caption" color="secondary" isNumeric>
            {valueCaption}
          </AppText>
        </View>
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} className={ROW_CLASSES} pressedClassName="bg-muted">
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={tw(ROW_CLASSES)}>
      {content}
    </View>
  );
}
