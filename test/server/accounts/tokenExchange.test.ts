import { MINUTE_MS } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import { toTestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import {
  exchangeCode,
  generateEmail,
  getAccountStatus,
  obtainAuthorizationCode,
  requestCode,
  signIn,
} from './signInFlow';

describe('POST /auth/session', () => {
  const stack = setUpSharedStack({ appOrigins: ['http://localhost:8081'] });

  it('creates a free account for a new address', async () => {
    const session = await signIn(stack);
    const profile = (await session.sendRequest('GET', '/account')).json();
    expect(profile).toMatchObject({ email: session.email, entitlement: { tier: 'free' } });
  });

  it('starts a new session in the same account at each sign-in', async () => {
    const first = await signIn(stack);
    const second = await signIn(stack, first.email);
    expect(second.userId).toBe(first.userId);
    expect(second.token).not.toBe(first.token);
  });

  it.each([
    { code: 'unknown' },
    { code_verifier: 'w'.repeat(43) },
    { redirect_uri: 'http://localhost:8081/signed-in' },
  ])('refuses a grant with %j', async (overrides) => {
    const code = await obtainAuthorizationCode(stack);
    const response = await exchangeCode(stack, { code, ...overrides });
    expect([response.statusCode, response.json().error]).toEqual([400, 'invalid_grant']);
  });

  it('refuses a code after two minutes', async () => {
    const code = await obtainAuthorizationCode(stack);
    stack.clock.freezeAt(stack.clock.now() + 2 * MINUTE_MS);
    expect((await exchangeCode(stack, { code })).json().error).toBe('invalid_grant');
  });

  it('revokes the session of a replayed code', async () => {
    const code = await obtainAuthorizationCode(stack);
    const { access_token, profile } = (await exchangeCode(stack, { code })).json();
    expect((await exchangeCode(stack, { code })).json().error).toBe('invalid_grant');
    expect(await getAccountStatus(toTestSession(stack, { ...profile, token: access_token }))).toBe(
      401,
    );
  });

  it('forbids caching of the token', async () => {
    const response = await exchangeCode(stack, { code: await obtainAuthorizationCode(stack) });
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('stores no code or token in plain text', async () => {
    const challenge = await requestCode(stack, generateEmail());
    const secrets = [
      challenge.code,
      challenge.url.split('=')[1],
      await obtainAuthorizationCode(stack),
      (await signIn(stack)).token,
    ];
    for (const table of ['email_challenges', 'authorization_codes', 'sessions']) {
      const { rows } = await stack.context.database.query(`SELECT * FROM ${table}`);
      const storedValues = rows.flatMap(Object.values).map(String);
      expect(rows).not.toHaveLength(0);
      expect(secrets.filter((secret) => storedValues.includes(secret))).toEqual([]);
    }
  });
});
