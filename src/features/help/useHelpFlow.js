import { t } from 'i18next';
import { useState } from 'react';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useRegion } from '@/features/settings/useRegion';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import {
  appendStep,
  calculateProgress,
  getHelplineSituation,
  selectRecoveryFacts,
} from './helpFlows.rules';
import { selectChildHelplines, selectHelplines, selectSupportHelplines } from './helplines.rules';
import { createStepSpeech } from './helpSpeech';

// The adult threat flow learns only that the person is under 18.
const DEFAULT_CHILD_AGE_RANGE = { minAge: 13, maxAge: 17 };

function selectStepHelplines(regionCode, situation, { minAge, maxAge }) {
  return situation === 'child'
    ? selectChildHelplines({ regionCode, minAge, maxAge })
    : selectHelplines({ regionCode, situation });
}

function selectEndingFacts(regionCode, topic) {
  if (!topic) return [];
  const facts = selectRecoveryFacts({ regionCode, topic });
  return facts.length > 0 ? facts : [t('help:ending.noFacts', { returnObjects: true })];
}

/**
 * Runs `flow` for HelpFlowScreen. Its position is component state only: it survives a visit to
 * the dialler and is never stored. Going back from the first step calls `onExit`.
 */
export function useHelpFlow(flow, { onExit, childAgeRange = DEFAULT_CHILD_AGE_RANGE }) {
  const region = useRegion();
  const [visitedSteps, setVisitedSteps] = useState([flow.steps[0]]);
  const step = visitedSteps.at(-1);

  const situation = getHelplineSituation(visitedSteps);
  const rankedHelplines = selectStepHelplines(region.regionCode, situation, childAgeRange);
  const ending = step.ending && {
    ...step.ending,
    facts: selectEndingFacts(region.regionCode, step.ending.factTopic),
    supportHelplines: selectSupportHelplines(rankedHelplines),
  };
  const helplines = rankedHelplines.filter(
    (helpline) => !ending?.supportHelplines.includes(helpline),
  );
  const readAloud = useReadAloud(createStepSpeech({ step, ending, helplines, region }));

  function goToPreviousStep() {
    if (visitedSteps.length > 1) setVisitedSteps(visitedSteps.slice(0, -1));
    else onExit();
  }

  useHardwareBack(goToPreviousStep);

  return {
    title: flow.title,
    step,
    progress: calculateProgress(visitedSteps),
    ending,
    helplines,
    region,
    readAloud,
    goToStep: (stepId) => setVisitedSteps((steps) => appendStep(steps, stepId)),
    goToPreviousStep,
    exitFlow: onExit,
  };
}
