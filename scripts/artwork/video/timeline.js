const WORDS_PER_SECOND = 2.2;
const PAUSE_SECONDS = 0.8;
const STEPS_PER_SECOND = 4;

function calculateShotDuration(caption) {
  const seconds = caption.split(' ').length / WORDS_PER_SECOND + PAUSE_SECONDS;
  return Math.ceil(seconds * STEPS_PER_SECOND) / STEPS_PER_SECOND;
}

/** Adds `start` and `end` seconds to each shot, long enough for its caption to be spoken. */
export function scheduleShots(shots) {
  let end = 0;
  return shots.map((shot) => {
    const start = end;
    end += calculateShotDuration(shot.caption);
    return { characters: [], objects: [], bubbles: [], ...shot, start, end };
  });
}

/** Returns the record that the app bundles: the storyboard with captions in place of shots. */
export function createVideoActivity({ shots, ...metadata }) {
  const captions = scheduleShots(shots).map(({ start, end, caption }) => ({
    start,
    end,
    text: caption,
  }));
  return { ...metadata, durationSeconds: captions.at(-1).end, captions };
}
