import bullying from './bullying.json';
import chatbotsAndFakes from './chatbots-and-fakes.json';
import childIsThreatened from './child-is-threatened.json';
import firstPhone from './first-phone.json';
import gamesAndSpending from './games-and-spending.json';
import olderRelative from './older-relative.json';
import parentalControls from './parental-controls.json';
import screensAndSleep from './screens-and-sleep.json';
import signsOfGrooming from './signs-of-grooming.json';
import talkingAtEachAge from './talking-at-each-age.json';
import teenagersAndMoney from './teenagers-and-money.json';
import upsettingContent from './upsetting-content.json';

/** Articles for parents and carers, in display order. */
export const articles = [
  talkingAtEachAge,
  firstPhone,
  parentalControls,
  gamesAndSpending,
  bullying,
  signsOfGrooming,
  childIsThreatened,
  olderRelative,
  screensAndSleep,
  upsettingContent,
  chatbotsAndFakes,
  teenagersAndMoney,
];
