import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { apiUrl, serverEnvironment } from './tests/e2e/support/server';

const PREVIEW_PORT = 8190;

function findChromium() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
  if (!chromiumPath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 90_000,
  workers: availableParallelism(),
  use: {
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    contextOptions: { reducedMotion: 'reduce' },
    hasTouch: true,
    // Chromium applies text-size-adjust, which simulates large text, in mobile mode only.
    isMobile: true,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  webServer: [
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
    {
      command: 'scripts/server-python -m dev',
      env: serverEnvironment,
      url: `${apiUrl}/health/ready`,
    },
  ],
});
