import { randomUUID } from 'node:crypto';

import { buildAlertRule } from '../../../fixtures/alerts';
import { createAccountSession, createGuestSession } from '../../support/sessions';

/** 11:00 in New York. */
export const MONDAY = '2027-01-04T16:00:00.000Z';
export const ONE_MINUTE_LATER = '2027-01-04T16:01:00.000Z';
export const TUESDAY = '2027-01-05T16:00:00.000Z';
export const WEDNESDAY = '2027-01-06T16:00:00.000Z';

export const PERCENT_ABOVE_5 = { type: 'percent', comparator: 'above', threshold: '5' };
export const PERCENT_BELOW_5 = { type: 'percent', comparator: 'below', threshold: '5' };

let symbolCount = 0;

/** A new user with one device and a new symbol priced at `price`, starting at `now`. */
export async function startScenario(stack, options = {}) {
  const { price = '99', suffix = '', tier = 'free', platform = 'ios', now = MONDAY } = options;
  stack.clock.freezeAt(now);
  const symbol = `TEST${symbolCount++}${suffix}`;
  const pushToken = randomUUID();
  const session = await (tier === 'free'
    ? createGuestSession(stack)
    : createAccountSession(stack, tier));
  const getJson = async (url) => (await session.sendRequest('GET', url)).json();

  const scenario = {
    ...session,
    symbol,
    pushToken,
    buildInput: (overrides = {}) => ({
      id: randomUUID(),
      ...buildAlertRule({ symbol }),
      ...overrides,
    }),
    postAlert: (overrides = {}) =>
      session.sendRequest('POST', '/alerts', scenario.buildInput(overrides)),
    async createAlert(overrides = {}) {
      const response = await scenario.postAlert(overrides);
      if (response.statusCode !== 200) throw new Error(`POST /alerts failed: ${response.body}`);
      return response.json();
    },
    async createAlerts(count: number) {
      for (let index = 0; index < count; index++) await scenario.createAlert();
      return scenario.listAlerts();
    },
    updateAlert: (alert, changes) =>
      session.sendRequest('PUT', `/alerts/${alert.id}`, { ...alert, ...changes }),
    listAlerts: async () => (await getJson('/alerts')).alerts,
    listStates: async () => (await scenario.listAlerts()).map(({ state }) => state),
    listEvents: async () => (await getJson('/alerts/history')).events,
    listPushes: () => stack.standIns.push.pushes.filter(({ tokens }) => tokens.includes(pushToken)),
    async claimEvents() {
      const eventIds = (await scenario.listEvents()).map(({ id }) => id);
      return (
        await session.sendRequest('POST', '/alerts/claims', { token: pushToken, eventIds })
      ).json();
    },
    setPrice: (last: string, prevClose?: string) =>
      stack.control.inject({ method: 'PUT', url: `/prices/${symbol}`, body: { last, prevClose } }),
    runCheck: () => stack.jobs.runJob('check-alerts'),
    /** Runs one check at each price. */
    async checkPrices(...prices: string[]) {
      for (const last of prices) {
        await scenario.setPrice(last);
        await scenario.runCheck();
      }
    },
  };

  await scenario.setPrice(price, price);
  await session.sendRequest('PUT', '/push-token', { platform, token: pushToken });
  return scenario;
}
