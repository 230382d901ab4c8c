import { syncAlerts } from '@/lib/alerts/syncAlerts';
import { saveAlertDefinition } from '@/stores/alerts';

import { buildAlert } from '../../fixtures/alerts';
import { allowGuestSession } from '../support/sessions';

/** Serves the returned `alerts` and `events`, which start empty in each test. */
export function setUpAlertRoutes(app) {
  const serverData = { alerts: [], events: [] };

  function createAlert({ body }) {
    const isKnown = serverData.alerts.some(({ id }) => id === body.id);
    if (!isKnown) serverData.alerts.push(buildAlert(body));
    return serverData.alerts.find(({ id }) => id === body.id);
  }

  beforeEach(() => {
    Object.assign(serverData, { alerts: [], events: [] });
    allowGuestSession(app);
    app.server.setReply('GET /alerts', () => ({ alerts: serverData.alerts }));
    app.server.setReply('POST /alerts', createAlert);
    app.server.setReply('GET /alerts/history', () => ({ events: serverData.events }));
    app.server.setReply('PUT /push-token', undefined, 204);
  });

  // Waits for background syncs, which would otherwise run on into the next test.
  afterEach(() => Promise.allSettled([syncAlerts()]));
  return serverData;
}

export async function saveAndSyncAlert(overrides = {}) {
  const alert = buildAlert(overrides);
  saveAlertDefinition(alert);
  await syncAlerts();
  return alert;
}
