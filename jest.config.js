/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'p-timeout',
];

module.exports = {
  // One per platform. On two cores, the default is a single worker.
  maxWorkers: 2,
  // With a cold cache, the first test also transforms the app.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    setupFilesAfterEnv: [
      '<rootDir>/test/app/support/mockNativeModules.ts',
      '<rootDir>/test/app/support/setUpTests.ts',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./test/app/support/babel.config.js'),
          // The preset's caller names no engine, which selects a slower transform than Metro's.
          caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
        },
      ],
      '\\.(mbtiles|pbf)$': '<rootDir>/test/app/support/fileUrlTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The entries that Metro resolves. Babel cannot detect the worklets in a CommonJS build.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    clearMocks: true,
  })),
};
