import { toInstant, type Instant } from '@tickpane/core';
import type { Clock } from '@tickpane/server/clock';
import { fastify } from 'fastify';
import * as v from 'valibot';

import { registerOutageSwitch } from '../outageSwitch';
import { LOOPBACK_HOST, type StandIn } from '../standIn';

const EntrySchema = v.looseObject({
  notif_id: v.optional(v.string()),
  platform: v.picklist([1, 2]),
  tokens: v.pipe(v.array(v.string()), v.minLength(1)),
  message: v.string(),
});
type Entry = v.InferOutput<typeof EntrySchema>;

const PushRequestSchema = v.object({
  notifications: v.pipe(v.array(EntrySchema), v.minLength(1), v.maxLength(100)),
});

export interface PushStandIn extends StandIn {
  /** The entries that reached a device, oldest first. */
  readonly pushes: (Entry & { sentAt: Instant })[];
  readonly switches: { outage: boolean };
  /** The error that APNs or FCM returns for a token. */
  readonly tokenErrors: Map<string, string>;
}

/** Speaks the wire format of gorush in sync mode. */
export async function startPushStandIn({ clock }: { clock: Clock }): Promise<PushStandIn> {
  const pushes: PushStandIn['pushes'] = [];
  const switches = { outage: false };
  const tokenErrors = new Map<string, string>();

  /** Returns the failure log entries. */
  function deliverEntry(entry: Entry): object[] {
    const failedTokens = entry.tokens.filter((token) => tokenErrors.has(token));
    if (failedTokens.length < entry.tokens.length) {
      pushes.push({ ...entry, sentAt: toInstant(clock.now()) });
    }
    return failedTokens.map((token) => ({
      type: 'failed-push',
      notif_id: entry.notif_id,
      platform: entry.platform === 1 ? 'ios' : 'android',
      token: '*'.repeat(token.length),
      message: entry.message,
      error: tokenErrors.get(token),
    }));
  }

  const gateway = fastify({ forceCloseConnections: true });
  gateway.post('/api/push', (request, reply) => {
    if (switches.outage) return reply.status(503).send('Service Unavailable');
    const result = v.safeParse(PushRequestSchema, request.body);
    if (!result.success) {
      return reply.status(400).send({ code: 400, message: v.summarize(result.issues) });
    }
    const entries = result.output.notifications;
    const counts = entries.flatMap((entry) => entry.tokens).length;
    return reply.send({ success: 'ok', counts, logs: entries.flatMap(deliverEntry) });
  });

  return {
    environment: { PUSH_GATEWAY_URL: await gateway.listen({ host: LOOPBACK_HOST, port: 0 }) },
    pushes,
    switches,
    tokenErrors,
    registerControls(control) {
      control.get('/pushes', () => pushes);
      registerOutageSwitch(control, 'push', switches);
    },
    close: () => gateway.close(),
  };
}
