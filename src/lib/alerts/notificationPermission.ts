import type { PushPermission } from '@/services/push/push';
import { getServices } from '@/services/registry';
import { updateSettings, useSettingsStore } from '@/stores/settings';

/** Shows the system prompt if it is still available. Resolves to whether notifications are on. */
export async function requestNotificationPermission(): Promise<boolean> {
  const { push } = getServices();
  const permission = await push.getPermission();
  return savePermission(
    permission === 'undetermined' ? await push.requestPermission() : permission,
  );
}

/** Picks up a change that the user made in the system settings. */
export async function refreshNotificationPermission(): Promise<boolean> {
  return savePermission(await getServices().push.getPermission());
}

/** iOS lists an app's notification switch in its settings only after the prompt has been shown. */
export async function enableNotifications(): Promise<void> {
  const { push } = getServices();
  if ((await push.getPermission()) === 'denied') await push.openSystemSettings();
  else await requestNotificationPermission();
}

function savePermission(permission: PushPermission): boolean {
  const notificationsAllowed = permission === 'granted';
  // Every settings change republishes the widgets.
  if (notificationsAllowed !== useSettingsStore.getState().notificationsAllowed) {
    updateSettings({ notificationsAllowed });
  }
  return notificationsAllowed;
}
