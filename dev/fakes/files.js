/** In-memory files. The picker returns `pickedText`, or cancels while that is null. */
export function createFakeFiles() {
  const files = {
    sharedFiles: [],
    pickedText: null,
    assetUrls: new Map(),
    async shareJsonFile(fileName, text) {
      files.sharedFiles.push({ fileName, text });
    },
    async pickTextFile(maxBytes) {
      if (files.pickedText === null) return null;
      return files.pickedText.length > maxBytes ? { isTooLarge: true } : { text: files.pickedText };
    },
    async downloadAsset(assetName, url) {
      files.assetUrls.set(assetName, url);
    },
    getAssetUri: (assetName) =>
      files.assetUrls.has(assetName) ? `file:///assets/${assetName}` : null,
    deleteAllFiles() {
      files.sharedFiles = [];
      files.assetUrls.clear();
    },
  };
  return files;
}
