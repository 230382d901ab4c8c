import { openAuthSessionAsync } from 'expo-web-browser';
import * as v from 'valibot';

import { redirectSystemPath } from '@/app/+native-intent';
import { refreshAccount } from '@/lib/account/refreshAccount';
import { requestWithSession } from '@/lib/account/requestWithSession';
import { getSessionToken } from '@/lib/account/sessionToken';
import { completeSignIn, promptSignIn } from '@/lib/account/signIn';
import { revokeSignedOutToken, signOut } from '@/lib/account/signOut';
import { getTier, isSignedIn, saveProfile, useSessionStore } from '@/stores/session';

import { buildProfile } from '../../fixtures/accounts';
import { allowGuestSession, signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `tickpane://${path}` }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

const UNAUTHORIZED = { code: 'unauthorized', message: 'Your session has ended.' };
const EXPIRY = '2027-02-01T00:00:00.000Z';
const ENTITLEMENT = { tier: 'live', source: 'apple', expiresAt: EXPIRY };

const app = setUpTestApp();

beforeEach(() => {
  allowGuestSession(app);
  app.server.setReply('GET /alerts', { alerts: [] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

function fetchAlerts() {
  return requestWithSession(v.unknown(), { url: '/alerts' });
}

function getSentTokens(route) {
  return app.server.getRequests(route).map(({ headers }) => headers.authorization);
}

describe('a request that needs a session', () => {
  it('shares one new guest session with concurrent requests', async () => {
    await Promise.all([fetchAlerts(), fetchAlerts()]);
    expect(app.server.getRequests('POST /auth/guest')).toHaveLength(1);
  });

  it('is retried once as a new guest when the old guest is gone', async () => {
    await signInAs(app, 'free', { email: null });
    app.server.setReply('GET /alerts', UNAUTHORIZED, 401);
    await expect(fetchAlerts()).rejects.toMatchObject({ status: 401 });
    expect(getSentTokens('GET /alerts')).toEqual(['Bearer account-token', 'Bearer guest-token']);
  });

  it('returns an account to free mode on a 401', async () => {
    await signInAs(app, 'live');
    app.server.setReply('GET /alerts', UNAUTHORIZED, 401);
    await expect(fetchAlerts()).rejects.toMatchObject({ status: 401 });
    expect([getTier(), isSignedIn(), await getSessionToken()]).toEqual(['free', false, null]);
  });

  it.each([
    ['is unreachable', () => (app.server.switches.isOffline = true)],
    [
      'is replaced by a proxy’s 401',
      () => app.server.setReply('GET /alerts', 'Log in to Wi-Fi', 401),
    ],
  ])('signs nobody out when the server %s', async (_fault, injectFault) => {
    await signInAs(app, 'live');
    injectFault();
    await expect(fetchAlerts()).rejects.toMatchObject({ code: 'unreachable' });
    expect([getTier(), isSignedIn()]).toEqual(['live', true]);
  });

  it('discards a reply that arrives after sign-out', async () => {
    await signInAs(app, 'live');
    app.server.setReply('GET /alerts', () => signOut().then(() => ({ alerts: [] })));
    await expect(fetchAlerts()).rejects.toMatchObject({ code: 'session_changed' });
  });
});

describe('refreshAccount', () => {
  it('takes no guest session', async () => {
    await refreshAccount();
    expect(await getSessionToken()).toBeNull();
  });

  it('does not undo a purchase that completed during the request', async () => {
    const staleProfile = await signInAs(app, 'free');
    app.server.setReply('GET /account', () => {
      saveProfile(buildProfile('ai'));
      return staleProfile;
    });
    await refreshAccount();
    expect(getTier()).toBe('ai');
  });

  it('ends a session that was restored from a backup without its token', async () => {
    saveProfile(buildProfile('live'));
    await refreshAccount();
    expect(useSessionStore.getState()).toMatchObject({ email: null, hasExpired: true });
  });
});

describe('a plan at its expiry', () => {
  async function signInAtExpiry(renewsAt) {
    await signInAs(app, 'live', { entitlement: ENTITLEMENT, renewsAt });
    app.setNow(EXPIRY);
  }

  it('locks with no request if it does not renew', async () => {
    await signInAtExpiry(null);
    expect(getTier()).toBe('free');
  });

  it('never locks if the server confirms its renewal', async () => {
    await signInAtExpiry(EXPIRY);
    const entitlement = { ...ENTITLEMENT, expiresAt: '2027-03-01T00:00:00.000Z' };
    app.server.setReply('GET /account', buildProfile('live', { entitlement }));
    const tierBeforeRefresh = getTier();
    await refreshAccount();
    expect([tierBeforeRefresh, getTier()]).toEqual(['live', 'live']);
  });

  it('locks if its renewal cannot be confirmed offline', async () => {
    await signInAtExpiry(EXPIRY);
    app.server.switches.isOffline = true;
    await expect(refreshAccount()).rejects.toThrow();
    expect(getTier()).toBe('free');
  });
});

describe('signing in', () => {
  let code;

  beforeEach(() => {
    code = expect.getState().currentTestName.replace(/\W/g, '');
    const reply = {
      access_token: 'new-token',
      token_type: 'Bearer',
      profile: buildProfile('free'),
    };
    app.server.setReply('POST /auth/session', reply);
  });

  function getPromptedState() {
    return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get('state');
  }

  function getRedirectUrl() {
    return `tickpane://signed-in?code=${code}&state=${getPromptedState()}`;
  }

  async function abandonPrompt() {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await promptSignIn();
  }

  it('trades the guest’s token for the account’s', async () => {
    await fetchAlerts();
    openAuthSessionAsync.mockImplementation(async () => ({
      type: 'success',
      url: getRedirectUrl(),
    }));
    await promptSignIn();
    expect(getSentTokens('POST /auth/session')).toEqual(['Bearer guest-token']);
    expect(await getSessionToken()).toBe('new-token');
  });

  it('routes the redirect only when no prompt is open', async () => {
    let pathWhileOpen;
    openAuthSessionAsync.mockImplementation(async () => {
      pathWhileOpen = redirectSystemPath({ path: getRedirectUrl() });
      return { type: 'dismiss' };
    });
    await promptSignIn();
    expect(pathWhileOpen).toBeNull();
    expect(redirectSystemPath({ path: getRedirectUrl() })).toBe(getRedirectUrl());
  });

  it('exchanges a code once when its redirect arrives twice after the prompt is gone', async () => {
    await abandonPrompt();
    const response = { code, state: getPromptedState() };
    expect(await Promise.all([completeSignIn(response), completeSignIn(response)])).toEqual([
      true,
      false,
    ]);
  });

  it('ignores a redirect with another request’s state', async () => {
    await abandonPrompt();
    expect(await completeSignIn({ code, state: 'other' })).toBe(false);
  });
});

it('revokes a session that was signed out offline once the server is back', async () => {
  await signInAs(app, 'live');
  app.server.switches.isOffline = true;
  await signOut();
  await revokeSignedOutToken();

  app.server.switches.isOffline = false;
  app.server.setReply('DELETE /auth/session', {});
  await revokeSignedOutToken();
  expect(getSentTokens('DELETE /auth/session')).toContain('Bearer account-token');
});
