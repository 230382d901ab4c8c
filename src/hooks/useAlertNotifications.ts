import type { NotificationData } from '@tickpane/core';
import { useEffect } from 'react';

import { startAlertSync } from '@/lib/alerts/syncAlerts';
import { openStock } from '@/lib/navigation';
import { getServices } from '@/services/registry';
import { markEventNotified } from '@/stores/alertHistory';
import { useSessionStore, useTier } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';

/** Handles pushes and taps, and syncs alerts when the user, plan or permission changes. */
export function useAlertNotifications(): void {
  const userId = useSessionStore((session) => session.userId);
  const tier = useTier();
  const notificationsAllowed = useSettingsStore((settings) => settings.notificationsAllowed);

  useEffect(() => startAlertSync(), [userId, tier, notificationsAllowed]);
  useEffect(() => getServices().push.onReceive(handlePush), []);
  useEffect(() => getServices().push.onTap(handleTap), []);
}

function handlePush({ eventId }: NotificationData): boolean {
  startAlertSync();
  return markEventNotified(eventId);
}

function handleTap({ eventId, symbol }: NotificationData): void {
  markEventNotified(eventId);
  openStock(symbol);
}
