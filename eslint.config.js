import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const DEV = {
  regex: '^(\\.\\./)+dev/|^@bikeskilog/dev-app',
  message: 'Imports point one way: dev, test, apps, packages.',
};
const TEST = { ...DEV, regex: '^(\\.\\./)+(test|bench)/' };
const APPS = { ...DEV, regex: '^(\\.\\./)+apps/|^@bikeskilog/(mobile|server|web)' };
const SIBLINGS = { regex: '^@bikeskilog/(?!core/)', message: 'A package depends only on core.' };
const IMPURE = { regex: '^(node:|react|expo)', message: 'Core has no I/O, React or Node.' };
const NATIVE = {
  regex: '^(@bugsnag/|@kingstinct/|@react-native-(async-storage|community)/|expo-(?!router|font|status-bar|image$))',
  allowTypeImports: true,
  message: 'Only src/device imports native modules. Hand the service in.',
};

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'apps/mobile/{ios,android}']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/{mobile,web}/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/metro.config.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['test/**/*.{ts,tsx}'], [DEV]),
  forbid(['apps/**/*.{ts,tsx}'], [DEV, TEST, APPS]),
  forbid(['apps/mobile/{app,src}/**/*.{ts,tsx}'], [DEV, TEST, APPS, NATIVE], ['apps/mobile/src/device/**']),
  forbid(['packages/**/*.ts'], [DEV, TEST, APPS, SIBLINGS]),
  forbid(['packages/core/**/*.ts'], [DEV, TEST, APPS, SIBLINGS, IMPURE], ['**/*.test.ts']),
);
