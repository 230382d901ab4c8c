import { AlertIdSchema, AlertInputSchema, AlertSchema, AlertsResponseSchema } from '@tickpane/core';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { requireFeature, requireUser, SESSION_SECURITY } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { deleteAlert, saveAlert } from './alertChanges';
import { listAlerts } from './alertStore';

const AlertParamsSchema = v.object({ id: AlertIdSchema });
const NaturalLanguageBodySchema = v.object({ type: v.literal('nl') });

export function registerAlertRoutes(app: App, context: ServerContext): void {
  /** Runs before validation, so that a lower plan gets 403 whatever else the body holds. */
  async function requireAlertType(request: FastifyRequest): Promise<void> {
    if (v.is(NaturalLanguageBodySchema, request.body)) {
      await requireFeature(context, request, 'naturalLanguageAlerts');
    }
  }

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List alerts, oldest first',
        security: SESSION_SECURITY,
        response: { 200: AlertsResponseSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return { alerts: await listAlerts(context.database, user.id) };
    },
  );

  app.post(
    '/alerts',
    {
      preValidation: (request) => requireAlertType(request),
      schema: {
        summary: 'Create an alert, or return the one that already has this id',
        security: SESSION_SECURITY,
        body: AlertInputSchema,
        response: { 200: AlertSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return saveAlert(context, user.id, request.body, { ifExists: 'keep' });
    },
  );

  app.put(
    '/alerts/:id',
    {
      preValidation: (request) => requireAlertType(request),
      schema: {
        summary: 'Edit, pause or resume an alert, creating it if it is missing',
        security: SESSION_SECURITY,
        params: AlertParamsSchema,
        body: AlertInputSchema,
        response: { 200: AlertSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      if (request.body.id !== request.params.id) {
        throw new HttpError(400, 'invalid_request', 'id: Must equal the id in the path');
      }
      return saveAlert(context, user.id, request.body, { ifExists: 'replace' });
    },
  );

  app.delete(
    '/alerts/:id',
    {
      schema: {
        summary: 'Delete an alert if it exists, keeping its history',
        security: SESSION_SECURITY,
        params: AlertParamsSchema,
      },
    },
    async (request, reply) => {
      const user = await requireUser(context, request);
      await deleteAlert(context, user.id, request.params.id);
      return reply.status(204).send();
    },
  );
}
