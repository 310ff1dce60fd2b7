const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' };
const ADAPTER_TEST_PATTERN = '<rootDir>/src/adapters/device/';

/** Screen tests (`.test.tsx`) and the tests of the phone adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx', `${ADAPTER_TEST_PATTERN}*.test.ts`],
    setupFiles: ['<rootDir>/tests/support/setUpNativeLibraries.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  // The first route test in a process transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tests,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: [ADAPTER_TEST_PATTERN],
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
