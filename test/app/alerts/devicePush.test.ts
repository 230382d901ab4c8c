import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from '@/services/push/devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { eventId: 'a1:2027-01-06', symbol: 'AAPL' };
const NOTIFICATION = { title: 'AAPL rose to 100.00', body: 'Traded at 101.00', data: DATA };

const system = jest.mocked(Notifications);
const push = createDevicePush();

function buildSystemNotification(trigger = null) {
  return { request: { content: { data: DATA }, trigger } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

it.each([
  ['an allowed app', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a refused prompt', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'Android 13 before its prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
])('converts the permission of %s', async (_name, permission, expected) => {
  system.getPermissionsAsync.mockResolvedValue(permission);
  expect(await push.getPermission()).toBe(expected);
});

it('returns the raw device token', async () => {
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'ab12' });
  expect(await push.getToken()).toEqual({ platform: Platform.OS, token: 'ab12' });
});

it('has no token when registration fails', async () => {
  system.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
  expect(await push.getToken()).toBeNull();
});

it('has no token when registration times out', async () => {
  system.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
  const [token] = await Promise.all([push.getToken(), jest.runAllTimersAsync()]);
  expect(token).toBeNull();
});

it('uses the event id as the identifier of a local notification', async () => {
  system.getPresentedNotificationsAsync.mockResolvedValue([]);
  await push.showNotification(NOTIFICATION);
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: DATA.eventId }],
  ]);
});

it('skips an event that is already in the tray', async () => {
  system.getPresentedNotificationsAsync.mockResolvedValue([buildSystemNotification()]);
  await push.showNotification(NOTIFICATION);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  ['hides a push', { type: 'push' }, false],
  ['still shows a local notification', null, true],
])('%s when the app has seen its event', async (_name, trigger, shouldShowBanner) => {
  push.onReceive(() => false);
  const [handler] = system.setNotificationHandler.mock.lastCall;
  const behavior = await handler.handleNotification(buildSystemNotification(trigger));
  expect(behavior).toMatchObject({ shouldShowBanner });
});

it('reports and clears the tap that launched the app', () => {
  system.getLastNotificationResponse.mockReturnValue({ notification: buildSystemNotification() });
  const listener = jest.fn();
  push.onTap(listener);
  expect(listener).toHaveBeenCalledWith(DATA);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
