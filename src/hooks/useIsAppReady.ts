import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { waitForHydration } from '@/lib/storage/persistedStore';
// A release build evaluates each route's module on its first render, which is too late to start
// loading a store. Every other persisted store is already imported by the root layout.
import '@/stores/onboarding';
import { APP_FONTS } from '@/theme/fonts';
import { WIDGET_FONTS } from '@/widgets/preview/fonts';

/** True once the stores and fonts have loaded, so that no screen shows a false empty state. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...APP_FONTS, ...WIDGET_FONTS });
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void waitForHydration().then(() => setIsHydrated(true));
  }, []);

  return isHydrated && (areFontsLoaded || fontError !== null);
}
