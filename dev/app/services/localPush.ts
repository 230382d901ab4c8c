import type { AlertNotification, NotificationData } from '@tickpane/core';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { create } from 'zustand';

import { refreshNotificationPermission } from '@/lib/alerts/notificationPermission';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { Push, PushPermission } from '@/services/push/push';
import { showToast } from '@/stores/toast';

import { controlClient } from '../control';

const POLL_INTERVAL_MS = 1_000;

interface GatewayPush {
  readonly tokens: string[];
  readonly title: string;
  readonly message: string;
  readonly data: { readonly body: NotificationData };
}

/** What the operating system would remember. */
export const useLocalPushStore = createPersistedStore({
  key: 'tickpane.dev.push',
  version: 1,
  schema: v.object({
    permission: v.picklist(['granted', 'denied', 'undetermined']),
    token: v.nullable(v.string()),
    receivedIds: v.array(v.string()),
  }),
  initialState: { permission: 'undetermined', token: null, receivedIds: [] },
});

export const useNotificationTray = create<{ readonly notifications: AlertNotification[] }>(() => ({
  notifications: [],
}));

let shouldShowPush: ((data: NotificationData) => boolean) | null = null;
let tapListener: ((data: NotificationData) => void) | null = null;

/** Receives what the dev gateway sent to this device's token, and shows it in `NotificationBanner`. */
export function createLocalPush(): Push {
  setInterval(pollGateway, POLL_INTERVAL_MS);
  return {
    getPermission: async () => useLocalPushStore.getState().permission,
    async requestPermission() {
      useLocalPushStore.setState({ permission: 'granted' });
      return 'granted';
    },
    async openSystemSettings() {
      showToast({
        kind: 'warning',
        message: 'A phone opens its system settings here.',
        action: { label: 'Allow', onPress: () => setLocalPushPermission('granted') },
      });
    },
    async getToken() {
      const token = useLocalPushStore.getState().token ?? randomUUID();
      useLocalPushStore.setState({ token });
      return { platform: Platform.OS === 'android' ? 'android' : 'ios', token };
    },
    showNotification: async (notification) => addToTray(notification),
    onReceive(shouldShow) {
      shouldShowPush = shouldShow;
      return () => (shouldShowPush = null);
    },
    onTap(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
  };
}

export function setLocalPushPermission(permission: PushPermission): void {
  useLocalPushStore.setState({ permission });
  void refreshNotificationPermission();
}

export function dismissNotification(notification: AlertNotification): void {
  useNotificationTray.setState(({ notifications }) => ({
    notifications: notifications.filter((candidate) => candidate !== notification),
  }));
}

export function tapNotification(notification: AlertNotification): void {
  dismissNotification(notification);
  tapListener?.(notification.data);
}

function addToTray(notification: AlertNotification): void {
  useNotificationTray.setState(({ notifications }) => ({
    notifications: [notification, ...notifications],
  }));
}

async function pollGateway(): Promise<void> {
  const { token } = useLocalPushStore.getState();
  if (!token) return;
  const response = await controlClient.get<GatewayPush[]>('/pushes').catch(() => null);
  for (const push of response?.data ?? []) if (push.tokens.includes(token)) receivePush(push);
}

function receivePush({ title, message, data: { body: data } }: GatewayPush): void {
  const { permission, receivedIds } = useLocalPushStore.getState();
  if (receivedIds.includes(data.eventId)) return;
  useLocalPushStore.setState({ receivedIds: [...receivedIds, data.eventId] });
  if (permission === 'granted' && (shouldShowPush?.(data) ?? true)) {
    addToTray({ title, body: message, data });
  }
}
