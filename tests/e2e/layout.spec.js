import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { minHeights } from '@/theme';
import { findLayoutProblems } from './support/findLayoutProblems';
import { openApp } from './support/openApp';
import { displays, screenStates } from './support/screenStates';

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

for (const { name: displayName, viewport, fontScale } of displays) {
  test.describe(displayName, () => {
    test.use({ viewport });

    for (const state of screenStates) {
      test(`${state.name} has no layout or accessibility problem`, async ({ page }) => {
        await openApp(page, { ...state, fontScale });
        await state.prepare?.(page);
        // Disabled controls ignore the pointer, which would hide them from hit testing.
        await page.addStyleTag({
          content: '[aria-disabled=true] { pointer-events: auto !important }',
        });

        if (fontScale === 1) expect.soft(await findAccessibilityProblems(page)).toEqual([]);
        expect(await page.evaluate(findLayoutProblems, minHeights.control)).toEqual([]);
      });
    }
  });
}
