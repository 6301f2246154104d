const { readdirSync } = require('node:fs');

const IS_FULL = !!process.env.RINGWOOD_FULL_TESTS;
const MOCKS = readdirSync(`${__dirname}/test/screens/mocks`).map((name) => `<rootDir>/test/screens/mocks/${name}`);

// These packages are published as ES modules, TypeScript or Flow, none of which Jest runs as it is.
const COMPILED_BY_BABEL = ['(jest-)?react-native', '@react-native', '@?expo', '@gorhom'];
const COMPILED_BY_ESBUILD = [
  'react-native-(reanimated|worklets|svg|marked|gesture-handler/(src|lib))/',
  'expo-router/',
  '@shopify',
  '@?firebase',
  'standard-navigation',
  'd3-',
  'internmap',
  'marked',
  'github-slugger',
  '@jsamr',
  '@exodus',
];

/** The full run compiles the app with Babel, as its bundles are. A test always needs Babel, which hoists its mocks. */
const OWN_SOURCE = `^${__dirname.replace(/[^\w/]/g, '\\$&')}/(?!node_modules/|test/).*\\.tsx?$`;
const LIBRARIES = `/node_modules/(${COMPILED_BY_ESBUILD.join('|')}).*\\.m?[jt]sx?$`;

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  setupFiles: ['react-native-gesture-handler/jestSetup', ...MOCKS],
  transform: {
    [IS_FULL ? LIBRARIES : `${LIBRARIES}|${OWN_SOURCE}`]: [
      '<rootDir>/test/screens/esbuildTransformer.js',
      { platform },
    ],
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${[...COMPILED_BY_BABEL, ...COMPILED_BY_ESBUILD].join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  resolver: 'react-native-worklets/jest/resolver.js',
});

const PLATFORMS = IS_FULL ? ['ios', 'android'] : ['ios'];

module.exports = {
  projects: PLATFORMS.map(projectFor),
  // A file's first test also pays for compiling React Native.
  testTimeout: 300_000,
  // With a cold cache every worker compiles the same files, so more workers mostly repeat each other.
  maxWorkers: '25%',
};
