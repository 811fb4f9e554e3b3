const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = '@shopify/flash-list';

/** Plain TypeScript tests (*.test.ts) run once, in Node. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
  };
}

/** Tests that need React Native (*.test.tsx) run under both phone presets. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The first test of a file also loads the app, which is slow while the transform cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', [
      '<rootDir>/{src,functions,dev,plugins,scripts,benchmarks}/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
  ],
};
