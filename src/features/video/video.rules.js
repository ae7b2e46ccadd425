// Longer than the interval between time updates, so that the video pauses before the next shot.
const HOLD_MARGIN_SECONDS = 0.4;

/** Returns the caption at `seconds`, or the last caption once the video is over. */
export function findCaption(captions, seconds) {
  return captions.find(({ end }) => seconds < end) ?? captions.at(-1);
}

/** Returns the position at which the video waits if `caption` is still being spoken. */
export function getHoldSeconds(caption) {
  return caption.end - HOLD_MARGIN_SECONDS;
}

/**
 * Returns why the video cannot be shown: 'offline', 'failed' or null. A stream that has loaded
 * keeps playing from its buffer when the connection drops.
 */
export function selectUnavailableReason({ isStreamed, isOnline, loadState }) {
  if (loadState === 'loaded') return null;
  if (isStreamed && !isOnline) return 'offline';
  return loadState === 'failed' ? 'failed' : null;
}
