import { replaceEqualDeep } from '@tanstack/react-query';
import { AlertSchema, TIER_RULES, type Alert, type AlertDefinition } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import { isSignedIn } from './session';

const MAX_GUEST_DELETION_COUNT = TIER_RULES.ai.maxAlerts;

const StoredAlertSchema = v.intersect([
  AlertSchema,
  v.object({
    /** The request that the server has yet to accept. */
    pendingUpload: v.nullable(v.picklist(['create', 'replace'])),
    /** Why the server refused that request, worded for the user. */
    uploadError: v.nullable(v.string()),
  }),
]);
export type StoredAlert = v.InferOutput<typeof StoredAlertSchema>;

/** Changes are saved here first, so they work offline. `syncAlerts` uploads them. */
export const useAlertsStore = createPersistedStore({
  key: 'tickpane.alerts',
  version: 1,
  schema: v.object({
    /** Oldest first. */
    alerts: v.array(StoredAlertSchema),
    /** Deletions that the server has yet to confirm. */
    deletedIds: v.array(v.string()),
    /** Deletions confirmed only for a guest. The account that signed out may still have these. */
    guestDeletedIds: v.optional(v.array(v.string()), []),
    /** The user under whom `alerts` were last synced. */
    ownerId: v.nullable(v.string()),
  }),
  initialState: { alerts: [], deletedIds: [], guestDeletedIds: [], ownerId: null },
});

export function getAlerts(): StoredAlert[] {
  return useAlertsStore.getState().alerts;
}

/** An edit keeps the user's own pause, but ends one that a stock split caused. */
export function isPausedByUser(alert: StoredAlert | undefined): boolean {
  return alert !== undefined && alert.isPaused && alert.splitRatio === null;
}

/** Adds an alert, or edits the one with the same id. */
export function saveAlertDefinition(definition: AlertDefinition): void {
  const existing = getAlerts().find(({ id }) => id === definition.id);
  const isPaused = isPausedByUser(existing);
  putAlert({
    ...definition,
    serverId: existing?.serverId ?? null,
    state: existing && isPaused ? existing.state : 'active',
    isPaused,
    splitRatio: null,
    lastCheckedAt: null,
    lastTriggeredAt: existing?.lastTriggeredAt ?? null,
    lastTriggeredSession: existing?.lastTriggeredSession ?? null,
    pendingUpload: existing ? 'replace' : 'create',
    uploadError: null,
  });
}

export function setAlertPaused(alert: StoredAlert, isPaused: boolean): void {
  putAlert({ ...alert, isPaused, splitRatio: null, pendingUpload: 'replace' });
}

export function removeAlert(alertId: string): void {
  useAlertsStore.setState(({ alerts, deletedIds }) => ({
    alerts: alerts.filter(({ id }) => id !== alertId),
    deletedIds: [...deletedIds, alertId],
  }));
}

/** Undoes `removeAlert`. */
export function restoreAlert(alert: StoredAlert): void {
  putAlert(markForUpload(alert));
}

export function confirmDeletion(alertId: string): void {
  useAlertsStore.setState(({ deletedIds, guestDeletedIds }) => ({
    deletedIds: deletedIds.filter((id) => id !== alertId),
    guestDeletedIds: isSignedIn()
      ? guestDeletedIds
      : [...guestDeletedIds, alertId].slice(-MAX_GUEST_DELETION_COUNT),
  }));
}

/** Matches `uploaded` by identity, so an edit made during the request stays pending. */
export function recordUploadResult(uploaded: StoredAlert, result: StoredAlert): void {
  useAlertsStore.setState({
    alerts: getAlerts().map((alert) => (alert === uploaded ? result : alert)),
  });
}

export function markAsSynced(alert: Alert): StoredAlert {
  return { ...alert, pendingUpload: null, uploadError: null };
}

/** Adopts the server's list, except where this device has a change that is not uploaded yet. */
export function mergeServerAlerts(serverAlerts: readonly Alert[]): void {
  useAlertsStore.setState((state) => {
    const alertsById = new Map(serverAlerts.map((alert) => [alert.id, markAsSynced(alert)]));
    for (const alert of state.alerts) if (alert.pendingUpload) alertsById.set(alert.id, alert);
    for (const id of state.deletedIds) alertsById.delete(id);
    return replaceEqualDeep(state, { ...state, alerts: [...alertsById.values()] });
  });
}

/**
 * Queues the device's alerts and deletions for a new user. Both are idempotent, so this is safe when
 * the server already moved the alerts. Natural-language alerts stay with the account that has them.
 */
export function setAlertsOwner(ownerId: string | null): void {
  const {
    alerts,
    deletedIds,
    guestDeletedIds,
    ownerId: previousOwnerId,
  } = useAlertsStore.getState();
  if (ownerId === previousOwnerId) return;
  const keptAlerts = alerts.filter(({ type, serverId }) => type !== 'nl' || !serverId);
  useAlertsStore.setState({
    ownerId,
    alerts: keptAlerts.map(markForUpload),
    deletedIds: [...deletedIds, ...guestDeletedIds],
    guestDeletedIds: [],
  });
}

function markForUpload(alert: StoredAlert): StoredAlert {
  return { ...alert, pendingUpload: alert.pendingUpload ?? 'create' };
}

function putAlert(alert: StoredAlert): void {
  const alertsById = new Map(getAlerts().map((stored) => [stored.id, stored]));
  useAlertsStore.setState(({ deletedIds, guestDeletedIds }) => ({
    alerts: [...alertsById.set(alert.id, alert).values()],
    deletedIds: deletedIds.filter((id) => id !== alert.id),
    guestDeletedIds: guestDeletedIds.filter((id) => id !== alert.id),
  }));
}
