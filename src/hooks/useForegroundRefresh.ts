import { useEffect } from 'react';

import { startForegroundRefresh } from '@/lib/refresh/foregroundRefresh';

/** Keeps the open app's data current. Mount once, after the stores have loaded. */
export function useForegroundRefresh(): void {
  useEffect(() => startForegroundRefresh(), []);
}
