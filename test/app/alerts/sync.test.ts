import { endSession } from '@/lib/account/sessionToken';
import { exportAlerts, importAlerts } from '@/lib/alerts/alertBackup';
import { syncAlerts } from '@/lib/alerts/syncAlerts';
import { useAlertHistoryStore } from '@/stores/alertHistory';
import {
  getAlerts,
  removeAlert,
  restoreAlert,
  saveAlertDefinition,
  useAlertsStore,
} from '@/stores/alerts';
import { useSessionStore } from '@/stores/session';

import { buildAlert, buildAlertEvent, NATURAL_LANGUAGE } from '../../fixtures/alerts';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';
import { saveAndSyncAlert, setUpAlertRoutes } from './fakeAlertRoutes';

const DEVICE_TOKEN = { platform: 'ios', token: 'device-token' };

const app = setUpTestApp();
const serverData = setUpAlertRoutes(app);

describe('syncing alerts', () => {
  it('takes no session for a user who has no alerts', async () => {
    await syncAlerts();
    expect(app.server.getRequests('POST /auth/guest')).toEqual([]);
  });

  it('recovers a guest’s alerts after a reinstall that keeps the keychain', async () => {
    const { id } = await saveAndSyncAlert();
    await Promise.all([useAlertsStore.clear(), useSessionStore.clear()]);
    await syncAlerts();
    expect(getAlerts()).toMatchObject([{ id }]);
  });

  it('keeps a refused alert, with the reason', async () => {
    app.server.setReply('POST /alerts', { code: 'price_unavailable', message: 'No price.' }, 422);
    await saveAndSyncAlert();
    expect(getAlerts()).toMatchObject([{ pendingUpload: 'create', uploadError: 'No price.' }]);
  });

  it('keeps an edit that is made while the alert is being uploaded', async () => {
    app.server.setReply('POST /alerts', ({ body }) => {
      saveAlertDefinition({ ...body, threshold: '110' });
      return buildAlert(body);
    });
    await saveAndSyncAlert();
    expect(getAlerts()).toMatchObject([{ threshold: '110', pendingUpload: 'replace' }]);
  });

  it('sends a deletion that was made offline', async () => {
    const { id } = await saveAndSyncAlert();
    app.server.setReply(`DELETE /alerts/${id}`, () => void serverData.alerts.pop(), 204);
    app.server.switches.isOffline = true;
    removeAlert(id);
    await expect(syncAlerts()).rejects.toThrow();

    app.server.switches.isOffline = false;
    await syncAlerts();
    expect(serverData.alerts).toEqual([]);
  });

  it('drops an alert that another device deleted', async () => {
    await saveAndSyncAlert();
    serverData.alerts = [];
    await syncAlerts();
    expect(getAlerts()).toEqual([]);
  });

  it.each(['signOut', 'unauthorized'] as const)(
    'moves only the free alerts to a new guest after %s',
    async (cause) => {
      await signInAs(app, 'ai');
      const { id } = await saveAndSyncAlert();
      await saveAndSyncAlert(NATURAL_LANGUAGE);

      await endSession('account-token', cause);
      serverData.alerts = [];
      await syncAlerts();
      expect(getAlerts()).toMatchObject([{ id, pendingUpload: null }]);
    },
  );

  it('keeps the alerts when the guest session is replaced in mid-sync', async () => {
    const { id } = await saveAndSyncAlert();
    serverData.alerts = [];
    app.server.setReply('DELETE /alerts/other', { code: 'unauthorized', message: '' }, 401);
    app.server.setReply('POST /auth/guest', () => {
      app.server.setReply('DELETE /alerts/other', undefined, 204);
      return { token: 'second-token', userId: 'second-guest' };
    });

    removeAlert('other');
    await syncAlerts();
    await syncAlerts();
    expect(serverData.alerts).toMatchObject([{ id }]);
  });

  it('restores a backup once, however often it is imported', async () => {
    await saveAndSyncAlert();
    const backup = exportAlerts();
    await useAlertsStore.clear();
    serverData.alerts = [];

    expect([importAlerts(backup), importAlerts(backup)]).toEqual([1, 0]);
    await syncAlerts();
    expect(serverData.alerts).toMatchObject(backup);
  });

  it('registers the push token once for each user', async () => {
    Object.assign(app.services.push, { permission: 'granted', token: DEVICE_TOKEN });
    await saveAndSyncAlert();
    await syncAlerts();
    await signInAs(app, 'free');
    await syncAlerts();
    const requests = app.server.getRequests('PUT /push-token');
    expect(requests.map(({ headers }) => headers.authorization)).toEqual([
      'Bearer guest-token',
      'Bearer account-token',
    ]);
  });
});

