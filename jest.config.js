/** Packages that ship only ES modules or untranspiled source. */
const transformed = [
  '@react-native',
  'react-native',
  '@react-navigation',
  'gifted-charts-core',
  '@exodus',
  '@noble',
  '@notifee',
  'uuid',
];

const shared = {
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  // A global lookup in Jest's sandbox is slow, and these are in every hot loop.
  sandboxInjectedGlobals: [
    'Array',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Symbol',
  ],
  transformIgnorePatterns: [`node_modules/(?!(${transformed.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
};

const withScreens = {
  ...shared,
  preset: '@react-native/jest-preset',
  testEnvironmentOptions: {
    customExportConditions: ['require', 'react-native'],
  },
  // Real timers of navigators, lists and animations would fire at arbitrary points of a test.
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/screenSetup.ts',
  ],
};

const under = (folder, extension = 'ts?(x)') => [
  `<rootDir>/__tests__/${folder}/**/*.test.${extension}`,
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      // Packages resolve to their phone builds, which do not need Node's TextDecoder.
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      testMatch: under('!(screens|acceptance|release|reference)'),
      setupFiles: ['<rootDir>/__tests__/support/likeHermes.ts'],
    },
    { ...withScreens, displayName: 'screens', testMatch: under('screens') },
    { ...shared, displayName: 'release', testMatch: under('release') },
    {
      ...shared,
      displayName: 'reference',
      testMatch: under('reference', 'ts'),
    },
    {
      ...withScreens,
      displayName: 'reference',
      testMatch: under('reference', 'tsx'),
    },
  ],
};
