import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inspect } from 'node:util';
import { DAY_MS, MINUTE_MS } from '@tickpane/core';
import { callBrokerage } from '@tickpane/server/portfolio/callBrokerage';
import { queueSync } from '@tickpane/server/portfolio/connectionStore';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { setUpSharedStack } from '../support/testStack';
import { findTablesContaining } from './databaseScan';
import {
  blockNextRequest,
  createLinkedInvestor,
  failRequests,
  recordRequests,
  resetBrokerageState,
  runJobAfter,
} from './investor';

const stack = setUpSharedStack({ environment: { LOG_LEVEL: 'debug' } });
beforeEach(() => resetBrokerageState(stack));

describe('when balances succeed and positions fail', () => {
  async function createFailedInvestor(status = 500) {
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 700;
    failRequests(stack, 'positions', status);
    await runJobAfter(stack, DAY_MS);
    stack.standIns.snapTrade.state.interceptRequest = null;
    return investor;
  }

  it.each([500, 503, 200])(
    'an error body with status %s keeps the earlier holdings',
    async (status) => {
      expect(await (await createFailedInvestor(status)).getPortfolio()).toMatchObject({
        total: '10000.00',
        holdingsAsOf: MARKET_OPEN_INSTANT,
        connections: [{ state: 'error', isLoginExpired: false, lastSyncAt: MARKET_OPEN_INSTANT }],
      });
    },
  );

  it('no snapshot is saved', async () => {
    await createFailedInvestor();
    const { rows } = await stack.context.database.query('SELECT date FROM portfolio_snapshots');
    expect(rows).toEqual([{ date: '2027-01-06' }]);
  });

  it('Retry syncs at once', async () => {
    const investor = await createFailedInvestor();
    await investor.sendRequest('POST', `/brokerages/${investor.connection.id}/retry`);
    await stack.jobs.drainQueue();
    expect(await investor.getPortfolio()).toMatchObject({
      total: '10700.00',
      connections: [{ state: 'active' }],
    });
  });

  it('the server retries by itself after five minutes', async () => {
    const investor = await createFailedInvestor();
    await runJobAfter(stack, 5 * MINUTE_MS);
    expect(await investor.getConnections()).toMatchObject([{ state: 'active' }]);
  });
});

describe('when the brokerage login has expired', () => {
  it('the old data that SnapTrade still serves is not taken as new', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.connection.remote.disabled = true;
    await runJobAfter(stack, DAY_MS);
    expect(await investor.getPortfolio()).toMatchObject({
      holdingsAsOf: MARKET_OPEN_INSTANT,
      connections: [{ state: 'error', isLoginExpired: true }],
    });
  });
});

describe('the rate limit', () => {
  const shiftRateLimit = (interval) =>
    stack.context.database.query('UPDATE brokerage_rate_limit SET next_request_at = now() + $1', [
      interval,
    ]);

  async function createThrottledInvestor() {
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 700;
    failRequests(stack, 'balances', 429, { 'x-ratelimit-reset': '60' });
    await investor.connection.runSync();
    return investor;
  }

  it('pauses requests for every user after a 429', async () => {
    const other = await createLinkedInvestor(stack);
    await createThrottledInvestor();
    const paths = recordRequests(stack);
    await other.connection.runSync();
    expect(paths).toEqual([]);
  });

  it('defers the sync without an error and completes it after the reset', async () => {
    const investor = await createThrottledInvestor();
    expect(await investor.getPortfolio()).toMatchObject({
      total: '10000.00',
      connections: [{ state: 'active' }],
    });

    stack.standIns.snapTrade.state.interceptRequest = null;
    await shiftRateLimit('0 seconds');
    await runJobAfter(stack, MINUTE_MS);
    expect((await investor.getPortfolio()).total).toBe('10700.00');
  });

  it('refuses concurrent requests beyond the configured rate', async () => {
    const settings = { ...stack.context.settings, SNAPTRADE_REQUESTS_PER_MINUTE: 14 };
    const results = await Promise.allSettled(
      Array.from({ length: 30 }, () =>
        callBrokerage({ ...stack.context, settings }, async () => {}),
      ),
    );
    const sentCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(sentCount).toBeGreaterThan(0);
    expect(sentCount).toBeLessThanOrEqual(14);
  });
});

describe('the user secret', () => {
  it('is in no table, log line or reply after failures', async () => {
    const investor = await createLinkedInvestor(stack);
    const { userSecret } = await investor.getCredentials();
    failRequests(stack, '/', 500);
    await runJobAfter(stack, DAY_MS);
    const responses = [
      await investor.sendRequest('POST', '/brokerages/link'),
      await investor.sendRequest('POST', '/brokerages/confirm'),
      await investor.sendRequest('POST', `/brokerages/${investor.connection.id}/retry`),
      await investor.sendRequest('GET', '/portfolio'),
    ];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 503, 200, 200]);
    expect(stack.logLines.join()).toContain('SnapTrade connections returned 500');
    expect([...stack.logLines, ...responses.map(({ body }) => body)].join()).not.toContain(
      userSecret,
    );
    expect(await findTablesContaining(stack, [userSecret])).toEqual([]);
  });

  it('is not in the error when the SDK itself throws', async () => {
    const credentials = await (await createLinkedInvestor(stack)).getCredentials();
    failRequests(stack, '/', 200, { 'content-encoding': 'gzip' });
    const error = await stack.context.brokerage
      .listConnections(credentials)
      .catch((reason) => reason);
    expect(error.message).toContain('got no response');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(credentials.userSecret);
  });
});

describe('when the server is killed in mid-sync', () => {
  async function killServerDuringSync(connectionId) {
    const blockedRequest = blockNextRequest(stack, 'positions');
    await queueSync(stack.context.database, connectionId, stack.clock.now());
    const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
      env: { ...process.env, ...stack.environment, PORT: '0', LOG_LEVEL: 'silent' },
      stdio: 'inherit',
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    const exit = once(server, 'exit');
    await Promise.race([blockedRequest, exit]);
    server.kill('SIGKILL');
    await exit;
  }

  it('another process completes the sync while the killed job is still locked', async () => {
    // The child process runs on the system clock.
    stack.clock.freezeAt(Date.now());
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 700;
    await killServerDuringSync(investor.connection.id);
    expect((await investor.getPortfolio()).total).toBe('10000.00');

    await runJobAfter(stack, 5 * MINUTE_MS);
    const lockedJobs = await stack.context.database.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sync-brokerage' AND locked_at IS NOT NULL",
    );
    expect(lockedJobs.rowCount).toBe(1);
    expect((await investor.getPortfolio()).total).toBe('10700.00');
  });
});
