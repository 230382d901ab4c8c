import { CHANGE_COLOR_SCHEMES, REFRESH_MINUTES } from '@tickpane/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { AppText, Badge, RowGroup, Section } from '@/components/ui';
import { getText } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings';
import { useTheme } from '@/theme';

import { SegmentedField } from './OptionField';
import { StyleField } from './StyleField';

const REFRESH_CHOICES = REFRESH_MINUTES.map((minutes) => ({
  value: minutes,
  label: getText(`widgetSettings.refresh.${minutes === 0 ? 'off' : 'minutes'}`, { minutes }),
}));
const CHANGE_COLOR_CHOICES = CHANGE_COLOR_SCHEMES.map((value) => ({
  value,
  label: getText(`widgetSettings.changeColors.${value}`),
}));

export function WidgetSettingsSection() {
  const { tw } = useTheme();
  const { refreshMinutes, defaultStyle, changeColors } = useSettingsStore();
  return (
    <Section title={getText('tabs.widgets')}>
      <RowGroup>
        <View style={tw('p-4')}>
          <SegmentedField
            label={getText('widgetSettings.refresh')}
            hint={getText(
              refreshMinutes === 0
                ? 'widgetSettings.refresh.offHint'
                : 'widgetSettings.refresh.onHint',
            )}
            choices={REFRESH_CHOICES}
            value={refreshMinutes}
            onChange={(value) => updateSettings({ refreshMinutes: value })}
          />
        </View>
        <View style={tw('p-4')}>
          <StyleField
            label={getText('widgetSettings.defaultStyle')}
            value={defaultStyle}
            onChange={(value) => updateSettings({ defaultStyle: value })}
          />
        </View>
        <View style={tw('gap-2 p-4')}>
          <SegmentedField
            label={getText('widgetSettings.changeColors')}
            choices={CHANGE_COLOR_CHOICES}
            value={changeColors}
            onChange={(value) => updateSettings({ changeColors: value })}
          />
          <View style={tw('flex-row flex-wrap items-center gap-2')}>
            <Badge label={getText('widgetSettings.gain')} tone="gain" icon={ArrowUp} />
            <Badge label={getText('widgetSettings.loss')} tone="loss" icon={ArrowDown} />
            <AppText variant="small" color="secondary">
              {getText('widgetSettings.changeColors.scope')}
            </AppText>
          </View>
        </View>
      </RowGroup>
    </Section>
  );
}
