const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// `npm run test:time-zones` repeats the planning tests in other zones.
process.env.TZ ??= 'America/Sao_Paulo';

const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs|uuid|intl-pluralrules';

function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    roots: ['<rootDir>/__tests__'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // Replaces a worker that has grown, and keeps tests in workers even on a two-core machine.
  workerIdleMemoryLimit: '2GB',
  projects: [createProject('android', '__tests__'), createProject('ios', '__tests__/app')],
};
