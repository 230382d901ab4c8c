import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { ScreenFocusContext } from '@/components/ui';

/** The `screenLayout` of every navigator, which calls it as a plain function. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

function ScreenFocusProvider({ children }: PropsWithChildren) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
