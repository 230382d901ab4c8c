import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui';
import { useIsAppReady } from '@/hooks/useIsAppReady';
import { queryClient } from '@/lib/api/queryClient';

/** Shared by both React roots: the app, and Android's widget configuration screen. */
export function AppProviders({ children }: PropsWithChildren) {
  if (!useIsAppReady()) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
