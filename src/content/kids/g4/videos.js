import endlessFeed from './videos/g4-video-endless-feed.json';
import tooFast from './videos/g4-video-too-fast.json';

export const videos = [
  { ...endlessFeed, source: require('../../../../assets/videos/g4-video-endless-feed.mp4') },
  { ...tooFast, source: require('../../../../assets/videos/g4-video-too-fast.mp4') },
];
