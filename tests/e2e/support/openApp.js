import { maxFontScales, typography } from '@/theme';
import { sampleVoices } from '../../../dev/fakes/speech';
import { createStorageEntries } from '../../support/records';

// The preview ignores maxFontSizeMultiplier, so the same caps are applied by selector.
const FONT_SCALE_CAPS = [
  ...['display', 'title', 'heading'].map((variant) => [
    `[style*="font-size: ${typography[variant].fontSize}px"]`,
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

function initializePage({ previewOptions, storageEntries, css }) {
  globalThis.previewOptions = previewOptions;
  const isFirstLoad = localStorage.length === 0;
  if (isFirstLoad) storageEntries.forEach(([key, value]) => localStorage.setItem(key, value));
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

/** Opens the preview with the options of `renderApp`. With `apiUrl`, it calls that real server. */
export async function openApp(page, options = {}) {
  const { path = '/', fontScale = 1, isOnline = true, voices = sampleVoices, apiUrl } = options;
  const alertsScenario = apiUrl ? undefined : (options.alertsScenario ?? 'sample');
  await page.addInitScript(initializePage, {
    previewOptions: { fontScale, isOnline, voices, apiUrl, alertsScenario },
    storageEntries: createStorageEntries(options),
    css: createFontScaleCss(fontScale),
  });
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}
