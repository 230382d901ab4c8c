import { test as baseTest, expect } from '@playwright/test';

import { startAppDriver, type AppDriver } from './appDriver';

export { expect };

/** Each test gets its own server and database, and fails on an uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const app = await startAppDriver(page, baseURL);
    await runTest(app);
    await app.close();
    expect(pageErrors).toEqual([]);
  },
});
