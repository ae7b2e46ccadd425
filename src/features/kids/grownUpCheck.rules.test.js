import { createFactors, isCorrectAnswer } from './grownUpCheck.rules';

test('factors cover 6 to 12 and nothing else', () => {
  const factors = createFactors([0, 1, 2, 3, 4, 5, 6, 7, 2 ** 32 - 1]);

  expect(new Set(factors)).toEqual(new Set([6, 7, 8, 9, 10, 11, 12]));
});

test.each([
  ['96', true],
  [' 96 ', true],
  ['95', false],
  ['96 apples', false],
])('the answer "%s" to 8 × 12 is correct: %s', (answerText, expected) => {
  expect(isCorrectAnswer([8, 12], answerText)).toBe(expected);
});
