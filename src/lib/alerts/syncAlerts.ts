import { AlertHistoryResponseSchema, AlertsResponseSchema } from '@tickpane/core';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { ensureSessionToken, getSessionToken } from '@/lib/account/sessionToken';
import { waitForHydration } from '@/lib/storage/persistedStore';
import { markEventNotified, saveAlertEvents } from '@/stores/alertHistory';
import { getAlerts, mergeServerAlerts, setAlertsOwner, useAlertsStore } from '@/stores/alerts';
import { useSessionStore } from '@/stores/session';

import { showMissedNotifications } from './missedNotifications';
import { refreshNotificationPermission } from './notificationPermission';
import { expirePushRegistration, registerPushToken } from './pushRegistration';
import { uploadChanges } from './uploadChanges';

let currentSync: Promise<unknown> = Promise.resolve();
let queuedSync: Promise<void> | null = null;

/** Syncs run one at a time. Calls made during a sync share the next one. */
export function syncAlerts(): Promise<void> {
  queuedSync ??= currentSync.then(() => {
    queuedSync = null;
    return runSync();
  });
  currentSync = queuedSync.catch(() => null);
  return queuedSync;
}

/** A failure needs no handling: the alerts stay marked as pending until the next refresh. */
export function startAlertSync(): void {
  syncAlerts().catch(() => {});
}

async function runSync(): Promise<void> {
  await waitForHydration();
  adoptCurrentUser();
  const areNotificationsAllowed = await refreshNotificationPermission();
  const { alerts, deletedIds } = useAlertsStore.getState();
  // The iOS keychain outlives a reinstall, so a token can own alerts that this device lacks.
  if (alerts.length === 0 && deletedIds.length === 0 && !(await getSessionToken())) return;

  await ensureSessionToken();
  adoptCurrentUser();
  await uploadChanges();
  await downloadAlerts();
  // Missed pushes were addressed to the previous token, so they are claimed before it is replaced.
  await showMissedNotifications();
  if (areNotificationsAllowed) await registerPushToken();
}

function hasUserChanged(): boolean {
  return useSessionStore.getState().userId !== useAlertsStore.getState().ownerId;
}

function adoptCurrentUser(): void {
  if (!hasUserChanged()) return;
  setAlertsOwner(useSessionStore.getState().userId);
  saveAlertEvents([]);
  expirePushRegistration();
}

async function downloadAlerts(): Promise<void> {
  const [{ alerts }, { events }] = await Promise.all([
    requestWithSession(AlertsResponseSchema, { url: '/alerts' }),
    requestWithSession(AlertHistoryResponseSchema, { url: '/alerts/history' }),
  ]);
  // An expired guest session was replaced in mid-sync. The new guest's empty list is not a deletion.
  if (hasUserChanged()) return;

  // Signing in on a new phone must not replay the account's earlier firings.
  const knownIds = getAlerts().map(({ id }) => id);
  for (const event of events) {
    if (!knownIds.some((id) => event.id.startsWith(id))) markEventNotified(event.id);
  }
  mergeServerAlerts(alerts);
  saveAlertEvents(events);
}
