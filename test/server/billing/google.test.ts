import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, toInstant } from '@tickpane/core';
import { createGoogleVerifier } from '@tickpane/server/billing/googleVerifier';
import { fastify } from 'fastify';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createGuestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { buyLocally, getTier, presentReceipt } from './receipts';

const NOW = Date.parse(MARKET_OPEN_INSTANT);
const EXPIRY = NOW + 30 * DAY_MS;

const purchases = new Map();
let failureStatus;
let requestedTokens;
let guest;

const googlePlay = fastify({ forceCloseConnections: true }).get(
  '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token',
  ({ params, headers }, reply) => {
    requestedTokens.push(params.token);
    const purchase = purchases.get(params.token);
    if (failureStatus) return reply.status(failureStatus).send({});
    if (headers.authorization !== 'Bearer access-token') return reply.status(401).send({});
    if (purchase?.packageName !== params.packageName) return reply.status(400).send({});
    return reply.send(purchase.body);
  },
);
const google = createGoogleVerifier({
  apiUrl: await googlePlay.listen({ host: '127.0.0.1', port: 0 }),
  packageName: 'app.tickpane',
  getAuthHeaders: async () => new Headers({ authorization: 'Bearer access-token' }),
});
const stack = setUpSharedStack({ services: { storeVerifiers: { apple: null, google } } });

beforeEach(async () => {
  failureStatus = null;
  requestedTokens = [];
  stack.clock.freezeAt(NOW);
  guest = await createGuestSession(stack);
});
afterAll(() => googlePlay.close());

function setPurchase({
  token = randomUUID(),
  state = 'ACTIVE',
  product = 'live',
  expiry = EXPIRY,
  packageName = 'app.tickpane',
  ...overrides
} = {}) {
  const lineItem = {
    productId: `app.tickpane.${product}`,
    expiryTime: toInstant(expiry),
    autoRenewingPlan: state === 'CANCELED' ? {} : { autoRenewEnabled: true },
  };
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: toInstant(NOW - 123),
    lineItems: [lineItem],
    ...overrides,
  };
  purchases.set(token, { packageName, body });
  return token;
}

function presentToken(token, session = guest) {
  return presentReceipt(session, { store: 'google', token });
}

function runPollAt(epochMs) {
  stack.clock.freezeAt(epochMs);
  return stack.jobs.runJob('poll-google-subscriptions');
}

describe('a Google Play purchase', () => {
  it.each([
    [{ state: 'ACTIVE' }, 'live'],
    [{ product: 'ai' }, 'ai'],
    [{ state: 'IN_GRACE_PERIOD' }, 'live'],
    [{ state: 'CANCELED' }, 'live'],
    [{ state: 'CANCELED', expiry: NOW }, 'free'],
    [{ state: 'PENDING' }, 'free'],
    [{ state: 'ON_HOLD' }, 'free'],
    [{ state: 'PAUSED' }, 'free'],
    [{ state: 'EXPIRED' }, 'free'],
    [{ state: 'PENDING_PURCHASE_CANCELED' }, 'free'],
    [{ product: 'other' }, 'free'],
    [{ packageName: 'com.example.other' }, 'free'],
  ])('with %j leaves the guest on %s', async (purchase, tier) => {
    const response = await presentToken(setPurchase(purchase));
    expect(response.statusCode).toBe(tier === 'free' ? 422 : 200);
    expect(await getTier(guest)).toBe(tier);
  });

  it('is refused if it comes from the dev store', async () => {
    const response = await presentReceipt(guest, await buyLocally(stack, 'ai'));
    expect(response.json().code).toBe('receipt_invalid');
  });

  it.each([200, 401, 429, 503])(
    'can be retried after Google answers %i with no purchase',
    async (status) => {
      const token = setPurchase();
      failureStatus = status;
      expect((await presentToken(token)).json().code).toBe('store_unavailable');
      failureStatus = null;
      expect((await presentToken(token)).statusCode).toBe(200);
    },
  );

  it('retires the purchase that it replaces', async () => {
    const oldToken = setPurchase({ product: 'ai' });
    await presentToken(oldToken);
    await presentToken(setPurchase({ linkedPurchaseToken: oldToken }));
    await presentToken(oldToken);
    expect(await getTier(guest)).toBe('live');
  });

  it('leaves the old purchase in force while the replacement is pending', async () => {
    const oldToken = setPurchase();
    await presentToken(oldToken);
    await presentToken(
      setPurchase({ product: 'ai', state: 'PENDING', linkedPurchaseToken: oldToken }),
    );
    expect(await getTier(guest)).toBe('live');
  });

  it('keeps the higher tier until a deferred downgrade starts', async () => {
    const lineItems = [
      { productId: 'app.tickpane.live', autoRenewingPlan: { autoRenewEnabled: true } },
      { productId: 'app.tickpane.ai', expiryTime: toInstant(EXPIRY), autoRenewingPlan: {} },
    ];
    await presentToken(setPurchase({ lineItems }));
    expect(await getTier(guest)).toBe('ai');
  });
});

describe('polling', () => {
  let token;

  beforeEach(async () => {
    token = setPurchase();
    await presentToken(token);
    requestedTokens = [];
  });

  it('finds a renewal as soon as it is due', async () => {
    await runPollAt(EXPIRY - HOUR_MS);
    setPurchase({ token, expiry: EXPIRY + 30 * DAY_MS });
    await runPollAt(EXPIRY);
    stack.clock.freezeAt(EXPIRY + 29 * DAY_MS);
    expect(await getTier(guest)).toBe('live');
  });

  it('finds a refund within a day', async () => {
    setPurchase({ token, state: 'EXPIRED', expiry: NOW + HOUR_MS });
    await runPollAt(NOW + DAY_MS);
    expect(await getTier(guest)).toBe('free');
  });

  it('ends a plan whose token Google no longer knows', async () => {
    purchases.delete(token);
    await runPollAt(NOW + DAY_MS);
    expect(await getTier(guest)).toBe('free');
  });

  it('restores a plan that recovers from a payment hold', async () => {
    setPurchase({ token, state: 'ON_HOLD' });
    await runPollAt(EXPIRY);
    setPurchase({ token, expiry: EXPIRY + 35 * DAY_MS });
    await runPollAt(EXPIRY + 5 * DAY_MS);
    expect(await getTier(guest)).toBe('live');
  });

  it('keeps the plan during an outage', async () => {
    failureStatus = 503;
    await runPollAt(NOW + DAY_MS);
    expect(requestedTokens).toContain(token);
    expect(await getTier(guest)).toBe('live');
  });

  it('skips a subscription that was checked in the last day', async () => {
    await runPollAt(NOW + 23 * HOUR_MS);
    expect(requestedTokens).not.toContain(token);
  });
});
