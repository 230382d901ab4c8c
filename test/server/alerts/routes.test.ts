import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { NATURAL_LANGUAGE } from '../../fixtures/alerts';
import { setUpSharedStack } from '../support/testStack';
import { PERCENT_ABOVE_5, startScenario } from './support/alertScenario';

const stack = setUpSharedStack();

describe('creating an alert', () => {
  it('returns the record with a normalized symbol and threshold', async () => {
    const scenario = await startScenario(stack);
    const id = randomUUID();
    expect(await scenario.createAlert({ id, symbol: 'brk.b', threshold: '4.50' })).toMatchObject({
      id,
      type: 'price',
      symbol: 'BRK-B',
      comparator: 'above',
      threshold: '4.5',
      text: null,
      state: 'active',
      lastTriggeredAt: null,
      serverId: expect.any(String),
    });
  });

  it('makes one alert from concurrent retries', async () => {
    const scenario = await startScenario(stack);
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => scenario.createAlert({ id })));
    expect(await scenario.listAlerts()).toHaveLength(1);
  });

  it('does not let a late retry undo an edit', async () => {
    const scenario = await startScenario(stack);
    const alert = await scenario.createAlert();
    await scenario.updateAlert(alert, { threshold: '110' });
    expect(await scenario.createAlert({ id: alert.id })).toMatchObject({ threshold: '110' });
  });

  it('accepts an id that another user also has', async () => {
    const alert = await (await startScenario(stack)).createAlert();
    const restored = await (await startScenario(stack)).createAlert({ id: alert.id });
    expect(restored.serverId).not.toBe(alert.serverId);
  });

  it('does not fire an alert again that fired this session under another user', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlert({ ...PERCENT_ABOVE_5, lastTriggeredSession: '2027-01-04' });
    await scenario.checkPrices('110');
    expect(scenario.listPushes()).toEqual([]);
  });

  it('refuses a symbol that has no price', async () => {
    const response = await (await startScenario(stack)).postAlert({ symbol: 'NOSUCH' });
    expect([response.statusCode, response.json().code]).toEqual([422, 'price_unavailable']);
  });

  it.each([
    { id: 'not-a-uuid' },
    { type: 'volume' },
    { threshold: '0' },
    { threshold: '-5' },
    { type: 'percent', comparator: 'below', threshold: '100' },
    { threshold: '1e400' },
    { threshold: '9'.repeat(13) },
    { lastTriggeredSession: '2027-02-30' },
    { lastTriggeredSession: '0000-01-01' },
    { ...NATURAL_LANGUAGE, text: 'a\0b' },
    { ...NATURAL_LANGUAGE, text: 'a'.repeat(201) },
  ])('refuses invalid input %#', async (overrides) => {
    const scenario = await startScenario(stack, { tier: 'ai' });
    expect((await scenario.postAlert(overrides)).statusCode).toBe(400);
  });
});

describe('changing an alert', () => {
  it('fires at the edited threshold', async () => {
    const scenario = await startScenario(stack);
    await scenario.updateAlert(await scenario.createAlert(), { threshold: '105' });
    await scenario.checkPrices('101', '106');
    expect(await scenario.listEvents()).toMatchObject([{ threshold: '105', last: '106' }]);
  });

  it('loses no crossing when an edit is retried', async () => {
    const scenario = await startScenario(stack);
    const alert = await scenario.createAlert();
    await scenario.updateAlert(alert, { threshold: '105' });
    await scenario.setPrice('106');
    await scenario.updateAlert(alert, { threshold: '105' });
    await scenario.runCheck();
    expect(await scenario.listStates()).toEqual(['triggered']);
  });

  it('refuses a body whose id differs from the path', async () => {
    const scenario = await startScenario(stack);
    const response = await scenario.updateAlert(await scenario.createAlert(), { id: randomUUID() });
    expect(response.statusCode).toBe(400);
  });

  it('keeps the history of a deleted alert', async () => {
    const scenario = await startScenario(stack);
    const alert = await scenario.createAlert();
    await scenario.checkPrices('101');
    await scenario.sendRequest('DELETE', `/alerts/${alert.id}`);
    expect(await scenario.listAlerts()).toEqual([]);
    expect(await scenario.listEvents()).toHaveLength(1);
  });

  it('leaves another user’s alert with the same id untouched', async () => {
    const owner = await startScenario(stack);
    const otherUser = await startScenario(stack);
    const alert = await owner.createAlert();
    await otherUser.updateAlert(alert, { threshold: '1' });
    await otherUser.sendRequest('DELETE', `/alerts/${alert.id}`);
    expect(await owner.listAlerts()).toEqual([alert]);
  });
});

describe('pruning', () => {
  it.each([
    ['2027-04-03T16:00:00Z', 1],
    ['2027-04-05T16:00:00Z', 0],
  ])('keeps a January 4 firing for 90 days: at %s, %i remain', async (now, expectedCount) => {
    const scenario = await startScenario(stack);
    await scenario.createAlert();
    await scenario.checkPrices('101');
    stack.clock.freezeAt(now);
    await stack.jobs.runJob('prune-alerts');
    expect(await scenario.listEvents()).toHaveLength(expectedCount);
  });

  it('stops tracking only the symbols that have no alert left', async () => {
    const kept = await startScenario(stack);
    const emptied = await startScenario(stack);
    await kept.createAlert();
    await emptied.sendRequest('DELETE', `/alerts/${(await emptied.createAlert()).id}`);
    await stack.jobs.runJob('prune-alerts');
    const { rows } = await stack.context.database.query(
      'SELECT symbol FROM alert_symbols WHERE symbol = ANY($1)',
      [[kept.symbol, emptied.symbol]],
    );
    expect(rows).toEqual([{ symbol: kept.symbol }]);
  });
});
