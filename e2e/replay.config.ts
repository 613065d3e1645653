import { defineConfig } from '@playwright/test';
import flows from '../playwright.config';

export default defineConfig({
  ...flows,
  testDir: '.',
  testMatch: 'replay.ts',
  outputDir: '../test-results',
  // Long recordings play in real time, and a finger's width comes from its speed.
  timeout: 600_000,
  workers: 1,
  use: { ...flows.use, viewport: { width: 600, height: 860 }, actionTimeout: 15_000 },
  webServer: { ...flows.webServer, cwd: '..' },
});
