/** Packages that ship ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@gorhom/.*',
  '@op-engineering/.*',
  '@react-native.*',
  '@react-navigation/.*',
  '@sayem314/.*',
  '@shopify/flash-list',
  'entities',
  'react-error-boundary',
  'react-native.*',
  'uuid',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupScreens.ts'],
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$':
          '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
        // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
        '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      },
      transformIgnorePatterns,
    },
  ],
};
