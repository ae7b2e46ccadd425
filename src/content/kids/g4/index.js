import closeFriends from './stories/close-friends.json';
import theVoiceNote from './stories/the-voice-note.json';
import twelveWeeks from './stories/twelve-weeks.json';
import bullying from './topics/bullying.json';
import identity from './topics/identity.json';
import money from './topics/money.json';
import privacy from './topics/privacy.json';
import relationships from './topics/relationships.json';
import reputation from './topics/reputation.json';
import truth from './topics/truth.json';
import wellbeing from './topics/wellbeing.json';

export const topics = [
  identity,
  relationships,
  reputation,
  bullying,
  truth,
  wellbeing,
  privacy,
  money,
];

export const stories = [theVoiceNote, twelveWeeks, closeFriends];
