import { fastifyFormbody } from '@fastify/formbody';
import { HttpError } from '@tickpane/server/http/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { SAMPLE_BROKERAGES } from './sampleBrokerages';
import {
  buildSampleConnection,
  getUserConnections,
  type PortalSession,
  type SnapTradeState,
} from './state';

type PortalRequest = FastifyRequest<{ Params: { id: string }; Body: { institution?: string } }>;

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 340px; margin: 56px auto; padding: 0 20px; }
  h1 { font-size: 24px; line-height: 1.2; }
  button { display: block; width: 100%; min-height: 52px; margin-top: 12px; border: 0;
    border-radius: 12px; font: inherit; font-weight: 600; color: inherit; background: none; }
  button[name] { color: #fff; background: #2447c9; }`;

/** The page on which the user picks a brokerage. */
export async function registerPortal(
  portal: FastifyInstance,
  state: SnapTradeState,
): Promise<void> {
  await portal.register(fastifyFormbody);

  function findSession({ params }: PortalRequest): PortalSession {
    const session = state.portalSessions.get(params.id);
    if (session && session.expiresAt > state.clock.now()) return session;
    throw new HttpError(410, 'expired', 'This portal link has expired');
  }

  portal.get('/portal/:id', (request: PortalRequest, reply) =>
    reply.type('text/html').send(renderPage(findSession(request))),
  );
  portal.post('/portal/:id', async (request: PortalRequest, reply) => {
    const session = findSession(request);
    const { institution } = request.body;
    const query = institution
      ? `status=SUCCESS&connection_id=${await connectBrokerage(state, session, institution)}`
      : 'status=ABANDONED';
    return reply.redirect(`${session.redirectUri}?${query}`, 303);
  });
}

async function connectBrokerage(
  state: SnapTradeState,
  { userId, reconnectId }: PortalSession,
  institution: string,
): Promise<string> {
  const connections = await getUserConnections(state, userId);
  const repaired = connections.find(({ id }) => id === reconnectId);
  if (repaired) {
    repaired.disabled = false;
    state.switches.loginExpired = false;
    return repaired.id;
  }
  const connection = await buildSampleConnection(state.getContext(), institution);
  connections.push(connection);
  return connection.id;
}

function renderPage({ reconnectId }: PortalSession): string {
  const title = reconnectId ? 'Reconnect your brokerage' : 'Choose your brokerage';
  const labels = reconnectId ? ['Sign in again'] : [...SAMPLE_BROKERAGES.keys()];
  const buttons = labels.map(
    (label) => `<button name="institution" value="${label}">${label}</button>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLES}</style>
    <main>
      <h1>${title}</h1>
      <p>This page simulates SnapTrade’s portal. Its brokerages and accounts are invented.</p>
      <form method="post">${buttons.join('')}<button>Cancel</button></form>
    </main>`;
}
