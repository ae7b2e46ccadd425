function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: testDirectories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

const SCREEN_TEST_DIRECTORIES = ['tests/acceptance', 'tests/screens'];

module.exports = {
  // Rules and content do not depend on the platform, so they run under one preset only.
  projects: [
    createProject('ios', [...SCREEN_TEST_DIRECTORIES, 'src', 'tests/content']),
    createProject('android', SCREEN_TEST_DIRECTORIES),
  ],
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  // A router suite takes about 30 s with a cold transform cache.
  testTimeout: 120000,
};
