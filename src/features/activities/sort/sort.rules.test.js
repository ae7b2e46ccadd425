import { getSortedCards, getUnsortedCards, INITIAL_SORT_STATE, sortTopCard } from './sort.rules';

const cakeCard = { id: 'cake', categoryId: 'send' };
const doorCard = { id: 'door', categoryId: 'stop' };
const game = { cards: [cakeCard, doorCard] };

function sortCards(categoryIds) {
  return categoryIds.reduce(
    (state, categoryId) => sortTopCard(game, state, categoryId),
    INITIAL_SORT_STATE,
  );
}

describe('sortTopCard', () => {
  it('removes a correctly sorted card from the stack', () => {
    expect(getUnsortedCards(game, sortCards(['send']))).toEqual([doorCard]);
  });

  it('adds each card to its own category only', () => {
    expect(getSortedCards(game, sortCards(['send', 'stop']), 'stop')).toEqual([doorCard]);
  });

  it('keeps an incorrectly sorted card on top', () => {
    expect(getUnsortedCards(game, sortCards(['stop']))).toEqual([cakeCard, doorCard]);
  });

  it('reports the card and result of the latest attempt', () => {
    expect(sortCards(['send', 'send']).lastAttempt).toEqual({ card: doorCard, isCorrect: false });
  });

  it('reaches the same final state with or without mistakes', () => {
    expect(sortCards(['stop', 'send', 'send', 'stop'])).toEqual(sortCards(['send', 'stop']));
  });

  it('ignores an attempt on an empty stack', () => {
    const finalState = sortCards(['send', 'stop']);

    expect(sortTopCard(game, finalState, 'send')).toBe(finalState);
  });
});
