const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@iconify-icons',
  '@maplibre/maplibre-react-native',
  '@shopify/flash-list',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [sourcePattern, [transformer, babelOptions]] = Object.entries(transform).find(
    ([, entry]) => entry[0] === 'babel-jest',
  );
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The project has no Babel configuration, so the preset that Metro defaults to is named here.
    transform: {
      [sourcePattern]: [
        transformer,
        { ...babelOptions, presets: [require.resolve('expo/internal/babel-preset')] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

// With an empty cache, the first test that launches the app also waits for Babel to transform it.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 240_000 };
