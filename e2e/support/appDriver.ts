import type { Page } from '@playwright/test';

import { createTemporaryDatabase } from '../../dev/server/database';
import { createDevStack, type DevStack } from '../../dev/server/stack';
import { LOOPBACK_HOST } from '../../dev/server/standIn';
import { MARKET_OPEN_INSTANT } from '../../test/fixtures/market';

export interface AppDriver {
  readonly page: Page;
  readonly stack: DevStack;
  /** Writes a persisted store before the first page load. Reloads keep the app's later changes. */
  seedStore(key: string, state: unknown): Promise<void>;
  /** Loads `path` as a user who has finished onboarding. */
  open(path?: string): Promise<void>;
  /** Calls the control server and returns its JSON reply. */
  sendControl(method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, body?: object): Promise<any>;
  close(): Promise<void>;
}

/** Starts a dev stack on a temporary database, with a frozen clock, and points `page` at it. */
export async function startAppDriver(page: Page, appOrigin: string): Promise<AppDriver> {
  const database = await createTemporaryDatabase();
  const stack = await createDevStack({ databaseUrl: database.url, appOrigins: [appOrigin] });
  stack.clock.freezeAt(MARKET_OPEN_INSTANT);
  stack.jobs.startWorker();

  const urls = {
    apiUrl: await stack.app.listen({ host: LOOPBACK_HOST, port: 0 }),
    controlUrl: await stack.control.listen({ host: LOOPBACK_HOST, port: 0 }),
  };
  await page.context().addInitScript(`globalThis.TICKPANE_DEV_URLS = ${JSON.stringify(urls)}`);
  // When the app is served by Metro, this stops Fast Refresh from reloading the page mid-test.
  await page.context().routeWebSocket(/.*/, () => {});

  const driver: AppDriver = {
    page,
    stack,
    async seedStore(key, state) {
      const entry = { key, json: JSON.stringify({ version: 1, state }) };
      await page.addInitScript(({ key, json }) => {
        if (sessionStorage.getItem(key) === null) localStorage.setItem(key, json);
        sessionStorage.setItem(key, 'seeded');
      }, entry);
    },
    async open(path = '/') {
      await driver.seedStore('tickpane.onboarding', { isComplete: true });
      await page.goto(appOrigin + path);
    },
    async sendControl(method, url, body) {
      const response = await stack.control.inject({ method, url, body });
      if (response.statusCode >= 400) throw new Error(`${method} ${url} failed: ${response.body}`);
      return response.body ? response.json() : null;
    },
    async close() {
      await page.close();
      stack.app.server.closeAllConnections();
      await stack.close();
      await database.drop();
    },
  };
  return driver;
}
