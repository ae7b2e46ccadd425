import { getReadingState } from './guideProgress.rules';
import { useGuideProgressStore } from './guideProgress.store';

/** Returns the result of `getReadingState` for each of `guides`. */
export function useReadingStates(guides) {
  const progressRecords = useGuideProgressStore((state) => state.progress);
  return guides.map((guide) => getReadingState(guide, progressRecords));
}
