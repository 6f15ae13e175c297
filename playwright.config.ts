import { defineConfig } from '@playwright/test';
import { launchOptions, ORIGIN, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL: ORIGIN, launchOptions, actionTimeout: 15_000 },
  webServer: { command: 'tsx e2e/support/serve.ts', url: ORIGIN },
});
