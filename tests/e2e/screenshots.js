import { test } from '@playwright/test';
import { openApp } from './support/openApp';
import { displays, screenStates } from './support/screenStates';

const MAX_EXTRA_HEIGHT = 2400;

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

for (const { name: displayName, viewport, fontScale } of displays) {
  test.describe(displayName, () => {
    test.use({ viewport });

    for (const state of screenStates) {
      test(state.name, async ({ page }) => {
        await openApp(page, { ...state, fontScale });
        await state.prepare?.(page);
        await page.screenshot({ path: `screenshots/${displayName}/${state.name}.png` });

        const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
        await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
        await page.screenshot({ path: `screenshots/${displayName}-full/${state.name}.png` });
      });
    }
  });
}
