import type { Tier } from '@tickpane/core';

import {
  createTestUser,
  generateTestEmail,
  setTestUserTier,
  type TestUser,
} from '../../../dev/server/accounts/testUsers';
import type { DevStack } from '../../../dev/server/stack';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type TestSession = ReturnType<typeof toTestSession>;

export function toTestSession(stack: DevStack, user: TestUser) {
  const headers = { authorization: `Bearer ${user.token}` };
  return {
    ...user,
    headers,
    sendRequest: (method: Method, url: string, body?: object) =>
      stack.app.inject({ method, url, body, headers }),
    setTier: (tier: Tier, expiresAt?: string) =>
      setTestUserTier(stack.context, user.userId, tier, expiresAt),
  };
}

export async function createGuestSession(stack: DevStack, tier: Tier = 'free') {
  return toTestSession(stack, await createTestUser(stack.context, tier, null));
}

/** A new account with no data. */
export async function createAccountSession(stack: DevStack, tier: Tier = 'free') {
  return toTestSession(stack, await createTestUser(stack.context, tier, generateTestEmail(tier)));
}

/** A new account from the control server. `live` and `ai` hold the sample portfolio. */
export async function createSampleSession(stack: DevStack, tier: Tier) {
  const response = await stack.control.inject({ method: 'POST', url: `/logins/${tier}` });
  return toTestSession(stack, response.json());
}
