import type { AlertNotification, PushToken } from '@tickpane/core';

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage extends PushToken, AlertNotification {
  readonly deliveryId: string;
  /** Epoch milliseconds after which the platform stops trying to reach the device. */
  readonly expiresAt: number;
}

/**
 * `rejected` and `unavailable` mean that the push was certainly not sent, because of this message
 * or of the gateway as a whole. `unknown` means that it may have been sent.
 */
export type PushOutcome = 'sent' | 'deadToken' | 'rejected' | 'unavailable' | 'unknown';

export interface PushResult {
  readonly deliveryId: string;
  readonly outcome: PushOutcome;
  /** The cause of a failure, for the log. */
  readonly reason?: string;
}

export interface PushSender {
  /** Sends at most `MAX_PUSH_BATCH_SIZE` messages. Never rejects: each one gets a result. */
  sendMessages(messages: readonly PushMessage[], now: number): Promise<PushResult[]>;
}
