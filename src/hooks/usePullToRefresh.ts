import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Props for a `RefreshControl` that spins until `refresh` settles. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    // The Offline bar and each screen's error state report failures.
    await Promise.allSettled([refresh?.()]);
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
