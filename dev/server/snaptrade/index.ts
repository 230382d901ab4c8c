import type { Clock } from '@tickpane/server/clock';
import type { ServerContext } from '@tickpane/server/context';
import type { App } from '@tickpane/server/http/validation';
import { syncConnection } from '@tickpane/server/portfolio/syncConnection';
import { fastify } from 'fastify';
import * as v from 'valibot';

import { LOOPBACK_HOST, type StandIn } from '../standIn';
import { registerApi } from './api';
import { registerPortal } from './portal';
import { CLIENT_ID, CONSUMER_KEY, type SnapTradeState } from './state';

const SwitchesSchema = v.partial(v.object({ failure: v.boolean(), loginExpired: v.boolean() }));

interface SnapTradeStandIn extends StandIn {
  readonly state: SnapTradeState;
}

/** Speaks SnapTrade's wire format, checks request signatures and serves a linking portal. */
export async function startSnapTradeStandIn({
  clock,
}: {
  clock: Clock;
}): Promise<SnapTradeStandIn> {
  let serverContext: ServerContext;
  const state: SnapTradeState = {
    clock,
    connectionsByUser: new Map(),
    portalSessions: new Map(),
    switches: { failure: false, loginExpired: false },
    interceptRequest: null,
    getContext: () => serverContext,
  };

  const server = fastify({ forceCloseConnections: true });
  await server.register(async (scope) => registerApi(scope, state));
  await server.register((scope) => registerPortal(scope, state));

  return {
    state,
    environment: {
      SNAPTRADE_URL: await server.listen({ host: LOOPBACK_HOST, port: 0 }),
      SNAPTRADE_CLIENT_ID: CLIENT_ID,
      SNAPTRADE_CONSUMER_KEY: CONSUMER_KEY,
      SNAPTRADE_REQUESTS_PER_MINUTE: '1000000',
      BROKERAGE_ENCRYPTION_KEY: 'de'.repeat(32),
    },
    registerControls(control, context) {
      serverContext = context;
      registerSwitches(control, state);
    },
    close: () => server.close(),
  };
}

function registerSwitches(control: App, state: SnapTradeState): void {
  control.get('/switches/brokerage', () => state.switches);
  control.put('/switches/brokerage', { schema: { body: SwitchesSchema } }, async ({ body }) => {
    Object.assign(state.switches, body);
    if (body.failure || body.loginExpired) await syncAllConnections(state.getContext());
    return state.switches;
  });
}

async function syncAllConnections(context: ServerContext): Promise<void> {
  const { rows } = await context.database.query<{ id: string }>(
    'SELECT id FROM brokerage_connections',
  );
  for (const { id } of rows) await syncConnection(context, id);
}
