import { NATIVE_REDIRECT_URI, OAUTH_CLIENT_ID } from '@tickpane/core';
import * as v from 'valibot';

import type { ServerSettings } from '../../settings';

export function getRedirectUris(settings: ServerSettings): string[] {
  return [NATIVE_REDIRECT_URI, ...settings.SIGN_IN_REDIRECT_URIS];
}

/** An OAuth 2.0 authorization request with PKCE. `redirect_uri` must match exactly. */
export function defineAuthorizationRequestSchema(settings: ServerSettings) {
  return v.object({
    response_type: v.literal('code'),
    client_id: v.literal(OAUTH_CLIENT_ID),
    redirect_uri: v.picklist(getRedirectUris(settings)),
    state: v.pipe(v.string(), v.regex(/^[ -~]{1,256}$/)),
    code_challenge: v.pipe(v.string(), v.regex(/^[\w-]{43}$/)),
    code_challenge_method: v.literal('S256'),
  });
}

export type AuthorizationRequest = v.InferOutput<
  ReturnType<typeof defineAuthorizationRequestSchema>
>;
