import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium.cjs';

const PORT = Number(process.env.E2E_PORT ?? 4173);
const SITE_DIRECTORY = process.env.E2E_SITE_DIRECTORY ?? 'dist/web';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.playwright.json',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx sirv ${SITE_DIRECTORY} --host 127.0.0.1 --port ${PORT} --quiet`,
    port: PORT,
  },
});
