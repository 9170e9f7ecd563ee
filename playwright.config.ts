import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './e2e/support/chromium';
import { PREVIEW_PORT, SYNC_SERVER_PORT } from './e2e/support/ports';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    // The sync flows share one server port.
    { name: 'flows', testDir: 'e2e/flows', workers: 1 },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  // A page loads much faster from a build than module by module from the dev server.
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
    port: PREVIEW_PORT,
    timeout: 300_000,
    env: { NODE_ENV: 'development', LISTEN_ADDR: `127.0.0.1:${SYNC_SERVER_PORT}` },
  },
});
