import * as v from 'valibot';

import { requestApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/errors';
import { getServices } from '@/services/registry';

import { addBearerToken, requestWithToken } from './requestWithSession';
import { endSession, ensureSessionToken, getSessionToken } from './sessionToken';

const TOKEN_TO_REVOKE_KEY = 'tickpane.tokenToRevoke';

/** Also works offline. `refreshAccount` then ends the server's session at the next opportunity. */
export async function signOut(): Promise<void> {
  const token = await getSessionToken();
  if (!token) return;
  await getServices().secureStorage.setItem(TOKEN_TO_REVOKE_KEY, token);
  await endSession(token, 'signOut');
  void revokeSignedOutToken();
}

/** Never rejects. A token that could not be revoked is kept for the next call. */
export async function revokeSignedOutToken(): Promise<void> {
  const { secureStorage } = getServices();
  try {
    const token = await secureStorage.getItem(TOKEN_TO_REVOKE_KEY);
    if (!token) return;
    const config = addBearerToken({ method: 'DELETE', url: '/auth/session' }, token);
    await requestApi(v.unknown(), config).catch((error) => {
      if (!hasStatus(error, 401)) throw error;
    });
    await secureStorage.removeItem(TOKEN_TO_REVOKE_KEY);
  } catch (error) {
    console.warn('Could not revoke the signed-out session', error);
  }
}

export async function deleteAccount(): Promise<void> {
  const token = await ensureSessionToken();
  await requestWithToken(token, v.unknown(), { method: 'DELETE', url: '/account' });
  await endSession(token, 'signOut');
}
