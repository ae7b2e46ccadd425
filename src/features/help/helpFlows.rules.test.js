import {
  appendStep,
  calculateProgress,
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

describe('calculateProgress', () => {
  test('assumes the shortest branch before a question is answered', () => {
    expect(calculateProgress([getStep('invoice-status')])).toEqual({
      stepNumber: 1,
      stepCount: 4,
      isStepCountExact: false,
    });
  });

  test('is exact after the last question', () => {
    expect(calculateProgress(['invoice-status', 'invoice-bank'].map(getStep))).toEqual({
      stepNumber: 2,
      stepCount: 5,
      isStepCountExact: true,
    });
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
