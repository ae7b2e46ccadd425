import { useQuickCheckStore } from './quickCheck.store';
import { summarizeResult } from './scoreSummary.rules';

const TREND_RESULT_COUNT = 6;

/** Rows call `getSummary` as they render, so the cost does not grow with the number of results. */
export function useCheckHistory() {
  const results = useQuickCheckStore((state) => state.results);
  const getSummary = (index) => summarizeResult(results, index);
  const trend = results
    .slice(0, TREND_RESULT_COUNT)
    .map((_, index) => getSummary(index))
    .reverse();
  return { results, trend, getSummary };
}
