import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useAlertNotifications } from '@/hooks/useAlertNotifications';
import { useAppFocus } from '@/hooks/useAppFocus';
import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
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
  useAppFocus();
  useAccountSync();
  useAlertNotifications();
  useForegroundRefresh();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: tw('bg-canvas') }} />
    </>
  );
}
