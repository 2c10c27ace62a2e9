// These tests run Expo's export, prebuild and autolinking, which take minutes on a cold cache.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/phone'],
  testEnvironment: 'node',
  testTimeout: 600_000,
};
