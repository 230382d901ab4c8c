import { WIDGET_TYPES } from '@tickpane/core';

import { createNativeWidgetHost } from '@/services/widgetHost/nativeWidgetHost';
import { usePortfolioStore } from '@/stores/portfolio';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';
import { saveQuotes } from '@/stores/quotes';
import { updateSettings } from '@/stores/settings';
import { addSymbols, replaceWatchlists } from '@/stores/watchlists';
import { publishWidgets } from '@/widgets/publishing';

import { buildPortfolioDigest } from '../../fixtures/digests';
import { buildQuote } from '../../fixtures/market';
import { buildPortfolio } from '../../fixtures/portfolio';
import { buildWatchlist } from '../../fixtures/watchlists';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

const mockTimelines = new Map();

jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: function createNativeWidget(name) {
    return {
      updateTimeline: (entries) => mockTimelines.set(name, entries),
      getTimeline: () => mockTimelines.get(name) ?? [],
    };
  },
}));

const app = setUpTestApp();
const techList = buildWatchlist('Tech', ['AAPL']);

beforeEach(async () => {
  Object.assign(app.services, { widgetHost: createNativeWidgetHost() });
  replaceWatchlists([techList, buildWatchlist('Private', ['TSLA'])]);
  saveQuotes([buildQuote()]);
  await publishWidgets();
});

function getStoredProps(nativeName = 'WatchlistWidget') {
  return mockTimelines.get(nativeName)[0].props;
}

/** Marks the stored timeline as the extension's, with a quote five minutes newer than the app's. */
function simulateExtensionRefresh() {
  return Object.assign(getStoredProps(), { dataTimestamp: Date.parse('2027-01-06T16:05:00Z') });
}

test('every type has a default for widgets that were never configured', () => {
  const setupKeys = [...mockTimelines.keys()].map((name) =>
    Object.keys(getStoredProps(name).trees),
  );
  expect(setupKeys).toEqual(WIDGET_TYPES.map(() => ['setup1']));
});

test('a new quote reloads only the types that show it', async () => {
  mockTimelines.clear();
  saveQuotes([buildQuote({ last: '203' })]);
  await publishWidgets();
  expect([...mockTimelines.keys()]).toEqual([
    'SingleStockWidget',
    'WatchlistWidget',
    'SplitWatchlistWidget',
  ]);
});

test('a timer runs before the first timeline of a publication is built', async () => {
  mockTimelines.clear();
  updateSettings({ defaultStyle: 'paper' });
  const storedCount = new Promise((resolve) => setTimeout(() => resolve(mockTimelines.size), 0));
  await publishWidgets();
  expect(await storedCount).toBe(0);
});

test('the stored request has the route and the chosen interval', async () => {
  updateSettings({ refreshMinutes: 30 });
  await publishWidgets();
  expect(getStoredProps().refresh).toMatchObject({
    url: `${app.server.url}/widgets/timeline`,
    intervalSeconds: 1800,
  });
});

test('the stored request holds only the lists that its widgets show', () => {
  const { watchlists } = JSON.parse(getStoredProps().refresh.body);
  expect(watchlists).toEqual([{ id: techList.id, name: 'Tech', symbols: ['AAPL'] }]);
});

test('no request is stored while background refresh is off', async () => {
  updateSettings({ refreshMinutes: 0 });
  await publishWidgets();
  expect(getStoredProps()).not.toHaveProperty('refresh');
});

test('no request is stored for portfolio or AI content', async () => {
  usePortfolioDigestStore.setState({ digest: buildPortfolioDigest() });
  await publishWidgets();
  const names = [...mockTimelines.keys()].filter((name) => !getStoredProps(name).refresh);
  expect(names).toEqual([
    'DigestWidget',
    'PortfolioGraphWidget',
    'PortfolioNewsWidget',
    'PerformanceWidget',
  ]);
});

test('older cached prices do not replace the ones that the extension fetched', async () => {
  const extensionProps = simulateExtensionRefresh();
  app.setNow('2027-01-06T18:00:00Z');
  await publishWidgets();
  expect(getStoredProps()).toBe(extensionProps);
});

test('an edited list replaces the timeline that the extension fetched', async () => {
  simulateExtensionRefresh();
  addSymbols(techList.id, ['MSFT']);
  await publishWidgets();
  expect(getStoredProps().trees.setup1.systemMedium).toContain('MSFT');
});

test('cleared portfolio data leaves every stored timeline', async () => {
  await signInAs(app, 'live');
  usePortfolioStore.setState({ portfolio: buildPortfolio({ total: '54321.00' }) });
  await publishWidgets();
  expect(JSON.stringify([...mockTimelines])).toContain('54,321');

  await usePortfolioStore.clear();
  await publishWidgets();
  expect(JSON.stringify([...mockTimelines])).not.toContain('54,321');
});
