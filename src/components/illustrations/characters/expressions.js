/**
 * Facial features by expression. `brows` is relative to the point between the eyes, `mouth` to the
 * centre of the mouth, `gaze` offsets the pupils, and `headTilt` is in degrees.
 */
export const expressions = {
  happy: {
    headTilt: 3,
    brows: 'M-13-8q4-3 8-1M13-8q-4-3-8-1',
    mouth: 'M-6-2q6 1.5 12 0q-1 7-6 7t-6-7z',
    isMouthOpen: true,
    hasTeeth: true,
  },
  calm: { headTilt: 0, brows: 'M-13-7q4-2 8-1M13-7q-4-2-8-1', mouth: 'M-5 0q5 4.5 10 0' },
  worried: { headTilt: -3, brows: 'M-13-6q5 0 8-4M13-6q-5 0-8-4', mouth: 'M-5 2q2.5-3 5-1t5-.5' },
  sad: {
    headTilt: 6,
    brows: 'M-13-5q5-1 8-4M13-5q-5-1-8-4',
    mouth: 'M-5 3q5-5 10 0',
    gaze: { x: 0, y: 1 },
    hasTear: true,
  },
  surprised: {
    headTilt: -2,
    brows: 'M-13-9q4-4 8-2M13-9q-4-4-8-2',
    mouth: 'M-3 1.5a3 3.8 0 1 0 6 0a3 3.8 0 1 0-6 0z',
    isMouthOpen: true,
  },
  thinking: {
    headTilt: -6,
    brows: 'M-13-7h8M13-10q-4-3-8 0',
    mouth: 'M-2 2l7-2',
    gaze: { x: 1.4, y: -1.2 },
  },
  cross: { headTilt: 0, brows: 'M-13-9l9 4M13-9l-9 4', mouth: 'M-5 2.5q5-3 10 0' },
};
