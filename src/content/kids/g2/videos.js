import giantFish from './videos/g2-video-giant-fish.json';
import mysteryBox from './videos/g2-video-mystery-box.json';

export const videos = [
  { ...giantFish, source: require('../../../../assets/videos/g2-video-giant-fish.mp4') },
  { ...mysteryBox, source: require('../../../../assets/videos/g2-video-mystery-box.mp4') },
];
