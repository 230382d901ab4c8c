import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import {
  clearPortfolioDigest,
  refreshMarketDigest,
  refreshPortfolioDigest,
} from '@/lib/digests/refreshDigests';
import { saveMarketDigest, useMarketDigestStore } from '@/stores/marketDigest';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';
import { updateSettings } from '@/stores/settings';

import { buildDigest, buildPortfolioDigest } from '../../fixtures/digests';
import { renderApp } from '../support/renderApp';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

jest.mock('expo-web-browser');

const app = setUpTestApp();
const DIGEST = buildDigest();

beforeEach(() => {
  jest.mocked(openBrowserAsync).mockClear();
  app.server.setReply('GET /digests/latest', DIGEST);
  app.server.setReply('GET /digests/portfolio', buildPortfolioDigest());
});

describe('Digest Detail', () => {
  it('opens a citation in the in-app browser', async () => {
    renderApp('/digest/latest');
    fireEvent.press(await screen.findByLabelText('Citation 2'));
    expect(openBrowserAsync).toHaveBeenCalledWith(DIGEST.citations[1].url);
  });

  it('refuses to open a citation that is not https', async () => {
    const citations = [{ ...DIGEST.citations[0], url: 'http://news.example/plain' }];
    app.server.setReply('GET /digests/latest', buildDigest({ citations }));
    renderApp('/digest/latest');
    fireEvent.press(await screen.findByLabelText('Citation 1'));
    expect(await screen.findByText('This link can’t be opened.')).toBeOnTheScreen();
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  it('shows the stored digest and the disclaimer offline', async () => {
    saveMarketDigest(DIGEST);
    app.server.switches.isOffline = true;
    renderApp(`/digest/${DIGEST.id}`);
    await screen.findByText('Offline');
    expect(screen.getByText(DIGEST.title)).toBeOnTheScreen();
    expect(screen.getByText(/no investment advice/)).toBeOnTheScreen();
  });

  it('leads from an unknown digest to the latest one', async () => {
    renderApp('/digest/market-2001-01-02-close');
    fireEvent.press(await screen.findByLabelText('Read the latest digest'));
    expect(await screen.findByText(DIGEST.title)).toBeOnTheScreen();
  });
});

describe('the Portfolio Digest screen', () => {
  it('leaves only percentages when amounts are hidden', async () => {
    const notes = [...buildPortfolioDigest().notes, { kind: 'netDeposits', amount: '5000.00' }];
    app.server.setReply('GET /digests/portfolio', buildPortfolioDigest({ notes }));
    await signInAs(app, 'ai');
    renderApp('/digest/portfolio');
    await screen.findByText('$5,000.00 came in');

    act(() => updateSettings({ hideAmounts: true }));
    expect(screen.queryAllByText(/\$/)).toHaveLength(0);
    expect(screen.getByText('+1.00 pts')).toBeOnTheScreen();
  });

  it('hides a stored digest below the AI tier', async () => {
    await signInAs(app, 'live');
    usePortfolioDigestStore.setState({ digest: buildPortfolioDigest() });
    renderApp('/digest/portfolio');
    await screen.findByText('Upgrade to view');
    expect(screen.queryAllByText(/Nvidia/)).toHaveLength(0);
  });

  it('asks a paying guest to sign in', async () => {
    await signInAs(app, 'ai', { email: null });
    renderApp('/digest/portfolio');
    expect(await screen.findByText('Sign in to read your digest')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('keeps a stored Market Digest that is newer than the reply', async () => {
    const newerDigest = buildDigest({ generatedAt: '2027-01-06T17:00:00.000Z' });
    saveMarketDigest(newerDigest);
    await refreshMarketDigest();
    expect(useMarketDigestStore.getState().digest).toEqual(newerDigest);
  });

  it('discards a Portfolio Digest that arrives after the data was cleared', async () => {
    await signInAs(app, 'ai');
    await Promise.all([refreshPortfolioDigest(), clearPortfolioDigest()]);
    expect(usePortfolioDigestStore.getState().digest).toBeNull();
  });
});
