import AsyncStorage from '@react-native-async-storage/async-storage';

import { refreshAll } from '@/lib/refresh/refreshAll';
import { saveQuotes, useQuotesStore } from '@/stores/quotes';
import { replaceWatchlists } from '@/stores/watchlists';
import { addWidgetSetup, createWidgetDraft } from '@/stores/widgetSetups';

import { buildProfile } from '../../fixtures/accounts';
import { buildQuote } from '../../fixtures/market';
import { buildWatchlist } from '../../fixtures/watchlists';
import { signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

beforeEach(() => replaceWatchlists([buildWatchlist('Tech', ['AAPL', 'MSFT'])]));
afterEach(() => jest.useRealTimers());

function getPublishedSymbols() {
  const [publication] = jest.mocked(app.services.widgetHost.publish).mock.lastCall;
  return Object.keys(publication.data.quotes);
}

/** Resolves when the server receives a request for `route`, to which it never replies. */
function waitForHungRequest(route) {
  return new Promise((resolve) => app.server.setReply(route, () => new Promise(resolve)));
}

describe('requests', () => {
  it('makes one quote request for the symbols of every list and widget', async () => {
    const tech = buildWatchlist('Tech', ['AAPL', 'MSFT']);
    replaceWatchlists([tech, buildWatchlist('Chips', ['NVDA', 'AAPL'], 1)]);
    addWidgetSetup({ ...createWidgetDraft('watchlist'), sourceRef: tech.id });
    addWidgetSetup({ ...createWidgetDraft('singleStock'), sourceRef: 'AAPL' });
    addWidgetSetup({ ...createWidgetDraft('singleStock'), sourceRef: 'M&M.NS' });

    await refreshAll();

    const queries = app.server.getRequests('GET /quotes').map((request) => request.query);
    expect(queries).toEqual([{ symbols: 'AAPL,MSFT,NVDA,M&M.NS' }]);
  });

  it('fetches a chart once for two widgets that show it', async () => {
    const draft = { ...createWidgetDraft('singleStock'), sourceRef: 'AAPL', chartRange: '1Y' };
    addWidgetSetup(draft);
    addWidgetSetup(draft);

    await refreshAll();

    const queries = app.server.getRequests('GET /bars').map((request) => request.query);
    expect(queries).toEqual([{ symbol: 'AAPL', range: '1Y' }]);
  });

  it('fetches no news when no widget shows any', async () => {
    await refreshAll();
    expect(app.server.getRequests('GET /news')).toEqual([]);
  });

  it('applies an upgrade within the refresh that learns of it', async () => {
    await signInAs(app, 'free');
    app.server.setReply('GET /account', buildProfile('ai'));

    await refreshAll();

    expect(app.server.getRequests('GET /digests/portfolio')).toHaveLength(1);
  });
});

describe('saving', () => {
  it('writes the quotes to storage before it publishes', async () => {
    let storedJson;
    jest.mocked(app.services.widgetHost.publish).mockImplementation(async () => {
      storedJson = await AsyncStorage.getItem('tickpane.cache.quotes');
    });

    await refreshAll();

    expect(Object.keys(JSON.parse(storedJson).state.quotes)).toEqual(['AAPL', 'MSFT']);
  });

  it('keeps the listed quotes and 100 others', async () => {
    saveQuotes(Array.from({ length: 150 }, (_, index) => buildQuote({ symbol: `OLD${index}` })));
    await refreshAll();
    expect(Object.keys(useQuotesStore.getState().quotes)).toHaveLength(102);
  });
});

describe('failures', () => {
  it.each(['GET /account', 'GET /alerts', 'GET /portfolio', 'GET /market/status'])(
    'publishes the quotes when %s fails',
    async (route) => {
      await signInAs(app, 'live');
      app.server.setReply(route, { code: 'internal_error', message: 'Internal error' }, 500);

      await refreshAll();

      expect(getPublishedSymbols()).toEqual(['AAPL', 'MSFT']);
    },
  );

  it('syncs the alerts when the account request fails', async () => {
    await signInAs(app, 'free');
    app.server.setReply('GET /account', 'Bad gateway', 502);

    await refreshAll();

    expect(app.server.getRequests('GET /alerts')).toHaveLength(1);
  });

  it('publishes the cached quotes while offline', async () => {
    saveQuotes([buildQuote({ symbol: 'AAPL' })]);
    app.server.switches.isOffline = true;

    await refreshAll();

    expect(getPublishedSymbols()).toEqual(['AAPL']);
  });

  it('completes while an earlier refresh hangs', async () => {
    const hungRequest = waitForHungRequest('GET /market/status');
    void refreshAll();
    await hungRequest;
    app.server.setReply('GET /market/status', 'Bad gateway', 502);

    await refreshAll();

    expect(app.services.widgetHost.publish).toHaveBeenCalledTimes(1);
  });

  it("resolves within Android's 30-second limit when the widget host hangs", async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const hungPublish = new Promise((resolve) => {
      jest
        .mocked(app.services.widgetHost.publish)
        .mockImplementationOnce(() => new Promise(resolve));
    });
    const onResolved = jest.fn();
    void refreshAll().then(onResolved);
    const completePublish = await hungPublish;

    await jest.advanceTimersByTimeAsync(29_000);

    expect(onResolved).toHaveBeenCalled();
    completePublish();
  });
});
