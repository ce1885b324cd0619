const esmOnlyPackages = [
  '@audio',
  '@wasm-audio-decoders',
  'opus-decoder',
  'simple-yenc',
  'fontkit',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
  'linebreak',
  'png-js',
  'brotli',
  'dfa',
  'unicode-properties',
  'unicode-trie',
];

const onNode = name => ({
  displayName: name,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${name}`],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
        // The AAC decoder reads import.meta.url, which CommonJS lacks.
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${esmOnlyPackages.join('|')})/)`],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
});

const shippedAsSource = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'exifreader',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 30_000,
  projects: [
    onNode('unit'),
    onNode('rules'),
    onNode('functions'),
    onNode('load'),
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/app'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${shippedAsSource.join('|')})/)`],
    },
  ],
};
