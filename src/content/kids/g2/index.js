import borrowedPassword from './stories/borrowed-password.json';
import midnightQuest from './stories/midnight-quest.json';
import spaghettiPhoto from './stories/spaghetti-photo.json';
import bullying from './topics/bullying.json';
import identity from './topics/identity.json';
import money from './topics/money.json';
import privacy from './topics/privacy.json';
import relationships from './topics/relationships.json';
import reputation from './topics/reputation.json';
import truth from './topics/truth.json';
import wellbeing from './topics/wellbeing.json';

export const topics = [
  relationships,
  privacy,
  money,
  bullying,
  truth,
  reputation,
  identity,
  wellbeing,
];

export const stories = [spaghettiPhoto, borrowedPassword, midnightQuest];
