import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { renderScreenLayout } from '@/components/shell/screenLayout';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useAlertNotifications } from '@/hooks/useAlertNotifications';
import { useAppFocus } from '@/hooks/useAppFocus';
import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
import { useIsSheetOpen } from '@/stores/sheets';
import { useTheme } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// Puts the tabs under any deep-linked screen, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

function RootStack() {
  const { tw } = useTheme();
  const isSheetOpen = useIsSheetOpen();
  useAppFocus();
  useAccountSync();
  useAlertNotifications();
  useForegroundRefresh();
  useEffect(() => hideSplashScreen(), []);

  // A native View ignores `aria-modal`, so screen readers would reach the screen behind a sheet.
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      style={tw('flex-1')}
    >
      <StatusBar style="auto" />
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, contentStyle: tw('bg-canvas') }}
      />
    </View>
  );
}
