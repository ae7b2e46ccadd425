import { useSyncExternalStore } from 'react';
import { useServices } from '@/providers/ServicesContext';
import { useGuideUpdatesStore } from './guideUpdates.store';

/** Returns the local URI of a chapter's `image`, or null. It never starts a download. */
export function useChapterImageUri(image) {
  const { files } = useServices();
  // The store records each check after its downloads end, which is when a new file can appear.
  return useSyncExternalStore(useGuideUpdatesStore.subscribe, () =>
    image ? files.getAssetUri(image.assetName) : null,
  );
}
