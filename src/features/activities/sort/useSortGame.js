import { t } from 'i18next';
import { useState } from 'react';
import { playResultHaptic } from '@/utils/haptics';
import { getSortedCards, getUnsortedCards, INITIAL_SORT_STATE, sortTopCard } from './sort.rules';

function createFeedback(attempt, ageGroup) {
  if (!attempt) {
    return {
      icon: 'move',
      tone: 'accent',
      title: t('activities:sort.promptTitle'),
      text: t('activities:sort.promptText'),
    };
  }
  const { card, isCorrect } = attempt;
  const text = card.explanation;
  if (!isCorrect)
    return { icon: 'repeat', tone: 'info', title: t('activities:sort.incorrect'), text };
  // The next card is already on screen, so the feedback identifies the card that it is about.
  const subject = ageGroup.hasMascot ? { illustration: card.illustration } : { quote: card.text };
  return { icon: 'check', tone: 'success', title: t('activities:sort.correct'), text, ...subject };
}

export function useSortGame(game, ageGroup) {
  const [state, setState] = useState(INITIAL_SORT_STATE);
  const { sortedCount, lastAttempt } = state;
  const [topCard] = getUnsortedCards(game, state);
  const [left, right] = game.categories.map((category) => category.label);
  const feedback = createFeedback(lastAttempt, ageGroup);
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
