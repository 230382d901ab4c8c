import { fireEvent, screen } from 'expo-router/testing-library';

import { refreshPortfolio } from '@/lib/portfolio/refreshPortfolio';

import { buildAllocationEntry, buildPortfolio } from '../../fixtures/portfolio';
import { renderApp } from '../support/renderApp';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

const [CONNECTION] = buildPortfolio().connections;
const SOLD_BOX = {
  id: 'box',
  accountId: 'account-1',
  underlying: 'SPX',
  expiry: '2027-12-17',
  lowStrike: '5000',
  highStrike: '5100',
  marketValue: '-9800.00',
  excluded: true,
};
const UNPRICED_HOLDING = {
  id: 'account-1_0',
  accountId: 'account-1',
  entryId: 'UNLISTED:USD',
  symbol: 'UNLISTED',
  name: 'Unlisted Inc.',
  currency: 'USD',
  quantity: '10',
  price: null,
  costBasis: null,
  marketValue: null,
  isBoxLeg: false,
  excluded: false,
};

const app = setUpTestApp();

async function renderPortfolio(overrides = {}) {
  await signInAs(app, 'live');
  app.server.setReply('GET /portfolio', buildPortfolio(overrides));
  renderApp('/portfolio');
  await screen.findByText('Total value');
}

describe('the Portfolio tab', () => {
  it('leads to Plans without Live', async () => {
    renderApp('/portfolio');
    fireEvent.press(await screen.findByText('See plans'));
    expect(screen).toHavePathname('/plans');
  });

  it('asks a paying guest to sign in', async () => {
    await signInAs(app, 'live', { email: null });
    renderApp('/portfolio');
    expect(await screen.findByText('Sign in to see your portfolio')).toBeVisible();
  });

  it('opens offline from its cache', async () => {
    await signInAs(app, 'live');
    app.server.setReply('GET /portfolio', buildPortfolio());
    await refreshPortfolio();
    app.server.switches.isOffline = true;
    renderApp('/portfolio');
    await screen.findByText('Offline');
    expect(screen.getByLabelText(/^Total value, \$50,000\.00/)).toBeVisible();
  });

  it('offers Retry when it has no cache and the request fails', async () => {
    await signInAs(app, 'live');
    renderApp('/portfolio');
    await screen.findByText('Couldn’t load your portfolio');
    app.server.setReply('GET /portfolio', buildPortfolio());
    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByText('Total value')).toBeVisible();
  });

  it('names everything that the total leaves out', async () => {
    const unconverted = [{ currency: 'JPY', amount: '150000.00' }];
    const holdings = [UNPRICED_HOLDING];
    await renderPortfolio({ groups: [SOLD_BOX], unconverted, holdings, unpricedCount: 1 });
    expect(screen.getByText('Excludes $9,800.00 owed')).toBeVisible();
    expect(screen.getByText('Plus JPY 150,000 not converted')).toBeVisible();
    expect(screen.getByText('Incomplete: no price for UNLISTED')).toBeVisible();
  });

  it('names an option that the day change omits', async () => {
    const option = buildAllocationEntry({
      symbol: 'AAPL 250 Call',
      dayGain: null,
      dayGainPct: null,
    });
    await renderPortfolio({ allocation: [buildAllocationEntry(), option] });
    expect(screen.getByText(/^Day change leaves out AAPL 250 Call/)).toBeVisible();
  });

  it('has no note about the day change when every holding has a quote', async () => {
    await renderPortfolio();
    expect(screen.queryByText(/day change/i)).toBeNull();
  });

  it('says that the day change omits exchange rates when an account is converted', async () => {
    await renderPortfolio({ currency: 'GBP' });
    expect(screen.getByText(/^Exchange-rate moves/)).toBeVisible();
  });

  it('counts short and unpriced holdings in the donut', async () => {
    await renderPortfolio({
      allocation: [
        buildAllocationEntry(),
        buildAllocationEntry({ symbol: 'F', marketValue: '-2000.00' }),
        buildAllocationEntry({ symbol: 'UNLISTED', marketValue: null, percent: null }),
      ],
    });
    expect(screen.getByText('3', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('lists short positions below the donut', async () => {
    await renderPortfolio({
      allocation: [
        buildAllocationEntry({ marketValue: '8000.00', percent: '133.33' }),
        buildAllocationEntry({ symbol: 'F', marketValue: '-2000.00', percent: '-33.33' }),
      ],
    });
    expect(screen.getByText('Short or owed')).toBeVisible();
    expect(screen.getAllByTestId('allocation-row').at(-1)).toHaveTextContent('F−33.33%');
  });

  it('reverses the holdings when the sorted column is pressed again', async () => {
    await renderPortfolio();
    fireEvent.press(screen.getByLabelText('Value, descending'));
    expect(screen.getAllByLabelText(/for the day$/)[0]).toHaveTextContent(/^NVDA/);
  });

  it('says so when a retry fails too', async () => {
    const failedConnection = { ...CONNECTION, state: 'error' };
    await renderPortfolio({ connections: [failedConnection] });
    const connections = [{ ...failedConnection, isSyncing: true }];
    app.server.setReply('POST /brokerages/connection-1/retry', { connections });
    fireEvent.press(screen.getByLabelText('Retry Alder Securities'));
    expect(await screen.findByText(/^Alder Securities still isn’t syncing/)).toBeOnTheScreen();
  });

  it('retries a failed sync and removes the notice once it succeeds', async () => {
    const failedConnection = { ...CONNECTION, state: 'error' };
    await renderPortfolio({ connections: [failedConnection] });
    app.server.setReply('POST /brokerages/connection-1/retry', () => {
      app.server.setReply('GET /portfolio', buildPortfolio({ total: '51000.00' }));
      return { connections: [{ ...failedConnection, isSyncing: true }] };
    });
    fireEvent.press(screen.getByLabelText('Retry Alder Securities'));
    await screen.findByText('$51,000.00');
    expect(screen.queryByLabelText('Retry Alder Securities')).toBeNull();
  });
});

describe('Delete synced data', () => {
  it('needs the typed word but no plan', async () => {
    await signInAs(app, 'free');
    app.server.setReply('GET /brokerages', { connections: [CONNECTION] });
    app.server.setReply('DELETE /portfolio-data', { connections: [] });
    renderApp('/settings');
    await screen.findByLabelText('Disconnect Alder Securities');
    fireEvent.press(screen.getByText('Delete synced data'));

    const field = await screen.findByLabelText('Type DELETE to confirm');
    expect(screen.getByLabelText('Delete synced data')).toBeDisabled();
    fireEvent.changeText(field, 'delete');
    fireEvent.press(screen.getByLabelText('Delete synced data'));
    expect(await screen.findByText('Synced data deleted')).toBeOnTheScreen();
  });
});
