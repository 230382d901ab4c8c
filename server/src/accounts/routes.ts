import { GuestSessionSchema, UserProfileSchema } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import type { App } from '../http/validation';
import { createSession, requireUser, SESSION_SECURITY } from './authentication';
import { getUserProfile, upsertUser } from './users';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const { database, clock } = context;

  app.post(
    '/auth/guest',
    { schema: { summary: 'Start a guest session', response: { 200: GuestSessionSchema } } },
    () =>
      runInTransaction(database, async (transaction) => {
        const userId = await upsertUser(transaction, null, clock.now());
        const { token } = await createSession(transaction, userId, clock.now());
        return { token, userId };
      }),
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
}
