import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createChildSessionRecords } from '../support/children';
import { createUpdatedGuide } from '../support/guides';
import { openApp, pressControl } from './support/openApp';
import { apiUrl, consoleUrl, serverEnvironment } from './support/server';

test('an alert published in the console appears in the app, as text', async ({ page }) => {
  const title = `<b>Fake meter readers</b> ${Date.now()}`;
  await page.goto(consoleUrl);
  await pressControl(page, 'Sign in', 'link');
  await pressControl(page, 'Write an alert', 'link');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Alert text').fill('Callers ask for a fee at the door.');
  await page.getByLabel('Type of scam').selectOption('impersonation');
  await page.getByLabel('United Kingdom').check();
  await pressControl(page, 'Publish');
  await page.waitForURL(/status=published/);

  await openApp(page, { path: '/alerts', apiUrl });

  await expect(page.getByRole('button', { name: title })).toBeVisible();
});

test('a guide published from the command line appears in the app', async ({ page }, testInfo) => {
  const guide = createUpdatedGuide();
  const guideDirectory = testInfo.outputPath('guides');
  mkdirSync(guideDirectory);
  writeFileSync(`${guideDirectory}/${guide.id}.json`, JSON.stringify(guide));
  execFileSync('scripts/server-python', ['-m', 'porchlight', 'guides', 'publish', guideDirectory], {
    env: serverEnvironment,
  });

  await openApp(page, { path: '/guides', apiUrl });

  await expect(page.getByRole('button', { name: guide.title })).toBeVisible();
});

test('the family video streams from the server', async ({ page }) => {
  await openApp(page, {
    path: '/kids/activity/family-video',
    records: createChildSessionRecords(),
    apiUrl,
  });

  await pressControl(page, 'Play the video');

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime), { timeout: 20_000 })
    .toBeGreaterThan(0.5);
});

test('a launch requests only the alerts for the region and the guide manifest', async ({
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openApp(page, { apiUrl });
  await page.waitForLoadState('networkidle');

  expect(requestedUrls.filter((url) => !url.startsWith(baseURL)).sort()).toEqual([
    `${apiUrl}/alerts?region=GB`,
    `${apiUrl}/guides/manifest`,
  ]);
});
