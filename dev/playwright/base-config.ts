import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { findChromiumPath } from '../chromium';

const port = process.env['PREVIEW_PORT'] ?? '8090';
const repositoryDirectory = path.resolve(__dirname, '../..');

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Runs the preview or, outside CI, reuses one that already listens on `PREVIEW_PORT`. */
export const BASE_CONFIG = {
  outputDir: path.join(repositoryDirectory, 'test-results', port),
  // The first page waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run preview -- --port ${port}`,
    cwd: repositoryDirectory,
    port: Number(port),
    // CI turns off hot reloading, which would reset a page in the middle of a test.
    env: { BROWSER: 'none', CI: '1' },
    reuseExistingServer: !process.env['CI'],
    timeout: 120_000,
  },
} satisfies PlaywrightTestConfig;
