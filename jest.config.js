const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.EXPO_PUBLIC_API_URL = 'http://localhost';

const sharedConfig = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  clearMocks: true,
};

module.exports = {
  // A file named *.test.ios.tsx or *.test.android.tsx runs under that preset only.
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios' },
    { ...sharedConfig, preset: 'jest-expo/android' },
  ],
  maxWorkers: '100%',
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 120_000,
  collectCoverageFrom: ['{app,src}/**/*.{ts,tsx}', '!**/*.test.*', '!src/network/generated/**'],
  coverageThreshold: { global: { lines: 80 } },
};
