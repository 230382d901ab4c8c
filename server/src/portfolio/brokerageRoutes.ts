import {
  ConnectionsResponseSchema,
  HOUR_MS,
  LINK_RETURN_PATH,
  LinkResponseSchema,
  NATIVE_LINK_RETURN_URI,
  type BrokerConnection,
} from '@tickpane/core';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { requireAccount, requireFeature, SESSION_SECURITY } from '../accounts/authentication';
import { consumeRateLimits } from '../accounts/rateLimits';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { BrokerageError } from './brokerage';
import { listConnections, queueSync, requireConnection } from './connectionStore';
import { deletePortfolioData } from './deletePortfolioData';
import { confirmLink, disconnectBrokerage, startLink } from './linking';

/** Stops one user from exhausting the SnapTrade limit that all users share. */
const USER_RATE_LIMIT = { maxRequests: 30, windowMs: HOUR_MS };

const ConnectionIdSchema = v.pipe(v.string(), v.uuid());
const ConnectionParamsSchema = v.object({ id: ConnectionIdSchema });
const CONNECTIONS_REPLY = {
  security: SESSION_SECURITY,
  response: { 200: ConnectionsResponseSchema },
};

export function registerBrokerageRoutes(app: App, context: ServerContext): void {
  const { database, settings, clock, logger } = context;
  const webReturnUris = settings.CORS_ORIGINS.map((origin) => `${origin}/${LINK_RETURN_PATH}`);
  const LinkRequestSchema = v.object({
    redirectUri: v.optional(
      v.picklist([NATIVE_LINK_RETURN_URI, ...webReturnUris]),
      NATIVE_LINK_RETURN_URI,
    ),
    connectionId: v.optional(ConnectionIdSchema),
  });

  async function buildReply(userId: string): Promise<{ connections: BrokerConnection[] }> {
    return { connections: await listConnections(database, userId) };
  }

  /** Returns the id of a user who may cause requests to SnapTrade. */
  async function authorizeBrokerageCall(request: FastifyRequest): Promise<string> {
    const user = await requireFeature(context, request, 'portfolio');
    if (!context.brokerage) {
      throw new HttpError(503, 'linking_unavailable', 'Brokerage linking is unavailable.');
    }
    await consumeRateLimits(context, [{ ...USER_RATE_LIMIT, key: `brokerage:${user.id}` }]);
    return user.id;
  }

  function rethrowAsHttpError(err: unknown): never {
    if (!(err instanceof BrokerageError)) throw err;
    logger.warn({ err }, 'Brokerage request failed');
    const message = 'Brokerage linking isn’t responding. Try again in a minute.';
    throw new HttpError(503, 'brokerage_unavailable', message);
  }

  app.get(
    '/brokerages',
    { schema: { ...CONNECTIONS_REPLY, summary: 'List brokerage connections' } },
    async (request) => buildReply((await requireAccount(context, request)).id),
  );

  app.post(
    '/brokerages/link',
    {
      schema: {
        summary: 'Get the URL of the portal that links a brokerage or repairs a connection',
        security: SESSION_SECURITY,
        body: v.nullish(LinkRequestSchema, {}),
        response: { 200: LinkResponseSchema },
      },
    },
    async (request) => {
      const userId = await authorizeBrokerageCall(request);
      const { redirectUri, connectionId } = request.body;
      const portalUrl = startLink(context, userId, redirectUri, connectionId);
      return { url: await portalUrl.catch(rethrowAsHttpError) };
    },
  );

  app.post(
    '/brokerages/confirm',
    { schema: { ...CONNECTIONS_REPLY, summary: 'Import what the user linked in the portal' } },
    async (request) => {
      const userId = await authorizeBrokerageCall(request);
      await confirmLink(context, userId).catch(rethrowAsHttpError);
      return buildReply(userId);
    },
  );

  app.post(
    '/brokerages/:id/retry',
    {
      schema: {
        ...CONNECTIONS_REPLY,
        summary: 'Retry a failed sync',
        params: ConnectionParamsSchema,
      },
    },
    async (request) => {
      const userId = await authorizeBrokerageCall(request);
      await runInTransaction(database, async (transaction) => {
        const { id, state } = await requireConnection(transaction, userId, request.params.id);
        if (state === 'error') await queueSync(transaction, id, clock.now());
      });
      return buildReply(userId);
    },
  );

  app.delete(
    '/brokerages/:id',
    {
      schema: {
        ...CONNECTIONS_REPLY,
        summary: 'Disconnect a brokerage, delete its accounts and revoke access',
        params: ConnectionParamsSchema,
      },
    },
    async (request) => {
      const user = await requireAccount(context, request);
      await disconnectBrokerage(context, user.id, request.params.id);
      return buildReply(user.id);
    },
  );

  app.delete(
    '/portfolio-data',
    { schema: { ...CONNECTIONS_REPLY, summary: 'Delete all synced data and revoke all access' } },
    async (request) => {
      const user = await requireAccount(context, request);
      await runInTransaction(database, (transaction) => deletePortfolioData(transaction, user.id));
      return buildReply(user.id);
    },
  );
}
