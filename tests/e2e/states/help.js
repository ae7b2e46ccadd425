import { pressControl } from '../support/openApp';

function createFlowState(name, situation, controlNames, regionCode = 'GB') {
  return {
    name,
    path: `/help/${situation}`,
    records: { settings: { regionCode } },
    async preparePage(page) {
      for (const controlName of controlNames) await pressControl(page, controlName);
    },
  };
}

export const states = [
  { name: 'help-now', path: '/help' },
  { name: 'help-now-other-region', path: '/help', records: { settings: { regionCode: 'ZZ' } } },
  createFlowState('help-step', 'call', []),
  createFlowState('help-step-other-region', 'link', [], 'ZZ'),
  createFlowState('help-question', 'call', ['Next', 'Yes, it is over']),
  createFlowState('help-all-helplines', 'link', ['More help and opening hours'], 'CA'),
  createFlowState('help-ending', 'payment', [
    'Next',
    'Yes, I have paid',
    'Bank transfer',
    'Next',
    'Next',
  ]),
  createFlowState('help-partner', 'account', ['Next', 'Yes, or it might be'], 'ZA'),
  createFlowState('help-under-18', 'threat', ['Next', 'Yes, under 18'], 'US'),
  { name: 'help-not-found', path: '/help/unknown' },
];
