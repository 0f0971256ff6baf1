import js from '@eslint/js';
import prettierConfig from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** App layers from top to bottom. A layer imports only from the layers after it. */
const APP_LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/contexts',
  'src/stores',
  'src/services',
  'src/utils',
  'src/constants',
  'src/models',
  'domain',
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
    message: `Imports go one way: ${APP_LAYERS.join(' > ')}.`,
  })),
  { target: APP_LAYERS, from: 'src/native', message: 'Only entry points import src/native.' },
  { target: 'src/native', from: ['app', 'src/stores'], message: 'Adapters hold no app state.' },
  {
    target: ['index.ts', 'app', 'src', 'domain', 'backend'],
    from: ['dev', 'test'],
    message: 'Production code does not import dev/ or test/.',
  },
  { target: 'dev', from: 'test', message: 'dev/ does not import test/.' },
  {
    target: ['index.ts', 'app', 'src', 'domain'],
    from: 'backend',
    message: 'The app and the backend share domain/ only.',
  },
  {
    target: 'backend',
    from: ['app', 'src'],
    message: 'The app and the backend share domain/ only.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'ios/', 'android/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  tseslint.configs.strict,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { import: importPlugin },
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,src,dev/web,dev/phone}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // The dev entry points bundle the app, and so share its dependencies.
    files: ['dev/{web,phone}/**/*.{ts,tsx}'],
    rules: { 'import/no-extraneous-dependencies': ['error', { packageDir: ['.', 'dev/web'] }] },
  },
  {
    files: ['test/**', '**/*.{js,cjs,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettierConfig,
);
