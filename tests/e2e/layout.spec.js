import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { minHeights } from '@/theme';
import { applyDisplay, displays } from './support/displays';
import { findLayoutProblems } from './support/findLayoutProblems';
import { openApp } from './support/openApp';
import { screenStates } from './support/screenStates';

async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
    );
}

for (const state of screenStates) {
  test(`${state.name} is accessible at every text size`, async ({ page }) => {
    await openApp(page, state);
    await state.preparePage?.(page);
    expect.soft(await findAccessibilityProblems(page)).toEqual([]);

    // Disabled controls ignore the pointer, which would hide them from hit testing.
    await page.addStyleTag({ content: '[aria-disabled=true] { pointer-events: auto !important }' });
    for (const [displayName, display] of Object.entries(displays)) {
      await applyDisplay(page, display);
      expect
        .soft(await page.evaluate(findLayoutProblems, minHeights.control), displayName)
        .toEqual([]);
    }
  });
}
