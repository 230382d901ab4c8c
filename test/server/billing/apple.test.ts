import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { DAY_MS, MINUTE_MS } from '@tickpane/core';
import { createAppleVerifier } from '@tickpane/server/billing/appleVerifier';
import { beforeEach, describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createGuestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { createAppleSigner, encodeSegment } from './appleSigner';
import { buyLocally, getTier, presentReceipt } from './receipts';

const NOW = Date.parse(MARKET_OPEN_INSTANT);
const EXPIRY = NOW + 29 * DAY_MS;
const APP = { bundleId: 'app.tickpane', appAppleId: 1234567890 };

const { rootCertificate, signPayload } = createAppleSigner();
const untrustedSigner = createAppleSigner();
const apple = createAppleVerifier({
  ...APP,
  rootCertificates: [rootCertificate],
  hasOnlineChecks: false,
});
const stack = setUpSharedStack({ services: { storeVerifiers: { apple, google: null } } });

let guest;
let transaction;

beforeEach(async () => {
  stack.clock.freezeAt(NOW);
  guest = await createGuestSession(stack);
  transaction = {
    originalTransactionId: randomUUID(),
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: 'app.tickpane.live',
    purchaseDate: NOW - DAY_MS,
    expiresDate: EXPIRY,
    signedDate: NOW,
  };
});

function signTransaction(overrides = {}) {
  return signPayload({ ...transaction, ...overrides });
}

function presentTransaction(token = signTransaction()) {
  return presentReceipt(guest, { store: 'apple', token });
}

function sendNotification({
  status = Status.ACTIVE,
  token = signTransaction(),
  renewal = {},
  signedDate = stack.clock.now(),
  signNotification = signPayload,
}) {
  const { environment } = transaction;
  const signedRenewalInfo = signPayload({
    environment,
    signedDate,
    autoRenewStatus: 1,
    ...renewal,
  });
  const data = { ...APP, environment, status, signedTransactionInfo: token, signedRenewalInfo };
  return postNotification(signNotification({ signedDate, data }));
}

function postNotification(signedPayload) {
  return stack.app.inject({
    method: 'POST',
    url: '/billing/apple-notifications',
    body: { signedPayload },
  });
}

function sendRefund() {
  return sendNotification({
    status: Status.REVOKED,
    token: signTransaction({ revocationDate: NOW }),
  });
}

function getTierAt(epochMs) {
  stack.clock.freezeAt(epochMs);
  return getTier(guest);
}

describe('an App Store transaction', () => {
  it.each([
    [{}, 'live'],
    [{ productId: 'app.tickpane.ai' }, 'ai'],
    [{ environment: 'Sandbox' }, 'live'],
  ])('with %j grants %s', async (overrides, tier) => {
    const response = await presentTransaction(signTransaction(overrides));
    expect(response.json().entitlement).toMatchObject({ tier, source: 'apple' });
  });

  it.each([
    ['is unsigned', () => `${encodeSegment({ alg: 'none' })}.${encodeSegment(transaction)}.`],
    ['claims the Xcode environment', () => signTransaction({ environment: 'Xcode' })],
    ['has an untrusted root', () => untrustedSigner.signPayload(transaction)],
    [
      'was edited after signing',
      () =>
        signTransaction().replace(
          /\..+\./,
          `.${encodeSegment({ ...transaction, productId: 'app.tickpane.ai' })}.`,
        ),
    ],
    ['belongs to another app', () => signTransaction({ bundleId: 'com.example.other' })],
    ['is for an unknown product', () => signTransaction({ productId: 'app.tickpane.other' })],
    ['has expired', () => signTransaction({ expiresDate: NOW })],
    ['was revoked', () => signTransaction({ revocationDate: NOW })],
    ['comes from the dev store', async () => (await buyLocally(stack, 'ai')).token],
  ])('grants nothing if it %s', async (_description, buildToken) => {
    expect((await presentTransaction(await buildToken())).statusCode).toBe(422);
    expect(await getTier(guest)).toBe('free');
  });

  it('grants nothing if it was saved before a refund', async () => {
    const savedToken = signTransaction();
    await sendRefund();
    expect((await presentTransaction(savedToken)).json().code).toBe('receipt_inactive');
  });
});

describe('an App Store subscription', () => {
  const NEXT_PERIOD = { purchaseDate: EXPIRY, expiresDate: EXPIRY + 30 * DAY_MS };

  beforeEach(async () => {
    await presentTransaction();
  });

  it('waits a day for a late renewal, then lapses', async () => {
    expect(await getTierAt(EXPIRY + DAY_MS - 1)).toBe('live');
    expect(await getTierAt(EXPIRY + DAY_MS)).toBe('free');
  });

  it('is extended by a renewal', async () => {
    await sendNotification({ token: signTransaction(NEXT_PERIOD) });
    expect(await getTierAt(EXPIRY + 29 * DAY_MS)).toBe('live');
  });

  it('ends exactly at its expiry once canceled', async () => {
    await sendNotification({ renewal: { autoRenewStatus: 0 } });
    expect(await getTierAt(EXPIRY - 1)).toBe('live');
    expect(await getTierAt(EXPIRY)).toBe('free');
  });

  it('ends at once when refunded', async () => {
    await sendRefund();
    expect(await getTier(guest)).toBe('free');
  });

  it('returns when the refund is reversed', async () => {
    await sendRefund();
    await sendNotification({ signedDate: NOW + MINUTE_MS });
    expect(await getTier(guest)).toBe('live');
  });

  it('ignores a notification that is older than its refund', async () => {
    await sendRefund();
    await sendNotification({ signedDate: NOW - MINUTE_MS });
    expect(await getTier(guest)).toBe('free');
  });

  it('survives the refund of an earlier period', async () => {
    await sendNotification({ token: signTransaction(NEXT_PERIOD) });
    stack.clock.freezeAt(EXPIRY + DAY_MS);
    await sendRefund();
    expect(await getTier(guest)).toBe('live');
  });

  it('keeps its grace period when the phone presents the expired transaction again', async () => {
    stack.clock.freezeAt(EXPIRY);
    await sendNotification({
      status: Status.BILLING_GRACE_PERIOD,
      renewal: { gracePeriodExpiresDate: EXPIRY + 16 * DAY_MS },
    });
    await presentTransaction(signTransaction({ signedDate: EXPIRY + DAY_MS }));
    expect(await getTierAt(EXPIRY + 15 * DAY_MS)).toBe('live');
  });

  it('is locked during billing retry', async () => {
    await sendNotification({ status: Status.BILLING_RETRY });
    expect(await getTier(guest)).toBe('free');
  });

  it('changes tier with an upgrade', async () => {
    await presentTransaction(signTransaction({ productId: 'app.tickpane.ai', purchaseDate: NOW }));
    expect(await getTier(guest)).toBe('ai');
  });

  it.each([
    ['envelope', () => ({ signNotification: untrustedSigner.signPayload })],
    ['nested transaction', () => ({ token: untrustedSigner.signPayload(transaction) })],
  ])('ignores a notification with an untrusted %s', async (_part, getOverrides) => {
    const response = await sendNotification({ status: Status.EXPIRED, ...getOverrides() });
    expect(response.statusCode).toBe(422);
    expect(await getTier(guest)).toBe('live');
  });
});

it('acknowledges a notification that has no transaction', async () => {
  const data = { ...APP, environment: 'Production' };
  const response = await postNotification(
    signPayload({ notificationType: 'TEST', signedDate: NOW, data }),
  );
  expect(response.statusCode).toBe(200);
});

it('refuses receipts from a store without credentials', async () => {
  const response = await presentReceipt(guest, { store: 'google', token: 'purchase-token' });
  expect(response.json().code).toBe('store_unsupported');
});
