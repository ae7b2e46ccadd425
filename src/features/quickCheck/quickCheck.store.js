import { z } from 'zod/v3';
import areas from '@/content/areas.json';
import questions from '@/content/checkQuestions.json';
import { selectTopFix } from '@/features/fixes/fixSuggestions.rules';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import {
  calculateAreaScores,
  calculateOverallScore,
  createAnswers,
  MAX_SCORE,
} from './quickCheck.rules';

export const EMPTY_DRAFT = { questionIndex: 0, optionIndexByQuestionId: {} };

const zListIndex = z.number().int().nonnegative();
const zScore = z.number().int().min(0).max(MAX_SCORE);

const zCheckResult = z.object({
  id: z.string().min(1),
  takenAt: zTimestamp,
  answers: z.array(z.object({ questionId: z.string(), optionIndex: zListIndex.nullable() })),
  areaScores: z.object(Object.fromEntries(areas.map((area) => [area.id, zScore.nullable()]))),
  overall: zScore,
  topFixId: z.string().nullable(),
});

const zDraft = z.object({
  questionIndex: zListIndex,
  optionIndexByQuestionId: z.record(zListIndex.nullable()),
});

/**
 * `results` is newest first by insertion, so that no screen sorts it and a changed clock cannot
 * reorder it. `draft` is the unfinished check, or null.
 */
export const useQuickCheckStore = createPersistedStore({
  name: 'quickCheck',
  schema: z.object({ results: z.array(zCheckResult), draft: zDraft.nullable() }),
  defaults: { results: [], draft: null },
});

function getDraft() {
  return useQuickCheckStore.getState().draft ?? EMPTY_DRAFT;
}

/** An `optionIndex` of null records a skipped question. */
export function saveAnswer(questionId, optionIndex) {
  const draft = getDraft();
  const optionIndexByQuestionId = { ...draft.optionIndexByQuestionId, [questionId]: optionIndex };
  useQuickCheckStore.setState({ draft: { ...draft, optionIndexByQuestionId } });
}

export function saveQuestionIndex(questionIndex) {
  useQuickCheckStore.setState({ draft: { ...getDraft(), questionIndex } });
}

export function discardDraft() {
  useQuickCheckStore.setState({ draft: null });
}

/**
 * Replaces the draft with its result in one write. A draft without answers has no score and is
 * discarded, which also makes a repeated call harmless.
 */
export function submitDraft(resultId, fixesWithStatus) {
  const { optionIndexByQuestionId } = getDraft();
  const areaScores = calculateAreaScores(questions, optionIndexByQuestionId);
  const overall = calculateOverallScore(areaScores);
  if (overall === null) {
    discardDraft();
    return;
  }

  const result = {
    id: resultId,
    takenAt: new Date().toISOString(),
    answers: createAnswers(questions, optionIndexByQuestionId),
    areaScores,
    overall,
    topFixId: selectTopFix(fixesWithStatus, areaScores)?.id ?? null,
  };
  useQuickCheckStore.setState(({ results }) => ({ results: [result, ...results], draft: null }));
}
