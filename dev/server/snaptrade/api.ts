import { createHmac, randomUUID } from 'node:crypto';
import { MINUTE_MS, normalizeSymbol, toInstant, toMajorUnit } from '@tickpane/core';
import type { ServerContext } from '@tickpane/server/context';
import { HttpError } from '@tickpane/server/http/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import {
  CLIENT_ID,
  CONSUMER_KEY,
  getUserConnections,
  getUserSecret,
  type SnapTradeState,
} from './state';
import {
  serializeAccount,
  serializeConnection,
  type SimulatedAccount,
  type SimulatedConnection,
} from './wireFormat';

const PORTAL_LIFETIME_MS = 5 * MINUTE_MS;

const RegistrationSchema = v.object({ userId: v.string() });
const LoginSchema = v.object({
  connectionType: v.literal('read'),
  customRedirect: v.string(),
  reconnect: v.optional(v.string()),
});

type ApiRequest = FastifyRequest<{
  Params: { id: string };
  Querystring: Record<'userId' | 'userSecret' | 'startDate' | 'offset' | 'limit', string>;
}>;

/** The part of SnapTrade's REST API that the server calls. */
export function registerApi(api: FastifyInstance, state: SnapTradeState): void {
  api.addHook('preHandler', async (request, reply) => {
    const url = new URL(request.url, api.listeningOrigin);
    assertSignature(request, url);
    const fault = state.switches.failure ? { status: 503 } : await state.interceptRequest?.(url);
    if (!fault) return;
    // The detail repeats the URL, secret included, as an upstream error page can.
    return reply
      .status(fault.status)
      .headers(fault.headers ?? {})
      .send({ detail: url.href });
  });
  registerUserRoutes(api, state);
  registerConnectionRoutes(api, state);
  registerAccountRoutes(api, state);
}

function registerUserRoutes(api: FastifyInstance, state: SnapTradeState): void {
  api.post('/snapTrade/registerUser', ({ body }) => {
    const { userId } = v.parse(RegistrationSchema, body);
    state.connectionsByUser.set(userId, []);
    return { userId, userSecret: getUserSecret(userId) };
  });
  api.delete('/snapTrade/deleteUser', ({ query }: ApiRequest) => {
    if (!state.connectionsByUser.delete(query.userId)) throw createNotFoundError();
    return { status: 'deleted', userId: query.userId };
  });
  api.post('/snapTrade/login', async (request: ApiRequest) => {
    await authenticateUser(state, request);
    const { customRedirect, reconnect } = v.parse(LoginSchema, request.body);
    const sessionId = randomUUID();
    state.portalSessions.set(sessionId, {
      userId: request.query.userId,
      redirectUri: customRedirect,
      reconnectId: reconnect,
      expiresAt: state.clock.now() + PORTAL_LIFETIME_MS,
    });
    return { redirectURI: `${api.listeningOrigin}/portal/${sessionId}`, sessionId };
  });
}

function registerConnectionRoutes(api: FastifyInstance, state: SnapTradeState): void {
  api.get('/authorizations', async (request: ApiRequest) =>
    (await authenticateUser(state, request)).map((connection) =>
      serializeConnection(
        state.switches.loginExpired ? { ...connection, disabled: true } : connection,
      ),
    ),
  );
  api.get('/authorizations/:id/accounts', async (request: ApiRequest) => {
    const connection = findById(await authenticateUser(state, request), request);
    return connection.accounts.map((account) => serializeAccount(account, connection));
  });
  api.delete('/connection/:id', async (request: ApiRequest) => {
    const connections = await authenticateUser(state, request);
    connections.splice(connections.indexOf(findById(connections, request)), 1);
    return { connection_id: request.params.id };
  });
}

function registerAccountRoutes(api: FastifyInstance, state: SnapTradeState): void {
  async function findAccount(request: ApiRequest): Promise<SimulatedAccount> {
    const accounts = (await authenticateUser(state, request)).flatMap((item) => item.accounts);
    return findById(accounts, request);
  }

  api.get('/accounts/:id/balances', async (request: ApiRequest) => {
    const balances = Object.entries((await findAccount(request)).cash);
    return balances.map(([code, cash]) => ({ currency: { code }, cash }));
  });
  api.get('/accounts/:id/positions/all', async (request: ApiRequest) => {
    const account = await findAccount(request);
    const context = state.getContext();
    if (account.followsMarket) await updatePrices(context, account);
    return {
      results: account.positions,
      data_freshness: { as_of: toInstant(context.clock.now()) },
    };
  });
  api.get('/accounts/:id/activities', async (request: ApiRequest) => {
    const offset = Number(request.query.offset);
    const limit = Number(request.query.limit);
    const activities = (await findAccount(request)).activities
      .filter((activity) => activity.trade_date >= request.query.startDate)
      .sort((a, b) => Date.parse(b.trade_date) - Date.parse(a.trade_date));
    const pagination = { offset, limit, total: activities.length };
    return { data: activities.slice(offset, offset + limit), pagination };
  });
}

function assertSignature({ body, headers }: FastifyRequest, url: URL): void {
  const content = body ? Object.fromEntries(Object.entries(body).sort()) : null;
  const message = JSON.stringify({ content, path: url.pathname, query: url.search.slice(1) });
  const expected = createHmac('sha256', CONSUMER_KEY).update(message).digest('base64');
  if (url.searchParams.get('clientId') !== CLIENT_ID || headers.signature !== expected) {
    throw new HttpError(401, 'invalid_signature', 'The request signature is invalid');
  }
}

function authenticateUser(
  state: SnapTradeState,
  request: ApiRequest,
): Promise<SimulatedConnection[]> {
  const { userId, userSecret } = request.query;
  if (userSecret !== getUserSecret(userId)) {
    throw new HttpError(401, 'invalid_user', 'The userId or userSecret is invalid');
  }
  return getUserConnections(state, userId);
}

function findById<Item extends { id: string }>(items: Item[], request: ApiRequest): Item {
  const item = items.find(({ id }) => id === request.params.id);
  if (!item) throw createNotFoundError();
  return item;
}

function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'The resource does not exist');
}

async function updatePrices({ market }: ServerContext, account: SimulatedAccount): Promise<void> {
  const stocks = account.positions.filter(({ instrument }) => instrument.kind === 'stock');
  const symbols = stocks.map(({ instrument }) => normalizeSymbol(instrument.symbol));
  const quotes = await market.getQuotes(symbols);
  for (const position of stocks) {
    const { last, currency } = quotes.get(normalizeSymbol(position.instrument.symbol)) ?? {};
    if (last && currency) position.price = toMajorUnit({ amount: last, currency }).amount;
  }
}
