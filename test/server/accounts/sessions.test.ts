import { DAY_MS } from '@tickpane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createAccountSession, createGuestSession, toTestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { generateEmail, getAccountStatus, requestCode, signIn } from './signInFlow';
import { createAlerts, listAlertStates, readUserRows } from './userData';

const stack = setUpSharedStack();

beforeEach(() => stack.clock.freezeAt(MARKET_OPEN_INSTANT));

function advanceDays(dayCount) {
  stack.clock.freezeAt(stack.clock.now() + dayCount * DAY_MS);
}

describe('a guest', () => {
  it('starts on the free tier with no email', async () => {
    const response = await stack.app.inject({ method: 'POST', url: '/auth/guest' });
    const guest = toTestSession(stack, response.json());
    const profile = (await guest.sendRequest('GET', '/account')).json();
    expect(profile).toMatchObject({ email: null, entitlement: { tier: 'free' } });
  });

  it('moves its alerts to only one of two concurrent sign-ins', async () => {
    const guest = await createGuestSession(stack);
    await createAlerts(guest, 2);
    const accounts = await Promise.all([1, 2].map(() => signIn(stack, generateEmail(), guest)));
    const alertLists = await Promise.all(accounts.map(listAlertStates));
    expect(alertLists.map((states) => states.length).sort()).toEqual([0, 2]);
  });

  it('loses its token at sign-in', async () => {
    const guest = await createGuestSession(stack);
    await signIn(stack, generateEmail(), guest);
    expect(await getAccountStatus(guest)).toBe(401);
  });

  it('has its alerts locked, not dropped, when the account is at its limit', async () => {
    const account = await createAccountSession(stack);
    const guest = await createGuestSession(stack);
    await createAlerts(account, 9);
    await createAlerts(guest, 2);
    await signIn(stack, account.email, guest);
    expect(await listAlertStates(account)).toEqual([...Array(10).fill('active'), 'locked']);
  });
});

describe('an account', () => {
  it('is not merged into another account that signs in on its device', async () => {
    const account = await createAccountSession(stack);
    await createAlerts(account, 1);
    await signIn(stack, generateEmail(), account);
    expect(await listAlertStates(account)).toEqual(['active']);
  });

  it('signs out of one session only', async () => {
    const phone = await createAccountSession(stack);
    const tablet = await signIn(stack, phone.email);
    await phone.sendRequest('DELETE', '/auth/session');
    expect([await getAccountStatus(phone), await getAccountStatus(tablet)]).toEqual([401, 200]);
  });

  it('loses a session that is idle for 180 days', async () => {
    const account = await createAccountSession(stack);
    advanceDays(181);
    expect(await getAccountStatus(account)).toBe(401);
  });

  it('keeps a session in use for a year', async () => {
    const account = await createAccountSession(stack);
    const statuses = [];
    for (const dayCount of [179, 179, 8]) {
      advanceDays(dayCount);
      statuses.push(await getAccountStatus(account));
    }
    expect(statuses).toEqual([200, 200, 401]);
  });
});

describe('pruning', () => {
  function pruneAfterDays(dayCount) {
    advanceDays(dayCount);
    return stack.jobs.runJob('prune-accounts');
  }

  it('keeps a guest for 180 days', async () => {
    const guest = await createGuestSession(stack);
    await pruneAfterDays(179);
    expect(await getAccountStatus(guest)).toBe(200);
  });

  it('deletes an abandoned guest with its alerts', async () => {
    const guest = await createGuestSession(stack);
    await createAlerts(guest, 1);
    await pruneAfterDays(181);
    expect(await readUserRows(stack, guest.userId)).toEqual({});
  });

  it('keeps an idle guest whose phone still receives alerts', async () => {
    const guest = await createGuestSession(stack);
    await createAlerts(guest, 1);
    await guest.sendRequest('PUT', '/push-token', { platform: 'ios', token: 'idle-phone' });
    await pruneAfterDays(400);
    expect(await listAlertStates(guest)).toEqual(['active']);
  });

  it('deletes an account’s expired session and keeps its data', async () => {
    const account = await createAccountSession(stack);
    await createAlerts(account, 1);
    await pruneAfterDays(181);
    expect(Object.keys(await readUserRows(stack, account.userId))).toEqual(['alerts']);
  });

  it.each(['email_challenges', 'authorization_codes', 'rate_limit_counters'])(
    'empties %s within a day',
    async (table) => {
      const countRows = async () =>
        (await stack.context.database.query(`SELECT FROM ${table}`)).rowCount;
      await Promise.all([requestCode(stack), signIn(stack)]);
      expect(await countRows()).toBeGreaterThan(0);
      await pruneAfterDays(1);
      expect(await countRows()).toBe(0);
    },
  );
});
