const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Returns a zone in which `target` may not import from `directories` of src/. */
function forbidImports(target, directories) {
  return { target: `./src/${target}`, from: directories.map((directory) => `./src/${directory}`) };
}

module.exports = defineConfig([
  {
    ignores: ['backend/', '**/dist/', '**/.expo/', 'test-results/', 'src/types/api.generated.ts'],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and the rules parse every imported package to repeat the check.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
            forbidImports('domain', ['app', 'components', 'hooks', 'store', 'services', 'locales']),
            forbidImports('store', ['app', 'components', 'hooks']),
            forbidImports('services', ['app', 'components', 'hooks']),
            forbidImports('hooks', ['app', 'components']),
            forbidImports('components', ['app']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'i18next'] }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
