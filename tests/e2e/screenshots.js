import { test } from '@playwright/test';
import { applyDisplay, displays } from './support/displays';
import { openApp } from './support/openApp';
import { screenStates } from './support/screenStates';

const MAX_EXTRA_HEIGHT = 2400;

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

for (const state of screenStates) {
  test(state.name, async ({ page }) => {
    await openApp(page, state);
    await state.preparePage?.(page);

    for (const [displayName, display] of Object.entries(displays)) {
      await applyDisplay(page, display);
      await page.screenshot({ path: `screenshots/${displayName}/${state.name}.png` });

      const { width, height } = display.viewport;
      const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
      await page.setViewportSize({ width, height: height + extraHeight });
      await page.screenshot({ path: `screenshots/${displayName}-full/${state.name}.png` });
    }
  });
}
