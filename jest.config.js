const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dev/dist'],
};

// Screens and device adapters differ by platform. Pure rules and configuration run once.
const platformTests = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}', '!**/*.android.test.tsx'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: platformTests,
    },
  ],
};
