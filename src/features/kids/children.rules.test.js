import { createProfile } from '../../../tests/support/children';
import {
  applyProfileChanges,
  getNicknameError,
  selectRecommendedTopics,
  summarizeTopics,
} from './children.rules';

test.each([
  ['', 'empty'],
  [' \u200B ', 'empty'],
  [` ${'a'.repeat(20)} `, null],
  ['a'.repeat(21), 'tooLong'],
  ['美', null],
  ['🦊'.repeat(20), null],
  ['की'.repeat(20), null],
])('the nickname "%s" has the error %s', (nickname, expected) => {
  expect(getNicknameError(nickname)).toBe(expected);
});

describe('applyProfileChanges', () => {
  const profile = createProfile({ recommendedTopicIds: ['g1-money'] });

  test('a new age group clears the recommendations', () => {
    expect(
      applyProfileChanges(profile, { nickname: 'Mia', ageGroup: 'g2' }).recommendedTopicIds,
    ).toEqual([]);
  });

  test('a new nickname keeps the recommendations', () => {
    expect(
      applyProfileChanges(profile, { nickname: 'M', ageGroup: 'g1' }).recommendedTopicIds,
    ).toEqual(['g1-money']);
  });
});

test('the three topics with the fewest points are recommended, weakest first', () => {
  const question = { options: [{ points: 0 }, { points: 1 }, { points: 2 }] };
  const topics = ['a', 'b', 'c', 'd'].map((id) => ({ id, question }));

  const recommended = selectRecommendedTopics(topics, [2, 1, 2, 0]);

  expect(recommended.map(({ id }) => id)).toEqual(['d', 'b', 'a']);
});

test('a recommendation of a removed topic is ignored', () => {
  const content = { topics: [{ id: 'a' }, { id: 'b' }], activities: [] };
  const profile = createProfile({ recommendedTopicIds: ['removed', 'b'] });

  expect(summarizeTopics(content, profile, []).map(({ id }) => id)).toEqual(['b', 'a']);
});
