const GESTURE_HANDLER_SOURCE = 'react-native-gesture-handler/src';

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/dev/testing/skiaEnvironment.js',
  testMatch,
  // Without `engine`, Babel lowers classes and async functions, which Hermes runs as they are.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
      },
    ],
  },
  // A global lookup in Jest's sandbox is slow, and the pixel loops call Math.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  // Metro bundles this library's source. In its CommonJS build, Babel finds no gesture worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index`,
    '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify|nativewind|mrz|tinypdf|exifreader/src))',
    '/node_modules/react-native-paper/lib/commonjs/',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [
    createProject('ios', [
      '<rootDir>/{src,dev,bench,plugins}/**/*.test.{ts,tsx}',
    ]),
    // Only these depend on the platform.
    createProject('android', [
      '<rootDir>/src/services/**/*.test.{ts,tsx}',
      '<rootDir>/src/templates/RootStack.test.tsx',
    ]),
  ],
  // App.tsx needs Metro's `require.context`, so only Playwright runs it.
  collectCoverageFrom: [
    'src/**/*.{ts,tsx}',
    '!**/*.test.*',
    '!src/App.tsx',
    '!src/types/**',
  ],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 97, functions: 96, branches: 92 } },
  maxWorkers: '100%',
  // The first test of a file includes Babel's transform of React Native on a cold cache.
  testTimeout: 120_000,
};
