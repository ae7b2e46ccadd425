import { deviceDrawings } from './devices';
import { messageDrawings } from './messages';
import { moneyDrawings } from './money';
import { natureDrawings } from './nature';
import { peopleAndPlaceDrawings } from './peopleAndPlaces';
import { playDrawings } from './play';
import { rewardDrawings } from './rewards';
import { safetyDrawings } from './safety';

/** SVG elements by object name. Each fits a box of 100 by 100 units. */
export const objectDrawings = {
  ...deviceDrawings,
  ...messageDrawings,
  ...moneyDrawings,
  ...natureDrawings,
  ...peopleAndPlaceDrawings,
  ...playDrawings,
  ...rewardDrawings,
  ...safetyDrawings,
};
