import { createActivityOptions } from '../../support/activities';

function createState(name, activityId, controlNames = []) {
  return {
    name: `activities-${name}`,
    ...createActivityOptions(activityId),
    async preparePage(page) {
      for (const controlName of controlNames) {
        const query = { name: controlName, exact: true };
        await page.getByRole('button', query).or(page.getByRole('switch', query)).click();
      }
    },
  };
}

const SORT_ANSWERS = ['Made up', 'Real', 'Real', 'Made up', 'Real', 'Made up'];
const CHAT_CHOICES = ['Tell Bunny my name', 'I do not tell that.', 'Go and tell a grown-up'];
const STORY_CHOICES = ['Go and ask Dad', 'Wait for Dad'];
const SPOT_REVEALS = ['Show me', 'Next', 'Show me', 'Next', 'Show me'];

export const states = [
  createState('read', 'g2-truth-read', ['Next']),
  createState('story-choice', 'g1-story-free-gems', ['Next']),
  createState('story-thread', 'g5-story-two-tickets', ['Next', 'Next']),
  createState('story-ending', 'g1-story-free-gems', ['Next', ...STORY_CHOICES, 'Next', 'Next']),
  createState('game-intro', 'g1-privacy-game'),
  createState('sort', 'g2-wellbeing-game', ['Start', 'Hooks me']),
  createState('sort-complete', 'g1-truth-game', ['Start', ...SORT_ANSWERS]),
  createState('spot', 'g1-money-game', ['Start', 'Tap fast!']),
  createState('chat', 'g5-money-game', ['Start', 'doing what?']),
  createState('chat-ending', 'g1-relationships-game', ['Start', ...CHAT_CHOICES]),
  createState('profile', 'g1-identity-game', ['Start', 'Hide Real name: Mei Lin']),
  createState('passphrase', 'g2-privacy-game', ['Start', 'banjo', 'Pickle']),
  createState('star', 'g1-privacy-game', ['Start', 'moon', 'cake', 'robot', 'Get my star']),
  createState('badge', 'g5-identity-game', ['Start', ...SPOT_REVEALS, 'Finish']),
];
