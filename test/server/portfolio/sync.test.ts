import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tickpane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildAccount, buildPosition } from '../../../dev/server/snaptrade/wireFormat';
import { setUpSharedStack } from '../support/testStack';
import {
  blockNextRequest,
  buildBasicAccount,
  createInvestor,
  createLinkedInvestor,
  recordRequests,
  resetBrokerageState,
  runJobAfter,
} from './investor';

const stack = setUpSharedStack();
beforeEach(() => resetBrokerageState(stack));

async function importAccounts(...accounts) {
  const investor = await createInvestor(stack);
  await investor.linkBrokerage(accounts);
  return investor.getPortfolio();
}

describe('importing accounts', () => {
  it('counts a sweep fund once and gives a bond the remainder', async () => {
    const positions = [
      buildPosition('SWEEP', 2500, 1, { kind: 'mutualfund', cash_equivalent: true }),
      buildPosition('912828XY', 5000, '98.50', { kind: 'other' }),
    ];
    expect(
      await importAccounts(buildAccount({ cash: { USD: 3000 }, total: 7925, positions })),
    ).toMatchObject({
      total: '7925.00',
      allocation: [{ symbol: '912828XY', marketValue: '4925.00' }],
    });
  });

  it('uses the brokerage total when holdings are unavailable', async () => {
    const overrides = { sync_status: { holdings: { holdings_unavailable: true } } };
    expect((await importAccounts(buildAccount({ total: 81_250.5, overrides }))).total).toBe(
      '81250.50',
    );
  });

  it('omits credit lines and closed accounts', async () => {
    const portfolio = await importAccounts(
      buildBasicAccount(),
      buildBasicAccount({ overrides: { account_category: 'LOC' } }),
      buildBasicAccount({ overrides: { status: 'closed' } }),
    );
    expect(portfolio.total).toBe('10000.00');
  });

  it.each([
    ['BRK.B', 'stock', 'BRK-B'],
    ['BTC', 'crypto', 'BTC-USD'],
  ])('matches %s (%s) to the listing %s', async (symbol, kind, expected) => {
    const account = buildAccount({ positions: [buildPosition(symbol, 1, 500, { kind })] });
    expect((await importAccounts(account)).allocation[0].quoteSymbol).toBe(expected);
  });

  it('lists cash in a currency with no rate as not converted', async () => {
    expect(await importAccounts(buildAccount({ cash: { USD: 1000, ISK: 150_000 } }))).toMatchObject(
      {
        total: '1000.00',
        unconverted: [{ currency: 'ISK', amount: '150000.00' }],
      },
    );
  });

  it('waits until SnapTrade has loaded the holdings', async () => {
    const overrides = { sync_status: { holdings: { initial_sync_completed: false } } };
    const investor = await createLinkedInvestor(stack, buildBasicAccount({ overrides }));
    expect(await investor.getPortfolio()).toMatchObject({
      accounts: [],
      connections: [{ state: 'linking' }],
    });

    investor.account.overrides = {};
    await runJobAfter(stack, MINUTE_MS);
    expect((await investor.getPortfolio()).total).toBe('10000.00');
  });
});

describe('an account that is linked twice', () => {
  async function linkTwice() {
    const investor = await createLinkedInvestor(stack);
    await investor.linkBrokerage([buildBasicAccount({ number: investor.account.number })]);
    return investor;
  }

  it('is counted once', async () => {
    expect((await (await linkTwice()).getPortfolio()).total).toBe('10000.00');
  });

  it('marks only the second connection as a duplicate', async () => {
    const investor = await linkTwice();
    const originals = (await investor.getConnections()).filter(({ isDuplicate }) => !isDuplicate);
    expect(originals).toMatchObject([{ id: investor.connection.id }]);
  });

  it('moves to the remaining connection after a disconnect', async () => {
    const investor = await linkTwice();
    await investor.sendRequest('DELETE', `/brokerages/${investor.connection.id}`);
    await stack.jobs.drainQueue();
    expect((await investor.getPortfolio()).total).toBe('10000.00');
  });

  it('is not confused with a sibling that has the same masked number', async () => {
    const overrides = { number: '****1234', institution_account_id: null };
    const accounts = [buildBasicAccount({ overrides }), buildBasicAccount({ overrides })];
    expect((await importAccounts(...accounts)).total).toBe('20000.00');
  });

  it('does not swap with such a sibling when SnapTrade changes their order', async () => {
    const overrides = { number: '****1234', institution_account_id: null };
    const accounts = [100, 200].map((USD) => buildAccount({ cash: { USD }, overrides }));
    const investor = await createInvestor(stack);
    const connection = await investor.linkBrokerage(accounts);
    const expected = (await investor.getPortfolio()).accounts;

    accounts.reverse();
    await connection.runSync();
    expect((await investor.getPortfolio()).accounts).toEqual(expected);
  });
});

describe('the sync schedule', () => {
  it('reads holdings four times a day and activities once', async () => {
    await createLinkedInvestor(stack);
    const paths = recordRequests(stack);
    for (let hour = 0; hour < 24; hour++) await runJobAfter(stack, HOUR_MS);

    const countRequests = (pathPart) => paths.filter((path) => path.includes(pathPart)).length;
    expect([countRequests('positions'), countRequests('activities')]).toEqual([4, 1]);
  });

  it('stops on a downgrade and resumes on an upgrade', async () => {
    const investor = await createLinkedInvestor(stack);
    const paths = recordRequests(stack);
    await investor.setTier('free');
    await runJobAfter(stack, DAY_MS);
    await investor.connection.runSync();
    expect(paths).toEqual([]);

    await investor.setTier('live');
    await runJobAfter(stack, 0);
    expect((await investor.getPortfolio()).holdingsAsOf).toBe('2027-01-07T16:00:00.000Z');
  });
});

describe('concurrent syncs', () => {
  it('show a reader one whole sync and no doubled rows', async () => {
    const investor = await createInvestor(stack);
    const accounts = [buildBasicAccount(), buildBasicAccount(), buildBasicAccount()];
    const connection = await investor.linkBrokerage(accounts);
    for (const account of accounts) account.positions[0].price = '110';

    let isSyncing = true;
    const syncs = Promise.all([connection.runSync(), connection.runSync()]);
    void syncs.finally(() => (isSyncing = false));
    while (isSyncing)
      expect(['30000.00', '33000.00']).toContain((await investor.getPortfolio()).total);

    const { total, holdings, history } = await investor.getPortfolio();
    expect([total, holdings.length, history.length]).toEqual(['33000.00', 3, 1]);
  });

  it('keep the newer result when the older sync finishes last', async () => {
    const investor = await createLinkedInvestor(stack);
    stack.clock.freezeAt('2027-01-07T15:00:00Z');
    const blockedRequest = blockNextRequest(stack, 'activities');
    const olderSync = investor.connection.runSync();
    const unblockRequest = await blockedRequest;

    stack.clock.freezeAt('2027-01-07T15:10:00Z');
    investor.account.positions[0].price = '110';
    await investor.connection.runSync();
    unblockRequest();
    await olderSync;
    expect((await investor.getPortfolio()).total).toBe('11000.00');
  });
});
