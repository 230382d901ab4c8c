import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpSharedStack } from '../support/testStack';
import { PERCENT_BELOW_5, startScenario, TUESDAY } from './support/alertScenario';

const BELOW_900 = { comparator: 'below', threshold: '900' };

describe('a stock that goes from 1,000 to 101 overnight', () => {
  const stack = setUpSharedStack();

  afterEach(() => vi.restoreAllMocks());

  async function startOvernight(rule) {
    const scenario = await startScenario(stack, { price: '1000' });
    const alert = await scenario.createAlert(rule);
    await scenario.runCheck();
    stack.clock.freezeAt(TUESDAY);
    return { ...scenario, alert };
  }

  function splitTenForOne(symbol) {
    const body = { numerator: 10, denominator: 1 };
    return stack.control.inject({ method: 'POST', url: `/splits/${symbol}`, body });
  }

  it('pauses a price alert and names the split', async () => {
    const scenario = await startOvernight(BELOW_900);
    await splitTenForOne(scenario.symbol);
    await scenario.checkPrices('101');
    expect(await scenario.listAlerts()).toMatchObject([
      { state: 'paused', splitRatio: '10-for-1' },
    ]);
    expect(scenario.listPushes()).toEqual([]);
  });

  it('resumes the paused alert with a new threshold', async () => {
    const scenario = await startOvernight(BELOW_900);
    await splitTenForOne(scenario.symbol);
    await scenario.checkPrices('101');
    await scenario.updateAlert(scenario.alert, { threshold: '90' });
    await scenario.checkPrices('89');
    expect(await scenario.listAlerts()).toMatchObject([{ state: 'triggered', splitRatio: null }]);
  });

  it('does not fire a percent alert while the previous close is unadjusted', async () => {
    const scenario = await startOvernight(PERCENT_BELOW_5);
    await splitTenForOne(scenario.symbol);
    await scenario.setPrice('101', '1000');
    await scenario.runCheck();
    await scenario.runCheck();
    expect(await scenario.listAlerts()).toMatchObject([
      { state: 'active', lastCheckedAt: TUESDAY },
    ]);
  });

  it('fires when there was no split', async () => {
    const scenario = await startOvernight(BELOW_900);
    await scenario.checkPrices('101');
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('defers the decision to the next check when the split lookup fails', async () => {
    const scenario = await startOvernight(BELOW_900);
    vi.spyOn(stack.context.market, 'getSplits').mockRejectedValue(new Error('Gateway timeout'));
    await scenario.checkPrices('101');
    expect(await scenario.listStates()).toEqual(['active']);

    vi.restoreAllMocks();
    await scenario.runCheck();
    expect(await scenario.listStates()).toEqual(['triggered']);
  });
});
