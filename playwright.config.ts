import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browserOptions';
import { SCREEN_SIZES } from './e2e/support/screenSizes';

/** Runs with different ports share no files, so they can overlap. */
const port = process.env.PREVIEW_PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

export function createWebServer(mode: 'development' | 'production') {
  return {
    command: `npm run dev -- --port ${port} --bundle ${mode}`,
    cwd: __dirname,
    url: baseURL,
    timeout: 180_000,
  };
}

export default defineConfig({
  testDir: path.join(__dirname, 'e2e'),
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'test-results', port),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report still lists a test that passes only on its retry, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: SCREEN_SIZES.phone,
  },
  webServer: createWebServer('development'),
});
