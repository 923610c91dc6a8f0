import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { DATABASE_URL } from './dev/databaseUrl';
import { launchOptions, PHONE } from './test/browser/support/chromium';

process.env.DATABASE_URL = DATABASE_URL;

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/build.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2))),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
