import { t } from 'i18next';
import { joinLines } from '@/utils/joinLines';

function createStepSpeech(step, stepNumber, platform) {
  const menuPath = step.menuPaths?.[platform].join(t('fixes:detail.menuPathSeparator'));
  return [t('fixes:detail.stepNumber', { number: stepNumber }), step.text, menuPath];
}

/** Returns the text to read aloud: the remaining steps of a part-done fix, otherwise all of it. */
export function createFixSpeech(fix, platform) {
  const isPartDone = fix.state !== 'done' && fix.doneStepIds.length > 0;
  const safetyNote = fix.mayAlertOthers ? [t('fixes:safety.title'), t('fixes:safety.text')] : [];
  const introduction = isPartDone ? [] : [fix.title, fix.reason, ...safetyNote];
  const steps = fix.steps.flatMap((step, index) =>
    isPartDone && fix.doneStepIds.includes(step.id)
      ? []
      : createStepSpeech(step, index + 1, platform),
  );
  return joinLines([introduction, steps]);
}

/** Returns the spoken form of SuggestedFixCard. */
export function createSuggestionSpeech({ fix, kind }) {
  if (!fix) return [t('fixes:allDone.title'), t('fixes:allDone.text')].join('\n');
  return [t(`fixes:suggestion.${kind}`), fix.title, fix.reason].join('\n');
}
