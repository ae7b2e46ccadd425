const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const previewPort = Number(process.env.PREVIEW_PORT ?? 8190);

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

module.exports = defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 90_000,
  use: {
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${previewPort}`,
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
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${previewPort}`,
    port: previewPort,
  },
});
