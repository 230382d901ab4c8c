import { ApiErrorSchema, OAUTH_CLIENT_ID, TokenResponseSchema } from '@tickpane/core';
import * as v from 'valibot';

import type { ServerContext } from '../../context';
import type { App } from '../../http/validation';
import { getBearerToken } from '../authentication';
import { getUserProfile } from '../users';
import { redeemAuthorizationCode } from './authorizationCodes';
import { getRedirectUris } from './authorizationRequest';

/** OAuth clients read `error` and ignore the status. */
const TokenErrorSchema = v.object({ ...ApiErrorSchema.entries, error: v.optional(v.string()) });

const INVALID_GRANT = {
  error: 'invalid_grant',
  code: 'invalid_grant',
  message: 'That sign-in has expired. Please try again.',
};

export function registerTokenRoute(app: App, context: ServerContext): void {
  const TokenRequestSchema = v.object({
    grant_type: v.literal('authorization_code'),
    client_id: v.literal(OAUTH_CLIENT_ID),
    redirect_uri: v.picklist(getRedirectUris(context.settings)),
    code: v.string(),
    code_verifier: v.pipe(v.string(), v.regex(/^[\w.~-]{43,128}$/)),
  });

  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Exchange an authorization code for a session token',
        description: 'If the request has a guest’s bearer token, that guest joins the account.',
        consumes: ['application/x-www-form-urlencoded', 'application/json'],
        body: TokenRequestSchema,
        response: { 200: TokenResponseSchema, 400: TokenErrorSchema },
      },
    },
    async (request, reply) => {
      const session = await redeemAuthorizationCode(context, request.body, getBearerToken(request));
      if (!session) return reply.status(400).send(INVALID_GRANT);

      const profile = await getUserProfile(context.database, session.userId, context.clock.now());
      return { access_token: session.token, token_type: 'Bearer' as const, profile };
    },
  );
}
