// Expo's command line, with no calls home and with CanvasKit in place for the web build.
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');

const { status } = spawnSync(
  process.execPath,
  [resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
  },
);
process.exit(status ?? 1);
