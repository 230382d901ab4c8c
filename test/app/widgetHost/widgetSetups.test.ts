import { addSymbols, createWatchlist } from '@/stores/watchlists';
import { useConnectivityStore } from '@/stores/connectivity';
import { saveQuotes } from '@/stores/quotes';
import { updateSettings } from '@/stores/settings';
import { usePortfolioStore } from '@/stores/portfolio';
import {
  addWidgetSetup,
  assignWidgetSetup,
  attachWidget,
  createWidgetDraft,
  deleteWidgetSetup,
  getWidgetSetups,
  pinWidgetSetup,
  restoreWidgetSetups,
  updateWidgetSetup,
} from '@/stores/widgetSetups';
import {
  getPublishedWidgetNeeds,
  publishWidgets,
  startWidgetPublishing,
} from '@/widgets/publishing';

import { buildQuote } from '../../fixtures/market';
import { buildPortfolio } from '../../fixtures/portfolio';
import { createWidgetFakes } from '../support/fakes/widgets';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

function addSetup(type = 'watchlist') {
  return addWidgetSetup(createWidgetDraft(type));
}

function addSetups(count: number) {
  return Array.from({ length: count }, () => addSetup());
}

describe('on a host with numbered setups', () => {
  beforeEach(() => {
    Object.assign(app.services, createWidgetFakes({ addressing: 'setupNumber' }));
  });

  test('each type is numbered from 1', () => {
    const setups = [...addSetups(2), addSetup('digest')];
    expect(setups.map((setup) => setup.setupNumber)).toEqual([1, 2, 1]);
  });

  test('a deleted number is reused and the others keep theirs', () => {
    deleteWidgetSetup(addSetups(3)[1].id);
    addSetup();
    expect(getWidgetSetups().map((setup) => setup.setupNumber)).toEqual([1, 3, 2]);
  });

  test('a seventh setup of a type is refused', () => {
    expect(addSetups(7).at(-1)).toBeNull();
  });

  test('changing to a type with no free number leaves the setup unchanged', () => {
    addSetups(6);
    const setup = addSetup('digest');
    expect(updateWidgetSetup(setup, createWidgetDraft('watchlist'))).toBeNull();
    expect(getWidgetSetups()).toContainEqual(setup);
  });

  test('a restore counts the setups that do not fit', () => {
    const backup = addSetups(2);
    backup.forEach((setup) => deleteWidgetSetup(setup.id));
    addSetups(5);
    expect(restoreWidgetSetups(backup)).toEqual({ addedCount: 1, overLimitCount: 1 });
  });

  test('a refresh covers widgets that were never configured', () => {
    expect(getPublishedWidgetNeeds().symbols).toContain('^GSPC');
  });
});

describe('on a host with widget ids', () => {
  test('attaching a widget twice gives it one setup', () => {
    attachWidget(7, 'digest');
    attachWidget(7, 'digest');
    expect(getWidgetSetups()).toMatchObject([{ widgetId: 7, type: 'digest' }]);
  });

  test('a restored setup is unplaced', () => {
    const setup = attachWidget(7, 'digest');
    deleteWidgetSetup(setup.id);
    restoreWidgetSetups([setup]);
    expect(getWidgetSetups()).toEqual([{ ...setup, widgetId: null }]);
  });

  test('restoring a saved setup again changes nothing', () => {
    const setup = attachWidget(7, 'digest');
    expect(restoreWidgetSetups([setup]).addedCount).toBe(0);
    expect(getWidgetSetups()).toEqual([setup]);
  });

  test('an unplaced setup replaces the default of a new widget', () => {
    const setup = addSetup();
    attachWidget(7, 'digest');
    assignWidgetSetup(setup, 7);
    expect(getWidgetSetups()).toEqual([{ ...setup, widgetId: 7 }]);
  });

  test('a pinned setup goes to the next widget of its type', async () => {
    const setup = addSetup();
    await pinWidgetSetup(setup);
    attachWidget(6, 'digest');
    expect(attachWidget(7, 'watchlist').id).toBe(setup.id);
  });

  test('pinning a placed setup copies it', async () => {
    const setup = attachWidget(7, 'digest');
    await pinWidgetSetup(updateWidgetSetup(setup, { ...setup, style: 'paper' }));
    attachWidget(8, 'digest');
    expect(getWidgetSetups()).toMatchObject([
      { widgetId: 7, style: 'paper' },
      { widgetId: 8, style: 'paper' },
    ]);
  });
});

describe('publishing', () => {
  let publish;
  let stopPublishing;

  beforeEach(async () => {
    jest.useFakeTimers();
    stopPublishing = await startWidgetPublishing();
    await publishWidgets();
    publish = app.services.widgetHost.publish.mockClear();
  });

  afterEach(() => {
    stopPublishing();
    jest.useRealTimers();
  });

  test.each([
    ['list', () => createWatchlist('Tech'), { data: { watchlists: [{ name: 'Tech' }] } }],
    ['quote', () => saveQuotes([buildQuote()]), { data: { quotes: { AAPL: buildQuote() } } }],
    ['setting', () => updateSettings({ hideAmounts: true }), { data: { hideAmounts: true } }],
    [
      'connection',
      () => useConnectivityStore.setState({ isNetworkDown: true }),
      { data: { isOffline: true } },
    ],
    [
      'portfolio',
      () => usePortfolioStore.setState({ portfolio: buildPortfolio({ total: '5' }) }),
      { data: { portfolio: { total: '5' } } },
    ],
  ])('a changed %s is published within 100 ms', async (_name, makeChange, expected) => {
    makeChange();
    await jest.advanceTimersByTimeAsync(100);
    expect(publish.mock.calls).toMatchObject([[expected]]);
  });

  test('a changed setup is published without a delay', async () => {
    addSetup();
    await jest.advanceTimersByTimeAsync(0);
    expect(publish.mock.calls).toMatchObject([[{ setups: [{ type: 'watchlist' }] }]]);
  });

  test('a burst of changes is published once', async () => {
    addSymbols(createWatchlist('Tech').id, ['AAPL', 'MSFT']);
    addSetups(3);
    await jest.advanceTimersByTimeAsync(100);
    expect(publish).toHaveBeenCalledTimes(1);
  });

  test('a change during a slow publish waits for it and is then published', async () => {
    publish.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    addSetup();
    await jest.advanceTimersByTimeAsync(100);
    addSetup();
    await jest.advanceTimersByTimeAsync(100);
    expect(publish).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);
    expect(publish.mock.lastCall[0].setups).toHaveLength(2);
  });

  test('a failed publish does not block the next one', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    publish.mockRejectedValueOnce(new Error('The launcher is unavailable'));
    await publishWidgets();
    await publishWidgets();
    expect(publish).toHaveBeenCalledTimes(2);
  });
});
