import { router } from 'expo-router';
import { useEffect } from 'react';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { convertMarkdownToSpeech } from '@/utils/markdown';
import { replacePart } from './guideNavigation';
import { getChapterPartId } from './guideProgress.rules';
import { recordChapterRead, recordPartOpened } from './guideProgress.store';
import { useChapterImageUri } from './useChapterImageUri';

/** `chapterNumber` counts from 1. `chapter` is undefined when the guide has no such chapter. */
export function useChapter(guide, chapterNumber) {
  const chapter = guide.chapters[chapterNumber - 1];
  const isLastChapter = chapterNumber === guide.chapters.length;
  const readAloud = useReadAloud(
    chapter ? convertMarkdownToSpeech(`# ${chapter.title}\n${chapter.body}`) : '',
  );

  useEffect(() => {
    if (chapter) recordPartOpened(guide.id, getChapterPartId(chapterNumber));
  }, [guide.id, chapter, chapterNumber]);

  function finishChapter() {
    recordChapterRead(guide.id, chapterNumber - 1);
    if (isLastChapter) replacePart(guide.id, 'practice');
    else router.setParams({ chapterNumber: chapterNumber + 1 });
  }

  return {
    chapter,
    imageUri: useChapterImageUri(chapter?.image),
    isFirstChapter: chapterNumber === 1,
    isLastChapter,
    readAloud,
    finishChapter,
    openPreviousChapter: () => router.setParams({ chapterNumber: chapterNumber - 1 }),
  };
}
