import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startBackgroundRefresh } from '@/lib/refresh/backgroundRefresh';
import { createSystemScheduler } from '@/services/backgroundScheduler/systemScheduler';
import { updateSettings } from '@/stores/settings';
import { replaceWatchlists } from '@/stores/watchlists';

import { buildWatchlist } from '../../fixtures/watchlists';
import { setUpTestApp } from '../support/testApp';

const mockRegistrations = new Map();

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getRegisteredTasksAsync: async () =>
    [...mockRegistrations].map(([taskName, options]) => ({ taskName, options })),
}));

// As in the library, registering a registered task changes nothing.
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (taskName, options) => {
    if (!mockRegistrations.has(taskName)) mockRegistrations.set(taskName, options);
  }),
  unregisterTaskAsync: async (taskName) => mockRegistrations.delete(taskName),
}));

const app = setUpTestApp();

beforeEach(() => {
  mockRegistrations.clear();
  jest.mocked(registerTaskAsync).mockClear();
});

describe('createSystemScheduler', () => {
  it('replaces the registration when the interval changes', async () => {
    const scheduler = createSystemScheduler();
    await scheduler.scheduleTask(15);
    await scheduler.scheduleTask(60);
    expect([...mockRegistrations.values()]).toEqual([{ minimumInterval: 60 }]);
  });

  it("keeps an earlier launch's registration when the interval is unchanged", async () => {
    await createSystemScheduler().scheduleTask(30);
    await createSystemScheduler().scheduleTask(30);
    expect(registerTaskAsync).toHaveBeenCalledTimes(1);
  });

  it('unregisters the task for an interval of 0', async () => {
    const scheduler = createSystemScheduler();
    await scheduler.scheduleTask(15);
    await scheduler.scheduleTask(0);
    expect(mockRegistrations.size).toBe(0);
  });
});

describe('startBackgroundRefresh', () => {
  it('schedules at start and for each new interval, and not for other settings', async () => {
    const scheduleTask = jest.mocked(app.services.backgroundScheduler.scheduleTask);
    startBackgroundRefresh();
    await waitFor(() => expect(scheduleTask).toHaveBeenCalled());

    updateSettings({ defaultStyle: 'paper' });
    updateSettings({ refreshMinutes: 60 });

    await waitFor(() => expect(scheduleTask.mock.calls).toEqual([[15], [60]]));
  });

  it('defines a task that publishes new quotes with no screen mounted', async () => {
    Object.assign(app.services, { backgroundScheduler: createSystemScheduler() });
    replaceWatchlists([buildWatchlist('Tech', ['AAPL'])]);
    startBackgroundRefresh();
    const [, runTask] = jest.mocked(defineTask).mock.lastCall;

    expect(await runTask()).toBe(BackgroundTaskResult.Success);

    const [publication] = jest.mocked(app.services.widgetHost.publish).mock.lastCall;
    expect(publication.data.quotes.AAPL.last).toBe('202.01');
  });
});
