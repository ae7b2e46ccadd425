import { mainFlows, secondaryFlows, under18ThreatFlow } from '@/content/helpFlows';
import recoveryFacts from '@/content/recoveryFacts.json';

const adultFlows = [...mainFlows, ...secondaryFlows];

// Step ids are unique across flows, so that one flow can continue in another's steps.
const stepsById = new Map(
  [...adultFlows, under18ThreatFlow].flatMap(({ steps }) => steps).map((step) => [step.id, step]),
);

/** Returns the flow that Help Now offers for `situation`, or undefined. */
export function findFlow(situation) {
  return adultFlows.find((flow) => flow.situation === situation);
}

export function getStep(stepId) {
  return stepsById.get(stepId);
}

/** Returns the ids that can follow `step`; an ending has none. */
export function listNextStepIds(step) {
  if (step.ending) return [];
  return step.choices?.map((choice) => choice.nextStepId) ?? [step.nextStepId];
}

/** Ignores a `stepId` that cannot follow the last step, so that a repeated tap advances once. */
export function appendStep(visitedSteps, stepId) {
  const canFollow = listNextStepIds(visitedSteps.at(-1)).includes(stepId);
  return canFollow ? [...visitedSteps, getStep(stepId)] : visitedSteps;
}

function listBranchLengths(step) {
  if (step.ending) return [0];
  return listNextStepIds(step)
    .flatMap((stepId) => listBranchLengths(getStep(stepId)))
    .map((length) => length + 1);
}

/** `stepCount` assumes the shortest branch; it is exact once no answer can change it. */
export function calculateProgress(visitedSteps) {
  const branchLengths = listBranchLengths(visitedSteps.at(-1));
  return {
    stepNumber: visitedSteps.length,
    stepCount: visitedSteps.length + Math.min(...branchLengths),
    isStepCountExact: new Set(branchLengths).size === 1,
  };
}

/** A step's `helplineSituation` applies until a later step sets another. */
export function getHelplineSituation(visitedSteps) {
  return visitedSteps.findLast((step) => step.helplineSituation).helplineSituation;
}

/** Returns the region's deadlines and rights for an ending's `factTopic`. */
export function selectRecoveryFacts({ regionCode, topic }) {
  return recoveryFacts.filter(
    (fact) => fact.regionCode === regionCode && fact.topics.includes(topic),
  );
}
