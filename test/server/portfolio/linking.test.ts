import { MINUTE_MS } from '@tickpane/core';
import { createSnapTradeBrokerage } from '@tickpane/server/portfolio/snapTrade';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAccountSession, createGuestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import {
  buildBasicAccount,
  createInvestor,
  createLinkedInvestor,
  resetBrokerageState,
  runJobAfter,
} from './investor';

async function submitPortal(investor, institution, linkRequest = {}) {
  const { url } = (await investor.sendRequest('POST', '/brokerages/link', linkRequest)).json();
  const body = new URLSearchParams({ institution });
  return (await fetch(url, { method: 'POST', body, redirect: 'manual' })).headers.get('location');
}

describe('linking a brokerage', () => {
  const stack = setUpSharedStack();
  beforeEach(() => resetBrokerageState(stack));

  it('returns to the app from the portal', async () => {
    const location = await submitPortal(await createInvestor(stack), 'Alder Securities');
    expect(location).toMatch(/^tickpane:\/\/portfolio\?status=SUCCESS/);
  });

  it('goes from linking to active with the first sync', async () => {
    const investor = await createInvestor(stack);
    await submitPortal(investor, 'Alder Securities');
    const response = await investor.sendRequest('POST', '/brokerages/confirm');
    expect(response.json().connections).toMatchObject([{ state: 'linking', isSyncing: true }]);

    await stack.jobs.drainQueue();
    expect(await investor.getPortfolio()).toMatchObject({
      total: '50000.00',
      connections: [{ state: 'active', institution: 'Alder Securities', isSyncing: false }],
      history: [{ date: '2027-01-06' }],
    });
  });

  it('confirms nothing that SnapTrade does not report', async () => {
    const investor = await createInvestor(stack);
    await investor.sendRequest('POST', '/brokerages/link');
    const response = await investor.sendRequest('POST', '/brokerages/confirm');
    expect(response.json()).toEqual({ connections: [] });
  });

  it('completes when the app is closed before it confirms', async () => {
    const investor = await createInvestor(stack);
    await investor.connectRemotely([buildBasicAccount()]);
    await stack.jobs.runJob('check-brokerage-links');
    expect((await investor.getPortfolio()).total).toBe('10000.00');
  });

  it('deletes the SnapTrade user 30 minutes after an abandoned link', async () => {
    const investor = await createInvestor(stack);
    await investor.sendRequest('POST', '/brokerages/link');
    const { userId } = await investor.getCredentials();
    const isRegistered = () => stack.standIns.snapTrade.state.connectionsByUser.has(userId);

    await runJobAfter(stack, 29 * MINUTE_MS, 'check-brokerage-links');
    expect(isRegistered()).toBe(true);
    await runJobAfter(stack, MINUTE_MS, 'check-brokerage-links');
    expect(isRegistered()).toBe(false);
  });

  it('keeps the first brokerage when a second link is abandoned', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.sendRequest('POST', '/brokerages/link');
    await runJobAfter(stack, 30 * MINUTE_MS, 'check-brokerage-links');
    expect((await investor.getPortfolio()).total).toBe('10000.00');
  });

  it('leaves one SnapTrade user after concurrent requests', async () => {
    const investor = await createInvestor(stack);
    const users = stack.standIns.snapTrade.state.connectionsByUser;
    const initialCount = users.size;
    await Promise.all([1, 2, 3].map(() => investor.sendRequest('POST', '/brokerages/link')));
    await stack.jobs.drainQueue();
    expect(users.size).toBe(initialCount + 1);
  });

  it('repairs an expired login and keeps the history and exclusions', async () => {
    const investor = await createInvestor(stack);
    await submitPortal(investor, 'Alder Securities');
    await stack.jobs.runJob('check-brokerage-links');
    const { groups, connections } = await investor.getPortfolio();
    await investor.sendRequest('PUT', `/portfolio/groups/${groups[0].id}`, { excluded: true });
    stack.clock.freezeAt('2027-01-07T16:00:00Z');
    await stack.control.inject({
      method: 'PUT',
      url: '/switches/brokerage',
      body: { loginExpired: true },
    });

    await submitPortal(investor, 'Sign in again', { connectionId: connections[0].id });
    await investor.sendRequest('POST', '/brokerages/confirm');
    await stack.jobs.drainQueue();
    expect(await investor.getPortfolio()).toMatchObject({
      connections: [
        { id: connections[0].id, state: 'active', lastSyncAt: '2027-01-07T16:00:00.000Z' },
      ],
      groups: [{ excluded: true }],
      history: [{ date: '2027-01-06', value: '40000.00' }, { date: '2027-01-07' }],
    });
  });

  it('refuses a redirect to anywhere but the app', async () => {
    const investor = await createInvestor(stack);
    const body = { redirectUri: 'https://elsewhere.test/portfolio' };
    expect((await investor.sendRequest('POST', '/brokerages/link', body)).statusCode).toBe(400);
  });

  it('limits how often one user can call SnapTrade', async () => {
    const investor = await createInvestor(stack);
    const sendConfirmation = () => investor.sendRequest('POST', '/brokerages/confirm');
    await Promise.all(Array.from({ length: 30 }, sendConfirmation));
    expect((await sendConfirmation()).statusCode).toBe(429);
  });

  describe.each([
    ['POST', '/brokerages/link'],
    ['POST', '/brokerages/confirm'],
    ['GET', '/portfolio'],
    ['GET', '/portfolio/news'],
  ] as const)('%s %s', (method, url) => {
    it('needs the Live tier', async () => {
      const session = await createAccountSession(stack, 'free');
      expect((await session.sendRequest(method, url)).statusCode).toBe(403);
    });

    it('asks a paying guest to sign in', async () => {
      const session = await createGuestSession(stack, 'live');
      expect((await session.sendRequest(method, url)).json().code).toBe('sign_in_required');
    });
  });

  it('fails with a wrong consumer key, because requests are signed', async () => {
    const settings = { ...stack.context.settings, SNAPTRADE_CONSUMER_KEY: 'wrong' };
    await expect(createSnapTradeBrokerage(settings).registerUser('user')).rejects.toThrow('401');
  });

  it('refuses to start without the encryption key', () => {
    const settings = { ...stack.context.settings, BROKERAGE_ENCRYPTION_KEY: undefined };
    expect(() => createSnapTradeBrokerage(settings)).toThrow('BROKERAGE_ENCRYPTION_KEY');
  });
});

describe('a server without SnapTrade credentials', () => {
  const stack = setUpSharedStack({
    environment: { SNAPTRADE_CLIENT_ID: '', SNAPTRADE_CONSUMER_KEY: '' },
  });

  it('says that linking is unavailable', async () => {
    const response = await (await createInvestor(stack)).sendRequest('POST', '/brokerages/link');
    expect([response.statusCode, response.json().code]).toEqual([503, 'linking_unavailable']);
  });
});
