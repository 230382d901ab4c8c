import {
  AlertClaimResponseSchema,
  buildAlertNotification,
  NOTIFICATION_TTL_MS,
  type AlertClaimResponse,
  type AlertEvent,
} from '@tickpane/core';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { flushStores } from '@/lib/storage/persistedStore';
import { getServices } from '@/services/registry';
import { markEventNotified, useAlertHistoryStore } from '@/stores/alertHistory';
import { usePushRegistrationStore } from '@/stores/pushRegistration';
import { useSettingsStore } from '@/stores/settings';

/** Shows the recent firings that no push delivered. */
export async function showMissedNotifications(): Promise<void> {
  const events = getUnnotifiedEvents();
  if (events.length === 0) return;

  const { pushedIds, claimedIds } = await claimEvents(events.map(({ id }) => id));
  for (const id of pushedIds) markEventNotified(id);
  for (const event of events.reverse()) {
    if (claimedIds.includes(event.id)) await showEventOnce(event);
  }
}

function getUnnotifiedEvents(): AlertEvent[] {
  const { events, notifiedIds } = useAlertHistoryStore.getState();
  const oldestEpochMs = getServices().clock.now() - NOTIFICATION_TTL_MS;
  return events.filter(
    ({ id, triggeredAt }) => !notifiedIds.includes(id) && Date.parse(triggeredAt) > oldestEpochMs,
  );
}

/** The app never sees a push that arrived in the background, so it asks the server. */
async function claimEvents(eventIds: string[]): Promise<AlertClaimResponse> {
  const { token } = usePushRegistrationStore.getState();
  if (!token) return { pushedIds: [], claimedIds: eventIds };
  const config = { method: 'POST', url: '/alerts/claims', data: { token, eventIds } };
  return requestWithSession(AlertClaimResponseSchema, config);
}

async function showEventOnce(event: AlertEvent): Promise<void> {
  if (!markEventNotified(event.id) || !useSettingsStore.getState().notificationsAllowed) return;
  // The mark is written first, because the system can end a background task at any moment.
  await flushStores();
  await getServices().push.showNotification(buildAlertNotification(event));
}
