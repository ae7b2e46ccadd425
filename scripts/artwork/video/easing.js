const OVERSHOOT = 1.7;
const BOUNCE_HALF_CYCLES = 2.5;

/** Returns the fraction of `duration` that `seconds` covers, clamped to [0, 1]. */
export function calculateProgress(seconds, duration) {
  return Math.min(Math.max(seconds / duration, 0), 1);
}

export function interpolateNumber(from, to, progress) {
  return from + (to - from) * progress;
}

/** Returns a sine wave between -1 and 1 at `frequency` cycles a second. */
export function sampleWave(seconds, frequency) {
  return Math.sin(seconds * frequency * 2 * Math.PI);
}

export function easeInOut(progress) {
  return (1 - Math.cos(progress * Math.PI)) / 2;
}

export function easeOutBack(progress) {
  return 1 + (OVERSHOOT + 1) * (progress - 1) ** 3 + OVERSHOOT * (progress - 1) ** 2;
}

export function easeOutBounce(progress) {
  return 1 - Math.abs(Math.cos(progress * BOUNCE_HALF_CYCLES * Math.PI)) * (1 - progress) ** 3;
}
