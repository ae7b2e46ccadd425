import { splitIntoPhrases } from '@/features/practice/practice.rules';

import { findDuplicates, selectGames } from '../support/kidsContent';

describe.each(selectGames('sort'))('sort game $id', ({ categories, cards }) => {
  test('card ids are unique', () => {
    expect(findDuplicates(cards.map((card) => card.id))).toEqual([]);
  });

  test('the cards use both categories and no other', () => {
    const usedCategoryIds = new Set(cards.map((card) => card.categoryId));

    expect(usedCategoryIds).toEqual(new Set(categories.map((category) => category.id)));
  });
});

describe.each(selectGames('spot'))('spot game $id', ({ items }) => {
  test('item ids are unique', () => {
    expect(findDuplicates(items.map((item) => item.id))).toEqual([]);
  });

  test('at least 2 items have signs', () => {
    expect(items.filter((item) => item.signs.length > 0).length).toBeGreaterThanOrEqual(2);
  });

  test.each(items)('sign ids are unique in $id', ({ signs }) => {
    expect(findDuplicates(signs.map((sign) => sign.id))).toEqual([]);
  });

  // A sign that split a phrase would reveal itself through the shape of the tap targets.
  test.each(items)('every sign in $id covers one phrase of whole words', ({ content, signs }) => {
    const phraseRanges = splitIntoPhrases({ content, signs: [] })
      .flat()
      .map((phrase) => [phrase.offset, phrase.offset + phrase.text.length]);
    const signRanges = signs.map((sign) => [sign.rangeStart, sign.rangeEnd]);

    expect(phraseRanges).toEqual(expect.arrayContaining(signRanges));
  });
});

describe.each(selectGames('profile'))('profile game $id', ({ fields }) => {
  test('field ids are unique', () => {
    expect(findDuplicates(fields.map((field) => field.id))).toEqual([]);
  });

  test('has both private and public fields', () => {
    expect(new Set(fields.map((field) => field.shouldBePrivate))).toEqual(new Set([true, false]));
  });
});

describe.each(selectGames('passphrase'))('passphrase game $id', ({ tiles, wordCount }) => {
  const weakTileCount = tiles.filter((tile) => tile.weakness).length;

  test('tile words are unique', () => {
    expect(findDuplicates(tiles.map((tile) => tile.word))).toEqual([]);
  });

  test('3 or 4 tiles are weak', () => {
    expect([3, 4]).toContain(weakTileCount);
  });

  test('has enough strong tiles to reach wordCount', () => {
    expect(tiles.length - weakTileCount).toBeGreaterThanOrEqual(wordCount);
  });
});
