import { estimateMinutes } from './guideList.rules';

/** Returns the guide's record, or that of an unopened guide. `bestQuizScore` is null before a quiz. */
export function selectGuideProgress(progressRecords, guideId) {
  const record = progressRecords.find((candidate) => candidate.guideId === guideId);
  return (
    record ?? {
      guideId,
      chaptersRead: [],
      practiceDone: false,
      bestQuizScore: null,
      lastPartId: null,
    }
  );
}

export function getChapterPartId(chapterNumber) {
  return `chapters/${chapterNumber}`;
}

/** A part's `id` is also its path below the guide's route. */
function listParts(guide, progress) {
  const chapterParts = guide.chapters.map(({ title }, chapterIndex) => ({
    id: getChapterPartId(chapterIndex + 1),
    type: 'chapter',
    title,
    chapterNumber: chapterIndex + 1,
    isDone: progress.chaptersRead.includes(chapterIndex),
  }));
  return [
    ...chapterParts,
    { id: 'practice', type: 'practice', isDone: progress.practiceDone },
    { id: 'quiz', type: 'quiz', isDone: progress.bestQuizScore !== null },
  ];
}

function getStatus({ bestQuizScore, lastPartId }, parts) {
  if (bestQuizScore !== null) return 'done';
  return lastPartId !== null || parts.some((part) => part.isDone) ? 'started' : 'new';
}

/**
 * Combines `guide` with the user's progress. `status` is 'new', 'started' or, after any finished
 * quiz, 'done'. `resumePart` is the first unfinished part from the one opened last, then from the
 * start, and undefined when every part is finished.
 */
export function getReadingState(guide, progressRecords) {
  const progress = selectGuideProgress(progressRecords, guide.id);
  const parts = listParts(guide, progress);
  const lastPartIndex = parts.findIndex((part) => part.id === progress.lastPartId);
  const resumePart =
    parts.find((part, index) => index >= lastPartIndex && !part.isDone) ??
    parts.find((part) => !part.isDone);
  return {
    guide,
    minutes: estimateMinutes(guide),
    parts,
    status: getStatus(progress, parts),
    resumePart,
    bestQuizScore: progress.bestQuizScore,
  };
}
