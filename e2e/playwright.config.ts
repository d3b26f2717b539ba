import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/browser';

export default defineConfig({
  testDir: '.',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
});
