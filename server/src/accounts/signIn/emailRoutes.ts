import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import type { App } from '../../http/validation';
import { renderEmailPage } from '../pages/emailPage';
import { MAIL_UNAVAILABLE_PAGE } from '../pages/messagePages';
import { FORM_CONTENT_TYPES, sendFormError, sendPage } from '../pages/pageScope';
import { getCodePageUrl } from '../pages/urls';
import {
  defineAuthorizationRequestSchema,
  type AuthorizationRequest,
} from './authorizationRequest';
import { startChallenge, type ChallengeRequest } from './emailChallenges';

const EmailFormSchema = v.object({ email: v.string() });

const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/\.[a-z][a-z\d-]+$/i),
  v.toLowerCase(),
);

/** The first step of both sign-in and account deletion: ask for an address and email it a code. */
export function registerEmailRoutes(app: App, context: ServerContext): void {
  const querystring = defineAuthorizationRequestSchema(context.settings);
  const form = { consumes: FORM_CONTENT_TYPES, body: EmailFormSchema };

  function showForm(reply: FastifyReply, authorization: AuthorizationRequest | null): FastifyReply {
    if (!context.mailer) return sendPage(reply.status(503), MAIL_UNAVAILABLE_PAGE);
    return sendPage(reply, renderEmailPage({ email: '', authorization }));
  }

  async function submitForm(reply: FastifyReply, input: ChallengeRequest): Promise<FastifyReply> {
    try {
      const request = { ...input, email: parseEmail(input.email) };
      const token = await startChallenge(context, request, reply.request.ip);
      return reply.redirect(getCodePageUrl(token), 303);
    } catch (error) {
      return sendFormError(reply, error, (message) => renderEmailPage(input, message));
    }
  }

  app.get(
    '/auth/authorize',
    { schema: { summary: 'Sign-in page', querystring } },
    ({ query }, reply) => showForm(reply, query),
  );
  app.post(
    '/auth/authorize',
    { schema: { summary: 'Email a sign-in code', querystring, ...form } },
    ({ query, body }, reply) => submitForm(reply, { email: body.email, authorization: query }),
  );

  app.get(
    '/auth/delete-account',
    { schema: { summary: 'Account deletion page' } },
    (_request, reply) => showForm(reply, null),
  );
  app.post(
    '/auth/delete-account',
    { schema: { summary: 'Email an account deletion code', ...form } },
    ({ body }, reply) => submitForm(reply, { email: body.email, authorization: null }),
  );
}

function parseEmail(text: string): string {
  const result = v.safeParse(EmailSchema, text, { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new HttpError(422, 'email_invalid', 'Enter an email address like name@example.com.');
}
