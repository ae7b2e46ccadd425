import { createGuideProgressRecords, phishingGuide } from '../../../tests/support/guides';
import { getReadingState } from './guideProgress.rules';

const FINISHED_PROGRESS = {
  chaptersRead: [0, 1, 2, 3],
  practiceDone: true,
  bestQuizScore: 4,
  lastPartId: 'quiz',
};

function createReadingState(progress, chapterCount = 4) {
  const guide = { ...phishingGuide, chapters: Array(chapterCount).fill(phishingGuide.chapters[0]) };
  return getReadingState(guide, createGuideProgressRecords(progress).guideProgress.progress);
}

test('a guide without a record of its own is new', () => {
  expect(createReadingState({ ...FINISHED_PROGRESS, guideId: 'removed' }).status).toBe('new');
});

test('a quiz score of 0 completes the guide', () => {
  expect(createReadingState({ bestQuizScore: 0 }).status).toBe('done');
});

test('reading resumes at the part opened last, even when earlier parts were skipped', () => {
  expect(createReadingState({ lastPartId: 'chapters/3' }).resumePart.id).toBe('chapters/3');
});

test('reading resumes after the part opened last once that part is finished', () => {
  expect(createReadingState({ lastPartId: 'practice', practiceDone: true }).resumePart.id).toBe(
    'quiz',
  );
});

test('a finished guide has nothing to resume', () => {
  expect(createReadingState(FINISHED_PROGRESS).resumePart).toBeUndefined();
});

test('a finished guide that gains a chapter stays done and offers that chapter', () => {
  expect(createReadingState(FINISHED_PROGRESS, 5)).toMatchObject({
    status: 'done',
    resumePart: { id: 'chapters/5' },
  });
});

test('a guide that loses the chapter opened last resumes at its first unfinished part', () => {
  const progress = { chaptersRead: [0, 1, 2], lastPartId: 'chapters/4' };
  expect(createReadingState(progress, 2).resumePart.id).toBe('practice');
});
