import { homeDrawings } from './home';
import { outdoorDrawings } from './outdoors';
import { townDrawings } from './town';

/** SVG elements by backdrop name. Each fills a scene of 320 by 200 units. */
export const backdropDrawings = { ...homeDrawings, ...outdoorDrawings, ...townDrawings };
