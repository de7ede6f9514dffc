const DEVICE_LIBRARIES = [
  '@react-native-ai/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'llama.rn',
  'react-native-blob-util',
  'react-native-iap',
  'react-native-keychain',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-tcp-socket',
  'react-native-zip-archive',
];

const UI_LIBRARIES = [
  'react',
  'react-*',
  '@react-native*',
  '@react-navigation/*',
];

const UI_FOLDERS = [
  './src/components',
  './src/context',
  './src/hooks',
  './src/navigation',
  './src/redux',
  './src/screens',
  './src/theme',
];

const LAYERS = [
  { target: './src', from: ['./dev', './test', './bench'] },
  { target: './src/ports', from: './src', except: ['./ports'] },
  { target: ['./src/core', './src/platform'], from: UI_FOLDERS },
  { target: ['./src/core', ...UI_FOLDERS], from: './src/platform' },
  { target: './src/components', from: './src/screens' },
];

// These pass every test in Node and Chromium, then crash on a phone.
const message = 'Hermes and React Native do not have this.';
const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'structuredClone',
  'document',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const WHOLE_DATE_FNS = {
  selector: "ImportDeclaration[source.value='date-fns'][importKind='value']",
  message: "Metro does not tree-shake. Import from 'date-fns/NAME'.",
};

const forbidImports = patterns => [
  'error',
  { patterns: ['node:*', ...patterns] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'vendor/', 'ios/', 'android/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: LAYERS }],
    'no-void': ['error', { allowAsStatement: true }],
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-imports': forbidImports(DEVICE_LIBRARIES),
        'no-restricted-syntax': ['error', WHOLE_DATE_FNS],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(rule => ({ ...rule, message })),
        ],
      },
    },
    {
      files: ['src/{core,ports}/**/*.ts'],
      rules: {
        'no-restricted-imports': forbidImports([
          ...DEVICE_LIBRARIES,
          ...UI_LIBRARIES,
        ]),
      },
    },
    {
      files: ['src/platform/**/*.ts'],
      rules: { 'no-restricted-imports': forbidImports([]) },
    },
    {
      files: ['{bench,dev,modules,scripts,test}/**/*.{js,ts}'],
      env: { node: true },
    },
    { files: ['test/**/*.ts'], env: { jest: true } },
  ],
};
