import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/playwright/base-config';

export default defineConfig(BASE_CONFIG);
