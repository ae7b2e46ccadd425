import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import { selectGuideProgress } from './guideProgress.rules';
import { QUIZ_QUESTION_COUNT } from './quiz.rules';

const zQuizScore = z.number().int().min(0).max(QUIZ_QUESTION_COUNT);

const zGuideProgress = z.object({
  guideId: z.string(),
  chaptersRead: z.array(z.number().int().min(0)),
  practiceDone: z.boolean(),
  bestQuizScore: zQuizScore.nullable(),
  lastPartId: z.string().nullable().default(null),
});

const zQuizAttempt = z.object({
  id: z.string(),
  guideId: z.string(),
  at: zTimestamp,
  score: zQuizScore,
});

export const useGuideProgressStore = createPersistedStore({
  name: 'guideProgress',
  schema: z.object({
    progressRecords: z.array(zGuideProgress),
    quizAttempts: z.array(zQuizAttempt),
  }),
  defaults: { progressRecords: [], quizAttempts: [] },
});

function applyProgressChanges(progressRecords, guideId, getChanges) {
  const progress = selectGuideProgress(progressRecords, guideId);
  const otherRecords = progressRecords.filter((record) => record.guideId !== guideId);
  return [...otherRecords, { ...progress, ...getChanges(progress) }];
}

function updateProgress(guideId, getChanges) {
  useGuideProgressStore.setState(({ progressRecords }) => ({
    progressRecords: applyProgressChanges(progressRecords, guideId, getChanges),
  }));
}

export function recordPartOpened(guideId, partId) {
  updateProgress(guideId, () => ({ lastPartId: partId }));
}

export function recordChapterRead(guideId, chapterIndex) {
  updateProgress(guideId, ({ chaptersRead }) => ({
    chaptersRead: [...new Set([...chaptersRead, chapterIndex])],
  }));
}

export function recordPracticeDone(guideId) {
  updateProgress(guideId, () => ({ practiceDone: true }));
}

/** Saves the attempt and the guide's best score. An `id` that is already saved is ignored. */
export function recordQuizAttempt({ id, guideId, score }) {
  const { progressRecords, quizAttempts } = useGuideProgressStore.getState();
  if (quizAttempts.some((attempt) => attempt.id === id)) return;
  useGuideProgressStore.setState({
    quizAttempts: [...quizAttempts, { id, guideId, at: new Date().toISOString(), score }],
    progressRecords: applyProgressChanges(progressRecords, guideId, ({ bestQuizScore }) => ({
      bestQuizScore: Math.max(bestQuizScore ?? 0, score),
    })),
  });
}
