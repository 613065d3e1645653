import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/programs.cjs';

const port = process.env.E2E_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `node scripts/serve.mjs ${port}`, url: baseURL },
});
