import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@tickpane/core';

import { openPlans } from '../navigation';
import { ApiError, hasStatus } from './errors';

function openPlansIfForbidden(error: unknown): void {
  if (hasStatus(error, 403)) openPlans();
}

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < 1 && error instanceof ApiError && error.isOutage;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: openPlansIfForbidden }),
  mutationCache: new MutationCache({ onError: openPlansIfForbidden }),
  defaultOptions: {
    // Offline requests fail instead of pausing, so that screens leave their loading state.
    queries: {
      staleTime: MINUTE_MS,
      retry: shouldRetry,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { networkMode: 'always' },
  },
});
