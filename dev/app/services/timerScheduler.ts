import type { BackgroundScheduler } from '@/services/backgroundScheduler/backgroundScheduler';

export function createTimerScheduler(): BackgroundScheduler {
  return {};
}
