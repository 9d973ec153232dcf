// Far from UTC and from every firm, so that a date taken from the wrong clock fails a test.
process.env.TZ = 'Asia/Singapore';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' };

// p-timeout ships only as an ES module.
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(p-timeout|'),
);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/tests/native/mocks.js'],
  testMatch: ['<rootDir>/tests/native/*.test.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo/ios',
      moduleNameMapper,
      testMatch: ['<rootDir>/src/**/*.test.{js,ts}', '<rootDir>/tests/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
