import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from '@/dev/playwright/preview-page';

export { expect };

/** Provides `app`, and fails a test in which the page throws or requests another origin. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const pageErrors = [];
    const externalUrls = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await page.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        externalUrls.push(route.request().url());
        return route.abort();
      }
    );

    await runTest(new PreviewPage(page));

    expect(pageErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
