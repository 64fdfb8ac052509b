import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getJourneyLaunchOptions } from './test/e2e/support/launch-options';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: [
    './test/e2e/support/build-web-app.ts',
    './test/support/global-setup.ts',
  ],
  fullyParallel: true,
  // More would exceed PostgreSQL's default of 100 connections.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getJourneyLaunchOptions(['--deny-permission-prompts']),
  },
});
