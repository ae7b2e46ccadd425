import Feather from '@expo/vector-icons/Feather';
import { mainFlows, secondaryFlows, under18ThreatFlow } from '@/content/helpFlows';
import helplines from '@/content/helplines.json';
import recoveryFacts from '@/content/recoveryFacts.json';
import regions from '@/content/regions.json';
import {
  findFlow,
  getHelplineSituation,
  getStep,
  listNextStepIds,
  selectRecoveryFacts,
} from '@/features/help/helpFlows.rules';
import {
  selectChildHelplines,
  selectHelplines,
  selectSupportHelplines,
} from '@/features/help/helplines.rules';

const MAX_STEP_WORD_COUNT = 40;
const MAX_FACT_COUNT = 3;

const flows = [...mainFlows, ...secondaryFlows, under18ThreatFlow];
const steps = flows.flatMap((flow) => flow.steps);
const regionCodes = regions.map(({ regionCode }) => regionCode);
const factTopics = [...new Set(steps.map(({ ending }) => ending?.factTopic).filter(Boolean))];

function listPaths(step) {
  const nextSteps = listNextStepIds(step).map(getStep);
  if (nextSteps.length === 0) return [[step]];
  return nextSteps.flatMap(listPaths).map((path) => [step, ...path]);
}

function listAllPaths() {
  return flows.flatMap((flow) => listPaths(flow.steps[0]));
}

function listStepIdsWhere(predicate) {
  return steps.filter(predicate).map(({ id }) => id);
}

function getVisibleText({ title, text, choices = [], ending }) {
  const labels = choices.map(({ label }) => label);
  return [title, text, labels, ending?.evidence, ending?.supportText].flat().join(' ');
}

function selectPathHelplines(regionCode, path) {
  const situation = getHelplineSituation(path);
  return situation === 'child'
    ? selectChildHelplines({ regionCode, minAge: 11, maxAge: 11 })
    : selectHelplines({ regionCode, situation });
}

describe('structure', () => {
  test('step ids are unique across flows', () => {
    expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
  });

  test('every link names an existing step', () => {
    expect(listStepIdsWhere((step) => !listNextStepIds(step).every(getStep))).toEqual([]);
  });

  test('every step is reachable', () => {
    const reachableSteps = new Set(listAllPaths().flat());

    expect(listStepIdsWhere((step) => !reachableSteps.has(step))).toEqual([]);
  });

  test('every icon is a Feather glyph', () => {
    const items = [...flows, ...steps.flatMap((step) => step.choices ?? step)];

    expect(items.filter(({ icon }) => !(icon in Feather.glyphMap))).toEqual([]);
  });

  test.each(flows)('$situation starts with an action', (flow) => {
    expect(flow.steps[0]).toHaveProperty('nextStepId');
  });

  test('the account flow asks about a partner on its second card', () => {
    const secondStep = getStep(findFlow('account').steps[0].nextStepId);

    expect(secondStep.title).toMatch(/partner.+relative\?$/);
  });

  test('the under-18 flow never reaches an adult step', () => {
    expect(new Set(listPaths(under18ThreatFlow.steps[0]).flat())).toEqual(
      new Set(under18ThreatFlow.steps),
    );
  });
});

describe('wording', () => {
  test(`no step has more than ${MAX_STEP_WORD_COUNT} words`, () => {
    expect(listStepIdsWhere(({ text }) => text.split(' ').length > MAX_STEP_WORD_COUNT)).toEqual(
      [],
    );
  });

  test('no step gives a phone number or an amount', () => {
    expect(listStepIdsWhere((step) => /\d{3}|[£$€₹]/.test(getVisibleText(step)))).toEqual([]);
  });

  test("no step names a country or one country's organisation", () => {
    const organisations = helplines.filter(({ phone, url }) => phone || url);
    const names = [...regions, ...organisations].map(({ name }) => name);
    const hasRegionalName = (step) => names.some((name) => getVisibleText(step).includes(name));

    expect(listStepIdsWhere(hasRegionalName)).toEqual([]);
  });

  test('a step that mentions the emergency number shows it', () => {
    const isNumberMissing = (step) =>
      step.text.includes('emergency number') && !step.showsEmergencyNumber;

    expect(listStepIdsWhere(isNumberMissing)).toEqual([]);
  });
});

describe('endings', () => {
  test.each(regionCodes)('every branch ends with someone to talk to in %s', (regionCode) => {
    for (const path of listAllPaths()) {
      const [helpline] = selectSupportHelplines(selectPathHelplines(regionCode, path));

      expect(helpline.phone ?? helpline.url).toEqual(expect.any(String));
    }
  });

  test.each(regionCodes)('every ending has a further helpline in %s', (regionCode) => {
    for (const path of listAllPaths()) {
      const pathHelplines = selectPathHelplines(regionCode, path);

      expect(pathHelplines.length).toBeGreaterThan(selectSupportHelplines(pathHelplines).length);
    }
  });

  test('every ending says what evidence to keep', () => {
    expect(listStepIdsWhere(({ ending }) => ending?.evidence.length === 0)).toEqual([]);
  });

  test('every payment kind ends with its own facts and the recovery scam warning', () => {
    const endings = listPaths(getStep('payment-method')).map((path) => path.at(-1).ending);

    expect(endings).toMatchObject(
      ['transfer', 'card', 'gift-card', 'crypto', 'payment-app', 'cash'].map((factTopic) => ({
        factTopic,
        hasRecoveryWarning: true,
      })),
    );
  });
});

describe('recovery facts', () => {
  test('facts and endings use the same topics', () => {
    expect(new Set(recoveryFacts.flatMap(({ topics }) => topics))).toEqual(new Set(factTopics));
  });

  test('every fact records its source and compile date', () => {
    expect(recoveryFacts.filter(({ source, compiledOn }) => !source || !compiledOn)).toEqual([]);
  });

  test.each(regionCodes)(
    `no ending shows more than ${MAX_FACT_COUNT} facts in %s`,
    (regionCode) => {
      const factCounts = factTopics.map(
        (topic) => selectRecoveryFacts({ regionCode, topic }).length,
      );

      expect(Math.max(...factCounts)).toBeLessThanOrEqual(MAX_FACT_COUNT);
    },
  );
});
