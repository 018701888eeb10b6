// Jest runs what needs React Native's presets: the phone's ports and routes. The core's tests run in Vitest.

/** Plain CommonJS, and slow to pass through Babel. */
const UNTRANSFORMED = [
  'better-sqlite3',
  'react',
  'react-test-renderer',
  'zod',
  '@babel',
  '@cantoo',
  '@react-native/babel-preset',
];

module.exports = {
  // A file's first test also waits for Babel to compile the whole app.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.phone.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(${UNTRANSFORMED.join('|')})/`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/platform/fakes/empty.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/platform/fakes/index.ts'],
  })),
};
