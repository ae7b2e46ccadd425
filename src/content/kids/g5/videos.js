import elevenSeconds from './videos/g5-video-eleven-seconds.json';
import paperProfit from './videos/g5-video-paper-profit.json';

export const videos = [
  { ...elevenSeconds, source: require('../../../../assets/videos/g5-video-eleven-seconds.mp4') },
  { ...paperProfit, source: require('../../../../assets/videos/g5-video-paper-profit.mp4') },
];
