import freeGems from './stories/free-gems.json';
import scaryVideo from './stories/scary-video.json';
import wobblyCastle from './stories/wobbly-castle.json';
import bullying from './topics/bullying.json';
import identity from './topics/identity.json';
import money from './topics/money.json';
import privacy from './topics/privacy.json';
import relationships from './topics/relationships.json';
import reputation from './topics/reputation.json';
import truth from './topics/truth.json';
import wellbeing from './topics/wellbeing.json';

export const topics = [
  privacy,
  bullying,
  money,
  relationships,
  identity,
  reputation,
  truth,
  wellbeing,
];

export const stories = [freeGems, wobblyCastle, scaryVideo];
