import { useShallow } from 'zustand/react/shallow';
import { selectCurrentGuides, useGuideUpdatesStore } from './guideUpdates.store';

/** Returns the latest version of every bundled or downloaded guide, in display order. */
export function useGuides() {
  return useGuideUpdatesStore(useShallow(selectCurrentGuides));
}
