import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { playResultHaptic, playSelectionHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';
import { applyFixTransition } from './fixes.store';
import { checkStep, completeFix, startFix, uncheckStep } from './fixProgress.rules';
import { createFixSpeech } from './fixSpeech';
import { useFixes } from './useFixes';
import { useSwitchConfirmation } from './useSwitchConfirmation';

// The fix stays active: only starting another fix changes its state to paused.
function pauseFix() {
  showToast(t('fixes:detail.pauseToast'), 'info');
  router.dismissTo('/');
}

/** Drives the checklist of `fix`, and calls `onComplete` when the user finishes it. */
export function useFixChecklist(fix, onComplete) {
  const fixes = useFixes();
  const { switchDialog, requestSwitch } = useSwitchConfirmation();
  // Selectable, because a carer may be working on someone else's phone.
  const [platform, setPlatform] = useState(Platform.OS === 'android' ? 'android' : 'ios');
  const readAloud = useReadAloud(createFixSpeech(fix, platform));

  function markFixDone() {
    applyFixTransition(completeFix, { fix });
    playResultHaptic(true);
    onComplete();
  }

  function updateStep(transition, stepId) {
    applyFixTransition(transition, { fix, stepId });
    playSelectionHaptic();
  }

  function toggleStep(stepId) {
    const remainingStepCount = fix.steps.length - fix.doneStepIds.length;
    if (fix.doneStepIds.includes(stepId)) updateStep(uncheckStep, stepId);
    else if (remainingStepCount === 1) markFixDone();
    else requestSwitch(fix, () => updateStep(checkStep, stepId));
  }

  return {
    prerequisite: fixes.find(({ id, state }) => id === fix.prerequisiteId && state !== 'done'),
    platform,
    readAloud,
    switchDialog,
    setPlatform,
    toggleStep,
    markFixDone,
    pauseFix,
    requestStart: () => requestSwitch(fix, () => applyFixTransition(startFix, { fix })),
    chooseAnotherFix: () => router.dismissTo('/fixes'),
  };
}
