import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useReadingStates } from './useReadingStates';

export function useGuideOverview(guide) {
  const [readingState] = useReadingStates([guide]);
  return { readingState, readAloud: useReadAloud(`${guide.title}.\n${guide.summary}`) };
}
