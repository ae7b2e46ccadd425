import { serializeExport } from '@/features/backup/backup.rules';
import { createProgressRecords } from '../../support/progress';
import { pressControl } from '../support/openApp';

async function chooseFile(page, text, expectedText) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'progress.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await page.getByText(expectedText).waitFor();
}

export const states = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-read-aloud', path: '/settings/read-aloud' },
  { name: 'settings-read-aloud-unavailable', path: '/settings/read-aloud', voices: [] },
  {
    name: 'settings-reset',
    path: '/settings/reset',
    preparePage: (page) => pressControl(page, 'Delete everything'),
  },
  {
    name: 'settings-restore-error',
    path: '/settings/restore',
    preparePage: (page) => chooseFile(page, '[]', 'Nothing was changed'),
  },
  {
    name: 'settings-restore-preview',
    path: '/settings/restore',
    preparePage: (page) =>
      chooseFile(page, serializeExport(createProgressRecords(), Date.now()), 'This file holds'),
  },
  { name: 'settings-restore', path: '/settings/restore' },
];
