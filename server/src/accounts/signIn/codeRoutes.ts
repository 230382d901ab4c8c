import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../context';
import type { App } from '../../http/validation';
import { deleteAccount } from '../deleteAccount';
import { renderCodePage } from '../pages/codePage';
import { ACCOUNT_DELETED_PAGE } from '../pages/messagePages';
import { FORM_CONTENT_TYPES, sendFormError, sendPage } from '../pages/pageScope';
import { getCodePageUrl } from '../pages/urls';
import { issueAuthorizationCode } from './authorizationCodes';
import {
  completeChallenge,
  deleteChallenge,
  getResendDelaySeconds,
  requireChallenge,
  startChallenge,
  type EmailChallenge,
} from './emailChallenges';

const querystring = v.object({ challenge: v.string() });
const pageQuerystring = v.object({ ...querystring.entries, resent: v.optional(v.literal('true')) });
const form = { consumes: FORM_CONTENT_TYPES, body: v.object({ code: v.string() }) };

/** The second step of both sign-in and account deletion: check the emailed code, then act. */
export function registerCodeRoutes(app: App, context: ServerContext): void {
  const { database, clock } = context;

  function showError(reply: FastifyReply, challenge: EmailChallenge, error: unknown): FastifyReply {
    return sendFormError(reply, error, (message) =>
      renderCodePage(challenge, clock.now(), { error: message }),
    );
  }

  app.get(
    '/auth/code',
    { schema: { summary: 'Code entry page', querystring: pageQuerystring } },
    async (request, reply) => {
      const challenge = await requireChallenge(database, request.query.challenge);
      const isResent = request.query.resent !== undefined;
      return sendPage(reply, renderCodePage(challenge, clock.now(), { isResent }));
    },
  );

  app.post(
    '/auth/code',
    { schema: { summary: 'Check an emailed code', querystring, ...form } },
    async (request, reply) => {
      const challenge = await requireChallenge(database, request.query.challenge);
      try {
        await completeChallenge(context, challenge, request.body.code);
      } catch (error) {
        return showError(reply, challenge, error);
      }

      const { email, authorization } = challenge;
      if (!authorization) {
        await deleteAccount(database, email);
        return sendPage(reply, ACCOUNT_DELETED_PAGE);
      }
      const code = await issueAuthorizationCode(context, email, authorization);
      const response = new URLSearchParams({ code, state: authorization.state });
      return reply.redirect(`${authorization.redirect_uri}?${response}`, 303);
    },
  );

  app.post(
    '/auth/resend',
    { schema: { summary: 'Replace an emailed code with a new one', querystring } },
    async (request, reply) => {
      const challenge = await requireChallenge(database, request.query.challenge);
      if (getResendDelaySeconds(challenge, clock.now()) > 0) {
        return reply.redirect(getCodePageUrl(challenge.token), 303);
      }
      try {
        const token = await startChallenge(context, challenge, request.ip);
        await deleteChallenge(database, challenge.token);
        return reply.redirect(`${getCodePageUrl(token)}&resent=true`, 303);
      } catch (error) {
        return showError(reply, challenge, error);
      }
    },
  );
}
