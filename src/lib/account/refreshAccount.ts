import { UserProfileSchema } from '@tickpane/core';

import { getTimeContext } from '@/stores/currentTime';
import { isRenewalDue, saveProfile, useSessionStore } from '@/stores/session';

import { requestWithToken } from './requestWithSession';
import { getSessionToken } from './sessionToken';
import { revokeSignedOutToken } from './signOut';

/** Fetches the user's plan. Does nothing without a session. */
export async function refreshAccount(): Promise<void> {
  void revokeSignedOutToken();
  try {
    const token = await getSessionToken();
    if (!token) return;
    const { entitlement } = useSessionStore.getState();
    const profile = await requestWithToken(token, UserProfileSchema, { url: '/account' });
    // A purchase that completed during the request is newer than this reply.
    if (useSessionStore.getState().entitlement === entitlement) saveProfile(profile);
  } catch (error) {
    lockUnconfirmedRenewal();
    throw error;
  }
}

function lockUnconfirmedRenewal(): void {
  if (isRenewalDue(useSessionStore.getState(), getTimeContext().now)) {
    useSessionStore.setState({ renewsAt: null });
  }
}
