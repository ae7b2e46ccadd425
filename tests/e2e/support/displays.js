import { maxFontScales, typography } from '@/theme';

export const displays = {
  normal: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  large: { viewport: { width: 320, height: 568 }, fontScale: 2 },
  largest: { viewport: { width: 320, height: 568 }, fontScale: 3.571 },
};

// The preview ignores maxFontSizeMultiplier, so the same caps are applied by selector.
const FONT_SCALE_CAPS = [
  ...['display', 'title', 'heading', 'subheading', 'screenTitle'].map((variant) => [
    `[style*="font-size: ${typography[variant].fontSize}px; line-height: ${typography[variant].lineHeight}px"]`,
    maxFontScales[variant],
  ]),
  ['[role="tablist"]', maxFontScales.tabBar],
  ['[data-testid="safeguarding-bar"]', maxFontScales.safeguardingBar],
  ['[style*="font-family: feather"], svg', 1],
];

function createFontScaleCss(fontScale) {
  return [['html', fontScale], ...FONT_SCALE_CAPS]
    .map(
      ([selector, cap]) =>
        `${selector} { text-size-adjust: ${Math.min(fontScale, cap) * 100}% !important }`,
    )
    .join('\n');
}

async function applyCss(css) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
  window.dispatchEvent(new Event('resize'));
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Changes the screen and text size of the running app. */
export async function applyDisplay(page, { viewport, fontScale }) {
  await page.setViewportSize(viewport);
  await page.evaluate(applyCss, createFontScaleCss(fontScale));
}
