import { fireEvent, screen } from 'expo-router/testing-library';

import { completeOnboarding } from '@/stores/onboarding';
import { saveQuotes } from '@/stores/quotes';
import { getWatchlists, replaceWatchlists } from '@/stores/watchlists';

import { buildQuote } from '../../fixtures/market';
import { buildWatchlist } from '../../fixtures/watchlists';
import { pressButton, renderApp } from '../support/renderApp';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();
const tech = buildWatchlist('Tech', ['AAPL', 'MSFT', 'NVDA']);

const getRowLabels = () =>
  screen.getAllByTestId('quote-row').map((row) => row.props.accessibilityLabel);

describe('before onboarding', () => {
  it('leads from the notice to an empty Watchlists screen', async () => {
    renderApp();
    await pressButton('Not now');
    expect(await screen.findByText('Add your first symbol')).toBeOnTheScreen();
  });

  it.each([
    ['/watchlist/unknown', 'This list isn’t here'],
    ['/no/such/screen', 'Nothing here'],
  ])('explains the dead link %s', async (url, title) => {
    renderApp(url);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('after onboarding', () => {
  beforeEach(() => {
    completeOnboarding();
    replaceWatchlists([tech]);
  });

  it('shows a new, a cached and a missing quote when a reply holds one of three', async () => {
    saveQuotes([buildQuote({ symbol: 'MSFT', name: 'Microsoft', asOf: '2027-01-06T15:50:00Z' })]);
    app.server.setReply('GET /quotes', { quotes: [buildQuote()], missing: ['MSFT', 'NVDA'] });
    renderApp();
    await screen.findByText('Apple Inc.');
    expect(getRowLabels()).toEqual([
      'AAPL, Apple Inc., 202.01, +1.01%',
      'MSFT, Microsoft, as of 3:50 PM, 202.01, +1.01%',
      'NVDA, No price yet',
    ]);
  });

  it("shows Friday's close undimmed on Saturday", async () => {
    const fridayQuote = buildQuote({
      asOf: '2027-01-08T21:00:00Z',
      staleAt: '2027-01-11T14:30:00Z',
    });
    app.server.setReply('GET /quotes', { quotes: [fridayQuote], missing: [] });
    app.setNow('2027-01-09T15:00:00Z');
    renderApp();
    expect(await screen.findByText('3 symbols · as of Fri 9:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('202.01')).toHaveStyle({ color: '#191715' });
  });

  it('dims a quote from its staleAt onward', async () => {
    app.setNow(buildQuote().staleAt);
    renderApp();
    expect((await screen.findAllByText('202.01'))[0]).toHaveStyle({ color: '#605B56' });
  });

  it('labels a delayed quote', async () => {
    app.server.setReply('GET /quotes', { quotes: [buildQuote({ delayed: true })], missing: [] });
    renderApp();
    expect(await screen.findByText('Delayed')).toBeOnTheScreen();
  });

  it('brings a deleted list back with Undo', async () => {
    renderApp();
    await pressButton('Edit');
    await pressButton('Delete list');
    await screen.findByText('Add your first symbol');
    await pressButton('Undo');
    expect(getWatchlists()).toEqual([tech]);
  });

  it('opens the list that a widget links to', async () => {
    const banks = buildWatchlist('Banks', ['JPM']);
    replaceWatchlists([tech, banks]);
    renderApp(`/watchlist/${banks.id}`);
    expect(await screen.findByText('JPM')).toBeOnTheScreen();
  });
});

it('searches for a cashtag without its dollar sign', async () => {
  app.server.setReply('GET /symbols', { results: [] });
  renderApp('/search');
  fireEvent.changeText(await screen.findByLabelText('Symbol or company name'), '$aapl');
  await screen.findByText('No matches');
  expect(app.server.getRequests('GET /symbols')[0].query).toEqual({ q: 'aapl' });
});

it('returns from the import preview to the pasted text', async () => {
  renderApp('/import');
  fireEvent.changeText(await screen.findByLabelText('Or paste symbols'), 'AAPL');
  await pressButton('Preview');
  await screen.findByText('Will be added');
  await pressButton('Back');
  expect(await screen.findByLabelText('Or paste symbols')).toHaveDisplayValue('AAPL');
});
