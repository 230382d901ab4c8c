import { HOUR_MS, PortfolioSchema, sumDecimals } from '@tickpane/core';
import * as v from 'valibot';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildAccount, buildPosition } from '../../../dev/server/snaptrade/wireFormat';
import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import {
  createInvestor,
  createLinkedInvestor,
  resetBrokerageState,
  runJobAfter,
  toInvestor,
} from './investor';

const stack = setUpSharedStack();
beforeEach(() => resetBrokerageState(stack));

async function createSampleInvestor() {
  const investor = toInvestor(stack, await createSampleSession(stack, 'live'));
  const initial = await investor.getPortfolio();
  const groupUrl = `/portfolio/groups/${initial.groups[0].id}`;
  const setExcluded = async (excluded) =>
    (await investor.sendRequest('PUT', groupUrl, { excluded })).json();
  return { ...investor, initial, groupUrl, setExcluded };
}

describe('GET /portfolio', () => {
  it('matches its schema', async () => {
    const { initial } = await createSampleInvestor();
    expect(v.parse(PortfolioSchema, initial)).toEqual(initial);
  });

  it('is empty for a user with no brokerage, whatever others hold', async () => {
    await createLinkedInvestor(stack);
    const portfolio = await (await createInvestor(stack)).getPortfolio();
    expect(portfolio).toMatchObject({
      connections: [],
      holdings: [],
      history: [],
      performance: null,
    });
  });

  it('reprices listed shares between syncs and gives both times', async () => {
    const account = buildAccount({ positions: [buildPosition('ACME', 10, 100)] });
    const investor = await createLinkedInvestor(stack, account);
    stack.clock.freezeAt('2027-01-06T17:00:00Z');
    await stack.control.inject({
      method: 'PUT',
      url: '/prices/ACME',
      body: { last: 103, prevClose: 100 },
    });
    expect(await investor.getPortfolio()).toMatchObject({
      total: '1030.00',
      dayGain: '30.00',
      holdingsAsOf: MARKET_OPEN_INSTANT,
      pricesAsOf: '2027-01-06T17:00:00.000Z',
    });
  });

  it('forbids HTTP caching', async () => {
    const response = await (await createInvestor(stack)).sendRequest('GET', '/portfolio');
    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('the box toggle', () => {
  it('takes a box of 10,000 out of 50,000, and the allocation still sums to 100', async () => {
    const investor = await createSampleInvestor();
    const { total, allocation } = await investor.setExcluded(true);
    expect([investor.initial.total, total]).toEqual(['50000.00', '40000.00']);
    expect(sumDecimals(allocation.map(({ percent }) => percent)).toFixed()).toBe('100');
  });

  it('corrects the past', async () => {
    const investor = await createSampleInvestor();
    const { history } = await investor.setExcluded(true);
    const differences = history.map(
      ({ value }, index) => investor.initial.history[index].value - value,
    );
    expect(Math.min(...differences)).toBeGreaterThan(9400);
  });

  it('changes nothing when it is turned on and off again', async () => {
    const investor = await createSampleInvestor();
    await investor.setExcluded(true);
    expect(await investor.setExcluded(false)).toEqual(investor.initial);
  });

  it('survives a sync', async () => {
    stack.clock.freezeAt('2027-01-09T15:00:00Z');
    const investor = await createSampleInvestor();
    const { performance } = await investor.setExcluded(true);
    await runJobAfter(stack, 24 * HOUR_MS);
    expect(await investor.getPortfolio()).toMatchObject({
      holdingsAsOf: '2027-01-10T15:00:00.000Z',
      total: '40000.00',
      performance,
    });
  });

  it('does not reach the box of another user', async () => {
    const { groupUrl } = await createSampleInvestor();
    const other = await createSampleInvestor();
    expect((await other.sendRequest('PUT', groupUrl, { excluded: true })).statusCode).toBe(404);
  });
});

describe('PUT /portfolio/currency', () => {
  it('switches the totals to the currency of a smaller account', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.linkBrokerage([buildAccount({ currency: 'GBP', cash: { GBP: 100 } })]);
    await stack.control.inject({ method: 'PUT', url: '/prices/USDGBP=X', body: { last: 0.8 } });
    const response = await investor.sendRequest('PUT', '/portfolio/currency', { currency: 'GBP' });
    expect(response.json()).toMatchObject({ currency: 'GBP', total: '8100.00' });
  });

  it('refuses a currency that no account has', async () => {
    const investor = await createLinkedInvestor(stack);
    const response = await investor.sendRequest('PUT', '/portfolio/currency', { currency: 'GBP' });
    expect(response.statusCode).toBe(422);
  });
});

describe('GET /portfolio/news', () => {
  it('covers every listed holding, newest first', async () => {
    const investor = await createSampleInvestor();
    const { news } = (await investor.sendRequest('GET', '/portfolio/news')).json();
    const heldSymbols = investor.initial.allocation.flatMap(({ quoteSymbol }) => quoteSymbol ?? []);
    const times = news.map(({ publishedAt }) => publishedAt);
    expect(new Set(news.map(({ symbol }) => symbol))).toEqual(new Set(heldSymbols));
    expect(times).toEqual(times.toSorted().reverse());
  });
});
