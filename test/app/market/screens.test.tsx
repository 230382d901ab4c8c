import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { VolumeColumns } from '@/components/chart/ChartMarks';
import { saveBars } from '@/stores/bars';
import { saveMarketNews, saveMarketStatus } from '@/stores/market';
import { saveQuotes } from '@/stores/quotes';
import { createWatchlist, getWatchlists } from '@/stores/watchlists';

import {
  buildBarSeries,
  buildMarketStatus,
  buildNewsItem,
  buildQuote,
  buildQuoteDetail,
} from '../../fixtures/market';
import { renderApp } from '../support/renderApp';
import { setUpTestApp } from '../support/testApp';

jest.mock('expo-web-browser');
jest.mock('@/components/chart/ChartMarks', () => {
  const marks = jest.requireActual('@/components/chart/ChartMarks');
  return { ...marks, VolumeColumns: jest.fn(marks.VolumeColumns) };
});

const app = setUpTestApp();
const SERIES = buildBarSeries({ '2027-01-06T14:30Z': 205, '2027-01-06T14:35Z': 210 });

beforeEach(() => {
  app.server.setReply('GET /quotes/detail', ({ query }) => buildQuoteDetail(query));
  app.server.setReply('GET /bars', ({ query }) => ({ ...SERIES, ...query }));
  app.server.setReply('GET /news', { news: [buildNewsItem()] });
  app.server.setReply('GET /market/status', buildMarketStatus());
});

async function findChart() {
  const layout = { width: 330, height: 286 };
  fireEvent(await screen.findByTestId('chart-frame'), 'layout', { nativeEvent: { layout } });
  return screen.findByLabelText('AAPL price chart');
}

function getListedSymbols() {
  return getWatchlists().map(({ items }) => items.map((item) => item.symbol));
}

describe('Stock Detail', () => {
  it.each(['M&M.NS', '^GSPC', 'EURUSD=X'])('requests %s unchanged from a link', async (symbol) => {
    renderApp(`/stock/${encodeURIComponent(symbol)}`);
    await screen.findByText('3.67T');
    expect(app.server.getRequests('GET /quotes/detail')[0].query).toEqual({ symbol });
  });

  it('shows the after-hours price beside the close', async () => {
    const extendedHours = { state: 'post', price: '96.9', changePct: '-5.00', asOf: null };
    app.server.setReply('GET /quotes', { quotes: [buildQuote({ last: '102' })], missing: [] });
    app.server.setReply('GET /quotes/detail', buildQuoteDetail({ extendedHours }));
    renderApp('/stock/AAPL');
    expect(await screen.findByText('After hours 96.90 −5.00%')).toBeOnTheScreen();
    expect(screen.getByText('102.00')).toBeOnTheScreen();
  });

  it('says that a quote is delayed', async () => {
    app.server.setReply('GET /quotes', { quotes: [buildQuote({ delayed: true })], missing: [] });
    renderApp('/stock/AAPL');
    expect(await screen.findByText(/Delayed · as of/)).toBeOnTheScreen();
  });

  it('opens offline with the cached quote and chart', async () => {
    saveQuotes([buildQuote()]);
    saveBars(SERIES);
    app.server.switches.isOffline = true;
    renderApp('/stock/AAPL');
    await screen.findByText('Offline');
    expect(screen.getByText('202.01')).toBeOnTheScreen();
    expect(await findChart()).toHaveAccessibilityValue({ text: /close 210.00/ });
  });

  it('states only the percent change of bars from before a split', async () => {
    const series = buildBarSeries({ '2027-01-05T14:30Z': 2000 }, { prevClose: '1600' });
    app.server.setReply('GET /bars', ({ query }) => ({ ...series, ...query }));
    renderApp('/stock/AAPL');
    await screen.findByText('202.01');
    await findChart();

    fireEvent.press(screen.getByText('1Y'));

    expect(await screen.findByText('+25.00%')).toBeOnTheScreen();
  });

  it('moves the crosshair for a screen reader without re-rendering the plot', async () => {
    renderApp('/stock/AAPL');
    await screen.findByText('3.67T');
    const chart = await findChart();
    VolumeColumns.mockClear();

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    const text = /open 204.00, high 207.00, low 202.00, close 205.00/;
    await waitFor(() => expect(chart).toHaveAccessibilityValue({ text }));
    expect(VolumeColumns).not.toHaveBeenCalled();
  });

  it('adds the symbol to a first list', async () => {
    renderApp('/stock/AAPL');
    fireEvent.press(await screen.findByRole('button', { name: 'Add to a list' }));
    expect(getListedSymbols()).toEqual([['AAPL']]);
  });

  it('asks which list to add to when there are several', async () => {
    createWatchlist('Tech');
    createWatchlist('Ideas');
    renderApp('/stock/AAPL');
    fireEvent.press(await screen.findByRole('button', { name: 'Add to a list' }));
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Ideas/ }));
    expect(getListedSymbols()).toEqual([[], ['AAPL']]);
  });

  it.each([
    ['an unknown symbol', 404, 'No prices for NOPE'],
    ['an outage', 503, 'Couldn’t load NOPE'],
  ])('explains %s', async (_case, status, title) => {
    app.server.setReply('GET /quotes', { quotes: [], missing: ['NOPE'] });
    app.server.setReply('GET /quotes/detail', { code: 'failed', message: 'Failed.' }, status);
    renderApp('/stock/NOPE');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('the Market tab', () => {
  it('opens a headline in the in-app browser', async () => {
    renderApp('/market');
    fireEvent.press(await screen.findByRole('link', { name: /^Stocks rise/ }));
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/a1');
  });

  it('shows cached news while offline', async () => {
    saveMarketNews([buildNewsItem()]);
    app.server.switches.isOffline = true;
    renderApp('/market');
    await screen.findByText('Offline');
    expect(screen.getByText('Stocks rise')).toBeOnTheScreen();
  });

  it.each([
    ['advances a cached status', '2027-01-06T21:00:00Z', 'US after hours'],
    [
      'does not report an outage as a closed market',
      '2027-01-20T16:00:00Z',
      'Market hours unavailable',
    ],
  ])('%s while offline', async (_case, now, expected) => {
    saveMarketStatus(buildMarketStatus());
    app.server.switches.isOffline = true;
    renderApp('/market');
    await screen.findByText('US market open');
    act(() => app.setNow(now));
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
