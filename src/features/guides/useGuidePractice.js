import { useEffect, useState } from 'react';
import { usePractice } from '@/features/practice/usePractice';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { replacePart } from './guideNavigation';
import { recordPartOpened, recordPracticeDone } from './guideProgress.store';

export function useGuidePractice(guide) {
  // An update that arrives during the practice must not change its items.
  const [items] = useState(guide.practice);
  const [itemIndex, setItemIndex] = useState(0);
  const practice = usePractice(items[itemIndex]);
  const isLastItem = itemIndex === items.length - 1;
  const isFinished = isLastItem && practice.isComplete;

  useEffect(() => recordPartOpened(guide.id, 'practice'), [guide.id]);
  useEffect(() => {
    if (isFinished) recordPracticeDone(guide.id);
  }, [guide.id, isFinished]);

  function finishItem() {
    if (isLastItem) replacePart(guide.id, 'quiz');
    else setItemIndex(itemIndex + 1);
  }

  return {
    practice,
    itemNumber: itemIndex + 1,
    itemCount: items.length,
    isLastItem,
    readAloud: useReadAloud(practice.speechText),
    finishItem,
  };
}
