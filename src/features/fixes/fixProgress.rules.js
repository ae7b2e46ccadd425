// Transitions take and return `progressByFixId`, a map of FixProgress records. A fix without a
// record is not started.

function getProgress(progressByFixId, fix) {
  return (
    progressByFixId[fix.id] ?? {
      fixId: fix.id,
      state: 'not_started',
      stepsDone: [],
      startedAt: null,
      doneAt: null,
    }
  );
}

function updateProgress(progressByFixId, fix, changes) {
  return { ...progressByFixId, [fix.id]: { ...getProgress(progressByFixId, fix), ...changes } };
}

function pauseActiveRecords(progressByFixId) {
  return Object.fromEntries(
    Object.entries(progressByFixId).map(([fixId, progress]) => [
      fixId,
      progress.state === 'active' ? { ...progress, state: 'paused' } : progress,
    ]),
  );
}

function getStepIds(fix) {
  return fix.steps.map((step) => step.id);
}

/**
 * Reconciles the stored record with the fix's current steps: a done fix stays done when it gains
 * steps, and a fix whose unticked steps were removed counts as done.
 */
export function getFixStatus(progressByFixId, fix) {
  const { state, stepsDone } = getProgress(progressByFixId, fix);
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

export function selectActiveFix(progressByFixId, fixes) {
  return fixes.find((fix) => getFixStatus(progressByFixId, fix).state === 'active');
}

/** Makes `fix` the only active fix and keeps its ticked steps. A done fix is left unchanged. */
export function startFix(progressByFixId, { fix, now }) {
  if (getFixStatus(progressByFixId, fix).state === 'done') return progressByFixId;
  return updateProgress(pauseActiveRecords(progressByFixId), fix, {
    state: 'active',
    startedAt: getProgress(progressByFixId, fix).startedAt ?? now.toISOString(),
  });
}

/** Ticks every step of `fix`. Another active fix stays active. */
export function completeFix(progressByFixId, { fix, now }) {
  return updateProgress(progressByFixId, fix, {
    state: 'done',
    stepsDone: getStepIds(fix),
    doneAt: getProgress(progressByFixId, fix).doneAt ?? now.toISOString(),
  });
}

/** Ticks a step, which completes `fix` if no step remains and starts it otherwise. */
export function checkStep(progressByFixId, { fix, stepId, now }) {
  const { doneStepIds } = getFixStatus(progressByFixId, fix);
  const stepsDone = [...new Set([...doneStepIds, stepId])];
  if (stepsDone.length === fix.steps.length) return completeFix(progressByFixId, { fix, now });
  return startFix(updateProgress(progressByFixId, fix, { stepsDone }), { fix, now });
}

/** Unticks a step. A done fix reopens: active if none of `fixes` is active, otherwise paused. */
export function uncheckStep(progressByFixId, { fix, stepId, fixes, now }) {
  const { state, doneStepIds } = getFixStatus(progressByFixId, fix);
  const stepsDone = doneStepIds.filter((doneStepId) => doneStepId !== stepId);
  if (state !== 'done') return updateProgress(progressByFixId, fix, { stepsDone });

  const reopened = updateProgress(progressByFixId, fix, {
    state: 'paused',
    stepsDone,
    doneAt: null,
  });
  return selectActiveFix(reopened, fixes) ? reopened : startFix(reopened, { fix, now });
}
