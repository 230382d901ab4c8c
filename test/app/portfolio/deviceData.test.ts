import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteAccount, revokeSignedOutToken, signOut } from '@/lib/account/signOut';
import { startPortfolioCleanup } from '@/lib/portfolio/cleanup';
import { deleteSyncedData, disconnectBrokerage } from '@/lib/portfolio/connections';
import { refreshPortfolio, setGroupExcluded } from '@/lib/portfolio/refreshPortfolio';
import { flushStores } from '@/lib/storage/persistedStore';
import { usePortfolioStore } from '@/stores/portfolio';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';

import { buildPortfolioDigest } from '../../fixtures/digests';
import { buildPortfolio } from '../../fixtures/portfolio';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

const OWNER = { userId: buildPortfolio().connections[0].userId };

const app = setUpTestApp();
const getStoredTotal = () => usePortfolioStore.getState().portfolio?.total;

async function readDeviceStorage() {
  await flushStores();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function runDuringRefresh(operation) {
  app.server.setReply('GET /portfolio', async () => {
    await operation();
    return buildPortfolio();
  });
  await Promise.allSettled([refreshPortfolio()]);
}

beforeEach(async () => {
  await signInAs(app, 'ai', OWNER);
  app.server.setReply('GET /portfolio', buildPortfolio());
  app.server.setReply('DELETE /auth/session', {});
  app.server.setReply('DELETE /account', {});
  app.server.setReply('DELETE /portfolio-data', { connections: [] });
  app.server.setReply('DELETE /brokerages/connection-1', { connections: [] });
  await refreshPortfolio();
  usePortfolioDigestStore.setState({ digest: buildPortfolioDigest() });
});

describe('refreshPortfolio', () => {
  it('saves the portfolio although the news request fails', async () => {
    expect(await readDeviceStorage()).toContain('Alder Securities');
  });

  it('keeps the saved portfolio when the server is unreachable', async () => {
    app.server.switches.isOffline = true;
    await expect(refreshPortfolio()).rejects.toThrow();
    expect(getStoredTotal()).toBe('50000.00');
  });

  it('makes no request below Live', async () => {
    await signInAs(app, 'free', OWNER);
    await refreshPortfolio();
    expect(app.server.getRequests('GET /portfolio')).toHaveLength(1);
  });

  it('does not undo a box toggle that finished first', async () => {
    app.server.setReply('PUT /portfolio/groups/box', buildPortfolio({ total: '40000.00' }));
    await runDuringRefresh(() => setGroupExcluded('box', true));
    expect(getStoredTotal()).toBe('40000.00');
  });
});

describe('at launch', () => {
  it.each([
    ['removes the portfolio of another user', 'other-user', undefined],
    ['keeps the portfolio of the current user', OWNER.userId, '50000.00'],
  ])('the app %s', async (_name, userId, expectedTotal) => {
    usePortfolioStore.setState({ connections: [{ ...buildPortfolio().connections[0], userId }] });
    startPortfolioCleanup();
    await flushStores();
    expect(getStoredTotal()).toBe(expectedTotal);
  });
});

async function receiveUnauthorized() {
  app.server.setReply('GET /portfolio', { code: 'unauthorized', message: 'Sign in again.' }, 401);
  await Promise.allSettled([refreshPortfolio()]);
}

describe.each([
  ['sign-out', () => signOut().then(revokeSignedOutToken)],
  ['a 401', receiveUnauthorized],
  ['a change of account', () => signInAs(app, 'ai', { userId: 'other-user' })],
  ['Delete account', deleteAccount],
  ['Delete synced data', deleteSyncedData],
  ['Disconnect', () => disconnectBrokerage('connection-1')],
])('after %s', (_name, operation) => {
  beforeEach(async () => {
    startPortfolioCleanup();
    await flushStores();
  });

  it('the portfolio and its digest are gone from the device', async () => {
    await operation();
    expect(await readDeviceStorage()).not.toMatch(/Alder|AAPL/);
    expect(usePortfolioDigestStore.getState().digest).toBeNull();
  });

  it('a reply that was in flight brings nothing back', async () => {
    await runDuringRefresh(operation);
    expect(getStoredTotal()).toBeUndefined();
  });
});
