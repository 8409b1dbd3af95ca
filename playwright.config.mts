import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/chromium.mts';

// Workers load this file too, and inherit the variable. Each run has its own directory, so runs can overlap.
process.env.E2E_RUN_DIRECTORY ??= `output/runs/${process.pid}`;

export default defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.mts',
  outputDir: `${process.env.E2E_RUN_DIRECTORY}/results`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 600_000 },
  ],
});
