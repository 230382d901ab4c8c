import type { AlertNotification, NotificationData, PushToken } from '@tickpane/core';

/** `undetermined` means that the system can still show its permission prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Null when the device cannot register for push. Independent of the permission. */
  getToken(): Promise<PushToken | null>;
  /** Shows a local notification, unless the same event is already in the notification tray. */
  showNotification(notification: AlertNotification): Promise<void>;
  /**
   * Calls `shouldShow` for each push that arrives in the foreground, and hides the push when it
   * returns false. Returns a function that unsubscribes.
   */
  onReceive(shouldShow: (data: NotificationData) => boolean): () => void;
  /** Reports taps, including the one that launched the app. Returns a function that unsubscribes. */
  onTap(listener: (data: NotificationData) => void): () => void;
}
