// Far from UTC and from every firm, so that a date taken from the wrong clock fails a test.
process.env.TZ = 'Asia/Singapore';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' };

// p-timeout ships only as an ES module.
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(p-timeout|'),
);

// The files that Metro takes. In the CommonJS build, Babel finds only some of the gestures' worklets.
const gestureSources = {
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  '^(react-native-gesture-handler)/jest-utils$': '$1/src/jestUtils',
};

/** The preset's own transform, with the React Compiler on, as Metro has it. */
function compiling(platform) {
  const scripts = '\\.[jt]sx?$';
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[scripts];
  return {
    [scripts]: [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }],
  };
}

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { ...moduleNameMapper, ...gestureSources },
  transform: compiling(platform),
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
