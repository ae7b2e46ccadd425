const CENTRE_PARTING = 'M-23 1q-3-27 23-27t23 27q-3-14-23-18q-20 4-23 18z';
const SIDE_PARTING = 'M-22 6q-5-33 22-33t22 33q-3-15-13-23q-8 7-24 8q-5 5-7 15z';

/** Paths relative to the centre of the face. `back` is behind the body, `front` over the face. */
export const hairstyles = {
  puffs: {
    back: 'M-33-21a12 12 0 1 0 24 0a12 12 0 1 0-24 0M9-21a12 12 0 1 0 24 0a12 12 0 1 0-24 0',
    front: CENTRE_PARTING,
    highlight: 'M-28-24q2-5 7-5M21-29q5 0 7 5',
  },
  tousled: {
    front:
      'M-22 1q-6-15 3-22l-1-6 7 2q6-6 13-3l6-4 1 5q20 2 15 28q-2-9-6-14q-6 3-11-2q-8 5-14 1q-10 2-13 15z',
    highlight: 'M-9-21q6-4 13-2',
  },
  bob: {
    back: 'M-27-2a27 25 0 0 1 54 0v16q0 8-9 8h-36q-9 0-9-8z',
    front: 'M-26 9q-3-35 26-35t26 35l-8 6q3-14 0-26h-36q-3 12 0 26z',
    highlight: 'M-16-18q6-5 14-5',
  },
  curls: {
    front:
      'M-21 0q-7-5-3-12q-3-10 7-12q3-9 12-6q7-5 13 1q10-1 11 8q9 3 5 11q3 6-3 10q-1-7-4-12q-6 1-9-3q-6 4-11 0q-7 5-13 2q-4 5-5 13z',
    highlight: 'M-14-20q2-4 6-4M2-25q4-1 6 2',
  },
  braids: {
    back: 'M-24-4a24 24 0 0 1 48 0v34h-48z',
    front:
      'M-25-3q0-25 25-25t25 25l3 52q-3 5-6 0v6q-4 5-7 0l3-35q3-14 0-26q-12-4-18-12q-6 8-18 12q-3 12 0 26l3 35q-3 5-7 0v-6q-3 5-6 0z',
    highlight: 'M-4-23q-17 5-18 22v46M4-23q17 5 18 22v46',
  },
  quiff: {
    front:
      'M-20 3q-6-17 1-24q3-11 18-11q10 0 20-3q3 6-1 11q8 6 2 27l-3-13q-2-3-4-5q-14 5-26 0q-5 5-7 18z',
    highlight: 'M-11-23q8-5 21-4',
  },
  long: {
    back: 'M-25-3a25 25 0 0 1 50 0q0 20 5 38q1 14-14 15h-32q-15-1-14-15q5-18 5-38z',
    front: `${SIDE_PARTING}M-25-4h6q-1 20 6 28q3 20-8 32q-10-14-4-60z`,
    highlight: 'M-15-16q8-7 18-7',
  },
  curtains: {
    back: 'M-22-4h44q2 13-3 20h-38q-5-7-3-20z',
    front:
      'M-21 3l-5-3q-2-29 24-29l4 2q25-3 24 27l-5 3q-1-8-4-11q-11-1-14-11q-5 11-19 11q-4 4-5 11z',
    highlight: 'M-17-15q5-8 13-9',
  },
  headscarf: {
    front:
      'M-26-2a26 27 0 0 1 52 0q0 17-6 27q6 5 5 12q-12 14-30 17q-16-7-20-17q-1-7 5-12q-6-10-6-27zM0-17q-17 5-18 18q1 20 18 23q17-3 18-23q-1-13-18-18z',
    highlight: 'M-17 27q15 11 34-1M-14 37q12 7 28-1M-20-10q6-11 20-13',
  },
  waves: {
    back: 'M-25-4a25 24 0 0 1 50 0q7 9 3 17q7 15-9 20h-38q-16-5-9-20q-4-8 3-17z',
    front: SIDE_PARTING,
    highlight: 'M-15-16q8-7 18-7',
  },
  bearded: {
    front:
      'M-20 2q-6-29 20-29t20 29l-3-13q-2-5-7-5h-20q-5 0-7 5zM-20 2q3 9 9 10q4-4 11-3q7-1 11 3q6-1 9-10q3 27-20 28q-23-1-20-28zM-8 12q-2 9 8 9t8-9q-8-2-16 0z',
    highlight: 'M-10-22q8-3 16-1',
  },
  bun: {
    back: 'M-11-27a11 9 0 1 0 22 0a11 9 0 1 0-22 0',
    front: CENTRE_PARTING,
    highlight: 'M-17-13q5-8 13-9M17-13q-5-8-13-9',
  },
  balding: {
    front:
      'M-20 2q-9-14 5-20q-3 9-5 20zM20 2q9-14-5-20q3 9 5 20zM0 9q8-3 11 5q-7 0-11-2q-4 2-11 2q3-8 11-5z',
    highlight: 'M-7-18q7-3 14 0',
  },
};
