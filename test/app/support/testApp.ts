import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/queryClient';
import { flushStores, waitForHydration } from '@/lib/storage/persistedStore';
import { isHttpsUrl } from '@/services/apiUrl';
import { installServices, type Services } from '@/services/registry';
import { updateCurrentTime } from '@/stores/currentTime';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createAccountFakes } from './fakes/account';
import { createFileFakes } from './fakes/files';
import { createPushFakes } from './fakes/push';
import { createSchedulerFakes } from './fakes/scheduler';
import { createWidgetFakes } from './fakes/widgets';
import { startFakeServer } from './fakeServer';
import { resetStores } from './storeRegistry';

interface TestApp {
  server: Awaited<ReturnType<typeof startFakeServer>>;
  services: Services;
  setNow(instant: string): void;
}

/** Gives each test empty stores, a new fake server and new fake services. */
export function setUpTestApp() {
  let now = 0;
  const app = {
    setNow(instant) {
      now = Date.parse(instant);
      updateCurrentTime();
    },
  } as TestApp;

  beforeEach(async () => {
    app.server = await startFakeServer();
    app.services = {
      apiUrl: app.server.url,
      clock: { now: () => now },
      isAllowedLink: isHttpsUrl,
      ...createAccountFakes(),
      ...createFileFakes(),
      ...createPushFakes(),
      ...createSchedulerFakes(),
      ...createWidgetFakes(),
    };
    installServices(app.services);
    await waitForHydration();
    resetStores();
    await flushStores();
    await AsyncStorage.clear();
    app.setNow(MARKET_OPEN_INSTANT);
  });

  afterEach(async () => {
    await cleanupAsync();
    queryClient.clear();
    await app.server.close();
  });

  // An infinite gcTime schedules no timers, which would otherwise keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return app;
}
