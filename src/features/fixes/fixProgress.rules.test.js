import { array, assert, constantFrom, property, record } from 'fast-check';
import { checkStep, completeFix, getFixStatus, startFix, uncheckStep } from './fixProgress.rules';

const now = new Date('2027-01-08T10:00:00Z');
const nextDay = new Date('2027-01-09T10:00:00Z');
const stepIds = ['open', 'change', 'save'];

function createFix(id, fixStepIds = stepIds) {
  return { id, minutes: 10, steps: fixStepIds.map((stepId) => ({ id: stepId })) };
}

function findRecord(progress, fixId) {
  return progress.find((record) => record.fixId === fixId);
}

const fixes = [createFix('email'), createFix('backup'), createFix('router')];
const [fix, otherFix] = fixes;
const oneStepDone = checkStep([], { fix, stepId: 'open', now });
const twoStepsDone = checkStep(oneStepDone, { fix, stepId: 'change', now });
const allStepsDone = completeFix([], { fix, now });

describe('startFix', () => {
  const switched = startFix(oneStepDone, { fix: otherFix, now });

  test('pauses the active fix and keeps its steps', () => {
    expect(findRecord(switched, 'email')).toMatchObject({ state: 'paused', stepsDone: ['open'] });
  });

  test('keeps startedAt when a paused fix resumes', () => {
    expect(findRecord(startFix(switched, { fix, now: nextDay }), 'email')).toEqual(
      findRecord(oneStepDone, 'email'),
    );
  });

  test('leaves a done fix done', () => {
    expect(startFix(allStepsDone, { fix, now })).toEqual(allStepsDone);
  });
});

describe('checkStep', () => {
  test('starts a fix that was not started', () => {
    expect(findRecord(oneStepDone, 'email')).toMatchObject({
      state: 'active',
      startedAt: now.toISOString(),
    });
  });

  test('records a repeated step once', () => {
    expect(checkStep(oneStepDone, { fix, stepId: 'open', now })).toEqual(oneStepDone);
  });

  test('completes the fix on the last remaining step', () => {
    const progress = checkStep(twoStepsDone, { fix, stepId: 'save', now: nextDay });

    expect(findRecord(progress, 'email')).toMatchObject({
      state: 'done',
      doneAt: nextDay.toISOString(),
    });
  });

  test('leaves another fix active when the step completes a paused fix', () => {
    const switched = startFix(twoStepsDone, { fix: otherFix, now });

    expect(findRecord(checkStep(switched, { fix, stepId: 'save', now }), 'backup').state).toBe(
      'active',
    );
  });
});

test('completeFix keeps the first doneAt when repeated', () => {
  expect(completeFix(allStepsDone, { fix, now: nextDay })).toEqual(allStepsDone);
});

describe('uncheckStep', () => {
  const change = { fix, stepId: 'open', fixes, now };

  test('reopens a done fix as active when no other fix is active', () => {
    expect(findRecord(uncheckStep(allStepsDone, change), 'email')).toMatchObject({
      state: 'active',
      stepsDone: ['change', 'save'],
      doneAt: null,
    });
  });

  test('reopens a done fix as paused when another fix is active', () => {
    const progress = startFix(allStepsDone, { fix: otherFix, now });

    expect(findRecord(uncheckStep(progress, change), 'email').state).toBe('paused');
  });

  test('takes over from an active record whose fix was removed', () => {
    const progress = startFix(allStepsDone, { fix: createFix('removed'), now });

    expect(uncheckStep(progress, change)).toMatchObject([
      { fixId: 'removed', state: 'paused' },
      { fixId: 'email', state: 'active' },
    ]);
  });

  test('leaves a paused fix paused', () => {
    const progress = startFix(twoStepsDone, { fix: otherFix, now });

    expect(findRecord(uncheckStep(progress, change), 'email')).toMatchObject({
      state: 'paused',
      stepsDone: ['change'],
    });
  });
});

describe('getFixStatus', () => {
  test('rounds the minutes left up', () => {
    expect(getFixStatus(twoStepsDone, fix).minutesLeft).toBe(4);
  });

  test.each([
    ['gains', [...stepIds, 'verify']],
    ['loses', ['open']],
  ])('keeps a done fix done when it %s steps', (_change, updatedStepIds) => {
    expect(getFixStatus(allStepsDone, createFix('email', updatedStepIds))).toEqual({
      state: 'done',
      doneStepIds: updatedStepIds,
      minutesLeft: 0,
    });
  });

  test('ignores a ticked step that was removed', () => {
    const updatedFix = createFix('email', ['change', 'save']);

    expect(getFixStatus(twoStepsDone, updatedFix).doneStepIds).toEqual(['change']);
  });

  test('counts a fix as done when its only unticked step was removed', () => {
    const updatedFix = createFix('email', ['open', 'change']);

    expect(getFixStatus(twoStepsDone, updatedFix).state).toBe('done');
  });
});

describe('after any sequence of actions', () => {
  const actionArbitrary = record({
    transition: constantFrom(startFix, completeFix, checkStep, uncheckStep),
    fix: constantFrom(...fixes),
    stepId: constantFrom(...stepIds),
  });

  function assertInvariant(checkRecords) {
    assert(
      property(array(actionArbitrary, { maxLength: 40, size: 'max' }), (actions) => {
        let progress = [];
        for (const { transition, ...change } of actions) {
          progress = transition(progress, { ...change, fixes, now });
          checkRecords(progress);
        }
      }),
      { seed: 20270108, numRuns: 300 },
    );
  }

  test('at most one fix is active', () => {
    assertInvariant((records) => {
      expect(records.filter(({ state }) => state === 'active').length).toBeLessThanOrEqual(1);
    });
  });

  test('a fix is done exactly when every step is ticked', () => {
    assertInvariant((records) => {
      expect(records.filter(({ state }) => state === 'done')).toEqual(
        records.filter(({ stepsDone }) => stepsDone.length === stepIds.length),
      );
    });
  });
});
