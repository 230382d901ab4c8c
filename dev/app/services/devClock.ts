import type { Services } from '@/services/registry';
import { updateCurrentTime } from '@/stores/currentTime';

import { controlClient, type ClockState } from '../control';

const POLL_INTERVAL_MS = 1_000;

/** Follows the dev server's clock, so that the app and the server agree while it is frozen. */
export function createDevClock(): Services['clock'] {
  let frozenEpochMs: number | null = null;

  async function syncClock(): Promise<void> {
    const response = await controlClient.get<ClockState>('/clock').catch(() => null);
    if (!response) return;
    const serverEpochMs = response.data.isFrozen ? Date.parse(response.data.now) : null;
    if (serverEpochMs === frozenEpochMs) return;
    frozenEpochMs = serverEpochMs;
    updateCurrentTime();
  }

  void syncClock();
  setInterval(syncClock, POLL_INTERVAL_MS);
  return { now: () => frozenEpochMs ?? Date.now() };
}
