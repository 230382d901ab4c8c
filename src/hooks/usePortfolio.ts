import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND_MS, type BrokerConnection } from '@tickpane/core';

import { getErrorText, hasStatus } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/queryClient';
import { refreshPortfolioDigest } from '@/lib/digests/refreshDigests';
import { fetchConnections } from '@/lib/portfolio/connections';
import { refreshPortfolio } from '@/lib/portfolio/refreshPortfolio';
import { usePortfolioStore } from '@/stores/portfolio';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';

// The data is held only by `usePortfolioStore`, so clearing it leaves no copy in the query cache.

const SYNCING_POLL_MS = 2 * SECOND_MS;
const LINKING_POLL_MS = 15 * SECOND_MS;

export function usePortfolioQuery(): UseQueryResult<null> {
  return usePollingQuery('portfolio', refreshPortfolio);
}

export function useConnectionsQuery(): UseQueryResult<null> {
  return usePollingQuery('brokerages', fetchConnections);
}

/** Refetches the portfolio and its digest. `usePortfolioQuery` reports a failure. */
export async function reloadPortfolio(): Promise<void> {
  const options = buildQueryOptions(
    'portfolio',
    useSessionStore.getState().userId,
    refreshPortfolio,
  );
  await queryClient.cancelQueries(options);
  await Promise.allSettled([queryClient.prefetchQuery(options), refreshPortfolioDigest()]);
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

function usePollingQuery(name: string, fetchIntoStore: () => Promise<void>): UseQueryResult<null> {
  const userId = useSessionStore((session) => session.userId);
  const refetchInterval = usePortfolioStore(({ connections }) =>
    getPollInterval(connections ?? []),
  );
  return useQuery({ ...buildQueryOptions(name, userId, fetchIntoStore), refetchInterval });
}

function buildQueryOptions(
  name: string,
  userId: string | null,
  fetchIntoStore: () => Promise<void>,
) {
  return {
    queryKey: [name, userId],
    queryFn: () => fetchIntoStore().then(() => null),
    staleTime: 0,
  };
}

function getPollInterval(connections: readonly BrokerConnection[]): number | false {
  if (connections.some(({ isSyncing }) => isSyncing)) return SYNCING_POLL_MS;
  return connections.some(({ state }) => state === 'linking') && LINKING_POLL_MS;
}
