import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,bench}.{ts,tsx}', '**/test/**', 'e2e/**'];

const devCodeImports = {
  regex: '^(@test/|[./]+/(dev|test|bench)/)',
  message: 'src/ must work with dev/, test/ and bench/ deleted.',
};
const barrelImports = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns per function: Metro bundles the whole index.',
};
const adapterImports = {
  regex: 'adapters/(.+/)?(expo-|native-|Native)',
  message: 'Only entry points construct adapters; use useServices().',
};
const routeImports = { regex: '^@/app/', message: 'Routes import features, never the reverse.' };
const featureImports = {
  regex: '^(@|\\.\\.)/features/',
  message: 'Shared modules do not depend on features.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const mobileImports = [devCodeImports, barrelImports, adapterImports, routeImports];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/api/generated/',
    'e2e/output/',
  ]),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'max-depth': ['error', 3] },
  },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['apps/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/api/*.config.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['apps/api/tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  restrictImports(['apps/api/src/**'], [devCodeImports]),
  restrictImports(['apps/mobile/src/**'], mobileImports),
  restrictImports(
    ['apps/mobile/src/{api,components,store,theme,time}/**'],
    [...mobileImports, featureImports],
  ),
);
