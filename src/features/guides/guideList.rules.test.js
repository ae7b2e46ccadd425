import { phishingGuide } from '../../../tests/support/guides';
import { estimateMinutes, selectSuggestions } from './guideList.rules';

test('the time estimate covers reading, practice and the quiz', () => {
  const guide = { ...phishingGuide, summary: 'Short.', chapters: [{ body: 'word '.repeat(900) }] };
  expect(estimateMinutes(guide)).toBe(8);
});

test('suggestions are three unfinished guides, started ones first', () => {
  const readingStates = ['done', 'new', 'new', 'new', 'started'].map((status, index) => ({
    status,
    index,
  }));
  expect(selectSuggestions(readingStates).map(({ index }) => index)).toEqual([4, 1, 2]);
});
