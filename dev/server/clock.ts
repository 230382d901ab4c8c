import type { Clock } from '@tickpane/server/clock';

export interface DevClock extends Clock {
  freezeAt(instant: string | number): void;
  unfreeze(): void;
  isFrozen(): boolean;
}

export function createDevClock(): DevClock {
  let frozenEpochMs: number | null = null;
  return {
    now: () => frozenEpochMs ?? Date.now(),
    freezeAt(instant) {
      frozenEpochMs = new Date(instant).getTime();
    },
    unfreeze() {
      frozenEpochMs = null;
    },
    isFrozen: () => frozenEpochMs !== null,
  };
}
