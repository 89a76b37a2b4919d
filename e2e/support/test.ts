import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Any console error or uncaught exception fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const app = new AppDriver(page, locale);
    await provideFixture(app);
    expect(app.consoleErrors).toEqual([]);
  },
});

export { expect };
