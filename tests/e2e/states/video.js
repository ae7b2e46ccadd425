import { createChildSessionRecords } from '../../support/children';
import { pressControl } from '../support/openApp';

function createState(name, ageGroup, activityId, options) {
  return {
    name,
    path: `/kids/activity/${activityId}`,
    records: createChildSessionRecords({ ageGroup }),
    ...options,
  };
}

export const states = [
  createState('video-ready', 'g1', 'g1-video-wobbly-feeling'),
  createState('video-playing', 'g5', 'g5-video-eleven-seconds', {
    async preparePage(page) {
      await pressControl(page, 'Play the video');
      await page.getByText(/^0:0[2-5]$/).waitFor();
    },
  }),
  createState('video-transcript', 'g3', 'g3-video-one-voice', {
    voices: [],
    preparePage: (page) => pressControl(page, 'Read the words'),
  }),
  createState('video-offline', 'g2', 'family-video', { isOnline: false }),
  // The preview's server has no such asset, so the stream fails.
  createState('video-failed', 'g4', 'family-video', {
    preparePage: (page) => page.getByRole('button', { name: 'Try again' }).waitFor(),
  }),
];
