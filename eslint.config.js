const reactNative = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

/** Each folder in a chain may import only the folders after it. */
const oneWay = (...chain) =>
  chain.slice(1).map((target, index) => ({ target, from: chain.slice(0, index + 1) }));

const zones = [
  ...oneWay('src/screens', 'src/components', 'src/hooks', 'src/store', 'src/services'),
  ...oneWay('functions/src/handlers', 'functions/src/services', 'functions/src/helpers'),
  { target: 'domain', from: ['src', 'functions'] },
  { target: 'src', from: 'functions' },
  { target: 'functions', from: 'src' },
  { target: ['index.js', 'App.tsx', 'src', 'domain', 'functions'], from: ['dev', 'test'] },
];

const phoneOnly = [
  '**/device/*',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-video',
  'react-native-vision-camera',
];

module.exports = [
  { ignores: ['android', 'ios', '.local', 'functions/lib', 'test-results', 'coverage'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-void': ['error', { allowAsStatement: true }],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Tests are not type-checked, so this is what finds an import of a name that has moved.
  {
    files: ['test/**'],
    rules: { 'import-x/named': 'error' },
    settings: { 'import-x/ignore': ['node_modules'] },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: phoneOnly, message: 'An entry point hands the device in.' }] },
      ],
    },
  },
];
