import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../scripts/chromiumPath';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${process.pid}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'checks', testMatch: '**/*.test.ts' },
    { name: 'screenshots', testMatch: '**/*.capture.ts' },
  ],
});
