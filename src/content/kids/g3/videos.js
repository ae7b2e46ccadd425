import oneVoice from './videos/g3-video-one-voice.json';
import screenshot from './videos/g3-video-screenshot.json';

export const videos = [
  { ...oneVoice, source: require('../../../../assets/videos/g3-video-one-voice.mp4') },
  { ...screenshot, source: require('../../../../assets/videos/g3-video-screenshot.mp4') },
];
