import { buildPalettes, STYLE_TOKENS, WIDGET_STYLES, type WidgetStyle } from '@tickpane/core';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { useSettingsStore } from '@/stores/settings';
import { useTheme } from '@/theme';

import { OptionField } from './OptionField';
import { TouchOverlay } from './TouchOverlay';

const SAMPLE_FONT_SIZE = 22;

interface StyleFieldProps {
  readonly label: string;
  readonly value: WidgetStyle;
  readonly onChange: (style: WidgetStyle) => void;
}

export function StyleField({ label, value, onChange }: StyleFieldProps) {
  const { tw } = useTheme();
  return (
    <OptionField label={label}>
      <View role="radiogroup" aria-label={label} style={tw('-mx-1 flex-row gap-0.5')}>
        {WIDGET_STYLES.map((style) => (
          <View key={style} style={tw('flex-1')}>
            <View aria-hidden style={tw('gap-1')}>
              <StyleSwatch widgetStyle={style} isSelected={style === value} />
              <AppText
                variant="caption"
                weight="semibold"
                color={style === value ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {getText(`configure.style.${style}`)}
              </AppText>
            </View>
            <TouchOverlay
              role="radio"
              aria-checked={style === value}
              label={getText(`configure.style.${style}`)}
              onPress={() => onChange(style)}
            />
          </View>
        ))}
      </View>
    </OptionField>
  );
}

interface StyleSwatchProps {
  readonly widgetStyle: WidgetStyle;
  readonly isSelected: boolean;
}

function StyleSwatch({ widgetStyle, isSelected }: StyleSwatchProps) {
  const { tw, scheme } = useTheme();
  const changeColors = useSettingsStore((settings) => settings.changeColors);
  const options = { style: widgetStyle, opacity: 100, textColor: 'auto' } as const;
  const palette = buildPalettes(options, changeColors)[scheme];
  const { typefaces, symbolColor } = STYLE_TOKENS[widgetStyle];
  return (
    <View
      style={tw('rounded-2xl border-2 p-0.5', isSelected ? 'border-accent' : 'border-transparent')}
    >
      <View
        style={[
          tw('h-12 items-center justify-center rounded-xl border'),
          { backgroundColor: palette.background, borderColor: palette.rule },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={{
            color: palette[symbolColor],
            fontFamily: typefaces.display.font,
            fontSize: SAMPLE_FONT_SIZE * typefaces.display.scale,
          }}
        >
          {getText('configure.style.sample')}
        </Text>
      </View>
    </View>
  );
}
