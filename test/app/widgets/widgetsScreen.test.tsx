import { fireEventAsync, render } from '@testing-library/react-native';
import { WIDGET_SETUP_NUMBERS } from '@tickpane/core';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/shell/AppProviders';
import { PlacedWidgetSheet } from '@/components/widgets/PlacedWidgetSheet';
import { WidgetSettingsSection } from '@/components/widgets/WidgetSettingsSection';
import { useSettingsStore } from '@/stores/settings';
import {
  addWidgetSetup,
  attachWidget,
  createWidgetDraft,
  getWidgetSetups,
} from '@/stores/widgetSetups';

import { createWidgetFakes } from '../support/fakes/widgets';
import { renderApp } from '../support/renderApp';
import { setUpTestApp } from '../support/testApp';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const app = setUpTestApp();

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

function renderWithoutRouter(element) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppProviders>{element}</AppProviders>
    </SafeAreaProvider>,
  );
}

describe('the Widgets tab with numbered setups', () => {
  beforeEach(() => {
    const host = { addressing: 'setupNumber', showsWallpaper: false, requestPin: undefined };
    Object.assign(app.services, createWidgetFakes(host));
  });

  it("saves an unused setup's link under its number", async () => {
    renderApp('/widgets?type=marketNews&setupNumber=3');
    await pressControl('button', 'Save');
    expect(getWidgetSetups()).toMatchObject([{ type: 'marketNews', setupNumber: 3 }]);
  });

  it('ignores a linked setup number that does not exist', async () => {
    renderApp('/widgets?type=marketNews&setupNumber=99');
    await pressControl('button', 'Save');
    expect(getWidgetSetups()).toMatchObject([{ setupNumber: 1 }]);
  });

  it('names the setup to choose under Edit Widget', async () => {
    addWidgetSetup(createWidgetDraft('digest'), 2);
    renderApp('/widgets');
    await pressControl('button', 'Add to home screen: Digest');
    expect(await screen.findByText(/Edit Widget and choose Setup 2/)).toBeOnTheScreen();
  });

  it('says what iOS does with a transparent background', async () => {
    renderApp('/widgets?type=digest');
    expect(await screen.findByText(/iOS keeps its own backing/)).toBeOnTheScreen();
  });

  it('keeps the sheet open when every setup number of the type is in use', async () => {
    WIDGET_SETUP_NUMBERS.forEach(() => addWidgetSetup(createWidgetDraft('digest')));
    renderApp('/widgets?type=digest');

    await pressControl('button', 'Save');

    expect(await screen.findByText(/Digest holds up to 6 setups/)).toBeOnTheScreen();
    expect(screen.getByText('Configure widget')).toBeOnTheScreen();
  });

  it('lists a setup with a deleted list first, then the newest', async () => {
    addWidgetSetup({ ...createWidgetDraft('watchlist'), sourceRef: 'deleted-list' });
    addWidgetSetup(createWidgetDraft('digest'));
    addWidgetSetup(createWidgetDraft('marketNews'));
    renderApp('/widgets');

    const buttons = await screen.findAllByRole('button', { name: /^Edit / });

    const labels = buttons.map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Edit Watchlist', 'Edit Market News', 'Edit Digest']);
  });

  it('restores a deleted setup on Undo', async () => {
    const setup = addWidgetSetup(createWidgetDraft('digest'), 4);
    renderApp('/widgets');

    await pressControl('button', 'Delete Digest');
    expect(getWidgetSetups()).toEqual([]);
    await pressControl('button', 'Undo');

    expect(getWidgetSetups()).toEqual([setup]);
  });

  it('leads from a locked type in the gallery to Plans', async () => {
    renderApp('/widgets');
    await pressControl('button', 'Performance, needs the Live plan');
    await waitFor(() => expect(screen).toHavePathname('/plans'));
  });
});

describe("a placed widget's sheet outside the router", () => {
  function renderSheet(setup) {
    const handlers = { onSaved: jest.fn(), onClose: jest.fn(), onOpenPlans: jest.fn() };
    renderWithoutRouter(<PlacedWidgetSheet setup={setup} initialSize="small" {...handlers} />);
    return handlers;
  }

  it('saves every edited option', async () => {
    renderSheet(attachWidget(7, 'singleStock'));

    await pressControl('radio', 'Paper');
    await pressControl('button', 'Decrease opacity');
    await pressControl('radio', 'Light');
    await pressControl('radio', '6M');
    await pressControl('switch', /Larger text/);
    await pressControl('button', 'Save');

    expect(getWidgetSetups()).toMatchObject([
      {
        widgetId: 7,
        style: 'paper',
        opacity: 95,
        textColor: 'light',
        chartRange: '6M',
        largerText: true,
      },
    ]);
  });

  it("rounds the slider's value to a step of 5", async () => {
    renderSheet(attachWidget(7, 'digest'));
    fireEvent(await screen.findByLabelText('Background opacity'), 'valueChange', 34.999998);
    await pressControl('button', 'Save');
    expect(getWidgetSetups()).toMatchObject([{ opacity: 35 }]);
  });

  it("sets the native slider's spoken label", async () => {
    renderSheet(attachWidget(7, 'digest'));
    expect(await screen.findByLabelText('Background opacity')).toHaveProp('accessibilityLabel');
  });

  it('drops a source that the new type cannot use', async () => {
    renderSheet({ ...attachWidget(7, 'singleStock'), sourceRef: 'AAPL' });

    await pressControl('button', 'Type, Single Stock');
    await pressControl('radio', 'Watchlist');
    await pressControl('button', 'Save');

    expect(getWidgetSetups()).toMatchObject([{ type: 'watchlist', sourceRef: null }]);
  });

  it('gives the widget a chosen unplaced setup', async () => {
    const { id } = addWidgetSetup({ ...createWidgetDraft('singleStock'), sourceRef: 'NVDA' });
    renderSheet(attachWidget(7, 'digest'));

    await pressControl('radio', 'Single Stock · NVDA');
    await pressControl('button', 'Save');

    expect(getWidgetSetups()).toMatchObject([{ id, widgetId: 7, sourceRef: 'NVDA' }]);
  });

  it('offers Plans in place of Save for a locked type', async () => {
    const { onOpenPlans } = renderSheet(attachWidget(7, 'portfolioGraph'));
    await pressControl('button', 'See plans');
    expect(onOpenPlans).toHaveBeenCalled();
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('leads to Plans when the type is changed to a locked one', async () => {
    const { onOpenPlans } = renderSheet(attachWidget(7, 'digest'));
    await pressControl('button', 'Type, Digest');
    await pressControl('radio', 'Portfolio News, needs the Live plan');
    expect(onOpenPlans).toHaveBeenCalled();
  });

  it('asks before discarding an edit', async () => {
    const { onClose } = renderSheet(attachWidget(7, 'digest'));
    await pressControl('radio', 'Terminal');
    await pressControl('button', 'Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('widget settings', () => {
  it.each([
    ['Off', { refreshMinutes: 0 }],
    ['Nothing OS', { defaultStyle: 'nothing' }],
    ['Red up', { changeColors: 'redUp' }],
  ])('saves the choice "%s"', async (name, expectedSettings) => {
    renderWithoutRouter(<WidgetSettingsSection />);
    await pressControl('radio', name);
    expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
  });
});
