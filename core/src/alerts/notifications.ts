import * as v from 'valibot';

import { SymbolSchema } from '../symbols';
import { DAY_MS } from '../time';
import { MAX_ALERT_HISTORY_LENGTH } from './schemas';

/** The Android notification channel. */
export const ALERT_CHANNEL_ID = 'alerts';

/** A firing older than this appears only in the history. */
export const NOTIFICATION_TTL_MS = DAY_MS;

export const NotificationDataSchema = v.object({ eventId: v.string(), symbol: SymbolSchema });
export type NotificationData = v.InferOutput<typeof NotificationDataSchema>;

export interface AlertNotification {
  readonly title: string;
  readonly body: string;
  readonly data: NotificationData;
}

export const PushTokenSchema = v.object({
  platform: v.picklist(['ios', 'android']),
  token: v.pipe(v.string(), v.regex(/^[!-~]{1,1024}$/, 'Expected an APNs or FCM device token')),
});
export type PushToken = v.InferOutput<typeof PushTokenSchema>;

/** A device's request to show events itself, in place of pushes to `token`. */
export const AlertClaimSchema = v.object({
  token: PushTokenSchema.entries.token,
  eventIds: v.pipe(
    v.array(v.pipe(v.string(), v.regex(/^[\da-f:-]{1,64}$/, 'Expected an alert event id'))),
    v.maxLength(MAX_ALERT_HISTORY_LENGTH),
  ),
});
export type AlertClaim = v.InferOutput<typeof AlertClaimSchema>;

/** An event whose push is in flight, or has an unknown outcome, is in neither list. */
export const AlertClaimResponseSchema = v.object({
  pushedIds: v.array(v.string()),
  claimedIds: v.array(v.string()),
});
export type AlertClaimResponse = v.InferOutput<typeof AlertClaimResponseSchema>;
