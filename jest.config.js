const preset = require('jest-expo/jest-preset');

const [allowList, ...never] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,plugins,test}/**/*.test.{ts,tsx}'],
  testEnvironment: './test/environment.js',
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
  transformIgnorePatterns: [
    allowList.replace('(?!(', '(?!(p-limit|yocto-queue|@shopify|'),
    ...never,
  ],
};
