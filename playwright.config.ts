import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

const exportDirectory = `dist/${APP_PORT}`;
// A development bundle is slower, and adds React's warnings to the console check.
const bundleFlag = process.env.E2E_DEVELOPMENT_BUNDLE ? '--dev' : '';

export default defineConfig({
  outputDir: `e2e/output/results-${APP_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'npm run dev:server -- --temporary-database',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), RATE_LIMITS_ENABLED: 'false' },
      url: `${API_URL}/health`,
      stderr: 'ignore',
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npx expo export ${bundleFlag} --no-minify --platform web --output-dir ${exportDirectory} dev && npx sirv dev/${exportDirectory} --host 127.0.0.1 --port ${APP_PORT} --quiet`,
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
