/** `lastAttempt` is null or `{ card, isCorrect }`. */
export const INITIAL_SORT_STATE = { sortedCount: 0, lastAttempt: null };

export function getUnsortedCards(game, state) {
  return game.cards.slice(state.sortedCount);
}

export function getSortedCards(game, state, categoryId) {
  return game.cards.slice(0, state.sortedCount).filter((card) => card.categoryId === categoryId);
}

/** A card sent to the other category stays on top of the stack for another attempt. */
export function sortTopCard(game, state, categoryId) {
  const [card] = getUnsortedCards(game, state);
  if (!card) return state;
  const isCorrect = card.categoryId === categoryId;
  return {
    sortedCount: isCorrect ? state.sortedCount + 1 : state.sortedCount,
    lastAttempt: { card, isCorrect },
  };
}
