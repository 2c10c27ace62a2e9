// Tests that render components are named *.ui.test.js. All other tests run in plain Node.
const ignoredPaths = [
  '/node_modules/',
  '/build/',
  '/dist/',
  '/test/e2e/',
  '/test/phone/',
  '/audio-plugin/',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [...ignoredPaths, '\\.ui\\.test\\.js$'],
      setupFilesAfterEnv: ['./test/failOnConsoleWarning.js'],
    },
    {
      displayName: 'ui',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      // These packages give React Native untranspiled modules.
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|immer|react-redux))',
      ],
      testMatch: ['**/*.ui.test.js'],
      testPathIgnorePatterns: ignoredPaths,
      setupFilesAfterEnv: ['./test/failOnConsoleWarning.js'],
    },
  ],
};
