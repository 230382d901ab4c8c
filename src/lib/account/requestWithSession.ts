import type { AxiosRequestConfig } from 'axios';
import type * as v from 'valibot';

import { getText } from '@/i18n';
import { requestApi } from '@/lib/api/client';
import { ApiError, hasStatus } from '@/lib/api/errors';
import { isSignedIn } from '@/stores/session';

import { endSession, ensureSessionToken, getSessionToken } from './sessionToken';

/** `requestApi` as the current user. Takes a guest session when there is none. */
export async function requestWithSession<Body>(
  schema: v.GenericSchema<unknown, Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  const token = await ensureSessionToken();
  const isGuest = !isSignedIn();
  try {
    return await requestWithToken(token, schema, config);
  } catch (error) {
    // A guest has nothing to sign in to, so an expired guest session is replaced silently.
    if (!isGuest || !hasStatus(error, 401)) throw error;
    return requestWithToken(await ensureSessionToken(), schema, config);
  }
}

/**
 * A 401 ends the session. A reply that arrives after `token` was replaced is rejected, so that one
 * user's data is never stored for the next.
 */
export async function requestWithToken<Body>(
  token: string,
  schema: v.GenericSchema<unknown, Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  const body = await requestApi(schema, addBearerToken(config, token)).catch(async (error) => {
    if (hasStatus(error, 401)) await endSession(token, 'unauthorized');
    throw error;
  });
  if ((await getSessionToken()) !== token) {
    throw new ApiError(null, 'session_changed', getText('error.unexpected'));
  }
  return body;
}

export function addBearerToken(config: AxiosRequestConfig, token: string): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } };
}
