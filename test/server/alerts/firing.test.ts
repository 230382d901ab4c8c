import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpSharedStack } from '../support/testStack';
import {
  MONDAY,
  PERCENT_ABOVE_5,
  PERCENT_BELOW_5,
  startScenario,
  TUESDAY,
  WEDNESDAY,
} from './support/alertScenario';

const stack = setUpSharedStack();

afterEach(() => vi.restoreAllMocks());

describe('a price alert above 100', () => {
  async function startWithAlert(options?) {
    const scenario = await startScenario(stack, options);
    return { ...scenario, alert: await scenario.createAlert() };
  }

  it.each(['101', '100'])('created at 99, fires when the first check sees %s', async (price) => {
    const scenario = await startWithAlert();
    await scenario.checkPrices(price);
    expect(await scenario.listAlerts()).toMatchObject([
      { state: 'triggered', lastTriggeredAt: MONDAY },
    ]);
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('fires once in each session that has a crossing', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('99', '101', '99', '102');
    stack.clock.freezeAt(TUESDAY);
    await scenario.checkPrices('103', '104');
    stack.clock.freezeAt(WEDNESDAY);
    await scenario.checkPrices('99', '101');
    expect(scenario.listPushes().map(({ sentAt }) => sentAt)).toEqual([MONDAY, WEDNESDAY]);
  });

  it('returns to active in the next session', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('101');
    stack.clock.freezeAt(TUESDAY);
    await scenario.checkPrices('103');
    expect(await scenario.listStates()).toEqual(['active']);
  });

  it('fires at the first check when it closes at 99 and opens at 105', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('99');
    stack.clock.freezeAt('2027-01-05T14:31:00Z');
    await scenario.checkPrices('105');
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('fires on an opening gap although it also fired the day before', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('101', '99');
    stack.clock.freezeAt(TUESDAY);
    await scenario.checkPrices('105');
    expect(scenario.listPushes()).toHaveLength(2);
  });

  it('created at 105, waits for the next crossing', async () => {
    const scenario = await startWithAlert({ price: '105' });
    await scenario.checkPrices('106', '100', '103', '99', '102');
    expect(await scenario.listEvents()).toMatchObject([{ last: '102' }]);
  });

  it('does not fire for a crossing that happened before it was created', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('99');
    await scenario.setPrice('105');
    await scenario.createAlert();
    await scenario.runCheck();
    expect(await scenario.listStates()).toEqual(['triggered', 'active']);
  });

  it('fires when it was created during a dip between two checks', async () => {
    const scenario = await startWithAlert({ price: '102' });
    await scenario.checkPrices('102');
    await scenario.setPrice('99');
    await scenario.createAlert();
    await scenario.checkPrices('101');
    expect(await scenario.listStates()).toEqual(['active', 'triggered']);
  });

  it('fires on the closing print, in that session', async () => {
    const scenario = await startWithAlert({ now: '2027-01-04T20:59:00Z' });
    await scenario.checkPrices('99');
    stack.clock.freezeAt('2027-01-04T21:01:00Z');
    await scenario.checkPrices('101');
    expect(await scenario.listEvents()).toMatchObject([{ id: `${scenario.alert.id}:2027-01-04` }]);
  });

  it('does not fire again in a session after a pause and a resume', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('101', '99');
    await scenario.updateAlert(scenario.alert, { isPaused: true });
    await scenario.updateAlert(scenario.alert, { isPaused: false });
    expect(await scenario.listStates()).toEqual(['triggered']);
  });

  it('does not fire again in a session after being deleted and created again', async () => {
    const scenario = await startWithAlert();
    await scenario.checkPrices('101', '99');
    await scenario.sendRequest('DELETE', `/alerts/${scenario.alert.id}`);
    await scenario.createAlert({ id: scenario.alert.id });
    await scenario.checkPrices('101');
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('ignores a crossing that happened while it was paused', async () => {
    const scenario = await startWithAlert();
    await scenario.updateAlert(scenario.alert, { isPaused: true });
    await scenario.checkPrices('101');
    await scenario.updateAlert(scenario.alert, { isPaused: false });
    await scenario.checkPrices('102');
    expect(await scenario.listStates()).toEqual(['active']);
  });

  it('checks a London listing while New York is closed', async () => {
    const scenario = await startWithAlert({ suffix: '.L', now: '2027-01-04T08:45:00Z' });
    await scenario.checkPrices('101');
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('starts a coin’s next session at midnight UTC, also on a weekend', async () => {
    const scenario = await startWithAlert({ suffix: '-USD', now: '2027-01-09T23:50:00Z' });
    await scenario.checkPrices('101', '99');
    stack.clock.freezeAt('2027-01-10T00:10:00Z');
    await scenario.checkPrices('101');
    expect(scenario.listPushes()).toHaveLength(2);
  });

  it('keeps its last-checked time while the market is closed', async () => {
    const scenario = await startWithAlert();
    await scenario.runCheck();
    stack.clock.freezeAt('2027-01-09T16:00:00Z');
    await scenario.runCheck();
    expect(await scenario.listAlerts()).toMatchObject([{ lastCheckedAt: MONDAY }]);
  });
});

describe('a price alert below 90', () => {
  it('fires when the price falls to it', async () => {
    const scenario = await startScenario(stack, { price: '89' });
    await scenario.createAlert({ comparator: 'below', threshold: '90' });
    await scenario.checkPrices('88', '91', '90.01', '90');
    expect(await scenario.listEvents()).toMatchObject([{ last: '90' }]);
  });
});

describe('a percent alert of 5', () => {
  it.each([
    ['3.15', ['triggered', 'active']],
    ['3.14', ['active', 'active']],
    ['2.86', ['active', 'active']],
    ['2.85', ['active', 'triggered']],
  ])('from 3.00 to %s leaves above and below %j', async (price, expectedStates) => {
    const scenario = await startScenario(stack, { price: '3' });
    await scenario.createAlert(PERCENT_ABOVE_5);
    await scenario.createAlert(PERCENT_BELOW_5);
    await scenario.checkPrices(price);
    expect(await scenario.listStates()).toEqual(expectedStates);
  });

  it('does not fire without a previous close', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlert(PERCENT_ABOVE_5);
    await scenario.setPrice('110', '0');
    await scenario.runCheck();
    expect(await scenario.listAlerts()).toMatchObject([{ state: 'active', lastCheckedAt: MONDAY }]);
  });

  it('does not fire when today’s first check still sees yesterday’s quote', async () => {
    const scenario = await startScenario(stack, { price: '100' });
    await scenario.createAlert(PERCENT_ABOVE_5);
    await scenario.setPrice('106');
    const [mondayQuote] = (await stack.context.market.getQuotes([scenario.symbol])).values();
    const laggingQuote = { ...mondayQuote, marketState: 'open', staleAt: null } as const;
    vi.spyOn(stack.context.market, 'getQuotes').mockResolvedValue(
      new Map([[scenario.symbol, laggingQuote]]),
    );

    stack.clock.freezeAt('2027-01-05T14:30:00Z');
    await scenario.runCheck();
    expect(await scenario.listEvents()).toEqual([]);
  });

  it('created after the close, does not fire on that day’s change', async () => {
    const scenario = await startScenario(stack, { now: '2027-01-04T23:00:00Z' });
    await scenario.setPrice('106', '100');
    await scenario.createAlert(PERCENT_ABOVE_5);
    await scenario.runCheck();
    expect(await scenario.listEvents()).toEqual([]);
  });
});
