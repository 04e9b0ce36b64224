const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.EXPO_PUBLIC_API_URL = 'http://localhost';

module.exports = {
  preset: `jest-expo/${process.env.JEST_PLATFORM ?? 'ios'}`,
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  clearMocks: true,
  testTimeout: 60_000,
  collectCoverageFrom: ['{app,src}/**/*.{ts,tsx}', '!src/network/generated/**'],
  coverageThreshold: { global: { lines: 80 } },
};
