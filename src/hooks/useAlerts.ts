import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getUnlockedAlertIds } from '@tickpane/core';

import { syncAlerts } from '@/lib/alerts/syncAlerts';
import { fetchQuotes } from '@/lib/quotes';
import { getAlerts, useAlertsStore, type StoredAlert } from '@/stores/alerts';
import { useTier } from '@/stores/session';

/** Newest first, with locked alerts last. Locks follow the local plan, so they apply offline. */
export function useAlerts(): StoredAlert[] {
  const alerts = useAlertsStore((state) => state.alerts);
  const unlockedIds = getUnlockedAlertIds(alerts, useTier());
  const unlocked = alerts.filter(({ id }) => unlockedIds.includes(id));
  const locked = alerts
    .filter(({ id }) => !unlockedIds.includes(id))
    .map((alert): StoredAlert => ({ ...alert, state: 'locked' }));
  return [...locked, ...unlocked].reverse();
}

/** Syncs the alerts and fetches their quotes on mount and on `refetch`. Both land in the stores. */
export function useAlertsRefresh(): UseQueryResult<null> {
  return useQuery({ queryKey: ['alerts'], queryFn: refreshAlerts, staleTime: 0 });
}

async function refreshAlerts(): Promise<null> {
  await syncAlerts();
  await fetchQuotes(getAlerts().map(({ symbol }) => symbol));
  return null;
}
