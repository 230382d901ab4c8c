import { DAY_MS, HOUR_MS, PortfolioDigestSchema, toInstant } from '@tickpane/core';
import * as v from 'valibot';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createAccountSession, createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';

const stack = setUpSharedStack();
let weekCount = 0;
let owner;

// Each test starts on a later Wednesday morning, because cached quotes never move back in time.
beforeEach(async () => {
  stack.clock.freezeAt(Date.parse(MARKET_OPEN_INSTANT) + weekCount++ * 7 * DAY_MS);
  await stack.context.database.query('DELETE FROM users');
  owner = await createSampleSession(stack, 'ai');
});
afterEach(() => vi.restoreAllMocks());

const getDigest = async (session, id = 'portfolio') =>
  (await session.sendRequest('GET', `/digests/${id}`)).json();
const getPortfolio = async () => (await owner.sendRequest('GET', '/portfolio')).json();

function runJobAfterClose() {
  stack.clock.freezeAt(stack.clock.now() + 6 * HOUR_MS);
  return stack.jobs.runJob('write-portfolio-digests');
}

async function listStoredDigests() {
  const { rows } = await stack.context.database.query('SELECT content FROM portfolio_digests');
  return rows.flatMap(({ content }) => content ?? []);
}

describe('a Portfolio Digest', () => {
  it('is written on first opening, with the figures of the Portfolio tab', async () => {
    const { dayGain, dayGainPct } = await getPortfolio();
    const digest = v.parse(PortfolioDigestSchema, await getDigest(owner));
    expect(digest).toMatchObject({ userId: owner.userId, dayGain, dayReturnPct: dayGainPct });
  });

  it('stays the same until the close', async () => {
    const digest = await getDigest(owner);
    stack.clock.freezeAt(stack.clock.now() + HOUR_MS);
    await stack.jobs.runJob('write-portfolio-digests');
    expect(await getDigest(owner)).toEqual(digest);
  });

  it('is written after the close, for AI subscribers only', async () => {
    await createSampleSession(stack, 'live');
    await getDigest(owner);
    await runJobAfterClose();
    expect(await listStoredDigests()).toMatchObject([
      { userId: owner.userId, generatedAt: toInstant(stack.clock.now()) },
    ]);
  });

  it('stays, with its date, when a new one cannot be made', async () => {
    const digest = await getDigest(owner);
    vi.spyOn(stack.context.market, 'getQuotes').mockResolvedValue(new Map());
    await runJobAfterClose();
    expect(await getDigest(owner)).toEqual(digest);
  });

  it('is rewritten without a box when the box is excluded', async () => {
    await getDigest(owner);
    const [box] = (await getPortfolio()).groups;
    await owner.sendRequest('PUT', `/portfolio/groups/${box.id}`, { excluded: true });
    expect(await getDigest(owner)).toMatchObject({
      dayReturnPct: (await getPortfolio()).dayGainPct,
      body: expect.not.stringContaining('SPX box'),
      notes: expect.arrayContaining([{ kind: 'excludedBoxes', groupCount: 1 }]),
    });
  });

  it('shares each symbol’s news between the users of one run', async () => {
    await createSampleSession(stack, 'ai');
    const getCompanyNews = vi.spyOn(stack.context.market, 'getCompanyNews');
    await runJobAfterClose();
    expect(await listStoredDigests()).toHaveLength(2);
    expect(getCompanyNews).toHaveBeenCalledTimes(3);
  });
});

describe('access to a Portfolio Digest', () => {
  it('is limited to its owner', async () => {
    const { id } = await getDigest(owner);
    const otherUser = await createAccountSession(stack, 'ai');
    expect((await getDigest(owner, id)).id).toBe(id);
    expect((await getDigest(otherUser, id)).code).toBe('not_found');
    expect((await stack.app.inject(`/digests/${id}`)).statusCode).toBe(401);
  });

  it('is locked by a downgrade and restored by an upgrade', async () => {
    const digest = await getDigest(owner);
    await owner.setTier('live');
    expect((await getDigest(owner)).code).toBe('tier_required');
    expect((await getDigest(owner, digest.id)).code).toBe('tier_required');
    await owner.setTier('ai');
    expect(await getDigest(owner)).toEqual(digest);
  });

  it('returns 404 for a subscriber with no brokerage', async () => {
    expect((await getDigest(await createAccountSession(stack, 'ai'))).code).toBe('not_found');
  });
});

describe.each([
  ['Delete synced data', async () => '/portfolio-data'],
  ['Disconnect', async () => `/brokerages/${(await getPortfolio()).connections[0].id}`],
])('%s', (_action, getUrl) => {
  const deleteData = async () => owner.sendRequest('DELETE', await getUrl());

  it('removes the digest', async () => {
    await getDigest(owner);
    await deleteData();
    expect((await getDigest(owner)).code).toBe('not_found');
    expect(await listStoredDigests()).toEqual([]);
  });

  it('is not undone by a job that has already read the portfolio', async () => {
    const getCompanyNews = vi.spyOn(stack.context.market, 'getCompanyNews');
    getCompanyNews.mockImplementationOnce(() => deleteData().then(() => []));
    await runJobAfterClose();
    expect(getCompanyNews).toHaveBeenCalled();
    expect(await listStoredDigests()).toEqual([]);
  });
});
