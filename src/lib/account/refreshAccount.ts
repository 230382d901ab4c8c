import { getEffectiveTier, UserProfileSchema } from '@tickpane/core';

import { getTimeContext } from '@/stores/currentTime';
import { saveProfile, useSessionStore } from '@/stores/session';

import { requestWithToken } from './requestWithSession';
import { getSessionToken } from './sessionToken';

/** Fetches the user's plan. Does nothing without a session. */
export async function refreshAccount(): Promise<void> {
  try {
    const token = await getSessionToken();
    if (token) saveProfile(await requestWithToken(token, UserProfileSchema, { url: '/account' }));
  } catch (error) {
    lockUnconfirmedRenewal();
    throw error;
  }
}

function lockUnconfirmedRenewal(): void {
  const { entitlement, renewsAt } = useSessionStore.getState();
  const isExpired = getEffectiveTier(entitlement, getTimeContext().now) === 'free';
  if (renewsAt && isExpired) useSessionStore.setState({ renewsAt: null });
}
