import { selectSuggestions } from './guideList.rules';
import { useGuides } from './useGuides';
import { useReadingStates } from './useReadingStates';

export function useGuideSuggestions() {
  return selectSuggestions(useReadingStates(useGuides()));
}
