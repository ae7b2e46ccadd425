import { useQuickCheckStore } from './quickCheck.store';

/** Returns the CheckResult with `resultId`, or undefined. */
export function useCheckResult(resultId) {
  return useQuickCheckStore(({ results }) => results.find(({ id }) => id === resultId));
}
