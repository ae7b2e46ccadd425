import { subWeeks } from 'date-fns/subWeeks';
import questions from '@/content/checkQuestions.json';

// Local time, so that the displayed date is the same in every time zone.
const LATEST_TAKEN_AT = new Date('2026-12-14T09:30').toISOString();
const OVERALL_SCORES = [62, 50, 54, 41, 41, 28, 75];

export function createCheckResult(overrides) {
  return {
    id: 'result-1',
    takenAt: LATEST_TAKEN_AT,
    answers: questions.map((question) => ({ questionId: question.id, optionIndex: 1 })),
    areaScores: { passwords: 33, scams: 75, devices: 83, backups: 58, privacy: 58 },
    overall: 61,
    topFixId: 'email-password',
    ...overrides,
  };
}

/** Returns `resultCount` results a week apart, newest first. */
export function createCheckResults(resultCount) {
  return Array.from({ length: resultCount }, (_, index) =>
    createCheckResult({
      id: `result-${index + 1}`,
      takenAt: subWeeks(LATEST_TAKEN_AT, index).toISOString(),
      overall: OVERALL_SCORES[index % OVERALL_SCORES.length],
    }),
  );
}

/** Returns a result with every privacy question skipped. */
export function createPartialCheckResult() {
  return createCheckResult({
    answers: questions.map((question) => ({
      questionId: question.id,
      optionIndex: question.area === 'privacy' ? null : 1,
    })),
    areaScores: { passwords: 33, scams: 75, devices: 83, backups: 58, privacy: null },
    overall: 62,
  });
}

export function createDraft(questionIndex, optionIndexByQuestionId = {}) {
  return { questionIndex, optionIndexByQuestionId };
}
