// Transitions take and return `progress`, the list of FixProgress records. A fix without a record
// is not started.

function getRecord(progress, fix) {
  const initialRecord = {
    fixId: fix.id,
    state: 'not_started',
    stepsDone: [],
    startedAt: null,
    doneAt: null,
  };
  return progress.find((record) => record.fixId === fix.id) ?? initialRecord;
}

function updateRecord(progress, fix, changes) {
  const otherRecords = progress.filter((record) => record.fixId !== fix.id);
  return [...otherRecords, { ...getRecord(progress, fix), ...changes }];
}

function pauseActiveRecords(progress) {
  return progress.map((record) =>
    record.state === 'active' ? { ...record, state: 'paused' } : record,
  );
}

function getStepIds(fix) {
  return fix.steps.map((step) => step.id);
}

/**
 * Reconciles the stored record with the fix's current steps: a done fix stays done when it gains
 * steps, and a fix whose unticked steps were removed counts as done.
 */
export function getFixStatus(progress, fix) {
  const { state, stepsDone } = getRecord(progress, fix);
  const doneStepIds = getStepIds(fix).filter(
    (stepId) => state === 'done' || stepsDone.includes(stepId),
  );
  const remainingStepCount = fix.steps.length - doneStepIds.length;
  return {
    state: remainingStepCount === 0 ? 'done' : state,
    doneStepIds,
    minutesLeft: Math.ceil((fix.minutes * remainingStepCount) / fix.steps.length),
  };
}

/** Returns `fixes`, each extended with the fields of `getFixStatus`. */
export function attachStatuses(progress, fixes) {
  return fixes.map((fix) => ({ ...fix, ...getFixStatus(progress, fix) }));
}

export function selectActiveFix(fixesWithStatus) {
  return fixesWithStatus.find((fix) => fix.state === 'active');
}

export function countFixes(fixesWithStatus) {
  const doneFixes = fixesWithStatus.filter((fix) => fix.state === 'done');
  return { doneCount: doneFixes.length, totalCount: fixesWithStatus.length };
}

/** Makes `fix` the only active fix and keeps its ticked steps. A done fix is left unchanged. */
export function startFix(progress, { fix, now }) {
  if (getFixStatus(progress, fix).state === 'done') return progress;
  return updateRecord(pauseActiveRecords(progress), fix, {
    state: 'active',
    startedAt: getRecord(progress, fix).startedAt ?? now.toISOString(),
  });
}

/** Ticks every step of `fix`. Another active fix stays active. */
export function completeFix(progress, { fix, now }) {
  return updateRecord(progress, fix, {
    state: 'done',
    stepsDone: getStepIds(fix),
    doneAt: getRecord(progress, fix).doneAt ?? now.toISOString(),
  });
}

/** Ticks a step, which completes `fix` if no step remains and starts it otherwise. */
export function checkStep(progress, { fix, stepId, now }) {
  const { doneStepIds } = getFixStatus(progress, fix);
  const stepsDone = [...new Set([...doneStepIds, stepId])];
  if (stepsDone.length === fix.steps.length) return completeFix(progress, { fix, now });
  return startFix(updateRecord(progress, fix, { stepsDone }), { fix, now });
}

/** Unticks a step. A done fix reopens: active if none of `fixes` is active, otherwise paused. */
export function uncheckStep(progress, { fix, stepId, fixes, now }) {
  const { state, doneStepIds } = getFixStatus(progress, fix);
  const stepsDone = doneStepIds.filter((doneStepId) => doneStepId !== stepId);
  if (state !== 'done') return updateRecord(progress, fix, { stepsDone });

  const reopened = updateRecord(progress, fix, {
    state: 'paused',
    stepsDone,
    doneAt: null,
  });
  const activeFix = selectActiveFix(attachStatuses(reopened, fixes));
  return activeFix ? reopened : startFix(reopened, { fix, now });
}
