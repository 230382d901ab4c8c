import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildAccount,
  buildActivity,
  buildPosition,
} from '../../../dev/server/snaptrade/wireFormat';
import { setUpSharedStack } from '../support/testStack';
import {
  buildBasicAccount,
  createLinkedInvestor,
  resetBrokerageState,
  runJobAfter,
} from './investor';

const stack = setUpSharedStack();
beforeEach(() => resetBrokerageState(stack));

async function syncAfterClose(date) {
  stack.clock.freezeAt(`${date}T22:00:00Z`);
  await runJobAfter(stack, 0);
}

function setRate(currency, last) {
  return stack.control.inject({ method: 'PUT', url: `/prices/USD${currency}=X`, body: { last } });
}

const getPerformance = async (investor) => (await investor.getPortfolio()).performance.All;

describe('performance across syncs', () => {
  it('separates a deposit that is invested on the same day from the gain', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.account.positions = [buildPosition('UNLISTED', 150, 110)];
    await syncAfterClose('2027-01-07');

    investor.account.positions = [buildPosition('UNLISTED', 150, '104.50')];
    investor.account.activities = [
      buildActivity('CONTRIBUTION', 5000, '2027-01-07'),
      buildActivity('BUY', -5000, '2027-01-07'),
    ];
    await syncAfterClose('2027-01-08');
    expect(await investor.getPortfolio()).toMatchObject({
      estimatedDeposits: '0.00',
      performance: { All: { gain: '675.00', deposits: '5000.00', returnPct: '4.50' } },
    });
  });

  it('shows no gain for a deposit whose activity has not arrived', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 5000;
    await syncAfterClose('2027-01-07');
    await investor.connection.runSync();
    expect(await investor.getPortfolio()).toMatchObject({
      estimatedDeposits: '5000.00',
      performance: { All: { gain: '0.00', deposits: '5000.00', returnPct: '0.00' } },
    });
  });

  it('counts dividends and fees as return', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 250;
    investor.account.activities = [
      buildActivity('DIVIDEND', 300, '2027-01-07'),
      buildActivity('FEE', -50, '2027-01-07'),
    ];
    await syncAfterClose('2027-01-08');
    expect(await getPerformance(investor)).toMatchObject({ deposits: '0.00', returnPct: '2.50' });
  });

  it('reads every page of activities, and counts none twice on the next day', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.account.cash.USD = 2300;
    investor.account.activities = Array(2300).fill(buildActivity('CONTRIBUTION', 1, '2027-01-07'));
    await syncAfterClose('2027-01-08');
    await syncAfterClose('2027-01-11');
    expect(await getPerformance(investor)).toMatchObject({ deposits: '2300.00', gain: '0.00' });
  });

  it('finds a withdrawal from months without a sync', async () => {
    const investor = await createLinkedInvestor(stack);
    investor.account.positions = [buildPosition('UNLISTED', 60, 100)];
    investor.account.activities = [buildActivity('WITHDRAWAL', -4000, '2027-01-20')];
    await syncAfterClose('2027-05-03');
    await syncAfterClose('2027-05-04');
    expect(await getPerformance(investor)).toMatchObject({ deposits: '-4000.00', gain: '0.00' });
  });

  it('keeps the return when one of two brokerages is disconnected', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.linkBrokerage([buildBasicAccount()], 'Kestrel Invest');
    investor.account.positions[0].price = '110';
    await syncAfterClose('2027-01-07');

    await investor.sendRequest('DELETE', `/brokerages/${investor.connection.id}`);
    expect(await getPerformance(investor)).toMatchObject({
      deposits: '-11000.00',
      returnPct: '5.00',
    });
  });

  it('does not keep an unreported dividend as a deposit after a disconnect', async () => {
    const investor = await createLinkedInvestor(stack);
    await investor.linkBrokerage([buildBasicAccount()], 'Kestrel Invest');
    investor.account.cash.USD = 300;
    await syncAfterClose('2027-01-07');

    await investor.sendRequest('DELETE', `/brokerages/${investor.connection.id}`);
    expect(await investor.getPortfolio()).toMatchObject({
      estimatedDeposits: '0.00',
      performance: { All: { gain: '300.00' } },
    });
  });

  it('shows no gain when a position that had no price at linking gets one', async () => {
    const positions = [buildPosition('UNLISTED', 100, null)];
    const investor = await createLinkedInvestor(
      stack,
      buildAccount({ cash: { USD: 1000 }, positions }),
    );
    positions[0].price = '100';
    investor.account.activities = [buildActivity('INTEREST', 1, '2027-01-04')];
    await syncAfterClose('2027-01-07');
    await syncAfterClose('2027-02-01');
    expect(await getPerformance(investor)).toMatchObject({ gain: '0.00', returnPct: '0.00' });
  });

  it('values each past day at the exchange rate of that day', async () => {
    const investor = await createLinkedInvestor(stack);
    await setRate('JPY', 150);
    await investor.linkBrokerage([buildAccount({ currency: 'JPY', cash: { JPY: 150_000 } })]);

    stack.clock.freezeAt('2027-01-07T16:00:00Z');
    await setRate('JPY', 125);
    await runJobAfter(stack, 0);
    const { history } = await investor.getPortfolio();
    expect(history.map(({ value }) => value)).toEqual(['11000.00', '11200.00']);
  });

  it('converts a foreign deposit at the exchange rate of its own day', async () => {
    const investor = await createLinkedInvestor(stack);
    stack.clock.freezeAt('2027-01-07T16:00:00Z');
    await setRate('CAD', 1.25);
    investor.account.cash.CAD = 1000;
    await investor.connection.runSync();

    stack.clock.freezeAt('2027-01-08T16:00:00Z');
    await setRate('CAD', 1.6);
    const deposit = buildActivity('CONTRIBUTION', 1000, '2027-01-07');
    investor.account.activities = [{ ...deposit, currency: { code: 'CAD' } }];
    await investor.connection.runSync();
    expect(await getPerformance(investor)).toMatchObject({ deposits: '800.00', gain: '-175.00' });
  });
});
