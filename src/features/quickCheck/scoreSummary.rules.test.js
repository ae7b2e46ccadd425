import { describeScore, summarizeResult } from './scoreSummary.rules';

test.each([
  [0, 'low'],
  [44, 'low'],
  [45, 'fair'],
  [70, 'strong'],
  [90, 'excellent'],
])('score %i is in band %s', (value, expectedBandId) => {
  expect(describeScore(value).bandId).toBe(expectedBandId);
});

test.each([
  [[62], { direction: 'first' }],
  [[62, 50], { direction: 'up', points: 12 }],
  [[50, 62], { direction: 'down', points: 12 }],
  [[62, 62], { direction: 'same' }],
])('the newest of scores %j has change %j', (scores, expectedChange) => {
  const results = scores.map((overall) => ({ overall }));

  expect(summarizeResult(results, 0).change).toEqual(expectedChange);
});
