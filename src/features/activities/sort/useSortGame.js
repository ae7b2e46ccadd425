import { t } from 'i18next';
import { useState } from 'react';
import { playResultHaptic } from '@/utils/haptics';
import { getSortedCards, getUnsortedCards, INITIAL_SORT_STATE, sortTopCard } from './sort.rules';

function createFeedback(attempt) {
  if (!attempt) {
    return {
      icon: 'move',
      tone: 'accent',
      title: t('activities:sort.promptTitle'),
      text: t('activities:sort.promptText'),
    };
  }
  const text = attempt.card.explanation;
  return attempt.isCorrect
    ? { icon: 'check', tone: 'success', title: t('activities:sort.correct'), text }
    : { icon: 'repeat', tone: 'info', title: t('activities:sort.incorrect'), text };
}

export function useSortGame(game) {
  const [state, setState] = useState(INITIAL_SORT_STATE);
  const { sortedCount, lastAttempt } = state;
  const [topCard] = getUnsortedCards(game, state);
  const [left, right] = game.categories.map((category) => category.label);
  const feedback = createFeedback(lastAttempt);
  const announcement = [feedback.title, feedback.text, topCard?.text];

  function selectCategory(categoryId) {
    const nextState = sortTopCard(game, state, categoryId);
    playResultHaptic(nextState.lastAttempt.isCorrect);
    setState(nextState);
  }

  return {
    feedback,
    isComplete: !topCard,
    shakeKey: lastAttempt?.isCorrect ? null : lastAttempt,
    sortedGroups: game.categories.map((category) => ({
      category,
      cards: getSortedCards(game, state, category.id),
    })),
    progress: { current: sortedCount, total: game.cards.length },
    narration: [announcement, topCard && t('activities:sort.question', { left, right })],
    announcement,
    selectCategory,
  };
}
