const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Expo from replacing the global fetch with its native one, which Jest cannot run.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Prefixes of the packages that ship ES modules, Flow or TypeScript. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  'expo',
  '@expo',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'msw',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
];

const sharedConfig = {
  rootDir: __dirname,
  testEnvironment: '<rootDir>/test/environment.js',
  clearMocks: true,
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const ignoredTestPaths = ['/node_modules/', '\\.integration\\.test\\.ts$'];

function createPhoneProject({ watchPlugins, ...preset }, platform, otherPlatform) {
  return {
    ...preset,
    ...sharedConfig,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    testPathIgnorePatterns: [...ignoredTestPaths, `\\.${otherPlatform}\\.test\\.tsx?$`],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs', 'node'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^msw/node$': require.resolve('msw/node') },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first test of a file also waits for Babel to transform React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...ignoredTestPaths, '<rootDir>/src/adapters/'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createPhoneProject(iosPreset, 'ios', 'android'),
    createPhoneProject(androidPreset, 'android', 'ios'),
  ],
};
