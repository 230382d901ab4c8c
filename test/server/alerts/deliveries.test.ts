import { afterEach, describe, expect, it, vi } from 'vitest';

import { createGuestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { ONE_MINUTE_LATER, startScenario, WEDNESDAY } from './support/alertScenario';

const stack = setUpSharedStack();

afterEach(() => {
  setGatewayOutage(false);
  vi.restoreAllMocks();
});

function setGatewayOutage(outage: boolean) {
  stack.standIns.push.switches.outage = outage;
}

/** The next check fires the alert. */
async function startBeforeFiring(options?) {
  const scenario = await startScenario(stack, options);
  const alert = await scenario.createAlert();
  await scenario.setPrice('101');
  return { ...scenario, eventId: `${alert.id}:2027-01-04` };
}

describe('a push', () => {
  it('to iOS names the app and carries the stock in `data.body`', async () => {
    const { symbol, eventId, ...scenario } = await startBeforeFiring();
    await scenario.runCheck();
    expect(scenario.listPushes()).toMatchObject([
      {
        platform: 1,
        topic: 'app.tickpane',
        push_type: 'alert',
        collapse_id: eventId,
        title: `${symbol} rose to 100.00`,
        message: 'Traded at 101.00, +2.02% on the day',
        data: { body: { eventId, symbol } },
      },
    ]);
  });

  it('to Android has a tag and a channel, and no topic', async () => {
    const scenario = await startBeforeFiring({ platform: 'android' });
    await scenario.runCheck();
    const [push] = scenario.listPushes();
    const notification = { tag: scenario.eventId, channel_id: 'alerts' };
    expect(push).toMatchObject({ platform: 2, android: { ttl: '86400s', notification } });
    expect(push).not.toHaveProperty('topic');
  });

  it('is sent for each of more firings than one gateway request can hold', async () => {
    const users = [
      await startScenario(stack, { tier: 'live' }),
      await startScenario(stack, { tier: 'live' }),
    ];
    for (const user of users) {
      await user.createAlerts(55);
      await user.setPrice('101');
    }
    await stack.jobs.runJob('check-alerts');
    expect(users.map((user) => user.listPushes().length)).toEqual([55, 55]);
  });

  it('is sent once when the gateway recovers from a long outage', async () => {
    const scenario = await startBeforeFiring();
    setGatewayOutage(true);
    for (let checkCount = 0; checkCount < 12; checkCount++) await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);

    setGatewayOutage(false);
    await scenario.runCheck();
    await scenario.runCheck();
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('is dropped after a day, leaving the firing in the history', async () => {
    const scenario = await startBeforeFiring();
    setGatewayOutage(true);
    await scenario.runCheck();
    setGatewayOutage(false);
    stack.clock.freezeAt(WEDNESDAY);
    await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);
    expect(await scenario.listEvents()).toHaveLength(1);
  });
});

describe('a push token', () => {
  it.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
    'is removed after "%s"',
    async (error) => {
      const scenario = await startBeforeFiring();
      stack.standIns.push.tokenErrors.set(scenario.pushToken, error);
      await scenario.runCheck();
      const { rowCount } = await stack.context.database.query(
        'SELECT FROM push_tokens WHERE token = $1',
        [scenario.pushToken],
      );
      expect(rowCount).toBe(0);
    },
  );

  it('is kept and retried after any other error', async () => {
    const scenario = await startBeforeFiring();
    stack.standIns.push.tokenErrors.set(scenario.pushToken, 'TooManyRequests');
    await scenario.runCheck();
    stack.standIns.push.tokenErrors.clear();
    await scenario.runCheck();
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('gets nothing after its device registers a new one', async () => {
    const scenario = await startBeforeFiring();
    await scenario.sendRequest('PUT', '/push-token', { platform: 'ios', token: 'rotated' });
    await scenario.runCheck();
    const pushes = stack.standIns.push.pushes.filter(
      (push) => push.collapse_id === scenario.eventId,
    );
    expect(pushes).toMatchObject([{ tokens: ['rotated'] }]);
  });

  it('gets nothing for its previous user', async () => {
    const scenario = await startBeforeFiring();
    const nextUser = await createGuestSession(stack);
    await nextUser.sendRequest('PUT', '/push-token', {
      platform: 'ios',
      token: scenario.pushToken,
    });
    await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);
  });

  it('gets nothing after signing out', async () => {
    const scenario = await startBeforeFiring({ tier: 'live' });
    await scenario.sendRequest('DELETE', '/auth/session');
    await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);
  });
});

describe('a device’s claim', () => {
  it('is refused for a push that was sent', async () => {
    const scenario = await startBeforeFiring();
    await scenario.runCheck();
    expect(await scenario.claimEvents()).toEqual({ pushedIds: [scenario.eventId], claimedIds: [] });
  });

  it('is granted for an unsent push, also when repeated', async () => {
    const scenario = await startBeforeFiring();
    setGatewayOutage(true);
    await scenario.runCheck();
    await scenario.claimEvents();
    expect(await scenario.claimEvents()).toEqual({ pushedIds: [], claimedIds: [scenario.eventId] });
  });

  it('cancels the push', async () => {
    const scenario = await startBeforeFiring();
    setGatewayOutage(true);
    await scenario.runCheck();
    await scenario.claimEvents();
    setGatewayOutage(false);
    await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);
  });

  it('cannot cancel another user’s push', async () => {
    const scenario = await startBeforeFiring();
    setGatewayOutage(true);
    await scenario.runCheck();
    const claim = { token: scenario.pushToken, eventIds: [scenario.eventId] };
    await (await createGuestSession(stack)).sendRequest('POST', '/alerts/claims', claim);
    setGatewayOutage(false);
    await scenario.runCheck();
    expect(scenario.listPushes()).toHaveLength(1);
  });
});

describe('a push whose outcome is unknown', () => {
  async function startAfterTimeout() {
    const scenario = await startBeforeFiring();
    vi.spyOn(stack.context.pushSender, 'sendMessages').mockImplementationOnce(async (messages) =>
      messages.map(({ deliveryId }) => ({ deliveryId, outcome: 'unknown' })),
    );
    await scenario.runCheck();
    return scenario;
  }

  it('is never sent again', async () => {
    const scenario = await startAfterTimeout();
    stack.clock.freezeAt(ONE_MINUTE_LATER);
    await scenario.runCheck();
    expect(scenario.listPushes()).toEqual([]);
  });

  it('cannot be claimed, because the device may have shown it', async () => {
    const scenario = await startAfterTimeout();
    stack.clock.freezeAt(ONE_MINUTE_LATER);
    expect(await scenario.claimEvents()).toEqual({ pushedIds: [], claimedIds: [] });
  });

  it('stays in the history', async () => {
    const scenario = await startAfterTimeout();
    expect(await scenario.listEvents()).toMatchObject([{ id: scenario.eventId }]);
  });
});

describe('a server without a gateway', () => {
  const stackWithoutGateway = setUpSharedStack({ environment: { PUSH_GATEWAY_URL: '' } });

  it('leaves each firing for the device to claim', async () => {
    const scenario = await startScenario(stackWithoutGateway);
    await scenario.createAlert();
    await scenario.checkPrices('101');
    expect((await scenario.claimEvents()).claimedIds).toHaveLength(1);
  });
});
