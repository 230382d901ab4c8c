import { describe, expect, it } from 'vitest';

import { createAccountSession, createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { generateEmail, getAccountStatus, requestCode, signIn, submitCode } from './signInFlow';
import { createAlerts, readUserRows } from './userData';

const DELETION_URL = '/auth/delete-account';
const stack = setUpSharedStack();

function deleteInApp(account) {
  return account.sendRequest('DELETE', '/account');
}

async function deleteOnWeb({ email }) {
  return submitCode(stack, await requestCode(stack, email, DELETION_URL));
}

describe.each([
  ['in the app', deleteInApp],
  ['on the web', deleteOnWeb],
])('deleting an account %s', (_channel, deleteAccount) => {
  it('removes all its rows, with no plan needed', async () => {
    const account = await createSampleSession(stack, 'ai');
    await createAlerts(account, 1);
    await account.sendRequest('GET', '/digests/portfolio');
    await account.setTier('free');
    await deleteAccount(account);
    expect(await readUserRows(stack, account.userId)).toEqual({});
  });

  it('revokes its access at SnapTrade', async () => {
    const { connectionsByUser } = stack.standIns.snapTrade.state;
    const countConnections = () => [...connectionsByUser.values()].flat().length;
    await stack.jobs.drainQueue();
    const account = await createSampleSession(stack, 'live');
    expect(countConnections()).toBe(1);
    await deleteAccount(account);
    await stack.jobs.drainQueue();
    expect(countConnections()).toBe(0);
  });

  it('frees the address for a new account', async () => {
    const account = await createAccountSession(stack);
    await deleteAccount(account);
    expect((await signIn(stack, account.email)).userId).not.toBe(account.userId);
  });
});

describe('the web deletion page', () => {
  it('says that store billing continues', async () => {
    expect((await stack.app.inject(DELETION_URL)).body).toContain('doesn’t cancel a subscription');
  });

  it('deletes nothing for an incorrect code', async () => {
    const account = await createAccountSession(stack);
    const challenge = await requestCode(stack, account.email, DELETION_URL);
    await submitCode(stack, challenge, challenge.incorrectCode);
    expect(await getAccountStatus(account)).toBe(200);
  });

  it('also confirms for an address with no account', async () => {
    expect((await deleteOnWeb({ email: generateEmail() })).body).toContain('Account deleted');
  });
});
