import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAgeGroup } from './AgeGroupContext';

/** Ages 6 to 10 get larger text, unless the system text size has already enlarged it. */
export function useBodyVariant() {
  const { hasMascot } = useAgeGroup();
  const isLargeText = useIsLargeText();
  return hasMascot && !isLargeText ? 'bodyLarge' : 'body';
}
