import {
  NATIVE_REDIRECT_URI,
  OAUTH_CLIENT_ID,
  SIGN_IN_CALLBACK_PATH,
  TokenResponseSchema,
} from '@tickpane/core';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import * as v from 'valibot';

import { requestApi } from '@/lib/api/client';
import { getServices } from '@/services/registry';

import { addBearerToken } from './requestWithSession';
import { replaceSession } from './sessionToken';

const PENDING_SIGN_IN_KEY = 'tickpane.pendingSignIn';

const PendingSignInSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ state: v.string(), codeVerifier: v.string(), redirectUri: v.string() }),
);

const PROMPT_OPTIONS = {
  // iOS: the page sets no cookies, so the system's consent dialog is unnecessary.
  preferEphemeralSession: true,
  // Android: otherwise the tab closes when the user switches to their email app.
  showInRecents: true,
};

let openPromptCount = 0;
let exchangedCode: string | undefined;

export type SignInResponse = { readonly code?: string; readonly state?: string };

/** Opens the server's sign-in page. Resolves to false if the user closes it. */
export async function promptSignIn(): Promise<boolean> {
  const { apiUrl, secureStorage } = getServices();
  const discovery = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
  const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: SIGN_IN_CALLBACK_PATH });
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri });
  await request.makeAuthUrlAsync(discovery);

  // The system may kill the app while the user reads their email.
  const { state, codeVerifier } = request;
  await secureStorage.setItem(
    PENDING_SIGN_IN_KEY,
    JSON.stringify({ state, codeVerifier, redirectUri }),
  );

  openPromptCount++;
  const result = await request
    .promptAsync(discovery, PROMPT_OPTIONS)
    .finally(() => openPromptCount--);
  if (result.type === 'error') throw result.error;
  return result.type === 'success' && completeSignIn(result.params);
}

export function isSignInPromptOpen(): boolean {
  return openPromptCount > 0;
}

/** Resolves to false if `response` does not answer the pending request, as when it is repeated. */
export async function completeSignIn(response: SignInResponse): Promise<boolean> {
  const { secureStorage } = getServices();
  const pending = v.safeParse(
    PendingSignInSchema,
    await secureStorage.getItem(PENDING_SIGN_IN_KEY),
  );
  if (!pending.success || pending.output.state !== response.state) return false;
  // The server treats a second exchange of one code as theft, and revokes the session.
  if (response.code === exchangedCode) return false;
  exchangedCode = response.code;
  await secureStorage.removeItem(PENDING_SIGN_IN_KEY);

  const config = {
    method: 'POST',
    url: '/auth/session',
    data: {
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      code: response.code,
      code_verifier: pending.output.codeVerifier,
      redirect_uri: pending.output.redirectUri,
    },
  };
  // Expo's `exchangeCodeAsync` is not used, because it has no timeout and ignores the HTTP status.
  await replaceSession(async (guestToken) => {
    const { access_token, profile } = await requestApi(
      TokenResponseSchema,
      guestToken ? addBearerToken(config, guestToken) : config,
    );
    return { token: access_token, profile };
  });
  return true;
}
