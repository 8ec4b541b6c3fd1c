const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  'shell',
  'navigation',
  'screens',
  'features',
  'hooks',
  'store',
  'services',
  'ui',
  'theme',
  'i18n',
].map((layer) => `./src/${layer}`);

const TOOLING_DIRECTORIES = ['./dev', './test', './bench', './scripts'];

const RESTRICTED_IMPORT_ZONES = [
  { target: './core', from: ['./src', './server', './catalog', ...TOOLING_DIRECTORIES] },
  {
    target: ['./src', './index.ts', './App.tsx'],
    from: ['./server', './catalog', ...TOOLING_DIRECTORIES],
  },
  { target: './server', from: ['./src', './catalog', ...TOOLING_DIRECTORIES] },
  { target: './catalog', from: ['./src', ...TOOLING_DIRECTORIES] },
  { target: './dev', from: ['./test', './bench'] },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
];

/** Built-ins that type-check and run in Node and Chromium, but that Hermes lacks or gets wrong. */
const HERMES_RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'isWellFormed' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal' },
  { object: 'Intl' },
  { object: 'crypto' },
].map((restriction) => ({ ...restriction, message: 'Unavailable or unreliable on Hermes.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/public/*.mjs',
    '.stryker-tmp',
    'android',
    'ios',
    'playwright-report',
    'reports',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,core,server,catalog,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES] },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'process', 'setTimeout', 'setInterval'],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(node:|react|expo|axios)' }] }],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTED_PROPERTIES,
        { object: 'Date', property: 'now', message: 'core/ takes the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'core/ is deterministic.' },
      ],
    },
  },
]);
