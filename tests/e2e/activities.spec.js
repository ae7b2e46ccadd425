import { expect, test } from '@playwright/test';
import { createActivityOptions } from '../support/activities';
import { openApp, pressControl } from './support/openApp';

async function dragFirstCard(page, distanceX) {
  await openApp(page, createActivityOptions('g1-truth-game'));
  await pressControl(page, 'Start');
  const { x, y, width } = await page.getByText('Pizza grows on trees.').boundingBox();
  await page.mouse.move(x + width / 2, y);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y, { steps: 10 });
  await page.mouse.up();
}

test('a swipe towards the correct category sorts the card', async ({ page }) => {
  await dragFirstCard(page, -150);

  await expect(page.getByText('Dogs are very good at sniffing.')).toBeVisible();
});

test('a swipe towards the other category asks for another attempt', async ({ page }) => {
  await dragFirstCard(page, 150);

  await expect(page.getByText('Try the other side')).toBeVisible();
});
