import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PRODUCT_DIRECTORIES = ['./app', './catalogue', './core', './server'];

const IMPORT_ZONES = [
  { target: PRODUCT_DIRECTORIES, from: ['./bench', './dev', './test'] },
  { target: './core', from: ['./app', './catalogue', './server'] },
  { target: './server', from: './app' },
  { target: './server/src/platform', from: './server/src/features' },
  {
    target: ['./app/src/data', './app/src/devices', './app/src/ui'],
    from: [
      './app/src/components',
      './app/src/features',
      './app/src/shell',
      './app/src/state',
    ],
  },
  {
    target: ['./app/src/components', './app/src/state'],
    from: './app/src/features',
  },
  { target: './app/src/state', from: './app/src/components' },
  { target: './app/src/ui', from: './app/src/data' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { name: 'crypto', message: HERMES_MESSAGE },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Iterator' },
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

const SERVER_TYPE_ONLY = {
  group: ['@book-lovers/server/*', '**/server/src/**'],
  allowTypeImports: true,
  message: 'The app imports only the router type from the server.',
};
const REACT_NATIVE_MODULES = ['react', 'react-native*', 'expo', 'expo-*'];

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', 'test-results/']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 320],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    // tRPC derives the client's types from the inferred router type.
    files: ['server/src/**/router.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', ...REACT_NATIVE_MODULES] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core is pure: take the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'app/index*.ts'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...HERMES_RULES,
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': ['error', { patterns: [SERVER_TYPE_ONLY] }],
    },
  },
  {
    files: ['app/src/data/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            SERVER_TYPE_ONLY,
            {
              group: REACT_NATIVE_MODULES,
              message: 'The data layer also runs under Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'app/**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
