import { createAllDoneProgress } from '../../support/fixes';
import { createProgressRecords } from '../../support/progress';
import { pressControl } from '../support/openApp';

const records = createProgressRecords();

async function changeRegionWithFullStorage(page) {
  await page.getByRole('button', { name: 'United Kingdom' }).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await pressControl(page, 'Ireland', 'radio');
  await pressControl(page, 'Done');
  // The toast covers controls until it expires.
  await page.getByText('That change could not be saved').waitFor({ state: 'hidden' });
}

export const states = [
  { name: 'home-empty' },
  { name: 'home-progress', records },
  { name: 'home-all-done', records: { ...records, fixes: { progress: createAllDoneProgress() } } },
  { name: 'home-damaged-record', records: { fixes: { progress: 'damaged' } } },
  { name: 'home-unsaved', preparePage: changeRegionWithFullStorage },
];
