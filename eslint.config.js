const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js', 'modules/tala-engine/{.,src}/*.js'];
const TEST_FILES = ['**/*.test.js', '**/test/**/*.js'];

// Each layer of src/ may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'lib', 'constants'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = [
  { ignores: ['**/build/', '**/dist/', '**/generated/', '**/.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs['recommended-latest'],
  {
    plugins: { import: importPlugin, 'react-native': reactNative },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'react/prop-types': 'off',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      globals: { ...globals.commonjs, requestAnimationFrame: false, cancelAnimationFrame: false },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './test', './benchmarks'] }] },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['dev/**', 'test/{e2e,screenStates}/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.audioWorklet } },
  },
];
