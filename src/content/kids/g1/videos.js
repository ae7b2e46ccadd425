import treasure from './videos/g1-video-treasure.json';
import wobblyFeeling from './videos/g1-video-wobbly-feeling.json';

export const videos = [
  { ...treasure, source: require('../../../../assets/videos/g1-video-treasure.mp4') },
  { ...wobblyFeeling, source: require('../../../../assets/videos/g1-video-wobbly-feeling.mp4') },
];
