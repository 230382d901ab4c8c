import {
  ALERT_CHANNEL_ID,
  NotificationDataSchema,
  PushTokenSchema,
  type AlertNotification,
  type NotificationData,
  type PushToken,
} from '@tickpane/core';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import { getText } from '@/i18n';

import type { Push, PushPermission } from './push';

/** iOS neither resolves nor rejects a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 5_000;

const RemoteTriggerSchema = v.object({ type: v.literal('push') });

export function createDevicePush(): Push {
  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return convertPermission(await requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    getToken,
    showNotification,
    onReceive: subscribeToPushes,
    onTap: subscribeToTaps,
  };
}

/** Android 13 reports `denied` before its first prompt, so `status` cannot tell the two apart. */
function convertPermission(permission: NotificationPermissionsStatus): PushPermission {
  if (permission.status === PermissionStatus.GRANTED) return 'granted';
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

/** Android 13 and later show no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: getText('alerts.title'),
    importance: AndroidImportance.HIGH,
  });
}

async function getToken(): Promise<PushToken | null> {
  await createAndroidChannel();
  const deviceToken = await Promise.race([
    // Rejects in an Android build that has no Firebase configuration.
    getDevicePushTokenAsync().catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, TOKEN_TIMEOUT_MS, null)),
  ]);
  const token = { platform: deviceToken?.type, token: deviceToken?.data };
  return v.is(PushTokenSchema, token) ? token : null;
}

async function showNotification({ title, body, data }: AlertNotification): Promise<void> {
  const presented = await getPresentedNotificationsAsync();
  if (presented.some((notification) => readData(notification)?.eventId === data.eventId)) return;

  await createAndroidChannel();
  await scheduleNotificationAsync({
    identifier: data.eventId,
    content: { title, body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: ALERT_CHANNEL_ID } : null,
  });
}

function subscribeToPushes(shouldShow: (data: NotificationData) => boolean): () => void {
  setNotificationHandler({
    async handleNotification(notification) {
      const data = readData(notification);
      const isRemote = v.is(RemoteTriggerSchema, notification.request.trigger);
      const isShown = isRemote && data ? shouldShow(data) : true;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Without a sound, Android shows no banner.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return () => setNotificationHandler(null);
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    if (!response) return;
    clearLastNotificationResponse();
    const data = readData(response.notification);
    if (data) listener(data);
  }

  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function readData(notification: Notification): NotificationData | null {
  const result = v.safeParse(NotificationDataSchema, notification.request.content.data);
  return result.success ? result.output : null;
}
