import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, StatusBar } from 'react-native';

import { completeOnboarding } from '@/stores/onboarding';

import { pressButton, renderApp } from '../support/renderApp';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();
const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** Delivers `url` to the running app, as tapping a widget does. */
async function receiveLink(url) {
  const [, listener] = addLinkListener.mock.lastCall;
  await act(() => listener({ url }));
}

async function typeListName(name) {
  completeOnboarding();
  renderApp();
  await pressButton(/Choose a list/);
  await pressButton('New list');
  fireEvent.changeText(await screen.findByLabelText('List name'), name);
}

describe('a link to the running app', () => {
  it('arrives with its symbol decoded once', async () => {
    renderApp('/settings');
    await screen.findByText('Your data');
    await receiveLink('tickpane://stock/M%26M.NS');
    expect(screen).toHavePathname('/stock/M&M.NS');
  });

  it('restores the dark status bar text over onboarding', async () => {
    renderApp();
    await screen.findByText('Not now');
    await receiveLink('tickpane://import');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  });

  it.each(['import', 'settings'])('is not covered by an open sheet on %s', async (path) => {
    await typeListName('Tech');
    await receiveLink(`tickpane://${path}`);
    expect(screen.queryByLabelText('List name')).toBeNull();
  });

  it("keeps the open sheet's draft for the return", async () => {
    await typeListName('Tech');
    await receiveLink('tickpane://import');
    await pressButton('Back');
    expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Tech');
  });
});

describe('an open sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await typeListName('Tech');
    expect(screen.queryByRole('tab', { name: 'Market' })).toBeNull();
  });

  it("asks before the system's back action discards its draft", async () => {
    await typeListName('Tech');
    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else fireEvent(screen.getByLabelText('List name'), 'accessibilityEscape');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('opens one file picker for a double tap', async () => {
  app.services.files.pickFile.mockReturnValue(new Promise(() => {}));
  renderApp('/import');
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: 'Choose a file', busy: true });
  await pressButton('Choose a file');
  expect(app.services.files.pickFile).toHaveBeenCalledTimes(1);
});
