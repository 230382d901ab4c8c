import { FREE_ENTITLEMENT, GuestSessionSchema, type UserProfile } from '@tickpane/core';

import { requestApi } from '@/lib/api/client';
import { waitForHydration } from '@/lib/storage/persistedStore';
import { getServices } from '@/services/registry';
import { clearSession, isSignedIn, saveProfile, useSessionStore } from '@/stores/session';

const TOKEN_KEY = 'tickpane.sessionToken';

let operationQueue: Promise<unknown> = Promise.resolve();
let pendingToken: Promise<string> | null = null;

/** Serializes token operations, so that a slow guest session cannot overwrite a sign-in. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = operationQueue.then(waitForHydration).then(operation);
  operationQueue = result.catch(() => null);
  return result;
}

async function readToken(): Promise<string | null> {
  const token = await getServices().secureStorage.getItem(TOKEN_KEY);
  // A backup restores the session store on a new phone, but not the keychain.
  if (token === null && useSessionStore.getState().userId !== null) {
    clearSession({ hasExpired: isSignedIn() });
  }
  return token;
}

async function writeSession(token: string, profile: UserProfile): Promise<void> {
  await getServices().secureStorage.setItem(TOKEN_KEY, token);
  saveProfile(profile);
}

async function createGuestSession(): Promise<string> {
  const { token, userId } = await requestApi(GuestSessionSchema, {
    method: 'POST',
    url: '/auth/guest',
    data: {},
  });
  await writeSession(token, { userId, email: null, entitlement: FREE_ENTITLEMENT, renewsAt: null });
  return token;
}

export function getSessionToken(): Promise<string | null> {
  return runExclusively(readToken);
}

/** Takes a guest session if there is no token. Concurrent callers share one request. */
export function ensureSessionToken(): Promise<string> {
  pendingToken ??= runExclusively(async () => (await readToken()) ?? createGuestSession()).finally(
    () => (pendingToken = null),
  );
  return pendingToken;
}

/**
 * Other token operations wait for `obtainSession`, so a request that fails because its guest was
 * just merged is retried as the account.
 */
export function replaceSession(
  obtainSession: (currentToken: string | null) => Promise<{ token: string; profile: UserProfile }>,
): Promise<void> {
  return runExclusively(async () => {
    const { token, profile } = await obtainSession(await readToken());
    await writeSession(token, profile);
  });
}

/** Returns to free mode, unless a newer session has already replaced `token`. */
export function endSession(token: string, cause: 'signOut' | 'unauthorized'): Promise<void> {
  return runExclusively(async () => {
    if ((await readToken()) !== token) return;
    await getServices().secureStorage.removeItem(TOKEN_KEY);
    clearSession({ hasExpired: cause === 'unauthorized' && isSignedIn() });
  });
}
