import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createNativeWidgetHost } from '@/services/widgetHost/nativeWidgetHost';
import { saveQuotes } from '@/stores/quotes';
import { replaceWatchlists } from '@/stores/watchlists';
import {
  addWidgetSetup,
  createWidgetDraft,
  getWidgetSetups,
  pinWidgetSetup,
} from '@/stores/widgetSetups';
import { publishWidgets } from '@/widgets/publishing';

import { buildQuote } from '../../fixtures/market';
import { buildWatchlist } from '../../fixtures/watchlists';
import { setUpTestApp } from '../support/testApp';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

const app = setUpTestApp();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
let widget;

beforeEach(() => {
  widget = { widgetName: 'SingleStockWidget', widgetId: 7, width: 170, height: 170 };
  Object.assign(AndroidWidget, {
    getWidgetInfo: async (name) => (name === widget.widgetName ? [widget] : []),
    drawWidgetById: jest.fn(),
    requestPinWidget: jest.fn(async () => true),
    finishWidgetConfiguration: jest.fn(),
  });
  Object.assign(app.services, { widgetHost: createNativeWidgetHost() });
  replaceWatchlists([buildWatchlist('Tech', ['AAPL'])]);
});

function runHeadlessTask(widgetAction: string, clickAction?: string) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ ...widget, widgetAction, clickAction });
}

function getDrawnJson() {
  return JSON.stringify(AndroidWidget.drawWidgetById.mock.lastCall[0]);
}

describe('the headless task', () => {
  test('a new widget fetches and shows the first symbol', async () => {
    await runHeadlessTask('WIDGET_ADDED');
    expect(getDrawnJson()).toContain('202.01');
  });

  test('the system update redraws from the cache without a request', async () => {
    saveQuotes([buildQuote({ last: '150.25' })]);
    await runHeadlessTask('WIDGET_UPDATE');
    expect(getDrawnJson()).toContain('150.25');
    expect(app.server.getRequests('GET /quotes')).toEqual([]);
  });

  test('tapping the as-of time draws a new price', async () => {
    saveQuotes([buildQuote({ last: '150.25' })]);
    await runHeadlessTask('WIDGET_CLICK', 'REFRESH');
    expect(getDrawnJson()).toContain('202.01');
  });

  test('removing a widget deletes its stored setup', async () => {
    await runHeadlessTask('WIDGET_UPDATE');
    await runHeadlessTask('WIDGET_DELETED');
    expect(JSON.parse(await AsyncStorage.getItem('tickpane.widgetSetups')).state.setups).toEqual(
      [],
    );
  });

  test('a pinned widget shows the setup that was pinned', async () => {
    await pinWidgetSetup(
      addWidgetSetup({ ...createWidgetDraft('singleStock'), sourceRef: 'MSFT' }),
    );
    expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith('SingleStockWidget');

    await runHeadlessTask('WIDGET_ADDED');
    expect(getDrawnJson()).toContain('MSFT');
  });

  test('a later publish skips a widget whose picture is unchanged', async () => {
    await runHeadlessTask('WIDGET_UPDATE');
    saveQuotes([buildQuote({ symbol: 'TSLA' })]);
    await publishWidgets();
    expect(AndroidWidget.drawWidgetById).toHaveBeenCalledTimes(1);
  });
});

test('a widget removed without an event leaves an unplaced setup', async () => {
  await runHeadlessTask('WIDGET_UPDATE');
  AndroidWidget.getWidgetInfo = async () => [];
  await publishWidgets();
  expect(getWidgetSetups()).toMatchObject([{ widgetId: null }]);
});

describe('the configuration screen', () => {
  function renderConfigureRoot() {
    const [, getComponent] = registerComponent.mock.lastCall;
    const Root = getComponent();
    render(<Root widgetInfo={widget} />);
  }

  test('saving draws the widget before it reports success', async () => {
    AndroidWidget.finishWidgetConfiguration.mockImplementation(getDrawnJson);
    renderConfigureRoot();
    fireEvent.press(await screen.findByRole('radio', { name: 'Terminal' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() =>
      expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok'),
    );
    expect(AndroidWidget.finishWidgetConfiguration).toHaveReturnedWith(
      expect.stringContaining('JetBrainsMono'),
    );
    expect(getWidgetSetups()).toMatchObject([{ widgetId: 7, style: 'terminal' }]);
  });

  test('a locked type cancels the placement and opens Plans', async () => {
    widget.widgetName = 'PortfolioGraphWidget';
    renderConfigureRoot();
    fireEvent.press(await screen.findByRole('button', { name: 'See plans' }));

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'cancel');
    expect(Linking.openURL).toHaveBeenCalledWith('tickpane://plans');
  });
});
