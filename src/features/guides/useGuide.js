import { useGuides } from './useGuides';

/** Returns the guide with `guideId`, or undefined. */
export function useGuide(guideId) {
  return useGuides().find((guide) => guide.id === guideId);
}
