import { getDocumentAsync } from 'expo-document-picker';

/** The files service for the preview: an export is a download, and assets are kept in memory. */
export function createBrowserFiles() {
  const assetUris = new Map();

  return {
    async shareJsonFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
    },

    async pickTextFile(maxBytes) {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const { file } = assets[0];
      return file.size > maxBytes ? { isTooLarge: true } : { text: await file.text() };
    },

    async downloadAsset(assetName, url) {
      const response = await fetch(url, { credentials: 'omit' });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      assetUris.set(assetName, URL.createObjectURL(await response.blob()));
    },

    getAssetUri: (assetName) => assetUris.get(assetName) ?? null,
    deleteAllFiles: () => assetUris.clear(),
  };
}
