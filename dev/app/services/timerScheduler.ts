import { MINUTE_MS } from '@tickpane/core';

import type { BackgroundScheduler } from '@/services/backgroundScheduler/backgroundScheduler';

/** A browser has no background tasks, so this runs the task on a timer while the page is open. */
export function createTimerScheduler(): BackgroundScheduler {
  let definedTask: (() => Promise<void>) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    defineTask(task) {
      definedTask = task;
    },
    async scheduleTask(intervalMinutes) {
      clearInterval(timer);
      if (intervalMinutes > 0)
        timer = setInterval(() => definedTask?.(), intervalMinutes * MINUTE_MS);
    },
  };
}
