const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**'];

// Each layer may import only from the layers after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'utils',
  'context',
  'store',
  'services',
  'lib',
  'types',
  'constants',
];
const APP_FILES = ['index.ts', 'start-app.tsx', ...LAYERS.map((layer) => `${layer}/**`)];
const FEATURES = readdirSync(join(__dirname, 'features'));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' > ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: [
      'app',
      ...FEATURES.filter((name) => name !== feature).map((name) => `features/${name}`),
    ],
    from: `features/${feature}`,
    except: ['index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
  {
    target: ['index.ts', 'start-app.tsx', ...LAYERS],
    from: ['dev', 'e2e', 'scripts', 'testing'],
    message: 'The app must build without its development tooling.',
  },
  {
    target: [...LAYERS.filter((layer) => layer !== 'services'), 'services/*.ts'],
    from: 'services/device',
    message: 'Only an entry point imports the device services.',
  },
];

const NOT_IN_HERMES = 'Hermes does not implement this.';

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'coverage/',
      'test-results/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from an entry point in dev/.' },
        ...['WebAssembly', 'Iterator', 'SharedArrayBuffer', 'Buffer', 'crypto', 'document'].map(
          (name) => ({ name, message: NOT_IN_HERMES }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'AbortSignal', property: 'any' },
        ].map((restriction) => ({ ...restriction, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['lib/**', 'types/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react($|-)|expo($|-)|@shopify/react-native-skia$)',
              message: 'lib/ and types/ use neither React nor a native module.',
            },
          ],
        },
      ],
    },
  },
]);
