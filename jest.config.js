const reactNativePreset = require('@react-native/jest-preset');

/** Packages that ship ES modules or JSX, which Jest cannot load without Babel. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin/react-native-fs',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'victory[^/]*',
  'standard-navigation',
  'immer',
  'react-redux',
  'uuid',
];

const common = {
  roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/dev'],
  testPathIgnorePatterns: ['<rootDir>/tests/(e2e|screenshots|benchmarks)/'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    // `*.test.ts` runs in plain Node, without the cost of the React Native setup.
    {
      ...common,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
    },
    {
      ...common,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
      transform: { ...reactNativePreset.transform, '^.+\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.ts'],
    },
  ],
};
