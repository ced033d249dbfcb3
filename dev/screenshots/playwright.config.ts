import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, PHONE_VIEWPORT } from '../playwright/base-config';
import type { ScreenshotOptions } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<ScreenshotOptions>({
  ...BASE_CONFIG,
  fullyParallel: true,
  use: { ...BASE_CONFIG.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light', use: { colorScheme: 'light', viewport: PHONE_VIEWPORT } },
    { name: 'dark', use: { colorScheme: 'dark', viewport: PHONE_VIEWPORT } },
    { name: 'small', use: { colorScheme: 'dark', viewport: SMALL_VIEWPORT } },
    {
      name: 'long-text',
      use: { viewport: SMALL_VIEWPORT, sampleDataSet: 'long-text' },
    },
    { name: 'large-type', use: { viewport: SMALL_VIEWPORT, fontScale: 2 } },
  ],
});
