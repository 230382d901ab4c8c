import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasFeature, SECOND_MS, type BrokerConnection } from '@tickpane/core';

import { getErrorText, hasStatus } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/queryClient';
import { refreshPortfolioDigest } from '@/lib/digests/refreshDigests';
import { fetchConnections } from '@/lib/portfolio/connections';
import { refreshPortfolio } from '@/lib/portfolio/refreshPortfolio';
import { usePortfolioStore } from '@/stores/portfolio';
import { useSessionStore, useTier } from '@/stores/session';
import { showToast } from '@/stores/toast';

// The data is held only by `usePortfolioStore`, so clearing it leaves no copy in the query cache.

const QUERY_NAME = 'portfolio';
const SYNCING_POLL_MS = 2 * SECOND_MS;
const LINKING_POLL_MS = 15 * SECOND_MS;

/** Keeps the store fresh, and polls while a sync runs. Below Live it fetches only connections. */
export function usePortfolioQuery(): UseQueryResult<null> {
  const userId = useSessionStore((session) => session.userId);
  const isEntitled = hasFeature(useTier(), 'portfolio');
  const refetchInterval = usePortfolioStore((state) => getPollInterval(state.connections ?? []));
  return useQuery({
    queryKey: [QUERY_NAME, userId, isEntitled],
    queryFn: () => (isEntitled ? refreshPortfolio() : fetchConnections()).then(() => null),
    staleTime: 0,
    refetchInterval,
  });
}

/** Refetches the portfolio and its digest. `usePortfolioQuery` reports a failure. */
export async function reloadPortfolio(): Promise<void> {
  const filters = { queryKey: [QUERY_NAME] };
  await queryClient.cancelQueries(filters);
  await Promise.allSettled([queryClient.invalidateQueries(filters), refreshPortfolioDigest()]);
}

/** Runs `change`, shows a failure as a toast, and reloads what depends on it. */
export function usePortfolioMutation<Input = void>(
  change: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => change(input),
    onSuccess: () => void reloadPortfolio(),
    onError(error) {
      if (!hasStatus(error, 403)) showToast({ kind: 'error', message: getErrorText(error) });
    },
  });
}

function getPollInterval(connections: readonly BrokerConnection[]): number | false {
  if (connections.some(({ isSyncing }) => isSyncing)) return SYNCING_POLL_MS;
  return connections.some(({ state }) => state === 'linking') && LINKING_POLL_MS;
}
