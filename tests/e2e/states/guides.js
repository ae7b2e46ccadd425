import { createGuideProgressRecords, listQuizControlNames } from '../../support/guides';
import { pressControl } from '../support/openApp';

const startedRecords = createGuideProgressRecords({ chaptersRead: [0], lastPartId: 'chapters/2' });
const doneRecords = createGuideProgressRecords({
  chaptersRead: [0, 1, 2, 3],
  practiceDone: true,
  bestQuizScore: 5,
});

function createState(name, guidePath, controlNames = []) {
  async function preparePage(page) {
    for (const controlName of controlNames) await pressControl(page, controlName);
  }
  return { name: `guides-${name}`, path: `/guides/${guidePath}`, preparePage };
}

export const states = [
  { name: 'guides-list', path: '/guides', records: doneRecords },
  {
    name: 'guides-list-no-match',
    path: '/guides',
    preparePage: (page) => page.getByLabel('Search guides').fill('xylophone'),
  },
  createState('overview-new', 'family-emergency'),
  { ...createState('overview-started', 'phishing'), records: startedRecords },
  createState('chapter-callout', 'impersonation/chapters/2'),
  createState('chapter-last', 'remote-access/chapters/4'),
  createState('practice-found', 'phishing/practice', [
    'Pay a £1.45 fee to rebook.',
    'You have 2 hours.',
  ]),
  createState('practice-email-hint', 'prizes/practice', ['This looks genuine']),
  createState('practice-email-genuine', 'fake-invoices/practice', ['This looks genuine']),
  createState('practice-website-harmless', 'fake-websites/practice', ['Good to see you again.']),
  createState('practice-call-revealed', 'impersonation/practice', ['Show me']),
  createState('quiz-question', 'phishing/quiz'),
  createState('quiz-incorrect', 'phishing/quiz', listQuizControlNames(0).slice(0, 1)),
  createState('result-perfect', 'phishing/quiz', listQuizControlNames(5)),
  createState('result-low', 'phishing/quiz', listQuizControlNames(2)),
];
