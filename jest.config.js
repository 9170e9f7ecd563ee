const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'react-native-.*',
  '@react-native-.*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@dr.pogodin',
  'lucide-react-native',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@noble',
  '@scure',
  'uuid',
];
const transform = { '\\.(m?js|tsx?)$': '<rootDir>/dev/jest/transformer.js' };
const transformIgnorePatterns = [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`];

// Rules, SQL and thunks do not import React Native, so they run once, without its preset.
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.{ts,js}'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
  transform,
  transformIgnorePatterns,
};

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
  resolver: './dev/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/jest/setup.js'],
  transform,
  transformIgnorePatterns,
});

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 60_000,
};
