import fixes from '@/content/fixes.json';

export function getFix(fixId) {
  return fixes.find((fix) => fix.id === fixId);
}

/** Returns the record of a bundled fix: every step ticked if it is done, otherwise the first two. */
export function createFixProgress(fixId, state) {
  const stepIds = getFix(fixId).steps.map((step) => step.id);
  const isDone = state === 'done';
  return {
    fixId,
    state,
    stepsDone: isDone ? stepIds : stepIds.slice(0, 2),
    startedAt: '2027-01-02T09:00:00Z',
    doneAt: isDone ? '2027-01-02T09:15:00Z' : null,
  };
}

export function createAllDoneProgress() {
  return fixes.map((fix) => createFixProgress(fix.id, 'done'));
}
