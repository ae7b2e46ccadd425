import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_EXPORT_BYTES, serializeExport } from '@/features/backup/backup.rules';
import { createProgressRecords } from '../support/progress';
import {
  advanceTime,
  pressControl,
  readStoredState,
  renderApp,
  typeText,
} from '../support/renderApp';

const records = createProgressRecords();
const exportText = serializeExport(records, Date.now());

async function chooseFile(text, options) {
  const { files } = await renderApp({ path: '/settings/restore', ...options });
  files.pickedText = text;
  await pressControl('Choose a file');
}

async function submitReset(typedText) {
  await pressControl(/Reset all progress/);
  await typeText('Type RESET to confirm', typedText);
  await pressControl('Delete everything');
}

describe('export', () => {
  test('the shared file holds the version and every progress record, and nothing else', async () => {
    const { files } = await renderApp({ records, path: '/settings' });

    await pressControl(/Export progress/);

    expect(JSON.parse(files.sharedFiles[0].text)).toEqual({
      format: 'porchlight-progress',
      version: 1,
      exportedAt: expect.any(String),
      records,
    });
  });

  test('a double tap shares once', async () => {
    const { files } = await renderApp({ path: '/settings' });

    fireEvent.press(screen.getByRole('button', { name: /Export progress/ }));
    await pressControl(/Export progress/);

    expect(files.sharedFiles).toHaveLength(1);
  });
});

describe('restore', () => {
  test("the file's contents are listed before anything is replaced", async () => {
    await chooseFile(exportText);

    expect(screen.getByText('2 quick check results')).toBeOnTheScreen();
    expect(await readStoredState('quickCheck')).toBeUndefined();
  });

  test('after confirmation, Home shows the restored progress', async () => {
    await chooseFile(exportText);

    await pressControl('Replace my progress');

    expect(screen.getByText('Your current fix')).toBeOnTheScreen();
  });

  test.each([
    ['a wrong', '{"name":"other"}', /not a Porchlight progress file/],
    ['a damaged', exportText.slice(0, -20), /file is damaged/],
    ['a newer', exportText.replace('"version":1', '"version":2'), /newer Porchlight/],
    ['an oversized', ' '.repeat(MAX_EXPORT_BYTES + 1), /over 2 MB/],
  ])('%s file gets its own message and changes nothing', async (_, text, expectedMessage) => {
    await chooseFile(text, { records });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredState('quickCheck')).toEqual(records.quickCheck);
  });

  test('a failed write keeps the current progress', async () => {
    await chooseFile(exportText);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Replace my progress');

    expect(screen.getByText(/could not save your progress/)).toBeOnTheScreen();
    expect(await readStoredState('settings')).toMatchObject({ regionCode: 'GB' });
  });
});

describe('reset', () => {
  test('the wrong word deletes nothing', async () => {
    await renderApp({ records, path: '/settings' });

    await submitReset('yes');

    expect(screen.getByText('Type the word RESET in the box first.')).toBeOnTheScreen();
    expect(await readStoredState('fixes')).toEqual(records.fixes);
  });

  test('the exported file is deleted', async () => {
    const { files } = await renderApp({ path: '/settings' });
    await pressControl(/Export progress/);

    await submitReset('reset');

    expect(files.sharedFiles).toEqual([]);
  });

  test("set-aside data is deleted, and another library's key is kept", async () => {
    await AsyncStorage.multiSet([
      ['porchlight:damaged:fixes:1', '{'],
      ['library:key', 'value'],
    ]);
    await renderApp({ path: '/settings', isOnline: false });

    await submitReset('reset');

    expect(await AsyncStorage.getAllKeys()).toEqual(['library:key', 'porchlight:settings']);
  });
});

describe('faults', () => {
  async function changeRegionWithFullStorage() {
    await renderApp({ isOnline: false, alertsScenario: 'network-error' });
    await pressControl(/United Kingdom/);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Ireland', 'radio');
    await advanceTime();
  }

  test('a failed write is shown on the open screen', async () => {
    await changeRegionWithFullStorage();

    expect(screen.getByText(/That change could not be saved/)).toBeOnTheScreen();
  });

  test('a failed write can be retried from Home', async () => {
    await changeRegionWithFullStorage();
    await pressControl('Done');

    await pressControl('Try again');

    expect(await readStoredState('settings')).toMatchObject({ regionCode: 'IE' });
  });

  test('with one damaged value, Home reports it and shows the other progress', async () => {
    await AsyncStorage.setItem('porchlight:quickCheck', '{"version":1,');

    await renderApp({ records: { fixes: records.fixes } });

    expect(screen.getByText('Some saved progress was damaged')).toBeOnTheScreen();
    expect(screen.getByText('Your current fix')).toBeOnTheScreen();
  });

  test('with damaged settings, Help still opens', async () => {
    await AsyncStorage.setItem('porchlight:settings', 'damaged');
    await renderApp({ isOnboarded: false });

    await pressControl('I need help right now');

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });
});
