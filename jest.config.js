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
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    setupFilesAfterEnv: [
      '<rootDir>/test/app/support/mockNativeModules.ts',
      '<rootDir>/test/app/support/setUpTests.ts',
    ],
    transform: { '\\.(mbtiles|pbf)$': '<rootDir>/test/app/support/fileUrlTransformer.js' },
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
