const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const DEV_IMPORTS = ['@rafters/dev', '@rafters/dev/*', '**/dev/**'];
const TEST_IMPORTS = ['@test/*', '**/test/**'];
const SERVER_IMPORTS = ['@rafters/functions/*', 'firebase-admin', 'firebase-admin/*', 'node:*'];
const APP_IMPORTS = ['@/*', 'react', 'react-native', 'expo*', 'firebase', 'firebase/*'];

/** Forbids `patterns` in the source of `files`. Colocated tests are exempt. */
function forbidImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...DEV_IMPORTS, ...TEST_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', '**/expo-env.d.ts', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc reports these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's matchers and parsed JSON are typed `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
      // Playwright reads a fixture's dependencies from its parameter, so `{}` means none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  forbidImports(['domain/**'], [...SERVER_IMPORTS, ...APP_IMPORTS, 'firebase-functions/*']),
  forbidImports(['functions/**'], APP_IMPORTS),
  forbidImports(['src/**', 'index.ts'], [...SERVER_IMPORTS, '@/app/*']),
  forbidImports(
    ['src/{store,services,utils,constants}/**'],
    [...SERVER_IMPORTS, '@/app/*', '@/components/*', '@/hooks/*'],
  ),
]);
