const path = require('node:path');
const preset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [transformer, babel] = preset.transform[SOURCE];
const [allowList, ...never] = preset.transformIgnorePatterns;

/** Jest's configuration for these tests on one platform. */
module.exports = (platform, tests) => ({
  rootDir: path.join(__dirname, '..'),
  preset: `jest-expo/${platform}`,
  testMatch: tests.map((pattern) => `<rootDir>/${pattern}`),
  testEnvironment: './test/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
  // jest-expo does not read the app config's `reactCompiler`.
  transform: {
    [SOURCE]: [
      transformer,
      { ...babel, caller: { ...babel.caller, platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    allowList.replace('(?!(', '(?!(p-limit|yocto-queue|@shopify|'),
    ...never,
  ],
});
