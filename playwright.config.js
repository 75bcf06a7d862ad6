import { defineConfig } from '@playwright/test';

import { stop } from './dev/stop.js';
import { CHROMIUM_ARGS, findChromium } from './test/browser/support/chromium.js';

// Workers inherit it, and each run gets folders of its own: Playwright empties its output folder as it starts.
process.env.BROWSER_RUN ??= `run-${process.pid}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.BROWSER_RUN}`,
  globalSetup: './test/browser/support/build-preview.js',
  // Node runs these as they are. Playwright would put each through Babel.
  build: { external: ['dev', 'domain', 'server', 'src'].map((folder) => `${import.meta.dirname}/${folder}/**`) },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        findChromium() ?? stop('Chromium was not found: install it, or set CHROMIUM_PATH to its program.'),
      args: CHROMIUM_ARGS,
    },
  },
});
