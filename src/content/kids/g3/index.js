import day199 from './stories/day-199.json';
import oneMoreCrate from './stories/one-more-crate.json';
import theOtherPriya from './stories/the-other-priya.json';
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

export const stories = [day199, oneMoreCrate, theOtherPriya];
