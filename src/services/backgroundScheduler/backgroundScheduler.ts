import type { RefreshMinutes } from '@tickpane/core';

/** Runs one task periodically while the app is closed. */
export interface BackgroundScheduler {
  /** Call while the entry file is evaluated: a background launch mounts no component. */
  defineTask(task: () => Promise<void>): void;
  /** Sets the minimum time between runs, or stops them for 0. The system may defer any run. */
  scheduleTask(intervalMinutes: RefreshMinutes): Promise<void>;
}
