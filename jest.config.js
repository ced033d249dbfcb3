const { cacheVersion } = require('./metro.config');

const SHARED_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/preview/package.json'],
};

const nodeProject = {
  ...SHARED_OPTIONS,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/test/{domain,database,services,theme,tools,release}/**/*.test.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-common.ts'],
};

/** Runs the screen and adapter tests as `system`: `ios` or `android`. */
function createPhoneProject(system) {
  return {
    ...SHARED_OPTIONS,
    displayName: system,
    // Part of the transform cache key, so that an edited Help or Legal page is inlined again.
    globals: { PAGE_HASH: cacheVersion },
    preset: `jest-expo/${system}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/{app,platform}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup-common.ts',
      '<rootDir>/test/support/setup-phone.ts',
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // With a cold cache, the first screen test also transforms React Native.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
