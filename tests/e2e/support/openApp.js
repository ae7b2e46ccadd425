import { sampleVoices } from '../../../dev/fakes/speech';
import { createStorageEntries } from '../../support/records';

function initializePage({ previewOptions, storageEntries }) {
  globalThis.previewOptions = previewOptions;
  const isFirstLoad = localStorage.length === 0;
  if (isFirstLoad) storageEntries.forEach(([key, value]) => localStorage.setItem(key, value));
}

/** Opens the preview with the options of `renderApp`. With `apiUrl`, it calls that real server. */
export async function openApp(page, options = {}) {
  const { path = '/', isOnline = true, voices = sampleVoices, apiUrl } = options;
  const alertsScenario = apiUrl ? undefined : (options.alertsScenario ?? 'sample');
  await page.addInitScript(initializePage, {
    previewOptions: { isOnline, voices, apiUrl, alertsScenario },
    storageEntries: createStorageEntries(options),
  });
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}
