import { DAY_MS, MINUTE_MS } from '@tickpane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { generateEmail, signIn } from '../accounts/signInFlow';
import { createAlerts, listAlertStates, readUserRows } from '../accounts/userData';
import { createAccountSession, createGuestSession, createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { buyLocally, getTier, presentReceipt } from './receipts';

const stack = setUpSharedStack();
let receipt;

beforeEach(async () => {
  receipt = await buyLocally(stack, 'live');
});

async function createPayingGuest() {
  const guest = await createGuestSession(stack);
  await presentReceipt(guest, receipt);
  return guest;
}

async function createPayingOwner() {
  const owner = await createSampleSession(stack, 'live');
  await presentReceipt(owner, receipt);
  return owner;
}

function refundPurchase() {
  return stack.control.inject({ method: 'DELETE', url: '/purchases' });
}

describe('a purchase', () => {
  it('follows its guest into an account', async () => {
    const account = await signIn(stack, generateEmail(), await createPayingGuest());
    expect(await getTier(account)).toBe('live');
  });

  it('goes to only one of several accounts that present it at once', async () => {
    const accounts = await Promise.all([1, 2, 3].map(() => createAccountSession(stack)));
    const responses = await Promise.all(
      accounts.map((account) => presentReceipt(account, receipt)),
    );
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);
    expect((await Promise.all(accounts.map(getTier))).sort()).toEqual(['free', 'free', 'live']);
  });

  it('does not reach a second account through a guest', async () => {
    await createPayingOwner();
    const secondAccount = await signIn(stack, generateEmail(), await createPayingGuest());
    expect(await getTier(secondAccount)).toBe('free');
  });

  it('gives a guest the tier but not the owner’s holdings', async () => {
    await createPayingOwner();
    const guest = await createPayingGuest();
    expect(await getTier(guest)).toBe('live');
    expect((await guest.sendRequest('GET', '/portfolio')).json().code).toBe('sign_in_required');
  });

  it('can be presented again by its account', async () => {
    expect((await presentReceipt(await createPayingOwner(), receipt)).statusCode).toBe(200);
  });

  it('can go to a new account once the first is deleted', async () => {
    await (await createPayingOwner()).sendRequest('DELETE', '/account');
    const response = await presentReceipt(await createAccountSession(stack), receipt);
    expect(response.json().entitlement.tier).toBe('live');
  });

  it('covers the five most recent guests', async () => {
    const guests = [];
    while (guests.length < 6) {
      stack.clock.freezeAt(stack.clock.now() + MINUTE_MS);
      guests.push(await createPayingGuest());
    }
    expect(await Promise.all(guests.map(getTier))).toEqual(['free', ...Array(5).fill('live')]);
  });
});

describe('the end of a plan', () => {
  const STATES_OVER_LIMIT = [...Array(10).fill('active'), 'locked'];

  it('locks the newest alerts until the next purchase', async () => {
    const guest = await createPayingGuest();
    await createAlerts(guest, 11);
    await refundPurchase();
    expect(await listAlertStates(guest)).toEqual(STATES_OVER_LIMIT);
    await presentReceipt(guest, await buyLocally(stack, 'live'));
    expect(await listAlertStates(guest)).toEqual(Array(11).fill('active'));
  });

  it('locks the portfolio and deletes nothing', async () => {
    const owner = await createPayingOwner();
    const rowsBefore = await readUserRows(stack, owner.userId);
    await refundPurchase();
    expect((await owner.sendRequest('GET', '/portfolio')).statusCode).toBe(403);
    expect(await readUserRows(stack, owner.userId)).toEqual(rowsBefore);
  });

  it('is applied to alerts even if the store reports nothing', async () => {
    const guest = await createPayingGuest();
    await createAlerts(guest, 11);
    stack.clock.freezeAt(stack.clock.now() + 31 * DAY_MS);
    await stack.jobs.runJob('expire-plans');
    expect(await listAlertStates(guest)).toEqual(STATES_OVER_LIMIT);
  });

  it.each([
    [59, true],
    [61, false],
  ])('after %i days leaves a subscription record: %s', async (dayCount, isKept) => {
    const guest = await createPayingGuest();
    stack.clock.freezeAt(stack.clock.now() + (30 + dayCount) * DAY_MS);
    await stack.jobs.runJob('prune-subscriptions');
    expect('subscription_holders' in (await readUserRows(stack, guest.userId))).toBe(isKept);
  });
});
