import { selectQuickWins, selectTopFix } from './fixSuggestions.rules';

function createFix(area, priority, overrides) {
  const steps = [{ id: 'open' }];
  return {
    id: `${area}-${priority}`,
    area,
    priority,
    minutes: 15,
    quickWin: true,
    steps,
    ...overrides,
  };
}

function createProgress(state, fixIds) {
  return Object.fromEntries(fixIds.map((fixId) => [fixId, { fixId, state, stepsDone: [] }]));
}

const fixes = [
  createFix('passwords', 1),
  createFix('scams', 1),
  createFix('backups', 2),
  createFix('backups', 1),
];
const areaScores = { passwords: null, scams: 100, devices: null, backups: 20, privacy: null };

describe('selectTopFix', () => {
  function selectTopFixId(progressByFixId) {
    return selectTopFix({ fixes, progressByFixId, areaScores })?.id;
  }

  test('takes priority 1 of the lowest-scoring area', () => {
    expect(selectTopFixId({})).toBe('backups-1');
  });

  test('keeps a paused fix as the top fix', () => {
    expect(selectTopFixId(createProgress('paused', ['backups-1']))).toBe('backups-1');
  });

  test('skips a done fix', () => {
    expect(selectTopFixId(createProgress('done', ['backups-1']))).toBe('backups-2');
  });

  test('moves to the next lowest area when the lowest has no fix left', () => {
    expect(selectTopFixId(createProgress('done', ['backups-1', 'backups-2']))).toBe('scams-1');
  });

  test('moves to unrated areas when the rated ones have no fix left', () => {
    const progressByFixId = createProgress('done', ['backups-1', 'backups-2', 'scams-1']);

    expect(selectTopFixId(progressByFixId)).toBe('passwords-1');
  });

  test('is undefined when every fix is done', () => {
    const fixIds = fixes.map((fix) => fix.id);

    expect(selectTopFixId(createProgress('done', fixIds))).toBeUndefined();
  });

  test('starts with passwords when there are no scores', () => {
    expect(selectTopFix({ fixes, progressByFixId: {} }).id).toBe('passwords-1');
  });
});

describe('selectQuickWins', () => {
  function selectQuickWinIds(overrides) {
    const quickWins = selectQuickWins({ fixes, progressByFixId: {}, areaScores, ...overrides });
    return quickWins.map((fix) => fix.id);
  }

  test('returns the first three by priority, weakest area first', () => {
    expect(selectQuickWinIds()).toEqual(['backups-1', 'scams-1', 'passwords-1']);
  });

  test.each(['done', 'active'])('leaves out a fix that is %s', (state) => {
    const progressByFixId = createProgress(state, ['backups-1']);

    expect(selectQuickWinIds({ progressByFixId })).toEqual(['scams-1', 'passwords-1', 'backups-2']);
  });

  test.each([{ minutes: 16 }, { quickWin: false }])('leaves out a fix with %j', (overrides) => {
    expect(selectQuickWinIds({ fixes: [createFix('scams', 1, overrides)] })).toEqual([]);
  });
});
