import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

async function shareText(text) {
  await files.shareJsonFile('progress.json', text);
  return new File(shareAsync.mock.lastCall[0]);
}

function preparePickedFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

test('a second export replaces the shared file', async () => {
  await shareText('first');

  const file = await shareText('second');

  expect(await file.text()).toBe('second');
});

test('deleteAllFiles deletes the exported file', async () => {
  const file = await shareText('{}');

  files.deleteAllFiles();

  expect(file.exists).toBe(false);
});

test("a picked file is read, and the picker's copy is deleted", async () => {
  const file = preparePickedFile('{}');

  expect(await files.pickTextFile(2)).toEqual({ text: '{}' });
  expect(file.exists).toBe(false);
});

test('a picked file above maxBytes is not read', async () => {
  preparePickedFile('{ }');

  expect(await files.pickTextFile(2)).toEqual({ isTooLarge: true });
});
