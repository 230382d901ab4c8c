import Slider from '@react-native-community/slider';
import { WIDGET_OPACITY_STEP } from '@tickpane/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { getText } from '@/i18n';
import { getServices } from '@/services/registry';
import { useTheme } from '@/theme';

import { OptionField } from '../OptionField';

const MAX_OPACITY = 100;

interface OpacityFieldProps {
  readonly value: number;
  readonly onChange: (opacity: number) => void;
}

export function OpacityField({ value, onChange }: OpacityFieldProps) {
  const { tw, colors } = useTheme();
  const { showsWallpaper } = getServices().widgetHost;
  const label = getText('configure.opacity');

  function handleSlide(sliderValue: number): void {
    // Native sliders report floats, which may not be exact multiples of the step.
    onChange(Math.round(sliderValue / WIDGET_OPACITY_STEP) * WIDGET_OPACITY_STEP);
  }

  return (
    <OptionField
      label={label}
      hint={showsWallpaper ? undefined : getText('configure.opacity.systemBacking')}
    >
      <View style={tw('flex-row items-center gap-3')}>
        <Slider
          // Slider passes its props to a native view, which does not read `aria-label`.
          accessibilityLabel={label}
          aria-valuenow={value}
          maximumValue={MAX_OPACITY}
          step={WIDGET_OPACITY_STEP}
          value={value}
          onValueChange={handleSlide}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors['line-strong']}
          thumbTintColor={colors.accent}
          style={tw('h-11 flex-1')}
        />
        <View style={tw('flex-row items-center rounded-xl bg-muted')}>
          <IconButton
            icon={Minus}
            label={getText('configure.opacity.decrease')}
            isDisabled={value === 0}
            onPress={() => onChange(value - WIDGET_OPACITY_STEP)}
          />
          <AppText
            weight="bold"
            isNumeric
            accessibilityLiveRegion="polite"
            className="min-w-11 text-center"
          >
            {value}%
          </AppText>
          <IconButton
            icon={Plus}
            label={getText('configure.opacity.increase')}
            isDisabled={value === MAX_OPACITY}
            onPress={() => onChange(value + WIDGET_OPACITY_STEP)}
          />
        </View>
      </View>
    </OptionField>
  );
}
