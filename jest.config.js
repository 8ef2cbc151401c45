module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  // The first test of a run also waits for React Native to be transformed.
  testTimeout: 180_000,
  // A worker grows with each file, and a large one exceeds the time that Jest allows it to exit.
  workerIdleMemoryLimit: '600MB',
  transformIgnorePatterns: ['node_modules/(?!(@?react-native[^/]*|@react-navigation|@notifee)/)'],
};