describe('an alert that is deleted while signed out', () => {
  async function deleteWhileSignedOut() {
    await signInAs(app, 'live');
    await saveAndSyncAlert();
    await endSession('account-token', 'signOut');
    await syncAlerts();

    const [alert] = getAlerts();
    app.server.setReply(`DELETE /alerts/${alert.id}`, () => void serverData.alerts.pop(), 204);
    removeAlert(alert.id);
    await syncAlerts();
    return alert;
  }

  async function signInToAccountWith({ id }) {
    await signInAs(app, 'live');
    serverData.alerts = [buildAlert({ id, serverId: 'original' })];
    await syncAlerts();
  }

  it('is deleted from the account at sign-in', async () => {
    await signInToAccountWith(await deleteWhileSignedOut());
    expect([getAlerts(), serverData.alerts]).toEqual([[], []]);
  });

  it('stays in the account after Undo', async () => {
    const alert = await deleteWhileSignedOut();
    restoreAlert(alert);
    await signInToAccountWith(alert);
    expect(getAlerts()).toMatchObject([{ serverId: 'original' }]);
  });
});

describe('editing a paused alert', () => {
  it.each([
    ['keeps the user’s pause', null, true],
    ['ends a pause that a split caused', '10-for-1', false],
  ])('%s', async (_case, splitRatio, isPaused) => {
    const alert = await saveAndSyncAlert();
    Object.assign(serverData.alerts[0], { state: 'paused', isPaused: true, splitRatio });
    await syncAlerts();
    saveAlertDefinition({ ...alert, threshold: '110' });
    expect(getAlerts()).toMatchObject([{ threshold: '110', isPaused }]);
  });
});

describe('a fired alert at refresh', () => {
  async function fireAlert(pushState = {}) {
    Object.assign(app.services.push, { permission: 'granted', ...pushState });
    const event = buildAlertEvent((await saveAndSyncAlert()).id);
    serverData.events = [event];
    return event;
  }

  function getShownTitles() {
    return app.services.push.shownNotifications.map(({ title }) => title);
  }

  it('is shown once on a device that has no push token', async () => {
    await fireAlert();
    await Promise.all([syncAlerts(), syncAlerts()]);
    await syncAlerts();
    expect(getShownTitles()).toEqual(['AAPL rose to 100.00']);
  });

  it('is not shown when the server has pushed it', async () => {
    const { id } = await fireAlert({ token: DEVICE_TOKEN });
    app.server.setReply('POST /alerts/claims', { pushedIds: [id], claimedIds: [] });
    await syncAlerts();
    expect(getShownTitles()).toEqual([]);
  });

  it('is shown only after a push in flight has failed', async () => {
    const { id } = await fireAlert({ token: DEVICE_TOKEN });
    app.server.setReply('POST /alerts/claims', { pushedIds: [], claimedIds: [] });
    await syncAlerts();
    expect(getShownTitles()).toEqual([]);

    app.server.setReply('POST /alerts/claims', { pushedIds: [], claimedIds: [id] });
    await syncAlerts();
    expect(getShownTitles()).toHaveLength(1);
  });

  it('reaches only the history when notifications are denied', async () => {
    const event = await fireAlert({ permission: 'denied' });
    await syncAlerts();
    expect(getShownTitles()).toEqual([]);
    expect(useAlertHistoryStore.getState().events).toEqual([event]);
  });

  it('is not shown when it is over a day old', async () => {
    await fireAlert();
    app.setNow('2027-01-07T16:01:00Z');
    await syncAlerts();
    expect(getShownTitles()).toEqual([]);
  });

  it('is not replayed after signing in on a new phone', async () => {
    app.services.push.permission = 'granted';
    serverData.alerts = [buildAlert()];
    serverData.events = [buildAlertEvent(serverData.alerts[0].id)];
    await signInAs(app, 'free');
    await syncAlerts();
    await syncAlerts();
    expect(getShownTitles()).toEqual([]);
  });
});
