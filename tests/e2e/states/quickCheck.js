import { createFixProgress } from '../../support/fixes';
import {
  createCheckResult,
  createCheckResults,
  createDraft,
  createPartialCheckResult,
} from '../../support/quickCheck';
import { pressControl } from '../support/openApp';

function createHistoryState(name, resultCount) {
  const records = { quickCheck: { results: createCheckResults(resultCount) } };
  return { name, path: '/quick-check/history', records };
}

export const states = [
  {
    name: 'quick-check-question',
    path: '/quick-check',
    records: { quickCheck: { draft: createDraft(1, { 'email-password-reuse': 2 }) } },
    preparePage: (page) => pressControl(page, 'Skip question'),
  },
  {
    name: 'quick-check-resumed',
    path: '/quick-check',
    records: { quickCheck: { draft: createDraft(4) } },
  },
  {
    name: 'quick-check-all-skipped',
    path: '/quick-check',
    records: { quickCheck: { draft: createDraft(19) } },
    preparePage: (page) => pressControl(page, 'Skip question'),
  },
  {
    name: 'quick-check-result-partial',
    path: '/quick-check/results/result-1',
    records: { quickCheck: { results: [createPartialCheckResult()] } },
  },
  {
    name: 'quick-check-result-top-fix-done',
    path: '/quick-check/results/result-1',
    records: {
      quickCheck: { results: [createCheckResult()] },
      fixes: { progress: [createFixProgress('email-password', 'done')] },
    },
  },
  createHistoryState('quick-check-history-empty', 0),
  createHistoryState('quick-check-history-single', 1),
  createHistoryState('quick-check-history-long', 500),
];
