const { resolve } = require('node:path');

const PLATFORMS = ['ios', 'android'];

/** Packages that are published as ES modules or with JSX. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@iconify-icons',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'dom',
  'entities',
  'expo',
  'htmlparser2',
  'lucide-',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    testEnvironment: '<rootDir>/test/native/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/native/support/setup.ts',
    ],
    transform: {
      '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  globalSetup: resolve(__dirname, 'support/global-setup.cjs'),
  // A second worker for a platform would repeat the first one's Babel transforms.
  maxWorkers: PLATFORMS.length,
  testTimeout: 180_000,
};
