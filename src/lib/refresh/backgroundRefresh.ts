import { waitForHydration } from '@/lib/storage/persistedStore';
import { getServices } from '@/services/registry';
import { useSettingsStore } from '@/stores/settings';

import { refreshAll } from './refreshAll';

/** Defines the background task, and keeps its schedule equal to the `refreshMinutes` setting. */
export function startBackgroundRefresh(): void {
  const { backgroundScheduler } = getServices();
  backgroundScheduler.defineTask(refreshAll);

  // Updates wait for the stored setting and run in order, because each is several native calls.
  let updateQueue = waitForHydration();
  function enqueueScheduleUpdate(): void {
    updateQueue = updateQueue
      .then(() => backgroundScheduler.scheduleTask(useSettingsStore.getState().refreshMinutes))
      .catch((error) => console.warn('Could not schedule the background refresh', error));
  }

  enqueueScheduleUpdate();
  useSettingsStore.subscribe((settings, previousSettings) => {
    if (settings.refreshMinutes !== previousSettings.refreshMinutes) enqueueScheduleUpdate();
  });
}
