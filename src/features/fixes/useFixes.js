import { useMemo } from 'react';
import fixes from '@/content/fixes.json';
import { useFixesStore } from './fixes.store';
import { attachStatuses } from './fixProgress.rules';

/** Returns every bundled fix with its `state`, `doneStepIds` and `minutesLeft`. */
export function useFixes() {
  const progress = useFixesStore((state) => state.progress);
  return useMemo(() => attachStatuses(progress, fixes), [progress]);
}
