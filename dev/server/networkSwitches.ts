import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '@tickpane/server/http/errors';
import type { App } from '@tickpane/server/http/validation';
import * as v from 'valibot';

const NetworkSwitchesSchema = v.object({
  latencyMs: v.pipe(v.number(), v.minValue(0), v.maxValue(60_000)),
  offline: v.boolean(),
  /** Answers 403 to requests for paid features. */
  forbidden: v.boolean(),
});

const PAID_ROUTE_PATTERN = /^\/(portfolio(?!-data)|brokerages\/link|alerts\/parse)/;

/** Adds `/switches/network` to `control`; its values degrade every response of `api`. */
export function registerNetworkSwitches(control: App, api: App): void {
  const switches = { latencyMs: 0, offline: false, forbidden: false };

  control.get('/switches/network', () => switches);
  control.put(
    '/switches/network',
    { schema: { body: v.partial(NetworkSwitchesSchema) } },
    ({ body }) => Object.assign(switches, body),
  );

  api.addHook('onRequest', async (request, reply) => {
    if (switches.latencyMs > 0) await sleep(switches.latencyMs);
    if (switches.offline || request.socket.destroyed) {
      reply.hijack();
      request.socket.destroy();
      return;
    }
    if (switches.forbidden && PAID_ROUTE_PATTERN.test(request.url)) {
      throw new HttpError(403, 'tier_required', 'This feature needs a higher plan.');
    }
  });
}
