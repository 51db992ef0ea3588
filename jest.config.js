const os = require('node:os');

// Expo's own fetch needs a native module; without this, replies from a loopback server are empty.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Paris';

const UNTRANSPILED_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  '@rapideditor',
  'supercluster',
  'kdbush',
  'd3-',
];

function createProject(displayName, preset, testMatch) {
  return {
    displayName,
    preset,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/web'],
    setupFiles: ['<rootDir>/dev/testing/setupJest.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const ADAPTER_TESTS = '**/src/device/adapters/**/*.test.ts?(x)';

module.exports = {
  // The first screen test of a run also compiles every route.
  testTimeout: 120_000,
  // Jest's default leaves one core unused, which halves the speed on two.
  maxWorkers: Math.min(4, os.availableParallelism()),
  projects: [
    createProject('app', 'jest-expo', ['**/*.test.ts?(x)', `!${ADAPTER_TESTS}`]),
    createProject('ios', 'jest-expo/ios', [ADAPTER_TESTS]),
    createProject('android', 'jest-expo/android', [ADAPTER_TESTS]),
  ],
};
