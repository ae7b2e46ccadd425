export const appearanceByState = {
  not_started: { icon: 'circle', tone: 'accent' },
  active: { icon: 'play', tone: 'info' },
  paused: { icon: 'pause', tone: 'accent' },
  done: { icon: 'check', tone: 'success' },
};
