import { z } from 'zod/v3';
import { bundledGuides } from '@/content/guides';
import { zGuide } from '@/lib/api/schemas.gen';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import { applyManifest, selectLatestGuides } from './guideUpdates.rules';

/** Guides that are newer than the bundled ones, and the time of the server's last reply. */
export const useGuideUpdatesStore = createPersistedStore({
  name: 'guideUpdates',
  schema: z.object({ downloadedGuides: z.array(zGuide), checkedAt: zTimestamp.nullable() }),
  defaults: { downloadedGuides: [], checkedAt: null },
});

export function selectCurrentGuides({ downloadedGuides }) {
  return selectLatestGuides([...bundledGuides, ...downloadedGuides]);
}

export function saveManifest(manifest) {
  useGuideUpdatesStore.setState(({ downloadedGuides }) => ({
    downloadedGuides: applyManifest({ manifest, bundledGuides, downloadedGuides }),
  }));
}

export function recordUpdateCheck() {
  useGuideUpdatesStore.setState({ checkedAt: new Date().toISOString() });
}
