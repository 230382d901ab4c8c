import { replaceEqualDeep } from '@tanstack/react-query';
import { AlertEventSchema, MAX_ALERT_HISTORY_LENGTH, type AlertEvent } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

const MAX_NOTIFIED_ID_COUNT = 3 * MAX_ALERT_HISTORY_LENGTH;

export const useAlertHistoryStore = createPersistedStore({
  key: 'tickpane.alertHistory',
  version: 1,
  schema: v.object({
    /** Newest first. */
    events: v.array(AlertEventSchema),
    /** Events for which this device must show no further notification. */
    notifiedIds: v.array(v.string()),
    /** The newest event when the Alerts screen was last open. */
    lastViewedId: v.nullable(v.string()),
  }),
  initialState: { events: [], notifiedIds: [], lastViewedId: null },
});

export function saveAlertEvents(events: AlertEvent[]): void {
  useAlertHistoryStore.setState((state) => replaceEqualDeep(state, { ...state, events }));
}

/** Returns false if the event was already marked. */
export function markEventNotified(eventId: string): boolean {
  const { notifiedIds } = useAlertHistoryStore.getState();
  if (notifiedIds.includes(eventId)) return false;
  useAlertHistoryStore.setState({
    notifiedIds: [...notifiedIds, eventId].slice(-MAX_NOTIFIED_ID_COUNT),
  });
  return true;
}

export function markEventViewed(lastViewedId: string): void {
  useAlertHistoryStore.setState({ lastViewedId });
}

export function useHasUnviewedEvents(): boolean {
  return useAlertHistoryStore(
    ({ events: [newest], lastViewedId }) => newest !== undefined && newest.id !== lastViewedId,
  );
}
