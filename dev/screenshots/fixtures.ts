import { test as baseTest } from '@playwright/test';
import path from 'node:path';

import { PreviewPage } from '../playwright/preview-page';
import { simulateFontScale } from './font-scale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Long enough for fades, list layout and image decoding. */
const SETTLE_TIME_MS = 600;

export interface ScreenshotOptions {
  /** The preview data set that stands for "some records" in this project. */
  sampleDataSet: string;
  fontScale: number;
}

interface ScreenshotFixtures {
  app: PreviewPage;
  /** Writes `screenshots/<project>/<name>.png`. `screenCount` stretches the viewport, to show what scrolls. */
  captureScreen: (name: string, screenCount?: number) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  sampleDataSet: ['sample', { option: true }],
  fontScale: [1, { option: true }],

  app: async ({ page, fontScale }, runTest) => {
    if (fontScale !== 1) await page.addInitScript(simulateFontScale, fontScale);
    await runTest(new PreviewPage(page));
  },

  captureScreen: async ({ page, viewport }, runTest, testInfo) => {
    if (!viewport)
      throw new Error(`No viewport: project=${testInfo.project.name}`);
    await runTest(async (name, screenCount = 1) => {
      await page.setViewportSize({
        ...viewport,
        height: Math.round(viewport.height * screenCount),
      });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`),
      });
      await page.setViewportSize(viewport);
    });
  },
});
