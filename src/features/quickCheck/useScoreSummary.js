import questions from '@/content/checkQuestions.json';
import { getDraftPosition } from './quickCheck.rules';
import { useQuickCheckStore } from './quickCheck.store';
import { openQuickCheck, openResult } from './quickCheckNavigation';
import { summarizeResult } from './scoreSummary.rules';

/** `summary` is null before the first check, and `draftPosition` is null without an unfinished one. */
export function useScoreSummary() {
  const { results, draft } = useQuickCheckStore();
  const summary = results.length > 0 ? summarizeResult(results, 0) : null;
  return {
    summary,
    draftPosition: draft && getDraftPosition(questions, draft),
    isCheckOffered: summary === null || draft !== null,
    openLatestResult: () => openResult(summary.id),
    openQuickCheck,
  };
}
