import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Every test also fails on a page error, a console error, or a request to another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') problems.push(`request to ${request.url()}`);
    });
    await runTest(new AppDriver(page, await context.newCDPSession(page)));
    expect(problems).toEqual([]);
  },
});

export { expect };
