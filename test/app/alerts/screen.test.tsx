import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { syncAlerts } from '@/lib/alerts/syncAlerts';
import { completeOnboarding } from '@/stores/onboarding';

import { buildAlertRule, NATURAL_LANGUAGE } from '../../fixtures/alerts';
import { renderApp } from '../support/renderApp';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';
import { saveAndSyncAlert, setUpAlertRoutes } from './fakeAlertRoutes';

const app = setUpTestApp();
const serverData = setUpAlertRoutes(app);

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

async function fillPriceAlert(threshold: string) {
  const results = [{ symbol: 'AAPL', name: 'Apple Inc.', exchange: 'Nasdaq' }];
  app.server.setReply('GET /symbols', { results });
  renderApp('/alerts');
  await pressButton('New alert');
  fireEvent.changeText(await screen.findByLabelText('Symbol'), 'aapl');
  await pressButton(/^AAPL, /);
  fireEvent.changeText(screen.getByLabelText('Target price'), threshold);
}

describe('the alert sheet', () => {
  it('says that a price already passed waits for the next crossing', async () => {
    await fillPriceAlert('100');
    expect(await screen.findByText(/already at 202.01.*next crossing/)).toBeOnTheScreen();
  });

  it('refuses a threshold that is not a number', async () => {
    await fillPriceAlert('abc');
    expect(await screen.findByText(/Enter a number above zero/)).toBeOnTheScreen();
    expect(await findButton('Save alert')).toBeDisabled();
  });

  it('does not carry a price over to Percent', async () => {
    await fillPriceAlert('150');
    fireEvent.press(screen.getByRole('radio', { name: 'Percent' }));
    expect(await screen.findByLabelText('Change since the previous close')).toHaveDisplayValue('');
  });

  it('refuses a fall of 100% or more', async () => {
    await fillPriceAlert('');
    fireEvent.press(screen.getByRole('radio', { name: 'Percent' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Down' }));
    fireEvent.changeText(screen.getByLabelText('Change since the previous close'), '150');
    expect(await screen.findByText('Enter a fall of less than 100%.')).toBeOnTheScreen();
    expect(await findButton('Save alert')).toBeDisabled();
  });

  it('refuses a rule that another alert has', async () => {
    await saveAndSyncAlert({ threshold: '100' });
    await fillPriceAlert('100.00');
    expect(await screen.findByText('You already have this alert.')).toBeOnTheScreen();
    expect(await findButton('Save alert')).toBeDisabled();
  });

  it('names the listing that a sentence was matched to', async () => {
    await signInAs(app, 'ai');
    app.server.setReply('POST /alerts/parse', buildAlertRule());
    renderApp('/alerts');
    await pressButton('New alert');
    fireEvent.press(await screen.findByRole('radio', { name: 'Natural language' }));
    fireEvent.changeText(await screen.findByLabelText('Describe your alert'), 'apple hits 100');
    await pressButton('Continue');
    expect(await screen.findByText(/^Apple Inc\. \(AAPL\) rises/)).toBeOnTheScreen();
  });

  it('saves offline, and the alert becomes active once the server is back', async () => {
    app.server.switches.isOffline = true;
    await fillPriceAlert('$1,250.50');
    await pressButton('Save alert');
    await findButton(/^AAPL rises to 1,250.50 or higher, Not active yet/);

    app.server.switches.isOffline = false;
    await act(syncAlerts);
    expect(await findButton(/^AAPL rises to 1,250.50 or higher, Active/)).toBeOnTheScreen();
  });

  it('does not open at the plan’s limit', async () => {
    for (let index = 0; index < 10; index++) await saveAndSyncAlert();
    renderApp('/alerts');
    await pressButton('New alert');
    expect(await screen.findByText('Your plan allows up to 10 alerts.')).toBeOnTheScreen();
  });
});

describe('the Alerts screen', () => {
  it('pauses an alert', async () => {
    const { id } = await saveAndSyncAlert();
    app.server.setReply(`PUT /alerts/${id}`, ({ body: { isPaused } }) =>
      Object.assign(serverData.alerts[0], { isPaused, state: isPaused ? 'paused' : 'active' }),
    );
    renderApp('/alerts');
    await pressButton(/^Pause alert/);
    expect(await findButton(/^AAPL rises.*, Paused/)).toBeOnTheScreen();
  });

  it('undoes a deletion that the server has already applied', async () => {
    const { id } = await saveAndSyncAlert();
    app.server.setReply(`DELETE /alerts/${id}`, () => void serverData.alerts.pop(), 204);
    renderApp('/alerts');
    await pressButton(/^AAPL rises/);
    await pressButton('Delete');
    await act(syncAlerts);
    await pressButton('Undo');
    await waitFor(() => expect(app.server.getRequests('POST /alerts')).toHaveLength(2));
  });

  it('opens the system settings when notifications are denied', async () => {
    app.services.push.permission = 'denied';
    await saveAndSyncAlert();
    renderApp('/alerts');
    await screen.findByText('Notifications off');
    await pressButton('Turn on');
    await waitFor(() => expect(app.services.push.openSystemSettings).toHaveBeenCalled());
  });

  it('locks a natural-language alert when the plan lapses offline', async () => {
    const entitlement = { tier: 'ai', source: 'apple', expiresAt: '2027-01-07T00:00:00Z' } as const;
    await signInAs(app, 'ai', { entitlement, renewsAt: null });
    await saveAndSyncAlert(NATURAL_LANGUAGE);
    app.server.switches.isOffline = true;
    app.setNow('2027-01-08T00:00:00Z');
    renderApp('/alerts');
    await pressButton('AAPL, Upgrade to view');
    await waitFor(() => expect(screen).toHavePathname('/plans'));
  });
});

describe('notifications', () => {
  it('open the stock when a tap launches the app', async () => {
    completeOnboarding();
    app.services.push.launchTap = { eventId: 'a1:2027-01-06', symbol: 'AAPL' };
    renderApp('/');
    await waitFor(() => expect(screen).toHavePathname('/stock/AAPL'));
  });

  it('are hidden when the same event is pushed again', async () => {
    renderApp('/alerts');
    await findButton('New alert');
    const data = { eventId: 'a1:2027-01-06', symbol: 'AAPL' };
    const results = await act(async () => [data, data].map(app.services.push.receivePush));
    expect(results).toEqual([true, false]);
  });
});
