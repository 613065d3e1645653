import { defineConfig } from '@playwright/test';
import flows from '../playwright.config';

export default defineConfig({
  ...flows,
  testDir: '.',
  testMatch: 'replay.ts',
  outputDir: '../test-results',
  // Each sample waits for a frame, and WebGL is drawn in software.
  timeout: 600_000,
  workers: 1,
  use: { ...flows.use, viewport: { width: 600, height: 860 }, actionTimeout: 15_000 },
  webServer: { ...flows.webServer, cwd: '..' },
});
