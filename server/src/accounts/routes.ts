import { GuestSessionSchema, UserProfileSchema } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import type { App } from '../http/validation';
import {
  createSession,
  deleteSession,
  requireAccount,
  requireUser,
  SESSION_SECURITY,
} from './authentication';
import { deleteAccount } from './deleteAccount';
import { consumeRateLimits, defineClientLimit } from './rateLimits';
import { getUserProfile, upsertUser } from './users';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const { database, clock, settings } = context;

  app.post(
    '/auth/guest',
    { schema: { summary: 'Start a guest session', response: { 200: GuestSessionSchema } } },
    async (request) => {
      const limit = defineClientLimit('guest', request.ip, settings.GUEST_SESSIONS_PER_HOUR);
      await consumeRateLimits(context, [limit]);
      return runInTransaction(database, async (transaction) => {
        const userId = await upsertUser(transaction, null, clock.now());
        const { token } = await createSession(transaction, userId, clock.now());
        return { token, userId };
      });
    },
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', security: SESSION_SECURITY } },
    async (request, reply) => {
      const user = await requireUser(context, request);
      await deleteSession(database, user.sessionId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/account',
    {
      schema: {
        summary: 'The current user and plan',
        security: SESSION_SECURITY,
        response: { 200: UserProfileSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return getUserProfile(database, user.id, clock.now());
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data', security: SESSION_SECURITY } },
    async (request, reply) => {
      const { email } = await requireAccount(context, request);
      await deleteAccount(database, email);
      return reply.status(204).send();
    },
  );
}
