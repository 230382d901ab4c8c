import type { TimeContext } from '@tickpane/core';
import { create } from 'zustand';

import { getServices } from '@/services/registry';

/** The time as React state, so that ages and staleness advance while a screen is open. */
export const useCurrentTimeStore = create<TimeContext>(() => ({
  now: Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
}));

export function useTimeContext(): TimeContext {
  return useCurrentTimeStore();
}

/** The exact current time, for code outside React. */
export function getTimeContext(): TimeContext {
  return { ...useCurrentTimeStore.getState(), now: getServices().clock.now() };
}

export function updateCurrentTime(): void {
  useCurrentTimeStore.setState(getTimeContext());
}
