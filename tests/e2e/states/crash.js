// A malformed voice list makes the Settings screen throw while it renders.
export const states = [{ name: 'crash', path: '/settings', voices: [null] }];
