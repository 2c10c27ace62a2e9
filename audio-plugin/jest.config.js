// These tests run the built plugin in Ardour and in the scripted host, on one X display.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/audio-plugin/test'],
  testEnvironment: 'node',
  testTimeout: 300_000,
  maxWorkers: 1,
};
