import { useAlertsStore } from '@/features/alerts/alerts.store';
import { useFixesStore } from '@/features/fixes/fixes.store';
import { useGuideProgressStore } from '@/features/guides/guideProgress.store';
import { useGuideUpdatesStore } from '@/features/guides/guideUpdates.store';
import { useChildrenStore } from '@/features/kids/children.store';
import { useChildSessionStore } from '@/features/kids/childSession.store';
import { useQuickCheckStore } from '@/features/quickCheck/quickCheck.store';
import { useSettingsStore } from '@/features/settings/settings.store';

/** The stores that the export file holds. */
export const exportedStores = [
  useSettingsStore,
  useQuickCheckStore,
  useFixesStore,
  useGuideProgressStore,
  useChildrenStore,
];

/** The stores that are loaded at start-up and cleared by a reset. */
export const persistedStores = [
  ...exportedStores,
  useAlertsStore,
  useGuideUpdatesStore,
  useChildSessionStore,
];

export function loadStores(stores) {
  return Promise.all(stores.map((store) => store.loadState()));
}
