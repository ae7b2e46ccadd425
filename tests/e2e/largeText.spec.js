import { expect, test } from '@playwright/test';
import { minHeights, typography } from '@/theme';
import { phishingGuide } from '../support/guides';
import { applyDisplay, displays } from './support/displays';
import { findLayoutProblems } from './support/findLayoutProblems';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: '/guides/phishing/chapters/1' });
  await applyDisplay(page, displays.largest);
});

test('acceptance 11: at the largest text size, guide text grows and no button is clipped', async ({
  page,
}) => {
  const paragraph = page.getByText(phishingGuide.chapters[0].body.slice(0, 20));

  const fontSize = await paragraph.evaluate((element) =>
    parseFloat(getComputedStyle(element).fontSize),
  );

  expect(fontSize).toBeCloseTo(typography.body.fontSize * displays.largest.fontScale, 0);
  expect(await page.evaluate(findLayoutProblems, minHeights.control)).toEqual([]);
});

test('the layout check reports a button with a fixed height', async ({ page }) => {
  await page.addStyleTag({ content: 'button { max-height: 56px }' });

  const problems = await page.evaluate(findLayoutProblems, minHeights.control);

  expect(problems).toContainEqual(expect.stringContaining('clipped text'));
});
