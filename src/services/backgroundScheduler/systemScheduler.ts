import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getRegisteredTasksAsync } from 'expo-task-manager';

import type { BackgroundScheduler } from './backgroundScheduler';

const TASK_NAME = 'tickpane.refresh';

export function createSystemScheduler(): BackgroundScheduler {
  return {
    defineTask(task) {
      defineTask(TASK_NAME, async () => {
        await task();
        return BackgroundTaskResult.Success;
      });
    },

    async scheduleTask(intervalMinutes) {
      // Registering restarts the system's wait, so an unchanged interval keeps its registration.
      if ((await getRegisteredIntervalMinutes()) === intervalMinutes) return;
      // registerTaskAsync ignores a task that is already registered.
      await unregisterTaskAsync(TASK_NAME);
      if (intervalMinutes > 0) {
        await registerTaskAsync(TASK_NAME, { minimumInterval: intervalMinutes });
      }
    },
  };
}

async function getRegisteredIntervalMinutes(): Promise<number> {
  const tasks = await getRegisteredTasksAsync();
  return tasks.find((task) => task.taskName === TASK_NAME)?.options?.minimumInterval ?? 0;
}
