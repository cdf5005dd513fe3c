const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`];

/** Code without React Native imports behaves the same on both platforms, so it runs once. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  transformIgnorePatterns,
};

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  transformIgnorePatterns,
});

module.exports = {
  projects: [logicProject, createPlatformProject('android'), createPlatformProject('ios')],
  testTimeout: 60_000,
};
