import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { updateCurrentTime } from '@/stores/currentTime';

const CLOCK_TICK_MS = 15_000;

/** Keeps the time store current, and tells TanStack Query when the app returns to the foreground. */
export function useAppFocus(): void {
  useEffect(() => {
    updateCurrentTime();
    const timer = setInterval(updateCurrentTime, CLOCK_TICK_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      updateCurrentTime();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
