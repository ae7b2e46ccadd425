module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.{js,jsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  })),
  // A router suite takes about 30 s with a cold transform cache.
  testTimeout: 120000,
};
