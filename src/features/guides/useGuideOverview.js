import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useCurrentGuide } from './CurrentGuideContext';
import { useReadingStates } from './useReadingStates';

export function useGuideOverview() {
  const guide = useCurrentGuide();
  const [readingState] = useReadingStates([guide]);
  return { readingState, readAloud: useReadAloud(`${guide.title}.\n${guide.summary}`) };
}
