import { UserProfileSchema, type Tier } from '@tickpane/core';

import { refreshAccount } from '@/lib/account/refreshAccount';
import { addBearerToken, requestWithSession } from '@/lib/account/requestWithSession';
import { replaceSession } from '@/lib/account/sessionToken';
import { signOut } from '@/lib/account/signOut';
import { requestApi } from '@/lib/api/client';

import { controlClient } from './control';

/** Signs the app in to a new test account. */
export async function signInAsTestUser(tier: Tier): Promise<void> {
  const { token } = (await controlClient.post<{ token: string }>(`/logins/${tier}`, {})).data;
  const profile = await requestApi(UserProfileSchema, addBearerToken({ url: '/account' }, token));
  await signOut();
  await replaceSession(async () => ({ token, profile }));
}

/** Upgrades or downgrades the app's current user without a purchase. */
export async function changeTestUserTier(tier: Tier): Promise<void> {
  const { userId } = await requestWithSession(UserProfileSchema, { url: '/account' });
  await controlClient.put(`/users/${userId}/tier`, { tier });
  await refreshAccount();
}
