import { APP_LINK_PREFIX, getWidgetSize } from '@tickpane/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/shell/AppProviders';
import { PlacedWidgetSheet } from '@/components/widgets/PlacedWidgetSheet';
import { Wallpaper } from '@/components/widgets/Wallpaper';
import { useAppFocus } from '@/hooks/useAppFocus';
import { flushStores } from '@/lib/storage/persistedStore';
import { attachWidget, useWidgetSetupsStore } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { publishWidgets } from '../publishing';
import { getProviderType, invalidateWidget } from './placedWidgets';

/** The screen that the launcher opens for a widget. It is a second React root, with no router. */
export function ConfigureRoot(props: WidgetConfigurationScreenProps) {
  return (
    <SafeAreaProvider>
      <AppProviders>
        <ConfigureScreen {...props} />
      </AppProviders>
    </SafeAreaProvider>
  );
}

function ConfigureScreen({ widgetInfo, setResult }: WidgetConfigurationScreenProps) {
  const { tw, scheme } = useTheme();
  const { widgetId } = widgetInfo;
  const providerType = getProviderType(widgetInfo);
  const setup = useWidgetSetupsStore((state) =>
    state.setups.find((candidate) => candidate.widgetId === widgetId),
  );
  // `setResult` closes whichever activity is in front, so a second tap must not reach it.
  const [isFinishing, setIsFinishing] = useState(false);

  useAppFocus();
  useEffect(() => {
    attachWidget(widgetId, providerType);
  }, [widgetId, providerType]);

  async function confirmWidget(): Promise<void> {
    setIsFinishing(true);
    // Android sends no update after configuration, so the widget is drawn before the screen closes.
    invalidateWidget(widgetId);
    await Promise.all([flushStores(), publishWidgets()]);
    setResult('ok');
  }

  function cancelWidget(): void {
    setIsFinishing(true);
    setResult('cancel');
  }

  function openPlansInApp(): void {
    cancelWidget();
    void Linking.openURL(`${APP_LINK_PREFIX}/plans`);
  }

  return (
    <View style={tw('flex-1')}>
      <StatusBar style="auto" />
      <Wallpaper scheme={scheme} />
      {setup && !isFinishing && (
        <PlacedWidgetSheet
          setup={setup}
          initialSize={getWidgetSize(widgetInfo)}
          onSaved={confirmWidget}
          onClose={cancelWidget}
          onOpenPlans={openPlansInApp}
        />
      )}
    </View>
  );
}
