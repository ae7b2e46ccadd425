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
    progress: z.array(zGuideProgress),
    quizAttempts: z.array(zQuizAttempt),
  }),
  defaults: { progress: [], quizAttempts: [] },
});

function applyProgressChanges(progress, guideId, getChanges) {
  const currentRecord = selectGuideProgress(progress, guideId);
  const otherRecords = progress.filter((record) => record.guideId !== guideId);
  return [...otherRecords, { ...currentRecord, ...getChanges(currentRecord) }];
}

function updateProgress(guideId, getChanges) {
  useGuideProgressStore.setState(({ progress }) => ({
    progress: applyProgressChanges(progress, guideId, getChanges),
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
  const { progress, quizAttempts } = useGuideProgressStore.getState();
  if (quizAttempts.some((attempt) => attempt.id === id)) return;
  useGuideProgressStore.setState({
    quizAttempts: [...quizAttempts, { id, guideId, at: new Date().toISOString(), score }],
    progress: applyProgressChanges(progress, guideId, ({ bestQuizScore }) => ({
      bestQuizScore: Math.max(bestQuizScore ?? 0, score),
    })),
  });
}
