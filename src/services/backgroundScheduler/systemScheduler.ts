import type { BackgroundScheduler } from './backgroundScheduler';

export function createSystemScheduler(): BackgroundScheduler {
  return {};
}
