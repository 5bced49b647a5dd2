const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,test,modules}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/'],
  transformIgnorePatterns,
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
