import { describe, expect, it } from 'vitest';

import { NATURAL_LANGUAGE } from '../../fixtures/alerts';
import { signIn } from '../accounts/signInFlow';
import { setUpSharedStack } from '../support/testStack';
import { startScenario, TUESDAY, WEDNESDAY } from './support/alertScenario';

const stack = setUpSharedStack();

describe('plan limits', () => {
  it('admits exactly 10 of a free user’s concurrent alerts', async () => {
    const scenario = await startScenario(stack);
    const responses = await Promise.all(Array.from({ length: 14 }, () => scenario.postAlert()));
    const statuses = responses.map(({ statusCode }) => statusCode).sort();
    expect(statuses).toEqual([...Array(10).fill(200), ...Array(4).fill(403)]);
  });

  it('accepts a retry at the limit', async () => {
    const scenario = await startScenario(stack);
    const alerts = await scenario.createAlerts(10);
    expect((await scenario.postAlert({ id: alerts[9].id })).statusCode).toBe(200);
  });

  it('refuses a paying user’s 101st alert without offering an upgrade', async () => {
    const scenario = await startScenario(stack, { tier: 'live' });
    await scenario.createAlerts(100);
    expect((await scenario.postAlert()).json().code).toBe('alert_limit_reached');
  });

  it.each(['free', 'live'])('refuses a natural-language alert on %s', async (tier) => {
    const scenario = await startScenario(stack, { tier });
    expect((await scenario.postAlert(NATURAL_LANGUAGE)).statusCode).toBe(403);
  });

  it('refuses an edit that makes a free alert natural-language', async () => {
    const scenario = await startScenario(stack);
    const response = await scenario.updateAlert(await scenario.createAlert(), NATURAL_LANGUAGE);
    expect(response.statusCode).toBe(403);
  });

  it('fires a natural-language alert on AI', async () => {
    const scenario = await startScenario(stack, { tier: 'ai' });
    await scenario.createAlert(NATURAL_LANGUAGE);
    await scenario.checkPrices('101');
    expect(await scenario.listAlerts()).toMatchObject([
      { ...NATURAL_LANGUAGE, state: 'triggered' },
    ]);
  });
});

describe('a downgrade', () => {
  const TEN_ACTIVE = Array(10).fill('active');

  async function startDowngraded() {
    const scenario = await startScenario(stack, { tier: 'live' });
    const alerts = await scenario.createAlerts(12);
    await scenario.setTier('free');
    return { ...scenario, alerts };
  }

  it('keeps the 10 oldest alerts active and locks the rest', async () => {
    const scenario = await startDowngraded();
    expect(await scenario.listStates()).toEqual([...TEN_ACTIVE, 'locked', 'locked']);
  });

  it('stops locked alerts from firing', async () => {
    const scenario = await startDowngraded();
    await scenario.checkPrices('101');
    expect(scenario.listPushes()).toHaveLength(10);
  });

  it('unlocks the next oldest alert when one is deleted', async () => {
    const scenario = await startDowngraded();
    await scenario.sendRequest('DELETE', `/alerts/${scenario.alerts[0].id}`);
    expect(await scenario.listStates()).toEqual([...TEN_ACTIVE, 'locked']);
  });

  it('keeps an edited alert locked', async () => {
    const scenario = await startDowngraded();
    const response = await scenario.updateAlert(scenario.alerts[11], { threshold: '105' });
    expect(response.json().state).toBe('locked');
  });

  it('locks natural-language alerts on Live', async () => {
    const scenario = await startScenario(stack, { tier: 'ai' });
    await scenario.createAlert(NATURAL_LANGUAGE);
    await scenario.setTier('live');
    expect(await scenario.listStates()).toEqual(['locked']);
  });

  it('also happens when the plan expires', async () => {
    const scenario = await startScenario(stack, { tier: 'live' });
    await scenario.setTier('live', TUESDAY);
    await scenario.createAlerts(11);
    stack.clock.freezeAt(WEDNESDAY);
    await stack.jobs.runJob('expire-plans');
    expect(await scenario.listStates()).toEqual([...TEN_ACTIVE, 'locked']);
  });
});

describe('an upgrade', () => {
  it('restores each earlier state', async () => {
    const scenario = await startScenario(stack, { tier: 'ai' });
    await scenario.createAlert(NATURAL_LANGUAGE);
    await scenario.createAlert({ ...NATURAL_LANGUAGE, isPaused: true });
    await scenario.createAlert({ ...NATURAL_LANGUAGE, threshold: '110' });
    await scenario.checkPrices('101');
    await scenario.setTier('free');
    await scenario.setTier('ai');
    expect(await scenario.listStates()).toEqual(['triggered', 'paused', 'active']);
  });

  it('ignores a crossing that happened while the alert was locked', async () => {
    const scenario = await startScenario(stack, { tier: 'ai' });
    await scenario.createAlert(NATURAL_LANGUAGE);
    await scenario.setTier('free');
    await scenario.checkPrices('101');
    await scenario.setTier('ai');
    await scenario.checkPrices('102');
    expect(await scenario.listStates()).toEqual(['active']);
  });
});

describe('signing in', () => {
  async function startGuestAndAccount() {
    return {
      guest: await startScenario(stack),
      account: await startScenario(stack, { tier: 'live' }),
    };
  }

  it('gives the account the guest’s alerts and history', async () => {
    const { guest, account } = await startGuestAndAccount();
    await guest.createAlert();
    await guest.checkPrices('101');
    await signIn(stack, account.email, guest);
    expect(await account.listStates()).toEqual(['triggered']);
    expect(await account.listEvents()).toHaveLength(1);
  });

  it('keeps pushing to the guest’s device after the guest is deleted', async () => {
    const { guest, account } = await startGuestAndAccount();
    await guest.createAlert();
    await signIn(stack, account.email, guest);
    await guest.checkPrices('101');
    expect(guest.listPushes()).toHaveLength(1);
  });

  it('and out again stops the pushes, although the device did not register in between', async () => {
    const { guest, account } = await startGuestAndAccount();
    await account.createAlert();
    const session = await signIn(stack, account.email, guest);
    await session.sendRequest('DELETE', '/auth/session');
    await account.checkPrices('101');
    expect(guest.listPushes()).toEqual([]);
  });

  it('replaces the account’s copy of an alert in place', async () => {
    const { guest, account } = await startGuestAndAccount();
    const [shared, newer] = await account.createAlerts(2);
    await guest.createAlert({ id: shared.id, threshold: '120' });
    await signIn(stack, account.email, guest);
    expect(await account.listAlerts()).toMatchObject([{ id: shared.id, threshold: '120' }, newer]);
  });
});
