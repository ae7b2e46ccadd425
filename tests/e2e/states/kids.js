import { createChildSessionRecords } from '../../support/children';
import { pressControl } from '../support/openApp';

const youngest = createChildSessionRecords();
const oldest = createChildSessionRecords({ ageGroup: 'g5', nickname: 'Sam' });
const longHelplineName = { ...oldest, settings: { regionCode: 'US' } };

function createRecordsWithProgress(ageGroup) {
  const recommendedTopicIds = ['privacy', 'money', 'truth'].map((theme) => `${ageGroup}-${theme}`);
  const records = createChildSessionRecords({ ageGroup, recommendedTopicIds });
  records.children.progress = ['privacy-read', 'privacy-game', 'money-read'].map((activity) => ({
    profileId: 'profile-1',
    activityId: `${ageGroup}-${activity}`,
    completedAt: '2027-01-02T09:00:00Z',
  }));
  return records;
}

async function finishChallenge(page) {
  for (let questionIndex = 0; questionIndex < 8; questionIndex += 1) {
    await page.getByRole('radio').first().click();
    await pressControl(page, 'Next');
  }
}

async function startLockout(page) {
  for (let answerCount = 0; answerCount < 3; answerCount += 1) {
    await page.getByRole('textbox').fill('1');
    await pressControl(page, "Leave children's area");
  }
}

export const states = [
  { name: 'kids-home-youngest', records: youngest, isOnline: false },
  { name: 'kids-home-youngest-progress', records: createRecordsWithProgress('g1') },
  { name: 'kids-home-oldest', records: longHelplineName },
  { name: 'kids-home-oldest-progress', records: createRecordsWithProgress('g5') },
  { name: 'kids-topic', path: '/kids/topics/g1-privacy', records: createRecordsWithProgress('g1') },
  { name: 'kids-challenge-youngest', path: '/kids/challenge', records: youngest },
  { name: 'kids-challenge-oldest', path: '/kids/challenge', records: oldest },
  {
    name: 'kids-challenge-result',
    path: '/kids/challenge',
    records: youngest,
    preparePage: finishChallenge,
  },
  {
    name: 'kids-help-youngest-elsewhere',
    path: '/kids/help',
    records: { ...youngest, settings: { regionCode: 'ZZ' } },
  },
  { name: 'kids-help-oldest', path: '/kids/help', records: oldest },
  { name: 'kids-help-threat', path: '/kids/help/threat', records: oldest },
  {
    name: 'kids-call-confirmation',
    records: youngest,
    preparePage: (page) => pressControl(page, 'Call Childline on 0800 1111'),
  },
  { name: 'kids-exit', path: '/kids/exit', records: youngest },
  { name: 'kids-exit-locked', path: '/kids/exit', records: youngest, preparePage: startLockout },
];
