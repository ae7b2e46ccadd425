import { useQuickCheckStore } from './quickCheck.store';

/** Returns the newest CheckResult, or undefined before the first check. */
export function useLatestResult() {
  return useQuickCheckStore((state) => state.results[0]);
}
