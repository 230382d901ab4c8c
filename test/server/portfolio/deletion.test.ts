import { DAY_MS, HOUR_MS } from '@tickpane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { findTablesContaining } from './databaseScan';
import {
  blockNextRequest,
  buildBasicAccount,
  createLinkedInvestor,
  failRequests,
  resetBrokerageState,
  runJobAfter,
  toInvestor,
} from './investor';

const stack = setUpSharedStack();
beforeEach(() => resetBrokerageState(stack));

const EMPTY_PORTFOLIO = { connections: [], accounts: [], holdings: [], history: [] };

async function createInvestorWithTwoBrokerages() {
  const investor = await createLinkedInvestor(stack);
  await investor.linkBrokerage([buildBasicAccount({ cash: { USD: 500 } })], 'Kestrel Invest');
  const { userId } = await investor.getCredentials();
  return {
    ...investor,
    disconnectFirst: () => investor.sendRequest('DELETE', `/brokerages/${investor.connection.id}`),
    getRemoteConnections: () => stack.standIns.snapTrade.state.connectionsByUser.get(userId),
  };
}

async function runDuringSync(investor, operation) {
  const blockedRequest = blockNextRequest(stack, 'positions');
  const sync = investor.connection.runSync();
  const unblockRequest = await blockedRequest;
  await operation();
  unblockRequest();
  await sync;
}

describe('Disconnect', () => {
  const REMAINING = { total: '10500.00', connections: [{ institution: 'Kestrel Invest' }] };

  it('leaves an empty portfolio when it removes the only connection', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.sendRequest('DELETE', `/brokerages/${investor.connection.id}`);
    expect(await investor.getPortfolio()).toMatchObject(EMPTY_PORTFOLIO);
  });

  it('removes only the accounts of that connection', async () => {
    const investor = await createInvestorWithTwoBrokerages();
    await investor.disconnectFirst();
    expect(await investor.getPortfolio()).toMatchObject(REMAINING);
  });

  it('retries the revocation until SnapTrade accepts it', async () => {
    const investor = await createInvestorWithTwoBrokerages();
    failRequests(stack, '/connection/', 500);
    await investor.disconnectFirst();
    for (let hour = 0; hour < 30; hour++)
      await runJobAfter(stack, HOUR_MS, 'revoke-brokerage-access');
    expect(investor.getRemoteConnections()).toHaveLength(2);

    stack.standIns.snapTrade.state.interceptRequest = null;
    await runJobAfter(stack, HOUR_MS, 'revoke-brokerage-access');
    expect(investor.getRemoteConnections()).toMatchObject([{ institution: 'Kestrel Invest' }]);
  });

  it('is not undone by a sync that was running', async () => {
    const investor = await createInvestorWithTwoBrokerages();
    await runDuringSync(investor, investor.disconnectFirst);
    expect(await investor.getPortfolio()).toMatchObject(REMAINING);
  });

  it('is not undone while SnapTrade still lists the connection', async () => {
    const investor = await createInvestorWithTwoBrokerages();
    failRequests(stack, '/connection/', 500);
    await investor.disconnectFirst();
    await investor.sendRequest('POST', '/brokerages/confirm');
    await runJobAfter(stack, DAY_MS);
    expect(await investor.getPortfolio()).toMatchObject(REMAINING);
  });

  it('needs no plan', async () => {
    const investor = await createInvestorWithTwoBrokerages();
    await investor.setTier('free');
    await investor.disconnectFirst();
    expect(await investor.getConnections()).toHaveLength(1);
  });

  it('does not reach the connection of another user', async () => {
    const { connection } = await createLinkedInvestor(stack);
    const other = await createLinkedInvestor(stack);
    expect((await other.sendRequest('DELETE', `/brokerages/${connection.id}`)).statusCode).toBe(
      404,
    );
  });
});

describe('Delete synced data', () => {
  it('leaves none of the portfolio in any table', async () => {
    const investor = toInvestor(stack, await createSampleSession(stack, 'ai'));
    const { connections, accounts, groups } = await investor.getPortfolio();
    await investor.sendRequest('PUT', `/portfolio/groups/${groups[0].id}`, { excluded: true });
    await investor.sendRequest('GET', '/digests/portfolio');
    const identifiers = [
      investor.userId,
      (await investor.getCredentials()).userId,
      ...[...connections, ...accounts].map(({ id }) => id),
    ];
    expect(await findTablesContaining(stack, identifiers)).toContain('portfolio_digests');

    await investor.sendRequest('DELETE', '/portfolio-data');
    await stack.jobs.drainQueue();
    const remainingTables = await findTablesContaining(stack, identifiers);
    expect(
      remainingTables.filter((name) => !/^(users|sessions|subscriptions)$/.test(name)),
    ).toEqual([]);
  });

  it('keeps the portfolio of another user', async () => {
    const other = await createLinkedInvestor(stack);
    await (await createLinkedInvestor(stack)).sendRequest('DELETE', '/portfolio-data');
    expect((await other.getPortfolio()).total).toBe('10000.00');
  });

  it.each(['/portfolio-data', '/account'])(
    'revokes all access on DELETE %s, with no plan',
    async (url) => {
      const investor = await createInvestorWithTwoBrokerages();
      await investor.setTier('free');
      await investor.sendRequest('DELETE', url);
      await stack.jobs.drainQueue();
      expect(investor.getRemoteConnections()).toBeUndefined();
    },
  );

  it('is not undone by a sync that was running', async () => {
    const investor = await createLinkedInvestor(stack);
    await runDuringSync(investor, () => investor.sendRequest('DELETE', '/portfolio-data'));
    expect(await investor.getPortfolio()).toMatchObject(EMPTY_PORTFOLIO);
  });

  it('allows linking again before the revocation has run', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.sendRequest('DELETE', '/portfolio-data');
    await investor.linkBrokerage([buildBasicAccount()]);
    expect((await investor.getPortfolio()).total).toBe('10000.00');
  });
});
