import {
  appendStep,
  countRemainingSteps,
  findFlow,
  getHelplineSituation,
  getStep,
  selectRecoveryFacts,
} from './helpFlows.rules';

test.each(['unknown', 'constructor'])('findFlow returns undefined for "%s"', (situation) => {
  expect(findFlow(situation)).toBeUndefined();
});

describe('appendStep', () => {
  test('continues in a step of another flow', () => {
    const visitedSteps = appendStep([getStep('call-outcome')], 'payment-method');

    expect(visitedSteps.at(-1).title).toBe('How did you pay?');
  });

  test('ignores a repeated step id', () => {
    const visitedSteps = appendStep([getStep('call-hang-up')], 'call-status');

    expect(appendStep(visitedSteps, 'call-status')).toBe(visitedSteps);
  });
});

describe('countRemainingSteps', () => {
  test('is zero for an ending', () => {
    expect(countRemainingSteps(getStep('invoice-end-paid'))).toBe(0);
  });

  test('counts the longest branch of a question', () => {
    const longestBranchLength = 1 + countRemainingSteps(getStep('invoice-bank'));

    expect(countRemainingSteps(getStep('invoice-status'))).toBe(longestBranchLength);
  });
});

test('getHelplineSituation returns the most recently set situation', () => {
  const visitedSteps = ['payment-stop', 'payment-status', 'invoice-status', 'invoice-bank'];

  expect(getHelplineSituation(visitedSteps.map(getStep))).toBe('invoice');
});

describe('selectRecoveryFacts', () => {
  test("returns only the region's facts for the topic", () => {
    const facts = selectRecoveryFacts({ regionCode: 'GB', topic: 'transfer' });

    expect(facts.map(({ id }) => id)).toEqual(['gb-transfer-claim', 'gb-complaint']);
  });

  test('offers no bank refund right for a gift card', () => {
    expect(selectRecoveryFacts({ regionCode: 'GB', topic: 'gift-card' })).toEqual([]);
  });
});
