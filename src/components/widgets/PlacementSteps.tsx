import { WIDGET_CATALOG, type WidgetSetup } from '@tickpane/core';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { getServices } from '@/services/registry';
import { useTheme } from '@/theme';

import { getPlacementText } from './setupText';

const STEPS = ['open', 'add', 'choose'] as const;

/** How to add a widget on this platform. With `setup`, the steps name its type and number. */
export function PlacementSteps({ setup }: { readonly setup?: WidgetSetup }) {
  const { tw } = useTheme();
  const { addressing } = getServices().widgetHost;
  const placeholders = {
    widget: setup ? WIDGET_CATALOG[setup.type].title : getText('widgets.help.anyWidget'),
    setup: setup ? getPlacementText(setup) : getText('widgets.help.anySetup'),
  };
  return (
    <View style={tw('gap-3')}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={tw('flex-row items-start gap-3')}>
          <View
            style={tw('min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-tint')}
          >
            <AppText variant="small" weight="bold" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1 pt-0.5">
            {getText(`widgets.help.${addressing}.${step}`, placeholders)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
