import type { Tier, UserProfile } from '@tickpane/core';

import { replaceSession } from '@/lib/account/sessionToken';

import { buildProfile } from '../../fixtures/accounts';

export const GUEST_SESSION = { token: 'guest-token', userId: 'guest-user' };

/** Lets the app take a guest session from the fake server. */
export function allowGuestSession(app) {
  app.server.setReply('POST /auth/guest', GUEST_SESSION);
  app.server.setReply(
    'GET /account',
    buildProfile('free', { userId: GUEST_SESSION.userId, email: null }),
  );
}

/** Pass `{ email: null }` as `overrides` for a guest. */
export async function signInAs(app, tier: Tier, overrides?: Partial<UserProfile>) {
  const profile = buildProfile(tier, overrides);
  app.server.setReply('GET /account', profile);
  await replaceSession(async () => ({ token: 'account-token', profile }));
  return profile;
}
