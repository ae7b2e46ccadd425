import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function createDeviceFiles() {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const assetDirectory = new Directory(Paths.document, 'assets');

  return {
    /** Resolves when the share sheet closes, whether or not the user saved the file. */
    async shareJsonFile(fileName, text) {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    /** Resolves with `{ text }`, with `{ isTooLarge: true }` above `maxBytes`, or null on cancel. */
    async pickTextFile(maxBytes) {
      const { canceled, assets } = await getDocumentAsync();
      if (canceled) return null;
      const cachedCopy = new File(assets[0].uri);
      try {
        return cachedCopy.size > maxBytes
          ? { isTooLarge: true }
          : { text: await cachedCopy.text() };
      } finally {
        cachedCopy.delete();
      }
    },

    async downloadAsset(assetName, url) {
      assetDirectory.create({ idempotent: true });
      await File.downloadFileAsync(url, new File(assetDirectory, assetName), {
        idempotent: true,
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
    },

    /** Returns the local URI of a downloaded asset, or null. */
    getAssetUri(assetName) {
      const file = new File(assetDirectory, assetName);
      return file.exists ? file.uri : null;
    },

    deleteAllFiles() {
      for (const directory of [exportDirectory, assetDirectory]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}
