export const states = [
  { name: 'onboarding', isOnboarded: false },
  { name: 'onboarding-region', path: '/region', isOnboarded: false },
];
