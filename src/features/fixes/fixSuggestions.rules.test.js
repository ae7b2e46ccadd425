import { selectNextFix, selectQuickWins, selectTopFix } from './fixSuggestions.rules';

function createFix(area, priority, overrides) {
  const id = `${area}-${priority}`;
  return { id, area, priority, minutes: 15, quickWin: true, state: 'not_started', ...overrides };
}

const fixes = [
  createFix('scams', 1),
  createFix('passwords', 1),
  createFix('backups', 2),
  createFix('backups', 1),
];
const areaScores = { passwords: null, scams: 100, devices: null, backups: 20, privacy: null };

function applyState(state, fixIds) {
  return fixes.map((fix) => (fixIds.includes(fix.id) ? { ...fix, state } : fix));
}

function getIds(selectedFixes) {
  return selectedFixes.map((fix) => fix.id);
}

describe('selectTopFix', () => {
  test('takes priority 1 of the lowest-scoring area', () => {
    expect(selectTopFix(fixes, areaScores).id).toBe('backups-1');
  });

  test('keeps a paused fix as the top fix', () => {
    expect(selectTopFix(applyState('paused', ['backups-1']), areaScores).id).toBe('backups-1');
  });

  test('skips a done fix', () => {
    expect(selectTopFix(applyState('done', ['backups-1']), areaScores).id).toBe('backups-2');
  });

  test('moves to the next lowest area when the lowest has no fix left', () => {
    const updatedFixes = applyState('done', ['backups-1', 'backups-2']);

    expect(selectTopFix(updatedFixes, areaScores).id).toBe('scams-1');
  });

  test('moves to unrated areas when the rated ones have no fix left', () => {
    const updatedFixes = applyState('done', ['backups-1', 'backups-2', 'scams-1']);

    expect(selectTopFix(updatedFixes, areaScores).id).toBe('passwords-1');
  });

  test('is undefined when every fix is done', () => {
    expect(selectTopFix(applyState('done', getIds(fixes)), areaScores)).toBeUndefined();
  });

  test('starts with passwords when there are no scores', () => {
    expect(selectTopFix(fixes).id).toBe('passwords-1');
  });
});

test('selectNextFix prefers the active fix to the top fix', () => {
  expect(selectNextFix(applyState('active', ['scams-1']), areaScores).id).toBe('scams-1');
});

describe('selectQuickWins', () => {
  test('returns the first three by priority, weakest area first', () => {
    const quickWins = selectQuickWins(fixes, areaScores);

    expect(getIds(quickWins)).toEqual(['backups-1', 'scams-1', 'passwords-1']);
  });

  test.each(['done', 'active'])('leaves out a fix that is %s', (state) => {
    const quickWins = selectQuickWins(applyState(state, ['backups-1']), areaScores);

    expect(getIds(quickWins)).toEqual(['scams-1', 'passwords-1', 'backups-2']);
  });

  test.each([{ minutes: 16 }, { quickWin: false }])('leaves out a fix with %j', (overrides) => {
    expect(selectQuickWins([createFix('scams', 1, overrides)], areaScores)).toEqual([]);
  });
});
