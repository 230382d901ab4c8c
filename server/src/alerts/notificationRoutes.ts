import {
  AlertClaimResponseSchema,
  AlertClaimSchema,
  AlertHistoryResponseSchema,
  PushTokenSchema,
} from '@tickpane/core';

import { requireUser, SESSION_SECURITY } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/validation';
import { claimDeliveries } from './deliveries';
import { listEvents } from './eventStore';
import { registerPushToken } from './pushTokens';

export function registerNotificationRoutes(app: App, context: ServerContext): void {
  app.get(
    '/alerts/history',
    {
      schema: {
        summary: 'List the latest firings, newest first',
        security: SESSION_SECURITY,
        response: { 200: AlertHistoryResponseSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return { events: await listEvents(context.database, user.id) };
    },
  );

  app.post(
    '/alerts/claims',
    {
      schema: {
        summary: 'Cancel unsent pushes to a device, so that it can show them itself',
        security: SESSION_SECURITY,
        body: AlertClaimSchema,
        response: { 200: AlertClaimResponseSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return claimDeliveries(context.database, user.id, request.body);
    },
  );

  app.put(
    '/push-token',
    {
      schema: {
        summary: 'Set the push token of this session’s device',
        security: SESSION_SECURITY,
        body: PushTokenSchema,
      },
    },
    async (request, reply) => {
      await registerPushToken(context.database, await requireUser(context, request), request.body);
      return reply.status(204).send();
    },
  );
}
