import { SECOND_MS } from '@tickpane/core';

import type { Clock } from '../../clock';
import { RateLimitError } from '../marketData';

const FAILURE_THRESHOLD = 5;
const OPEN_DURATION_MS = 15 * SECOND_MS;

/** Suspends calls to a provider that is failing or rate limited. */
interface CircuitBreaker {
  isOpen(): boolean;
  /** Repeats of one `requestKey` count once, so that a single bad symbol cannot open the circuit. */
  recordFailure(requestKey: string, error: unknown): void;
  reset(): void;
}

export function createCircuitBreaker(clock: Clock): CircuitBreaker {
  const failedRequestKeys = new Set<string>();
  let openedAt = 0;
  let closesAt = 0;

  function openFor(durationMs: number): void {
    openedAt = clock.now();
    closesAt = openedAt + durationMs;
  }

  return {
    isOpen: () => openedAt <= clock.now() && clock.now() < closesAt,
    recordFailure(requestKey, error) {
      if (failedRequestKeys.size < FAILURE_THRESHOLD) failedRequestKeys.add(requestKey);
      if (error instanceof RateLimitError) openFor(error.retryAfterMs);
      else if (failedRequestKeys.size === FAILURE_THRESHOLD) openFor(OPEN_DURATION_MS);
    },
    reset() {
      failedRequestKeys.clear();
      closesAt = 0;
    },
  };
}
