import { ALERT_CHANNEL_ID, APPLICATION_ID, SECOND_MS } from '@tickpane/core';
import * as v from 'valibot';

import type { ServerSettings } from '../settings';
import type { PushMessage, PushOutcome, PushResult, PushSender } from './pushSender';

const REQUEST_TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** gorush passes on Apple's reason or Firebase's message as free text. */
const DEAD_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found/i;

/** A `fetch` failure from before any byte of the request was sent. */
const ConnectErrorSchema = v.object({
  cause: v.object({
    code: v.picklist([
      'EAI_AGAIN',
      'ECONNREFUSED',
      'EHOSTUNREACH',
      'ENETUNREACH',
      'ENOTFOUND',
      'UND_ERR_CONNECT_TIMEOUT',
    ]),
  }),
});

const ReplySchema = v.object({
  counts: v.number(),
  logs: v.array(
    v.object({ type: v.string(), notif_id: v.optional(v.string()), error: v.string() }),
  ),
});
type Reply = v.InferOutput<typeof ReplySchema>;

/** The gateway must run with `core.sync: true`. Otherwise it reports no delivery failures. */
export function createGorushSender(
  settings: Pick<ServerSettings, 'PUSH_GATEWAY_URL'>,
): PushSender | null {
  if (!settings.PUSH_GATEWAY_URL) return null;
  const pushUrl = `${settings.PUSH_GATEWAY_URL.replace(/\/+$/, '')}/api/push`;

  async function sendBatch(messages: readonly PushMessage[], now: number): Promise<PushResult[]> {
    const failBatch = (outcome: PushOutcome, reason: string): PushResult[] =>
      messages.map(({ deliveryId }) => ({ deliveryId, outcome, reason }));
    const notifications = messages.map((message) => buildEntry(message, now));
    try {
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const body = await response.text();
      // A proxy's 504 means that the gateway received the request.
      if (response.status === 504) return failBatch('unknown', 'HTTP 504');
      if (!response.ok) return failBatch('unavailable', `HTTP ${response.status}`);

      const reply = v.parse(ReplySchema, JSON.parse(body));
      if (reply.counts === 0) return failBatch('rejected', 'The platform is disabled in gorush');
      return messages.map(({ deliveryId }) => readResult(reply, deliveryId));
    } catch (error) {
      if (v.is(ConnectErrorSchema, error)) return failBatch('unavailable', error.cause.code);
      return failBatch('unknown', String(error));
    }
  }

  return {
    // One request per platform: gorush drops a disabled platform's entries without logging them.
    async sendMessages(messages, now) {
      const batches = Object.keys(PLATFORM_CODES)
        .map((platform) => messages.filter((message) => message.platform === platform))
        .filter((batch) => batch.length > 0);
      return (await Promise.all(batches.map((batch) => sendBatch(batch, now)))).flat();
    },
  };
}

function buildEntry(message: PushMessage, now: number): object {
  const { eventId } = message.data;
  // gorush masks tokens in its reply, so each entry has one token and is matched by `notif_id`.
  const entry = {
    notif_id: message.deliveryId,
    platform: PLATFORM_CODES[message.platform],
    tokens: [message.token],
    title: message.title,
    message: message.body,
    sound: 'default',
    priority: 'high',
    // expo-notifications reads a push's data from `body` and its Android identifier from `tag`.
    data: { body: message.data, tag: eventId },
  };
  if (message.platform === 'ios') {
    const expiration = Math.floor(message.expiresAt / SECOND_MS);
    return {
      ...entry,
      topic: APPLICATION_ID,
      push_type: 'alert',
      collapse_id: eventId,
      expiration,
    };
  }
  // No `topic`: on Android it would also publish the message to the FCM topic of that name.
  const ttl = `${Math.ceil((message.expiresAt - now) / SECOND_MS)}s`;
  const notification = { tag: eventId, channel_id: ALERT_CHANNEL_ID };
  return { ...entry, android: { ttl, notification } };
}

function readResult({ logs }: Reply, deliveryId: string): PushResult {
  const failure = logs.find((log) => log.type === 'failed-push' && log.notif_id === deliveryId);
  if (!failure) return { deliveryId, outcome: 'sent' };
  const outcome = DEAD_TOKEN_PATTERN.test(failure.error) ? 'deadToken' : 'rejected';
  return { deliveryId, outcome, reason: failure.error };
}
